import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';

import { dateOf, dayOf, type Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { PRESSED } from '@/theme/tokens';

export interface DatePickerProps {
  value: Day;
  onChange: (day: Day) => void;
  label: string;
  locale: string;
  testID: string;
  /** The closed field. */
  children: ReactNode;
  /** Shows a calendar in a sheet, for a system that has no dialog of its own. */
  showInSheet: (render: (close: () => void) => ReactNode) => void;
}

export function ExpoDatePicker({
  value,
  onChange,
  label,
  locale,
  testID,
  children,
  showInSheet,
}: DatePickerProps) {
  const pickerProps = (close?: () => void) => ({
    value: dateOf(value),
    minimumDate: dateOf(LIMITS.firstDay),
    maximumDate: dateOf(LIMITS.lastDay),
    onValueChange(_event: unknown, date: Date) {
      onChange(dayOf(date));
      // Turning the month or year wheel keeps the day's number, and is not yet a choice of day.
      if (date.getDate() !== dateOf(value).getDate()) close?.();
    },
  });

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ mode: 'date', ...pickerProps() });
    else showInSheet((close) => <InlineCalendar locale={locale} {...pickerProps(close)} />);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={open}
      style={({ pressed }) => pressed && PRESSED}
    >
      {children}
    </Pressable>
  );
}

interface InlineCalendarProps {
  value: Date;
  locale: string;
  onValueChange: (event: unknown, date: Date) => void;
}

function InlineCalendar({ value, onValueChange, ...rest }: InlineCalendarProps) {
  const [shown, setShown] = useState(value);
  return (
    <DateTimePicker
      {...rest}
      mode="date"
      display="inline"
      value={shown}
      onValueChange={(event, date) => {
        setShown(date);
        onValueChange(event, date);
      }}
    />
  );
}
