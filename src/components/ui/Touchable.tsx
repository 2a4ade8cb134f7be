import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED, TOUCH } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && PRESSED]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH.least, minWidth: TOUCH.least, justifyContent: 'center' },
});
