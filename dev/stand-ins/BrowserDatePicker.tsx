import { View } from 'react-native';

import { LIMITS } from '@/domain/limits';
import type { DatePickerProps } from '@/services/DatePicker';

/** The browser's own date input, lying unseen over the field. */
export function BrowserDatePicker({ value, onChange, label, testID, children }: DatePickerProps) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        value={value}
        min={LIMITS.firstDay}
        max={LIMITS.lastDay}
        aria-label={label}
        data-testid={testID}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ position: 'absolute', boxSizing: 'border-box', width: '100%', height: '100%', opacity: 0 }}
      />
    </View>
  );
}
