import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useLocale } from '@/i18n/locale';
import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { useSheet } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Well } from './Well';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** Shown in place of a label too long for a closed filter. */
  short?: string;
}

export interface ChooserProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
  testID: string;
}

/** The system's own chooser, behind a form field or a small filter button. */
export function Select<Value extends string>(
  props: ChooserProps<Value> & { filter?: boolean; invalid?: boolean },
) {
  const { label, value, options, testID, filter, invalid } = props;
  const styles = useStyles();
  const showSheet = useSheet();
  const option = options.find((candidate) => candidate.value === value);
  const chosen = option?.short ?? option?.label;
  const content = (
    <>
      <Text variant={filter ? 'label' : 'body'} numberOfLines={filter ? 1 : undefined} style={styles.chosen}>
        {chosen}
      </Text>
      <Icon name="chevron-down" size={18} tone="muted" />
    </>
  );
  const closed = filter ? (
    <Inline gap="tiny" style={styles.filter}>
      {content}
    </Inline>
  ) : (
    <Well invalid={invalid}>{content}</Well>
  );

  // On iOS the picker is a tall wheel, so it opens in a sheet. Elsewhere it lies unseen over the field.
  return Platform.OS === 'ios' ? (
    <Touchable
      aria-label={`${label}: ${chosen}`}
      testID={testID}
      onPress={() => showSheet(label, (close) => <Wheel {...props} close={close} />)}
    >
      {closed}
    </Touchable>
  ) : (
    <View>
      <View aria-hidden>{closed}</View>
      <SystemPicker {...props} unseen />
    </View>
  );
}

function Wheel<Value extends string>({ close, ...props }: ChooserProps<Value> & { close: () => void }) {
  const { t } = useLocale();
  const [value, setValue] = useState(props.value);
  function choose() {
    props.onChange(value);
    close();
  }
  return (
    <>
      <SystemPicker {...props} value={value} onChange={setValue} testID="wheel" />
      <Button variant="primary" label={t('common.choose')} onPress={choose} testID="action.choose" />
    </>
  );
}

function SystemPicker<Value extends string>({
  label,
  value,
  options,
  onChange,
  testID,
  unseen,
}: ChooserProps<Value> & { unseen?: boolean }) {
  const styles = useStyles();
  return (
    <Picker
      selectedValue={value}
      onValueChange={(next) => next !== value && onChange(next)}
      accessibilityLabel={label}
      prompt={label}
      testID={testID}
      style={unseen && styles.unseen}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

const useStyles = themedStyles((colors) => ({
  chosen: { marginRight: 'auto', paddingVertical: SPACE.tiny },
  filter: {
    minHeight: TOUCH.least,
    paddingHorizontal: SPACE.medium,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  // Android's screen reader skips a view that is wholly transparent.
  unseen: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.005 : 0,
  },
  wheelItem: { color: colors.text },
}));
