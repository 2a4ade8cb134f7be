import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { Stack } from './Layout';
import { Text } from './Text';

/** How `value` compares with the largest of its kind. A negative one is drawn in red. */
export function Bar({ value, largest }: { value: number; largest: number }) {
  const styles = useStyles();
  const percent = largest > 0 ? Math.min(100, (Math.abs(value) / largest) * 100) : 0;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, value < 0 && styles.negative, { width: `${percent}%` }]} />
    </View>
  );
}

/** `done` goes from 0 to 1. */
export function Progress({ label, done }: { label: string; done: number }) {
  return (
    <Stack
      gap="small"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done * 100)}
      testID="progress"
    >
      <Text variant="hint">{label}</Text>
      <Bar value={done} largest={1} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.action },
  negative: { backgroundColor: colors.loss },
}));
