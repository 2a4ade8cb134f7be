import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

const KINDS = {
  info: { icon: 'information-circle-outline', tone: 'text' },
  warning: { icon: 'warning-outline', tone: 'warning' },
  error: { icon: 'alert-circle-outline', tone: 'loss' },
} as const;

interface NoticeProps {
  kind: keyof typeof KINDS;
  text: string;
  action?: ButtonProps;
  testID?: string;
}

export function Notice({ kind, text, action, testID }: NoticeProps) {
  const styles = useStyles();
  const { icon, tone } = KINDS[kind];
  return (
    <View style={[styles.notice, styles[kind]]} testID={testID}>
      <Inline>
        <Icon name={icon} tone={tone} />
        <Text variant="hint" tone={tone} role={kind === 'info' ? undefined : 'alert'} aria-live="polite">
          {text}
        </Text>
      </Inline>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { gap: SPACE.small, padding: SPACE.medium, borderRadius: RADIUS.control },
  info: { backgroundColor: colors.inset },
  warning: { backgroundColor: colors.warningFill },
  error: { backgroundColor: colors.lossFill },
}));
