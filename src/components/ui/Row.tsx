import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH, type Tone } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Inline, Spread } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  onPress: () => void;
  testID?: string;
}

function RowContent({ title, hint, value, icon, tone }: Omit<RowProps, 'onPress'>) {
  const onAction = tone === 'onAction';
  return (
    <Inline gap="medium">
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Spread>
          <Text variant={onAction ? 'heading' : 'strong'} tone={tone}>
            {title}
          </Text>
          {value !== undefined && <Text variant="strong">{value}</Text>}
        </Spread>
        {hint ? (
          <Text variant="hint" tone={onAction ? tone : 'muted'}>
            {hint}
          </Text>
        ) : null}
      </View>
      <Icon
        name={onAction ? 'arrow-forward' : 'chevron-forward'}
        size={20}
        tone={onAction ? tone : 'muted'}
      />
    </Inline>
  );
}

/** A row inside a card, leading somewhere. */
export function Row({ onPress, testID, ...content }: RowProps) {
  return (
    <Touchable onPress={() => onPress()} testID={testID}>
      <RowContent {...content} />
    </Touchable>
  );
}

/** A row that is a card of its own. `main` makes it the screen's one blue action. */
export function RowCard({ main, onPress, testID, ...content }: RowProps & { main?: boolean }) {
  return (
    <Card look={main ? 'action' : 'plain'} onPress={onPress} testID={testID} style={styles.card}>
      <RowContent {...content} tone={main ? 'onAction' : content.tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: TOUCH.main, padding: SPACE.medium },
  texts: { flex: 1, gap: 2 },
});
