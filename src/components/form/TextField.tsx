import type { NumberKind } from '@/domain/typed-number';
import { useLocale } from '@/i18n/locale';

import { FieldFrame } from './FieldFrame';
import { useDebounced } from './use-debounced';
import { useField, type FieldProps } from './use-field';
import { Text } from '../ui/Text';
import { Input, type InputProps } from '../ui/Well';

const PRICED: NumberKind[] = ['money', 'pricePerLitre', 'perKm'];
const UNITS: Partial<Record<NumberKind, string>> = {
  km: 'km',
  odometer: 'km',
  kg: 'kg',
  litres: 'L',
  kmPerLitre: 'km/l',
  percent: '%',
};

export interface TextFieldProps
  extends FieldProps, Pick<InputProps, 'autoFocus' | 'autoCapitalize' | 'placeholder' | 'large'> {
  warning?: string;
}

/** Words or a number. The field's rule chooses the keypad and the unit. */
export function TextField(props: TextFieldProps) {
  const { label, autoFocus, autoCapitalize, placeholder, large } = props;
  const { format } = useLocale();
  const { typed, attach, problem, testID, edit, settle } = useField(props);
  // Half a number nearly always looks doubtful, so a warning waits for a pause in the typing.
  const hasPaused = useDebounced(typed, 600) === typed;
  const kind = props.field.rule.numberKind;
  const affix = (text: string | false | undefined) =>
    text ? (
      <Text tone="muted" style={AFFIX} aria-hidden>
        {text}
      </Text>
    ) : null;
  return (
    <FieldFrame {...props} problem={problem} warning={hasPaused ? props.warning : undefined}>
      <Input
        {...{ label, autoFocus, autoCapitalize, placeholder, large, testID }}
        ref={attach}
        value={typed}
        onChangeText={edit}
        onBlur={settle}
        invalid={problem !== undefined}
        inputMode={kind ? 'decimal' : 'text'}
        before={affix(kind && PRICED.includes(kind) && format.currency)}
        after={affix(kind && UNITS[kind])}
      />
    </FieldFrame>
  );
}

const AFFIX = { flexShrink: 0 };
