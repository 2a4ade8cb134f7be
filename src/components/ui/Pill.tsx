import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: 'gain' | 'muted' | 'warning';
  testID?: string;
}

export function Pill({ label, tone = 'muted', testID }: PillProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[tone]]}>
      {tone === 'gain' && <View style={styles.liveDot} />}
      <Text variant="tag" tone={tone} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tiny,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  gain: { backgroundColor: colors.open, borderColor: colors.openBorder },
  muted: { backgroundColor: colors.inset, borderColor: colors.border },
  warning: { backgroundColor: colors.warningFill, borderColor: colors.warningFill },
  liveDot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.gain },
}));
