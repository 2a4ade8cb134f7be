import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroFigure, Line } from '@/components/ui/Figures';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { daysBetween } from '@/domain/calendar';
import { sumOf } from '@/domain/collections';
import { debtsByClient, type ClientDebt } from '@/domain/receivables';
import { tripRef, type Trip } from '@/domain/records';
import { amountToReceive } from '@/domain/trip-figures';
import { routeName } from '@/domain/trip-filter';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/providers/today';
import { useRecords } from '@/providers/use-records';
import { tripsToReceive } from '@/storage/queries/trips';

import { MarkReceivedButton } from './MarkReceivedButton';

export function ReceivableList({ vehicleId }: { vehicleId?: string }) {
  const { t, format } = useLocale();
  const debts = useRecords(['receivables', vehicleId], async (records) =>
    debtsByClient(await tripsToReceive(records, vehicleId)),
  );
  const total = sumOf(debts ?? [], (debt) => debt.total);
  return (
    <List
      items={debts?.flatMap<ClientDebt | Trip>((debt) => [debt, ...debt.trips])}
      keyExtractor={(item) => ('id' in item ? item.id : `client ${item.client ?? ''}`)}
      getItemType={(item) => ('id' in item ? 'trip' : 'client')}
      render={(item) =>
        'id' in item ? (
          <DebtCard trip={item} />
        ) : (
          <Line
            total
            label={item.client ?? t('group.none.client')}
            value={format.money(item.total)}
            testID="figure.clientDebt"
          />
        )
      }
      header={
        total > 0 && (
          <Card look="hero">
            <HeroFigure
              label={t('receivables.total')}
              value={format.money(total)}
              testID="figure.toReceive"
            />
          </Card>
        )
      }
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('receivables.emptyTitle')}
          text={t('receivables.emptyText')}
        />
      }
    />
  );
}

function DebtCard({ trip }: { trip: Trip }) {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  const endDate = trip.endDate ?? trip.startDate;
  const days = daysBetween(endDate, useToday());
  return (
    <Card testID="row.debt">
      <Row
        title={format.money(amountToReceive(trip))}
        hint={`${routeName(trip)}\n${dotted(format.day(endDate), days > 0 && t('receivables.daysAgo', { count: days }))}`}
        onPress={() => navigation.navigate('TripDetail', { trip: tripRef(trip) })}
      />
      <MarkReceivedButton trip={trip} />
    </Card>
  );
}
