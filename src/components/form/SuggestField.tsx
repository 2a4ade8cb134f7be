import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE } from '@/theme/tokens';

import { TextField, type TextFieldProps } from './TextField';
import { Columns, Stack } from '../ui/Layout';
import { useReveal } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface Suggestion {
  label: string;
  pick: () => void;
}

interface SuggestFieldProps extends TextFieldProps {
  suggest: (typed: string) => Suggestion[];
  /** A narrow input on the same line. */
  beside?: ReactNode;
}

/** Free text with suggestions under it. They outlast the focus, or a tap on one could miss. */
export function SuggestField({ suggest, beside, onEdit, ...input }: SuggestFieldProps) {
  const styles = useStyles();
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  const [frame, reveal] = useReveal();
  return (
    <Stack gap="tiny" ref={frame}>
      <Columns shares={[2.7, 1]}>
        <TextField
          {...input}
          autoCapitalize="words"
          onEdit={(typed) => {
            setSuggestions(suggest(typed));
            onEdit?.(typed);
          }}
        />
        {beside}
      </Columns>
      {suggestions.length > 0 && (
        <View style={styles.list} onLayout={reveal}>
          {suggestions.map(({ label, pick }) => (
            <Touchable
              key={label}
              testID={`suggestion.${input.field.name}`}
              style={styles.suggestion}
              onPress={() => {
                pick();
                setSuggestions([]);
              }}
            >
              <Text variant="strong" tone="link">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { borderRadius: RADIUS.control, backgroundColor: colors.inset },
  suggestion: { paddingHorizontal: SPACE.medium },
}));
