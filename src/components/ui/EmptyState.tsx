import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence on what to do next. */
  text: string;
}

export function EmptyState({ icon, title, text }: EmptyStateProps) {
  return (
    <Stack gap="small" style={styles.empty} testID="empty">
      <IconTile name={icon} size={52} />
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text variant="hint" centered>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', padding: SPACE.medium } });
