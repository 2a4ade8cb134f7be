import { Card } from '@/components/ui/Card';
import { HeroFigure, Line } from '@/components/ui/Figures';
import { Divider, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { THIN_MARGIN_PERCENT, type Offer, type OfferResult } from '@/domain/offer';
import { RatioFigures } from '@/features/reports/components/RatioFigures';
import { useLocale } from '@/i18n/locale';
import { profitTone } from '@/theme/theme';

const TONES = { pays: 'gain', thin: 'warning', loss: 'loss' } as const;

export function VerdictCard({ result }: { result: OfferResult }) {
  const { t, format } = useLocale();
  const { verdict, profit } = result;
  return (
    <Card look={TONES[verdict]}>
      <Stack gap="tiny">
        <Text variant="title" tone={TONES[verdict]} role="heading" testID="figure.verdict">
          {t(`offer.verdict.${verdict}`)}
        </Text>
        <Text variant="hint">
          {t(`offer.because.${verdict}`, { percent: format.percent(THIN_MARGIN_PERCENT) })}
        </Text>
      </Stack>
      <HeroFigure
        label={t(profit < 0 ? 'offer.loss' : 'offer.profit')}
        value={format.money(profit)}
        tone={profitTone(profit)}
        testID="figure.profit"
      />
      <RatioFigures of={result} />

      <Divider />
      <Line
        total
        label={t('offer.breakEven')}
        hint={t('offer.breakEvenHint')}
        value={format.money(result.breakEven)}
        testID="figure.breakEven"
      />
    </Card>
  );
}

export function OfferBreakdown({ offer, result }: { offer: Offer; result: OfferResult }) {
  const { t, format } = useLocale();
  const { fuel, road, perKm, time, commission } = result.lines;
  const km = format.km(result.km);
  return (
    <Card title={t('offer.breakdown')}>
      <Line label={t('offer.freight')} value={format.money(offer.freightAmount)} />
      <Divider />
      <Line
        label={t('category.fuel')}
        value={format.money(fuel)}
        hint={`${km} ÷ ${format.kmPerLitre(offer.kmPerLitre)} × ${format.rate(offer.pricePerLitre)}`}
      />
      {road > 0 && (
        <Line
          label={t('offer.road')}
          value={format.money(road)}
          hint={`${km} × ${format.rate(offer.otherPerKm)}`}
        />
      )}
      {perKm > 0 && <Line label={t('estimate.perKmCosts')} value={format.money(perKm)} />}
      {time > 0 && (
        <Line
          label={t('estimate.timeCosts')}
          value={format.money(time)}
          hint={t('trip.days', { count: offer.days })}
        />
      )}
      {commission > 0 && (
        <Line label={t('category.commission')} value={format.money(commission)} testID="figure.commission" />
      )}
      <Divider />
      <Line total label={t('offer.cost')} value={format.money(result.cost)} testID="figure.expenses" />
      {time + perKm === 0 && <Text variant="hint">{t('offer.noTruckCosts')}</Text>}
    </Card>
  );
}
