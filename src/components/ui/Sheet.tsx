import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n/locale';
import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE, WIDTH } from '@/theme/tokens';

import { IconButton } from './Button';
import { Inline, Stack } from './Layout';
import { Scroll } from './Scroll';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in reach, above the keyboard. */
  footer?: ReactNode;
}

export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        style={StyleSheet.absoluteFill}
        onPress={() => onClose()}
        accessible={false}
        tabIndex={-1}
        aria-hidden
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        testID="sheet"
        style={[styles.sheet, { marginTop: top + SPACE.small, paddingBottom: bottom + SPACE.medium }]}
      >
        <Inline style={styles.header}>
          <Text variant="metric" role="heading">
            {title}
          </Text>
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={onClose}
            testID="action.close"
          />
        </Inline>
        <Scroll style={styles.body} contentContainerStyle={styles.content}>
          {children}
        </Scroll>
        {footer ? (
          <Stack gap="small" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDTH.content,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: {
    justifyContent: 'space-between',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.tiny,
    paddingTop: SPACE.small,
  },
  body: { flexGrow: 0 },
  content: { gap: SPACE.medium, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tiny },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.small },
}));
