import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** The whole line is one switch, since the system's own is too small a target for a thumb. */
export function Toggle({ label, hint, value, onChange, testID }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} testID={testID}>
      <Inline>
        <Stack gap="tiny" grow>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="hint">{hint}</Text> : null}
        </Stack>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Inline>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 52, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.round, backgroundColor: colors.onAction },
}));
