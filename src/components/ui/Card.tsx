import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CardProps {
  children?: ReactNode;
  title?: string;
  look?: 'plain' | 'hero' | 'open' | 'action' | 'gain' | 'warning' | 'loss';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, title, look = 'plain', onPress, style, testID }: CardProps) {
  const styles = useStyles();
  const props = { testID, style: [styles.card, styles[look], style] };
  const content = (
    <>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...props}>{content}</View>
  );
}

export function Heading({ children }: { children: string }) {
  return (
    <Text variant="heading" role="heading">
      {children}
    </Text>
  );
}

/** The small capitals over a group of cards. */
export function GroupLabel({ children }: { children: string }) {
  return (
    <Text variant="tag" tone="muted" role="heading" style={useStyles().groupLabel}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.medium,
    padding: SPACE.gutter,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  plain: { borderColor: colors.border },
  hero: { borderColor: colors.heroBorder, backgroundColor: colors.hero },
  open: { borderColor: colors.openBorder, backgroundColor: colors.open },
  action: { borderColor: colors.action, backgroundColor: colors.action },
  gain: { borderColor: colors.gain },
  warning: { borderColor: colors.warning },
  loss: { borderColor: colors.loss },
  groupLabel: {
    marginTop: SPACE.small,
    marginLeft: SPACE.tiny,
    textTransform: 'uppercase',
    letterSpacing: 0.6,
  },
}));
