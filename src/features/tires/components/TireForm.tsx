import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreFields } from '@/components/form/MoreFields';
import { day, money, number, option, required, text } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useTypedForm, type Values } from '@/components/form/use-typed-form';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Layout';
import { saveTire } from '@/domain/changes/tire-changes';
import type { Tire, Vehicle } from '@/domain/records';
import { useOdometerAdvice } from '@/features/vehicles/hooks/use-odometer-advice';
import { vehicleOptions } from '@/features/vehicles/vehicle-labels';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';
import { useToday } from '@/providers/today';
import { useStamp } from '@/providers/use-stamp';

import { useChangeTires } from '../hooks/use-change-tires';
import { refusalText } from '../tire-labels';
import { PositionField } from './PositionField';

const RULES = {
  fireNumber: required(text()),
  brand: text(),
  size: text(),
  purchaseDate: day,
  purchaseCost: required(money),
  vehicleId: option(),
  position: required(option()),
  installOdometer: required(number('odometer')),
  priorKm: number('odometer'),
  priorRetreads: number('count'),
  priorRetreadCost: money,
};

interface TireFormProps {
  tireId: string | undefined;
  tires: Tire[];
  vehicles: Vehicle[];
}

export function TireForm({ tireId, tires, vehicles }: TireFormProps) {
  const locale = useLocale();
  const { t } = locale;
  const { services } = useRuntime();
  const changeTires = useChangeTires();
  const navigation = useAppNavigation();
  const stamp = useStamp(tireId);
  const today = useToday();
  const tire = tires.find(({ id }) => id === tireId);
  // Tires are bought in sets, so a new one is most likely the last one's twin.
  const form = useTypedForm(
    RULES,
    tire ?? { purchaseDate: today, brand: tires.at(-1)?.brand, size: tires.at(-1)?.size },
  );
  const { fields, values, typed } = form;
  const vehicle = vehicles.find(({ id }) => id === values.vehicleId);
  const { hint } = useOdometerAdvice({ vehicleId: vehicle?.id, day: undefined, km: undefined });

  async function save({ brand = '', size = '', ...rest }: Values<typeof RULES>) {
    const input = { ...rest, id: stamp().id, brand, size };
    const refusal = await changeTires((book) => saveTire(book, input, services.crypto.newId));
    if (refusal?.refused === 'fireNumberTaken') return form.refuse('fireNumber', t('tire.fireNumberTaken'));
    if (refusal) return form.refuse('position', refusalText(refusal, locale));
    form.close();
    navigation.goBack();
  }

  return (
    <FormScreen title={t(tire ? 'tire.edit' : 'tire.new')} form={form} onSave={save}>
      <Card>
        <TextField
          field={fields.fireNumber}
          label={t('tire.fireNumber')}
          autoCapitalize="characters"
          autoFocus={!tire}
        />
        <Columns>
          <TextField field={fields.brand} label={t('tire.brand')} autoCapitalize="words" />
          <TextField field={fields.size} label={t('tire.size')} autoCapitalize="characters" />
        </Columns>
        <TextField field={fields.purchaseCost} label={t('tire.purchaseCost')} />
        <DateField field={fields.purchaseDate} label={t('tire.purchaseDate')} />
      </Card>
      {!tire && (
        <Card>
          <ChoiceField
            field={fields.vehicleId}
            label={t('tire.where')}
            options={[{ value: '', label: t('tire.status.stock') }, ...vehicleOptions(vehicles)]}
            onEdit={() => form.set({ position: undefined })}
          />
          {vehicle && <PositionField field={fields.position} vehicle={vehicle} tires={tires} />}
          {vehicle && (
            <TextField field={fields.installOdometer} label={t('tire.installOdometer')} hint={hint} />
          )}
        </Card>
      )}
      <MoreFields
        label={t('tire.used')}
        inUse={Boolean(typed.priorKm || typed.priorRetreads || typed.priorRetreadCost)}
      >
        <Card title={t('tire.used')}>
          <TextField field={fields.priorKm} label={t('tire.priorKm')} hint={t('tire.priorKmHint')} />
          <TextField field={fields.priorRetreads} label={t('tire.priorRetreads')} />
          <TextField field={fields.priorRetreadCost} label={t('tire.priorRetreadCost')} />
        </Card>
      </MoreFields>
    </FormScreen>
  );
}
