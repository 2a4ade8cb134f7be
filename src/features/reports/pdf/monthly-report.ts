import { expensesWithoutTrip } from '@/domain/ledger';
import { isEmpty, totalsOf, totalsOfTrips, type Totals } from '@/domain/totals';
import { compareTrips, countedTrips, tripFigures, type TripSummary } from '@/domain/trip-figures';
import { routeName } from '@/domain/trip-filter';
import { tripDates } from '@/features/trips/trip-labels';
import { vehicleName } from '@/features/vehicles/vehicle-labels';
import { dotted } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import type { MonthScope } from '@/navigation/routes';
import { monthFigures } from '@/storage/queries/month';

import { monthProfitLabel } from '../month-labels';
import type { Content } from './html';
import { categoryTable, expenseTable, resultTiles } from './money-sections';
import { captioned, note, signed, table, type Column } from './parts';
import { describeScope, type Report, type ReportContext } from './report';

type Result = Pick<Totals, 'revenue' | 'expenses' | 'profit' | 'margin'>;

function resultColumns(total: Result, { t, format }: Locale): Column<Result>[] {
  const column = (name: keyof Result, cell: (row: Result) => Content) => ({
    head: t(`figure.${name}`),
    cell,
    total: cell(total),
  });
  return [
    column('revenue', ({ revenue }) => format.money(revenue)),
    column('expenses', ({ expenses }) => format.money(expenses)),
    column('profit', ({ profit }) => signed(profit, format.money(profit))),
    column('margin', ({ margin }) => format.percent(margin)),
  ];
}

function tripTable(
  trips: readonly TripSummary[],
  showsPlates: boolean,
  { records, locale, today }: ReportContext,
): Content {
  const { t, format } = locale;
  const rows = countedTrips(trips)
    .sort((a, b) => compareTrips(a.trip, b.trip))
    .map((summary) => ({ trip: summary.trip, ...tripFigures(summary, today) }));
  return [
    table(t('tab.trips'), rows, [
      {
        head: t('group.route'),
        kind: 'text',
        cell: ({ trip }) =>
          captioned(
            dotted(routeName(trip), trip.status === 'open' && t('status.open').toUpperCase()),
            dotted(
              tripDates(trip, locale),
              showsPlates && records.vehicle(trip.vehicleId)?.plate,
              trip.clientName,
            ),
          ),
        total: t('trips.count', { count: rows.length }),
      },
      { head: 'km', cell: ({ distance }) => `${distance?.planned ? '* ' : ''}${format.km(distance?.km)}` },
      ...resultColumns(totalsOfTrips(trips), locale),
    ]),
    note(rows.some(({ distance }) => distance?.planned) && `* ${t('trip.plannedKm')}`),
  ];
}

export async function monthlyReport(scope: MonthScope, context: ReportContext): Promise<Report | undefined> {
  const { records, locale } = context;
  const { t, format } = locale;
  const { month, vehicleId } = scope;
  const { totals, tireSpending } = await monthFigures(records, month, vehicleId);
  if (isEmpty(totals)) return undefined;

  const trips = (await records.summaries(month, vehicleId)).flatMap((summary) => summary.trips);
  const entries = await records.pageEntries({
    period: month,
    vehicleId,
    where: (tally) => tally.withoutTrip > 0,
  });
  const pages = await Promise.all(entries.map((entry) => records.page(entry)));
  const vehicleRows = Object.entries(vehicleId ? {} : await records.digest(month))
    .map(([id, summary]) => ({ name: vehicleName(records.vehicle(id)), ...totalsOf([summary]) }))
    .filter((row) => !isEmpty(row))
    .sort((a, b) => b.profit - a.profit);
  const showsPlates = !vehicleId && records.vehicles.length > 1;

  return {
    ...describeScope(scope, context),
    body: [
      resultTiles(
        totals,
        { profit: monthProfitLabel(totals, locale), distance: format.km(totals.km) },
        locale,
      ),
      note(t('pdf.monthRule')),
      note(totals.unmeasuredTrips > 0 && t('month.unmeasured', { count: totals.unmeasuredTrips })),
      note(tireSpending > 0 && t('month.tires', { amount: format.money(tireSpending) })),
      showsPlates &&
        table(t('vehicle.title'), vehicleRows, [
          { head: t('vehicle.label'), kind: 'text', cell: ({ name }) => name, total: t('pdf.total') },
          { head: 'km', cell: ({ km }) => format.km(km), total: format.km(totals.km) },
          ...resultColumns(totals, locale),
        ]),
      tripTable(trips, showsPlates, context),
      note(
        totals.trips > 0 &&
          totals.expensesWithoutTrip > 0 &&
          t('pdf.beforeWithoutTrip', { amount: format.money(totals.expensesWithoutTrip) }),
      ),
      categoryTable(totals.spending, locale),
      expenseTable(
        t('expense.withoutTrip'),
        pages.flatMap(expensesWithoutTrip),
        locale,
        showsPlates ? (id) => records.vehicle(id)?.plate : undefined,
      ),
    ],
  };
}
