import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, useColors } from '@/theme/theme';
import { RADIUS, SPACE, TOUCH, TYPE } from '@/theme/tokens';

import { Inline } from './Layout';

interface WellProps {
  children: ReactNode;
  invalid?: boolean;
  focused?: boolean;
}

/** The box of every field. */
export function Well({ children, invalid, focused }: WellProps) {
  const styles = useStyles();
  return (
    <Inline style={[styles.well, focused && styles.focused, invalid && styles.invalid]}>{children}</Inline>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
  /** For the amount that a form is about. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, before, after, invalid, large, onFocus, onBlur, ...rest }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Well invalid={invalid} focused={focused}>
      {before}
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        {...rest}
        style={[styles.input, large && TYPE.metric]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {after}
    </Well>
  );
}

const useStyles = themedStyles((colors) => ({
  well: {
    minHeight: TOUCH.field,
    paddingHorizontal: SPACE.medium,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.loss, boxShadow: `0 0 0 1px ${colors.loss}` },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH.field - 2,
    padding: 0,
    color: colors.text,
    // The well shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
