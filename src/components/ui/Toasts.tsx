import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useLocale } from '@/i18n/locale';
import { themedStyles, useColors } from '@/theme/theme';
import { RADIUS, SPACE, TOUCH } from '@/theme/tokens';

import { Button } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';

const KINDS = {
  done: { tone: 'gain', fill: 'open' },
  warning: { tone: 'warning', fill: 'warningFill' },
  error: { tone: 'loss', fill: 'lossFill' },
} as const;

interface Message {
  kind: keyof typeof KINDS;
  text: string;
  undo?: () => Promise<unknown>;
}

export function showToast(message: Message): void {
  const needsReading = message.kind !== 'done' || message.undo;
  Toast.show({ type: 'message', props: message, visibilityTime: needsReading ? 7000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function hideToast(): void {
  Toast.hide();
}

/** For a change made by one tap, which has no form to show its failure in. */
export function useAttempt() {
  const { t } = useLocale();
  return (change: Promise<unknown>) =>
    void change.catch(() => showToast({ kind: 'error', text: t('common.changeFailed') }));
}

function MessageBar({ kind, text, undo }: Message) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocale();
  const attempt = useAttempt();
  const { tone, fill } = KINDS[kind];
  return (
    <Inline style={[styles.bar, { borderColor: colors[tone], backgroundColor: colors[fill] }]} testID="toast">
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      {undo && (
        <Button
          variant="quiet"
          label={t('common.undo')}
          testID="action.undo"
          onPress={() => {
            hideToast();
            attempt(undo());
          }}
        />
      )}
    </Inline>
  );
}

const CONFIG: ToastConfig = { message: ({ isVisible, props }) => isVisible && <MessageBar {...props} /> };

export function Toasts() {
  return <Toast config={CONFIG} type="message" topOffset={useSafeAreaInsets().top + 2} />;
}

const useStyles = themedStyles(() => ({
  // It lies over the title alone, and leaves the back button and the figures free.
  bar: {
    alignSelf: 'stretch',
    minHeight: 52,
    marginLeft: TOUCH.least + SPACE.small,
    marginRight: SPACE.gutter,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, paddingLeft: SPACE.medium, paddingVertical: SPACE.tiny },
}));
