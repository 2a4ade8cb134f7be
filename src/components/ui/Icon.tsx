import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { Image, View } from 'react-native';

import { themedStyles, useColors } from '@/theme/theme';
import { RADIUS, type Tone } from '@/theme/tokens';

/** Ionicons has no truck, so that one is the app's own mark. */
export type IconName = IoniconsIconName | 'truck';

const TRUCK = require('../../../assets/images/truck.png');

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the text beside an icon, or its button's label, carries the meaning. */
export function Icon({ name, size = 22, tone = 'link' }: IconProps) {
  const color = useColors()[tone];
  if (name === 'truck')
    return <Image source={TRUCK} tintColor={color} style={{ width: size, height: size }} aria-hidden />;
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export function IconTile({ size = 44, ...icon }: IconProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, icon.tone === 'onAction' && styles.onAction, { width: size, height: size }]}>
      <Icon {...icon} size={Math.round(size * 0.54)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
  onAction: { borderRadius: RADIUS.round, backgroundColor: colors.onActionTint },
}));
