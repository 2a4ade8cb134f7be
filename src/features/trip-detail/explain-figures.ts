import type { Consumption } from '@/domain/consumption';
import { rankSpending } from '@/domain/spending';
import { tripBalance, type TripFigures, type TripSummary } from '@/domain/trip-figures';
import { distanceLabel, profitLabel } from '@/features/trips/trip-labels';
import type { Locale } from '@/i18n/locale';

export interface Explained {
  label: string;
  value: string;
  /** The rule in words. */
  rule: string;
  /** The same rule in the trip's own numbers, or what to enter to get it. */
  sum: string;
}

export type ExplainedFigures = ReturnType<typeof explainFigures>;

export function explainFigures(
  { trip, spending, figures }: TripSummary & { figures: TripFigures },
  consumption: Consumption | undefined,
  locale: Locale,
) {
  const { t, format } = locale;
  const revenue = format.money(figures.revenue);
  const expenses = format.money(figures.expenses);
  const profit = format.money(figures.profit);
  const km = distanceLabel(trip, locale);
  const terms = rankSpending(spending).map(({ amount }) => format.money(amount));

  const sums = {
    profit: `${revenue} − ${expenses}`,
    revenue: `${format.money(trip.advanceAmount)} + ${format.money(tripBalance(trip))}`,
    expenses: terms.join(' + '),
    margin: `${profit} ÷ ${revenue}`,
    costPerKm: `${expenses} ÷ ${km}`,
    revenuePerKm: `${revenue} ÷ ${km}`,
    profitPerKm: `${profit} ÷ ${km}`,
    profitPerDay: `${profit} ÷ ${t('trip.days', { count: figures.days })}`,
    kmPerLitre: `${format.km(consumption?.km)} ÷ ${format.litres(consumption?.litres)}`,
  };
  const figure = (name: keyof typeof sums, value: string, missing?: string | false): Explained => ({
    label: t(`figure.${name}`),
    value,
    rule: t(`explain.${name}`),
    sum: missing || `${sums[name]} = ${value}`,
  });
  const needsDistance = !figures.distance && t('explain.needsDistance');

  return {
    profit: { ...figure('profit', profit), label: profitLabel(figures.profit, locale) },
    revenue: { ...figure('revenue', revenue), label: t('trip.freight') },
    expenses: figure('expenses', expenses, terms.length === 0 && t('trip.noExpenses')),
    margin: figure(
      'margin',
      format.percent(figures.margin),
      figures.revenue === 0 && t('explain.needsFreight'),
    ),
    costPerKm: figure('costPerKm', format.money(figures.costPerKm), needsDistance),
    revenuePerKm: figure('revenuePerKm', format.money(figures.revenuePerKm), needsDistance),
    profitPerKm: figure('profitPerKm', format.money(figures.profitPerKm), needsDistance),
    profitPerDay: figure('profitPerDay', format.money(figures.profitPerDay)),
    kmPerLitre: figure(
      'kmPerLitre',
      format.kmPerLitre(consumption?.kmPerLitre),
      !consumption?.intervals && t('explain.needsFills'),
    ),
  };
}
