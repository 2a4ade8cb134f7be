import type { Totals } from '@/domain/totals';
import type { Locale } from '@/i18n/locale';

/** Says so when open trips count, since their expenses are not all in yet. */
export function monthProfitLabel({ profit, openTrips }: Totals, { t }: Pick<Locale, 't'>): string {
  const label = t(profit < 0 ? 'month.loss' : 'month.profit');
  return openTrips > 0 ? `${label}, ${t('month.withOpen', { count: openTrips })}` : label;
}
