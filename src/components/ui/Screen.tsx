import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/i18n/locale';
import { themedStyles } from '@/theme/theme';
import { SPACE, TOUCH, WIDTH } from '@/theme/tokens';
import { useLayout } from '@/theme/use-layout';

import { AfterFirstFrame } from './AfterFirstFrame';
import { IconButton } from './Button';
import { Spread, Stack } from './Layout';
import { Scroll } from './Scroll';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  children?: ReactNode;
  /** One of the five tabs: a large title, and no way back. */
  tab?: boolean;
  /** Beside a tab's title. */
  titleAction?: ReactNode;
  /** Under the children on a phone, and beside them on a tablet. */
  aside?: ReactNode;
  /** Stays in reach, above the keyboard. */
  footer?: ReactNode;
  /** For children that scroll by themselves. */
  fixed?: boolean;
}

export function Screen({ title, children, tab, titleAction, aside, footer, fixed }: ScreenProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sideBySide = useLayout().twoColumns && aside !== undefined;
  const column = [styles.column, sideBySide && styles.wide];
  const insets = { paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right };

  return (
    // Edge to edge, Android no longer shrinks the window for the keyboard, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, insets]}>
        {tab ? (
          <Spread style={[column, styles.tabHeader]}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {titleAction}
          </Spread>
        ) : (
          <View style={styles.header}>
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={navigation.goBack}
              testID="action.back"
            />
            <Text variant="heading" role="heading" centered style={styles.fill}>
              {title}
            </Text>
          </View>
        )}
        {fixed ? (
          <Stack grow style={column}>
            {children}
          </Stack>
        ) : (
          <Scroll contentContainerStyle={[column, styles.scrolled, sideBySide && styles.sideBySide]}>
            <Stack grow={sideBySide}>{children}</Stack>
            {aside ? (
              <Stack grow={sideBySide}>
                <AfterFirstFrame>{aside}</AfterFirstFrame>
              </Stack>
            ) : null}
          </Scroll>
        )}
        {footer ? (
          <Stack gap="small" style={[styles.column, styles.footer, !fixed && !sideBySide && styles.ruled]}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: WIDTH.content, alignSelf: 'center', paddingHorizontal: SPACE.gutter },
  wide: { maxWidth: WIDTH.twoColumns },
  tabHeader: { minHeight: 64, alignContent: 'center', paddingVertical: SPACE.small },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.tiny,
    paddingRight: TOUCH.least + SPACE.tiny,
  },
  scrolled: { gap: SPACE.medium, paddingBottom: SPACE.gutter },
  sideBySide: { flexDirection: 'row', gap: SPACE.gutter },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  footer: { paddingTop: SPACE.small, paddingBottom: SPACE.medium },
}));
