import { monthOf, type Month } from '@/domain/calendar';
import { sumOf } from '@/domain/collections';
import type { TireBook } from '@/domain/records';
import { compareText, foldText } from '@/domain/text';
import { groupTires, tireSteps, totalTireCost, type TireGroup } from '@/domain/tires/figures';
import { groupTitle, positionName, stepDetails } from '@/features/tires/tire-labels';
import { dotted, UNKNOWN } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import type { MonthScope } from '@/navigation/routes';
import { tireOverview } from '@/storage/queries/tires';

import type { Content } from './html';
import { captioned, note, table } from './parts';
import { describeScope, type Report, type ReportContext } from './report';

function groupTable({ place, tires }: TireGroup, locale: Locale): Content {
  const { t, format } = locale;
  const total = totalTireCost(tires);
  return table(groupTitle(place, locale), tires, [
    {
      head: t('tire.fireNumber'),
      kind: 'text',
      cell: ({ tire }) => captioned(tire.fireNumber, dotted(tire.brand, tire.size)),
      total: t('pdf.total'),
    },
    {
      head: t('tire.position'),
      kind: 'text',
      cell: ({ tire }) => (tire.position ? positionName(tire.position, locale) : UNKNOWN),
    },
    { head: t('trips.filter.status'), kind: 'code', cell: ({ tire }) => t(`tire.status.${tire.status}`) },
    { head: t('tire.retreads'), cell: ({ tire }) => tire.retreadCount },
    { head: 'km', cell: ({ km }) => format.km(km), total: format.km(total.km) },
    { head: t('tire.totalCost'), cell: ({ cost }) => format.money(cost), total: format.money(total.cost) },
    {
      head: t('figure.costPerKm'),
      cell: ({ costPerKm }) => format.fineRate(costPerKm),
      total: format.fineRate(total.costPerKm),
    },
  ]);
}

function monthSteps(book: TireBook, month: Month, vehicleId: string | undefined) {
  return tireSteps(book)
    .filter((step) => monthOf(step.date) === month)
    .filter((step) => !vehicleId || step.vehicleId === vehicleId || step.event?.fromVehicleId === vehicleId)
    .sort((a, b) => compareText(a.date, b.date));
}

export async function tireReport(scope: MonthScope, context: ReportContext): Promise<Report | undefined> {
  const { locale, today } = context;
  const { t, format } = locale;
  const { book, figures, vehicles } = await tireOverview(context.records);
  const chosen = vehicles.filter(({ id }) => !scope.vehicleId || id === scope.vehicleId);
  const groups = groupTires(figures, chosen).filter(({ place }) => place !== 'discarded');
  const steps = monthSteps(book, scope.month, scope.vehicleId);
  if (groups.length + steps.length === 0) return undefined;

  const { subtitle, nameParts } = describeScope(scope, context);
  return {
    subtitle,
    nameParts: [foldText(t('tab.tires')), ...nameParts],
    body: [
      note(t('pdf.tiresAsOf', { day: format.day(today) })),
      groups.map((group) => groupTable(group, locale)),
      table(t('pdf.tireEvents'), steps, [
        { head: t('common.date'), kind: 'code', cell: ({ date }) => format.day(date), total: t('pdf.total') },
        { head: t('tire.fireNumber'), kind: 'text', cell: ({ tire }) => tire.fireNumber },
        { head: t('pdf.event'), kind: 'code', cell: ({ type }) => t(`tire.step.${type}`) },
        { head: t('pdf.details'), kind: 'text', cell: (step) => stepDetails(step, vehicles, locale) },
        {
          head: t('tire.cost'),
          cell: ({ cost }) => format.money(cost),
          total: format.money(sumOf(steps, ({ cost }) => cost ?? 0)),
        },
      ]) ?? note(t('pdf.noTireEvents')),
    ],
  };
}
