import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { day, money, number, option, required, text } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useTypedForm, type Values } from '@/components/form/use-typed-form';
import { useConfirm } from '@/components/ui/Confirm';
import { Notice } from '@/components/ui/Notice';
import { actOnTire, correctLastAction } from '@/domain/changes/tire-changes';
import { LIMITS } from '@/domain/limits';
import type { TireRefusal } from '@/domain/tires/actions';
import { useOdometerAdvice } from '@/features/vehicles/hooks/use-odometer-advice';
import { vehicleOptions } from '@/features/vehicles/vehicle-labels';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';

import type { TireActionOpening } from '../hooks/use-action-opening';
import { useChangeTires } from '../hooks/use-change-tires';
import { refusalText } from '../tire-labels';
import { PositionField } from './PositionField';

const RULES = {
  vehicleId: required(option()),
  position: required(option()),
  odometer: required(number('odometer')),
  fromOdometer: required(number('odometer')),
  cost: money,
  date: day,
  note: text(LIMITS.noteLength),
};

function fieldOf(refusal: TireRefusal): keyof typeof RULES {
  if (refusal.refused === 'odometerBelowInstall') return refusal.name;
  return ['positionTaken', 'positionGone', 'samePosition'].includes(refusal.refused) ? 'position' : 'date';
}

export function TireActionSheet({ tire, tires, vehicles, initial, isCorrection }: TireActionOpening) {
  const locale = useLocale();
  const { t } = locale;
  const { services } = useRuntime();
  const changeTires = useChangeTires();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const form = useTypedForm(RULES, initial);
  const { fields, values } = form;
  const { type } = initial;

  const mounts = type === 'install' || type === 'move';
  const current = vehicles.find(({ id }) => id === tire.vehicleId);
  const target = mounts ? vehicles.find(({ id }) => id === values.vehicleId) : current;
  const left = current === target ? undefined : current;
  const targetAdvice = useOdometerAdvice({ vehicleId: target?.id, day: values.date, km: values.odometer });
  const leftAdvice = useOdometerAdvice({ vehicleId: left?.id, day: values.date, km: values.fromOdometer });

  async function save(typed: Values<typeof RULES>, swap = false) {
    const apply = isCorrection ? correctLastAction : actOnTire;
    const refusal = await changeTires((book) =>
      apply(book, tire.id, { ...typed, type, swap }, services.crypto.newId),
    );
    if (refusal?.refused === 'positionTaken' && type === 'move' && !swap) {
      const choice = { label: t('tire.swap'), variant: 'primary' as const, run: () => save(typed, true) };
      return confirm({
        title: t('tire.swapTitle'),
        text: t('tire.swapText', { tire: refusal.tire.fireNumber }),
        choices: [choice],
      });
    }
    if (refusal) return form.refuse(fieldOf(refusal), refusalText(refusal, locale));
    form.close();
    navigation.goBack();
  }

  const title = t(`tire.action.${type}`);
  return (
    <FormScreen
      sheet
      title={isCorrection ? t('tire.correctTitle', { step: t(`tire.step.${type}`) }) : title}
      saveLabel={isCorrection ? undefined : title}
      form={form}
      onSave={(typed) => save(typed)}
    >
      {type === 'discard' && !isCorrection && <Notice kind="warning" text={t('tire.discardWarning')} />}
      {mounts && (
        <>
          <ChoiceField
            field={fields.vehicleId}
            label={t('vehicle.label')}
            options={[
              { value: '', label: t('common.choose') },
              ...vehicleOptions(vehicles, initial.vehicleId),
            ]}
            onEdit={() => form.set({ position: undefined })}
          />
          <PositionField field={fields.position} vehicle={target} tires={tires} />
        </>
      )}
      {left && (
        <TextField
          field={fields.fromOdometer}
          label={t('tire.odometerOf', { plate: left.plate })}
          {...leftAdvice}
        />
      )}
      {target && (
        <TextField
          field={fields.odometer}
          label={t('tire.odometerOf', { plate: target.plate })}
          {...targetAdvice}
        />
      )}
      {type === 'retread' || type === 'return' ? (
        <TextField
          field={fields.cost}
          label={t('tire.retreadCost')}
          hint={type === 'retread' ? t('tire.retreadCostHint') : undefined}
          large
        />
      ) : (
        <TextField field={fields.cost} label={t('tire.serviceCost')} placeholder={t('common.optional')} />
      )}
      <DateField field={fields.date} label={t('common.date')} />
      <TextField field={fields.note} label={t('common.note')} placeholder={t('common.optional')} />
    </FormScreen>
  );
}
