import { ChoiceField, ToggleField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { aboveZero, day, flag, number, option, required } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useTypedForm } from '@/components/form/use-typed-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FREIGHT_TABLES } from '@/config/freight-tables';
import {
  applicableAxles,
  CARGO_TYPES,
  isStale,
  minimumFreight,
  tableInForce,
  type CargoType,
} from '@/domain/minimum-freight';
import { useStartTrip } from '@/features/trips/hooks/use-start-trip';
import { axleOptions } from '@/features/vehicles/vehicle-labels';
import { useLocale } from '@/i18n/locale';
import { useToday } from '@/providers/today';

import { MinimumFreightCard, TableSource } from './MinimumFreightCard';

const RULES = {
  distanceKm: aboveZero('km'),
  axles: required(number('count')),
  cargoType: required(option<CargoType>()),
  returnEmpty: flag,
  date: day,
};

export function Calculator({ usualAxles }: { usualAxles: number }) {
  const { t } = useLocale();
  const today = useToday();
  const startTrip = useStartTrip();
  const form = useTypedForm(RULES, { cargoType: 'general', axles: usualAxles, date: today });
  const { fields } = form;
  const { cargoType = 'general', axles = usualAxles, returnEmpty = false, distanceKm, date } = form.values;

  const table = date === undefined ? undefined : tableInForce(FREIGHT_TABLES, date);
  const applied = table ? applicableAxles(table, cargoType, axles) : axles;
  const result =
    table && distanceKm ? minimumFreight(table, { cargoType, axles, distanceKm, returnEmpty }) : undefined;
  const mayBeReplaced = table && table === FREIGHT_TABLES.at(-1) && isStale(table, today);

  const startTripAtMinimum = () =>
    result &&
    startTrip({
      freightAmount: result.total,
      minFreightRef: result.total,
      plannedKm: distanceKm,
      startDate: date,
    });

  return (
    <Screen
      title={t('calculator.title')}
      footer={
        <Button
          variant="primary"
          label={t('offer.use')}
          disabled={!table || applied !== axles}
          onPress={() => form.submit(startTripAtMinimum)}
          testID="action.useInTrip"
        />
      }
    >
      {!table && <Notice kind="warning" text={t('calculator.noTable')} testID="notice.noRate" />}
      {applied !== axles && (
        <Notice
          kind="warning"
          text={t('calculator.noRate', { axles: applied })}
          action={{
            label: t('calculator.useAxles', { axles: applied }),
            onPress: () => form.set({ axles: applied }),
            testID: 'action.useAxles',
          }}
          testID="notice.noRate"
        />
      )}
      {table && applied === axles && (
        <MinimumFreightCard result={result} distanceKm={distanceKm} returnEmpty={returnEmpty} />
      )}
      <Card>
        <Columns>
          <TextField field={fields.distanceKm} label={t('calculator.distance')} />
          <ChoiceField field={fields.axles} label={t('vehicle.axles')} options={axleOptions({ t })} />
        </Columns>
        <ChoiceField
          field={fields.cargoType}
          label={t('calculator.cargoType')}
          options={CARGO_TYPES.map((value) => ({ value, label: t(`cargo.${value}`) }))}
        />
        <ToggleField field={fields.returnEmpty} label={t('calculator.returnEmpty')} />
        <DateField field={fields.date} label={t('calculator.date')} />
      </Card>
      {mayBeReplaced && <Notice kind="warning" text={t('calculator.stale')} testID="notice.staleTable" />}
      {table && <TableSource table={table} />}
    </Screen>
  );
}
