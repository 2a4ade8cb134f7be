import type { Expense, RecordRef } from '@/domain/records';
import { compareExpenses } from '@/domain/spending';
import { foldText } from '@/domain/text';
import { summarizeTrip, tripBalance, tripFigures } from '@/domain/trip-figures';
import { routeName } from '@/domain/trip-filter';
import { photoUri } from '@/features/expenses/expense-details';
import {
  balanceLabel,
  commissionTerms,
  distanceLabel,
  minimumWarning,
  profitLabel,
  tripDates,
  tripFacts,
} from '@/features/trips/trip-labels';
import { dotted } from '@/i18n/format';
import { requireTripLog } from '@/storage/queries/trips';

import { markup, type Content } from './html';
import { categoryTable, expenseTable, resultTiles } from './money-sections';
import { facts, note } from './parts';
import type { Report, ReportContext } from './report';

async function receipts(
  expenses: readonly Expense[],
  { records, locale: { t, format } }: ReportContext,
): Promise<Content> {
  const figures: Content[] = [];
  for (const { photoPath, date, category, amount } of [...expenses].sort(compareExpenses)) {
    if (!photoPath) continue;
    const base64 = await records.photo(photoPath);
    const caption = dotted(format.day(date), t(`category.${category}`), format.money(amount));
    // Inlined, because the iOS printer cannot load local files.
    const photo = base64 ? markup`<img src="${photoUri(base64)}" alt="">` : note(t('receipt.missing'));
    figures.push(markup`<figure><figcaption>${caption}</figcaption>${photo}</figure>`);
  }
  return markup`<h2>${t('pdf.receipts')}</h2>${figures}`;
}

export async function freightReport(stored: RecordRef, context: ReportContext): Promise<Report> {
  const { records, locale, today } = context;
  const { t, format } = locale;
  const log = await requireTripLog(records, stored);
  const { trip, expenses } = log;
  const summary = summarizeTrip(log);
  const figures = tripFigures(summary, today);
  const vehicle = records.vehicle(trip.vehicleId);
  const { commission } = summary.spending;

  return {
    subtitle: routeName(trip),
    nameParts: [foldText(t('trip.freight')), trip.startDate, vehicle?.plate, foldText(trip.destination)],
    body: [
      resultTiles(
        figures,
        { profit: profitLabel(figures.profit, locale), distance: distanceLabel(trip, locale) },
        locale,
      ),
      note(trip.status === 'cancelled' && t('trip.cancelledNotice')),
      facts(t('trip.details'), [
        [t('period.label'), dotted(tripDates(trip, locale), t('trip.days', { count: figures.days }))],
        [t('trips.filter.status'), t(`status.${trip.status}`)],
        ...tripFacts(trip, vehicle, locale),
      ]),
      note(minimumWarning(trip.freightAmount, trip.minFreightRef, locale)),
      facts(t('balance.title'), [
        [t('trip.freight'), format.money(trip.freightAmount)],
        [t('trip.advance'), format.money(trip.advanceAmount)],
        [balanceLabel(trip, locale), format.money(Math.abs(tripBalance(trip)))],
        [
          `${t('category.commission')} (${commissionTerms(trip, locale)})`,
          commission !== undefined && format.money(commission),
        ],
      ]),
      expenseTable(t('pdf.entries'), expenses, locale),
      categoryTable(summary.spending, locale),
      context.withPhotos && (await receipts(expenses, context)),
    ],
  };
}
