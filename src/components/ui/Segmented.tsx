import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE } from '@/theme/tokens';

import type { ChooserProps } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A choice among a few, all in view. Each option's test id is the group's, a dot and its value. */
export function Segmented<Value extends string>({
  label,
  value,
  options,
  onChange,
  testID,
}: ChooserProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            testID={`${testID}.${option.value}`}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'link' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control + 3,
    backgroundColor: colors.inset,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACE.small,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.card },
}));
