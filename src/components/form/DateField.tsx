import { isAcceptedDay } from '@/domain/calendar';
import { UNKNOWN } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';
import { useRuntime } from '@/providers/runtime';

import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './use-field';
import { Icon } from '../ui/Icon';
import { useSheet } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { Well } from '../ui/Well';

export function DateField(props: FieldProps) {
  const { DatePicker } = useRuntime().services;
  const { format } = useLocale();
  const showSheet = useSheet();
  const { typed, attach, problem, testID, edit } = useField(props);
  const shown = isAcceptedDay(typed) ? format.day(typed) : UNKNOWN;
  return (
    <FieldFrame {...props} problem={problem} attach={attach}>
      <DatePicker
        value={typed}
        onChange={edit}
        label={`${props.label}: ${shown}`}
        locale={format.tag}
        testID={testID}
        showInSheet={(render) => showSheet(props.label, render)}
      >
        <Well invalid={problem !== undefined}>
          <Icon name="calendar-outline" size={18} />
          <Text>{shown}</Text>
        </Well>
      </DatePicker>
    </FieldFrame>
  );
}
