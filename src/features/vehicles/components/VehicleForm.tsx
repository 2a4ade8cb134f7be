import { ChoiceField } from '@/components/form/ChoiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreFields } from '@/components/form/MoreFields';
import { number, required, text, type Rule } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useTypedForm, type Values } from '@/components/form/use-typed-form';
import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import { saveVehicle } from '@/domain/changes/vehicle-changes';
import { LIMITS } from '@/domain/limits';
import type { Vehicle } from '@/domain/records';
import { normalizePlate } from '@/domain/text';
import { USUAL_LAYOUT } from '@/domain/tires/positions';
import { useLocale } from '@/i18n/locale';
import { useRuntime } from '@/providers/runtime';
import { useStamp } from '@/providers/use-stamp';

import { axleOptions, vehicleName } from '../vehicle-labels';

const axleList: Rule<number[]> = {
  read: (typed) => ({ value: [...typed].map(Number) }),
  show: (axles) => [...axles].sort().join(''),
};

const plate: Rule<string> = {
  read: (typed, locale) => required(text(LIMITS.plateLength)).read(normalizePlate(typed), locale),
  show: (value) => value,
};

const RULES = {
  plate,
  nickname: text(),
  axles: required(number('count')),
  singleAxles: axleList,
};

interface VehicleFormProps {
  vehicle: Vehicle | undefined;
  onSaved: (vehicleId: string) => void;
}

export function VehicleForm({ vehicle, onSaved }: VehicleFormProps) {
  const { t } = useLocale();
  const { store } = useRuntime();
  const stamp = useStamp(vehicle?.id);
  const form = useTypedForm(RULES, vehicle ?? USUAL_LAYOUT);
  const { axles = 0, singleAxles = [] } = form.values;

  async function save({ nickname = '', ...values }: Values<typeof RULES>) {
    const refusal = await store.commit(async (records) => {
      const { tires } = await records.tireBook();
      return saveVehicle({ ...values, nickname }, { vehicles: records.vehicles, tires }, stamp());
    });
    if (refusal?.refused === 'plateTaken') {
      const problem = refusal.vehicle.archived ? 'vehicle.plateArchived' : 'vehicle.plateTaken';
      return form.refuse('plate', t(problem, { vehicle: vehicleName(refusal.vehicle) }));
    }
    if (refusal) return form.refuse('axles', t('vehicle.positionInUse', { tire: refusal.tire.fireNumber }));
    form.close();
    onSaved(stamp().id);
  }

  return (
    <FormScreen title={t(vehicle ? 'vehicle.edit' : 'vehicle.new')} form={form} onSave={save}>
      <Card>
        <TextField
          field={form.fields.plate}
          label={t('vehicle.plate')}
          autoCapitalize="characters"
          autoFocus={!vehicle}
        />
        <TextField
          field={form.fields.nickname}
          label={t('vehicle.nickname')}
          placeholder={t('common.optional')}
        />
        <ChoiceField
          field={form.fields.axles}
          label={t('vehicle.axles')}
          hint={t('vehicle.axlesHint')}
          options={axleOptions({ t })}
        />
      </Card>
      <MoreFields label={t('vehicle.wheels')} inUse={singleAxles.join() !== USUAL_LAYOUT.singleAxles.join()}>
        <Card title={t('vehicle.wheels')}>
          {Array.from({ length: axles }, (_, index) => index + 1).map((axle) => (
            <Toggle
              key={axle}
              label={t('vehicle.dualAxle', { axle })}
              value={!singleAxles.includes(axle)}
              onChange={(dual) =>
                form.set({
                  singleAxles: dual ? singleAxles.filter((other) => other !== axle) : [...singleAxles, axle],
                })
              }
              testID={`field.dualAxle.${axle}`}
            />
          ))}
        </Card>
      </MoreFields>
    </FormScreen>
  );
}
