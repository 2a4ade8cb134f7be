import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { RowCard } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { BalanceCard } from '@/features/trip-detail/components/BalanceCard';
import { EstimateCard } from '@/features/trip-detail/components/EstimateCard';
import { ProfitCard } from '@/features/trip-detail/components/ProfitCard';
import { RouteCard } from '@/features/trip-detail/components/RouteCard';
import { TripActions } from '@/features/trip-detail/components/TripActions';
import { TripExpenses } from '@/features/trip-detail/components/TripExpenses';
import { TripFooter } from '@/features/trip-detail/components/TripFooter';
import { TripMeasures } from '@/features/trip-detail/components/TripMeasures';
import { TripNotices } from '@/features/trip-detail/components/TripNotices';
import { TripRemoval } from '@/features/trip-detail/components/TripRemoval';
import { explainFigures } from '@/features/trip-detail/explain-figures';
import { useTripDetail } from '@/features/trip-detail/hooks/use-trip-detail';
import { useTripInsights } from '@/features/trip-detail/hooks/use-trip-insights';
import { useLocale } from '@/i18n/locale';
import type { ScreenProps } from '@/navigation/routes';

export function TripDetailScreen({ route, navigation }: ScreenProps<'TripDetail'>) {
  const locale = useLocale();
  const { t } = locale;
  const stored = route.params.trip;
  const detail = useTripDetail(stored);
  const insights = useTripInsights(stored);
  if (!detail) return <Screen title={t('trip.title')} />;

  const { trip, figures } = detail;
  const explained = explainFigures(detail, insights?.consumption, locale);
  const aside = (
    <>
      <TripMeasures trip={stored} explained={explained} emptyRun={insights?.emptyRun} />
      {trip.status !== 'cancelled' && <BalanceCard trip={trip} />}
      <RouteCard {...detail} />
      <RowCard
        icon="document-text-outline"
        title={t('pdf.ofThisTrip')}
        onPress={() => navigation.navigate('Pdf', { kind: 'freight', trip: stored })}
        testID="action.freightPdf"
      />
      <TripRemoval {...detail} />
    </>
  );
  return (
    <Screen
      title={t('trip.title')}
      aside={aside}
      footer={trip.status !== 'cancelled' && <TripFooter trip={trip} />}
    >
      <ProfitCard detail={detail} explained={explained} usualCostPerKm={insights?.usualCostPerKm} />
      <TripNotices trip={trip} />
      <TripActions trip={trip} />
      {trip.status !== 'cancelled' && (
        <EstimateCard estimate={insights?.estimate} days={figures.days} vehicleId={trip.vehicleId} />
      )}
      <AfterFirstFrame>
        <TripExpenses {...detail} />
      </AfterFirstFrame>
    </Screen>
  );
}
