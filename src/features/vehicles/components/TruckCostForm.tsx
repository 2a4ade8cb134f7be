import { ChoiceField } from '@/components/form/ChoiceFields';
import { FormScreen } from '@/components/form/FormScreen';
import { money, number, option, required, text } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useTypedForm, type Values } from '@/components/form/use-typed-form';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/Confirm';
import { Columns } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { monthOf, monthsFrom, shiftMonth } from '@/domain/calendar';
import { deleteTruckCost, saveTruckCost } from '@/domain/changes/vehicle-changes';
import { COST_PERIODS, type CostPeriod, type TruckCost } from '@/domain/records';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/providers/today';
import { useStamp } from '@/providers/use-stamp';

import { useChangeVehicle } from '../hooks/use-change-vehicle';

// Truck loans run for up to ten years.
const MONTHS_OFFERED = { before: 72, after: 120 };

const RULES = {
  label: required(text()),
  period: required(option<CostPeriod>()),
  amount: required(money),
  perKm: required(number('perKm')),
  firstMonth: required(option()),
  lastMonth: option(),
};

interface TruckCostFormProps {
  vehicleId: string;
  cost: TruckCost | undefined;
  reservePerKm?: number;
}

export function TruckCostForm({ vehicleId, cost, reservePerKm }: TruckCostFormProps) {
  const { t, format } = useLocale();
  const navigation = useAppNavigation();
  const changeVehicle = useChangeVehicle(vehicleId);
  const stamp = useStamp(cost?.id);
  const thisMonth = monthOf(useToday());
  const reserve = reservePerKm
    ? { label: t('cost.reserve'), period: 'km' as const, perKm: reservePerKm }
    : {};
  const form = useTypedForm(RULES, cost ?? { period: 'month', firstMonth: thisMonth, ...reserve });
  const { fields, values } = form;

  const offered = monthsFrom(
    shiftMonth(cost?.firstMonth ?? thisMonth, -MONTHS_OFFERED.before),
    shiftMonth(thisMonth, MONTHS_OFFERED.after),
  );
  const months = offered.map((month) => ({ value: month, label: format.shortMonth(month) }));
  const lastMonths = months.filter(
    ({ value }) => value >= (values.firstMonth ?? '') || value === values.lastMonth,
  );

  function leave() {
    form.close();
    navigation.goBack();
  }

  async function save({ period, amount, perKm, ...listed }: Values<typeof RULES>) {
    const price = period === 'km' ? { period, perKm } : { period, amount };
    const refusal = await changeVehicle((vehicle) =>
      saveTruckCost(vehicle, { id: stamp().id, ...listed, ...price }),
    );
    if (refusal) form.refuse('lastMonth', t('cost.endsBeforeStart'));
    else leave();
  }

  return (
    <FormScreen title={t(cost ? 'cost.edit' : 'cost.new')} form={form} onSave={save}>
      <Card>
        <TextField field={fields.label} label={t('cost.label')} placeholder={t('cost.labelExample')} />
        <ChoiceField
          segmented
          field={fields.period}
          label={t('cost.charged')}
          options={COST_PERIODS.map((value) => ({ value, label: t(`cost.period.${value}`) }))}
        />
        {values.period === 'km' ? (
          <TextField key="perKm" field={fields.perKm} label={t('cost.perKm')} large />
        ) : (
          <TextField key="amount" field={fields.amount} label={t('expense.amount')} large />
        )}
        <Columns>
          <ChoiceField field={fields.firstMonth} label={t('cost.firstMonth')} options={months} />
          <ChoiceField
            field={fields.lastMonth}
            label={t('cost.lastMonth')}
            options={[{ value: '', label: t('cost.noEnd') }, ...lastMonths]}
          />
        </Columns>
        {cost && <Text variant="hint">{t('cost.editHint')}</Text>}
      </Card>
      {cost && (
        <DeleteButton
          label={t('cost.delete')}
          text={t('cost.deleteText')}
          onDelete={() => changeVehicle((vehicle) => deleteTruckCost(vehicle, cost.id)).then(leave)}
        />
      )}
    </FormScreen>
  );
}
