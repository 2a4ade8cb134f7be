import { ChoiceField } from '@/components/form/ChoiceFields';
import type { Binding } from '@/components/form/use-typed-form';
import type { Tire, Vehicle } from '@/domain/records';
import { positionsOf, tireAt } from '@/domain/tires/positions';
import { useLocale } from '@/i18n/locale';

import { positionName } from '../tire-labels';

interface PositionFieldProps {
  field: Binding;
  vehicle: Vehicle | undefined;
  tires: readonly Tire[];
}

/** Each position names the tire that is in it. */
export function PositionField({ field, vehicle, tires }: PositionFieldProps) {
  const locale = useLocale();
  const { t } = locale;
  const options = (vehicle ? positionsOf(vehicle) : []).map((value) => {
    const name = positionName(value, locale);
    const occupant = tireAt(tires, vehicle?.id, value);
    return {
      value,
      label: occupant ? t('tire.occupied', { position: name, tire: occupant.fireNumber }) : name,
    };
  });
  return (
    <ChoiceField
      field={field}
      label={t('tire.position')}
      options={[{ value: '', label: t('common.choose') }, ...options]}
    />
  );
}
