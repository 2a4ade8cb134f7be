import { useState } from 'react';

import { Progress } from '@/components/ui/Bar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { PeriodSwitcher } from '@/components/ui/PeriodSwitcher';
import { Segmented } from '@/components/ui/Segmented';
import { yearOf, type Month } from '@/domain/calendar';
import { TRIP_GROUPINGS, type TripFilter } from '@/domain/trip-filter';
import { vehicleName } from '@/features/vehicles/vehicle-labels';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';

import { ComparisonCard } from './ComparisonCard';
import { ProfitBars } from './ProfitBars';
import { useComparison, type ComparedRow, type Grouping } from '../hooks/use-comparison';

const ROWS_AT_A_GLANCE = 6;
const UNITS = ['month', 'year'] as const;
const GROUPINGS = ['vehicle', ...TRIP_GROUPINGS] as const;

export function Comparison({ firstShown }: { firstShown: Month }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const [month, setMonth] = useState(firstShown);
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('month');
  const [by, setBy] = useState<Grouping>('vehicle');
  const period = unit === 'year' ? yearOf(month) : month;
  const { rows, done } = useComparison(period, by);
  const largest = Math.max(0, ...(rows ?? []).map(({ totals }) => Math.abs(totals.profit)));

  const titleOf = (row: ComparedRow) =>
    'vehicle' in row
      ? vehicleName(row.vehicle)
      : row.name || t(by === 'driver' ? 'group.none.driver' : 'group.none.client');

  function showTrips(row: ComparedRow) {
    const filter: TripFilter = {
      period,
      vehicleId: 'vehicle' in row ? row.vehicle.id : undefined,
      group: by === 'vehicle' ? undefined : { by, name: row.name },
    };
    navigation.navigate('TripGroup', { title: titleOf(row), filter });
  }

  return (
    <List
      items={rows}
      keyExtractor={(row) => `${by} ${row.name}`}
      render={(row, index) => (
        <ComparisonCard
          row={row}
          title={`${index + 1}. ${titleOf(row)}`}
          largest={largest}
          showsCommission={by === 'driver'}
          onPress={() => showTrips(row)}
        />
      )}
      header={
        <>
          <Card>
            <PeriodSwitcher month={month} onChange={setMonth} unit={unit} />
            <Segmented
              label={t('period.label')}
              value={unit}
              options={UNITS.map((value) => ({ value, label: t(`period.${value}`) }))}
              onChange={setUnit}
              testID="filter.unit"
            />
          </Card>
          <Segmented
            label={t('compare.by')}
            value={by}
            options={GROUPINGS.map((value) => ({ value, label: t(`group.${value}`) }))}
            onChange={setBy}
            testID="filter.group"
          />
          {rows && rows.length > 1 && (
            <ProfitBars
              title={t('figure.profit')}
              bars={rows
                .slice(0, ROWS_AT_A_GLANCE)
                .map((row) => ({ label: titleOf(row), profit: row.totals.profit }))}
            />
          )}
          {!rows && <Progress label={t('compare.working')} done={done} />}
        </>
      }
      empty={
        <EmptyState icon="podium-outline" title={t('compare.emptyTitle')} text={t('compare.emptyText')} />
      }
    />
  );
}
