import { ChoiceField, ToggleField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoreFields } from '@/components/form/MoreFields';
import { TextField } from '@/components/form/TextField';
import { useTypedForm } from '@/components/form/use-typed-form';
import { DeleteButton } from '@/components/ui/Confirm';
import { Columns } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/Toasts';
import { mismatchedFillAmount } from '@/domain/fuel-fill';
import { CATEGORIES } from '@/domain/records';
import { useOdometerAdvice } from '@/features/vehicles/hooks/use-odometer-advice';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation, type Routes } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';

import { EXPENSE_RULES, type ExpenseValues } from '../expense-rules';
import { followFill } from '../follow-fill';
import { ReceiptField } from './ReceiptField';
import { useExpenseChanges } from '../hooks/use-expense-changes';
import type { ExpenseOpening } from '../hooks/use-expense-opening';
import { useReceipt } from '../hooks/use-receipt';

export function ExpenseSheet({
  target,
  initial,
  storedPhoto,
  payable,
}: ExpenseOpening & { target: Routes['Expense'] }) {
  const { t, format } = useLocale();
  const { device } = useRuntime().services;
  const navigation = useAppNavigation();
  const changes = useExpenseChanges(target);
  const { vehicleId, tile, expense: stored } = target;
  const form = useTypedForm(EXPENSE_RULES, initial, target.draft);
  const { fields, values } = form;
  const receipt = useReceipt(form, target, storedPhoto);
  const odometer = useOdometerAdvice({
    vehicleId,
    day: values.date,
    km: values.odometer,
    recordId: stored?.id,
  });

  const isFuel = values.category === 'fuel';
  const expected = isFuel && !values.derived ? mismatchedFillAmount(values) : undefined;
  const mismatch =
    expected === undefined ? undefined : t('expense.mismatch', { expected: format.money(expected) });

  function leave() {
    form.close();
    navigation.goBack();
  }

  async function save(input: ExpenseValues) {
    const saved = await changes.save(input, await receipt.newPhoto());
    const warning = mismatch ?? odometer.warning;
    const text = t('expense.saved', {
      category: t(`category.${input.category}`),
      amount: format.money(input.amount),
    });
    device.confirmByTouch();
    leave();
    showToast({
      kind: warning ? 'warning' : 'done',
      text: warning ? `${text}. ${warning}` : text,
      undo: stored ? undefined : () => changes.remove(saved),
    });
  }

  const categoryField = (
    <ChoiceField
      field={fields.category}
      label={t('expense.category')}
      options={CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
    />
  );
  const title = tile ? t(`category.${values.category ?? tile}`) : t(stored ? 'expense.edit' : 'expense.new');

  return (
    <FormScreen sheet title={title} form={form} beforeSave={() => isFuel && followFill(form)} onSave={save}>
      {target.startWithCamera && <ReceiptField receipt={receipt} />}
      {!tile && categoryField}
      <TextField
        field={fields.amount}
        label={t(isFuel ? 'expense.fuelAmount' : 'expense.amount')}
        warning={mismatch}
        onEdit={() => followFill(form, 'amount')}
        autoFocus={!stored && !target.startWithCamera}
        large
      />
      {isFuel && (
        <>
          <Columns>
            <TextField
              field={fields.litres}
              label={t('expense.litres')}
              onEdit={() => followFill(form, 'litres')}
            />
            <TextField
              field={fields.pricePerLitre}
              label={t('expense.pricePerLitre')}
              onEdit={() => followFill(form, 'pricePerLitre')}
            />
          </Columns>
          <ToggleField field={fields.fullTank} label={t('expense.fullTank')} />
        </>
      )}
      <TextField
        field={fields.odometer}
        label={t('odometer.label')}
        placeholder={t('common.optional')}
        {...odometer}
      />
      {payable.length > 0 && (
        <ChoiceField
          field={fields.paysCostId}
          label={t('expense.paysCost')}
          hint={t('expense.paysCostHint')}
          options={[
            { value: '', label: t('common.no') },
            ...payable.map(({ id, label }) => ({ value: id, label })),
          ]}
        />
      )}
      {!target.startWithCamera && <ReceiptField receipt={receipt} />}
      <MoreFields label={t('expense.more')} inUse={!tile || target.draft !== undefined}>
        <DateField field={fields.date} label={t('common.date')} />
        <TextField field={fields.note} label={t('common.note')} placeholder={t('common.optional')} />
        {tile && categoryField}
      </MoreFields>
      {stored && (
        <DeleteButton
          label={t('expense.delete')}
          text={t('expense.deleteText')}
          onDelete={() => changes.remove(stored).then(leave)}
        />
      )}
    </FormScreen>
  );
}
