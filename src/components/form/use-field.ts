import { useController } from 'react-hook-form';

import { useLocale } from '@/i18n/locale';

import type { Binding } from './use-typed-form';

export interface FieldProps {
  field: Binding;
  label: string;
  hint?: string;
  /** Told of the user's own edits, with the new text. */
  onEdit?: (typed: string) => void;
}

export function useField({ field: { name, rule, form }, onEdit }: FieldProps) {
  const locale = useLocale();
  const validate = (typed: string) => {
    const reading = rule.read(typed, locale);
    return 'value' in reading || reading.problem;
  };
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  const { value: typed, onChange, ref: attach } = field;

  return {
    typed,
    attach,
    problem: fieldState.error?.message,
    testID: `field.${name}`,
    edit(next: string) {
      onChange(next);
      if (fieldState.error) form.clearErrors(name);
      onEdit?.(next);
    },
    /** Shows what was understood, or why nothing was. An empty input is left in peace until saving. */
    settle() {
      if (!typed) return;
      const reading = rule.read(typed, locale);
      if ('problem' in reading) void form.trigger(name);
      else
        onChange(
          reading.value === undefined || reading.value === null ? '' : rule.show(reading.value, locale),
        );
    },
  };
}
