import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { themedStyles, useColors } from '@/theme/theme';
import { RADIUS, SPACE, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onAction', outlined: 'link', quiet: 'link', danger: 'loss' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button({ label, onPress, variant = 'outlined', icon, busy, disabled, testID }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, styles[variant]]}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text variant={variant === 'primary' ? 'heading' : 'strong'} tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side while their labels fit, and on further lines when they do not. */
export function ButtonRow({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={styles.cell}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'testID' | 'disabled'> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, onPress, ...rest }: IconButtonProps) {
  return (
    <Touchable {...rest} aria-label={label} onPress={() => onPress()} style={useStyles().iconButton}>
      <Icon name={icon} size={26} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.control,
  },
  primary: { minHeight: 58, backgroundColor: colors.action },
  outlined: { minHeight: 52, borderWidth: 1, borderColor: colors.heroBorder, backgroundColor: colors.card },
  quiet: {},
  danger: {},
  iconButton: { alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
}));
