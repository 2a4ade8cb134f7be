import { ActivityIndicator } from 'react-native';

import { themedStyles, useColors } from '@/theme/theme';
import { RADIUS, SPACE, TOUCH, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onAction', outlined: 'link', quiet: 'link', danger: 'loss' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  /** The tall form, for the main action of a screen that has no keyboard to make room for. */
  main?: boolean;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  main,
  busy,
  disabled,
  testID,
}: ButtonProps) {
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
      style={[styles.button, styles[variant], main && styles.main]}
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
    minHeight: TOUCH.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.action },
  outlined: { borderWidth: 1, borderColor: colors.heroBorder, backgroundColor: colors.card },
  quiet: { minHeight: TOUCH.least },
  danger: { minHeight: TOUCH.least },
  main: { minHeight: TOUCH.main },
  iconButton: { alignItems: 'center' },
}));
