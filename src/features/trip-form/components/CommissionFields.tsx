import { ChoiceField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import type { TypedForm } from '@/components/form/use-typed-form';
import { COMMISSION_BASES } from '@/domain/records';
import { useLocale } from '@/i18n/locale';

import type { COMMISSION_RULES } from '../trip-rules';

export function CommissionFields({
  fields,
  typed,
}: Pick<TypedForm<typeof COMMISSION_RULES>, 'fields' | 'typed'>) {
  const { t } = useLocale();
  return (
    <>
      <TextField field={fields.commissionPercent} label={t('commission.percent')} />
      {typed.commissionPercent ? (
        <ChoiceField
          segmented
          field={fields.commissionBase}
          label={t('commission.base')}
          options={COMMISSION_BASES.map((value) => ({ value, label: t(`commission.bases.${value}`) }))}
        />
      ) : null}
    </>
  );
}
