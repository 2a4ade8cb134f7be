import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/i18n/locale';
import type { TabRoutes } from '@/navigation/routes';
import { themedStyles } from '@/theme/theme';

const ICONS = {
  home: 'home',
  trips: 'trail-sign',
  tires: 'disc',
  reports: 'bar-chart',
  more: 'grid',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isCurrent = index === state.index;
        const tone = isCurrent ? 'link' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(name)}
            testID={`tab.${name}`}
            style={styles.tab}
          >
            <Icon name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
            {/* Five labels share one line, so they keep their size, as the system's own tab bars do. */}
            <Text variant="tag" tone={tone} allowFontScaling={false}>
              {t(`tab.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', gap: 2 },
}));
