import { View } from 'react-native';

import { themedStyles } from '@/theme/theme';
import { RADIUS, SPACE, TYPE, type Tone } from '@/theme/tokens';
import { useLayout } from '@/theme/use-layout';

import { Spread } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The mean width of a character in a bold amount, as a share of the font size.
const CHARACTER_WIDTH = 0.57;

export interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}

/** The one big number of a screen. It shrinks to fit, since a broken amount can be misread. */
export function HeroFigure({ label, value, tone, testID }: FigureProps) {
  const styles = useStyles();
  const { cardInnerWidth, fontScale } = useLayout();
  const fontSize = Math.min(
    TYPE.hero.fontSize * fontScale,
    cardInnerWidth / (value.length * CHARACTER_WIDTH),
  );
  return (
    <View>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text
        variant="hero"
        tone={tone}
        testID={testID}
        allowFontScaling={false}
        style={[styles.digits, { fontSize }]}
      >
        {value}
      </Text>
    </View>
  );
}

export function Figure({ label, value, tone, testID, onPress }: FigureProps & { onPress?: () => void }) {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="hint">{label}</Text>
      <Text variant="heading" tone={tone} testID={testID}>
        {value}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.figure}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.figure, styles.tappable]}>
      {content}
    </Touchable>
  );
}

interface LineProps extends FigureProps {
  hint?: string;
  total?: boolean;
}

/** One line of a breakdown. */
export function Line({ label, value, hint, total, tone, testID }: LineProps) {
  const styles = useStyles();
  return (
    <View>
      <Spread>
        <Text variant={total ? 'strong' : 'body'} style={styles.lineLabel}>
          {label}
        </Text>
        <Text variant={total ? 'metric' : 'strong'} tone={tone} testID={testID} style={styles.lineValue}>
          {value}
        </Text>
      </Spread>
      {hint ? <Text variant="hint">{hint}</Text> : null}
    </View>
  );
}

/** Lines of facts, without those that have no value. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  return facts.map(([label, value]) => (value ? <Line key={label} label={label} value={value} /> : null));
}

export type Fact = [label: string, value: string | false | undefined];

const useStyles = themedStyles((colors) => ({
  digits: { fontVariant: ['tabular-nums'] },
  figure: { flexGrow: 1, gap: 2 },
  tappable: {
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  lineLabel: { flexGrow: 1, flexBasis: '42%' },
  lineValue: { marginLeft: 'auto', textAlign: 'right' },
}));
