import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/theme/theme';
import { TYPE, type Tone } from '@/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...rest }: TextProps) {
  const color = useColors()[tone ?? (variant === 'hint' ? 'muted' : 'text')];
  return (
    <NativeText
      {...rest}
      style={[styles[variant], styles.fits, { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, fits: { flexShrink: 1 }, centered: { textAlign: 'center' } });
