import { StyleSheet } from 'react-native';

import { shiftMonth, yearOf, type Month } from '@/domain/calendar';
import { useLocale } from '@/i18n/locale';
import { SPACE } from '@/theme/tokens';

import { IconButton } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';

interface PeriodSwitcherProps {
  month: Month;
  onChange: (month: Month) => void;
  /** With `year` it shows the month's year, and steps twelve months at a time. */
  unit?: 'month' | 'year';
}

/** Sits at the top of a card. */
export function PeriodSwitcher({ month, onChange, unit = 'month' }: PeriodSwitcherProps) {
  const { t, format } = useLocale();
  const step = (direction: number) => () =>
    onChange(shiftMonth(month, direction * (unit === 'year' ? 12 : 1)));
  return (
    <Inline gap="tiny" style={styles.switcher}>
      <IconButton
        icon="chevron-back"
        label={t(`period.previous.${unit}`)}
        onPress={step(-1)}
        testID="action.previousMonth"
      />
      <Text variant="strong" centered aria-live="polite" testID="figure.period">
        {format.period(unit === 'year' ? yearOf(month) : month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(`period.next.${unit}`)}
        onPress={step(1)}
        testID="action.nextMonth"
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ switcher: { justifyContent: 'space-between', margin: -SPACE.medium } });
