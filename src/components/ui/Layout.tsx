import { Children, isValidElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/theme/theme';
import { SPACE } from '@/theme/tokens';
import { useLayout } from '@/theme/use-layout';

interface BoxProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap = 'medium', grow, style, ...rest }: BoxProps) {
  return <View {...rest} style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} />;
}

export function Inline({ gap = 'small', style, ...rest }: BoxProps) {
  return <Stack {...rest} gap={gap} style={[styles.inline, style]} />;
}

/** Pushes its children to the two ends, and wraps when they do not fit. */
export function Spread({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.inline, styles.spread, style]} />;
}

/** Columns in the given shares, or equal ones. With large text they stack. */
export function Columns({ children, shares = [] }: { children: ReactNode; shares?: number[] }) {
  const { stacked } = useLayout();
  return (
    <Stack style={!stacked && styles.columns}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={!stacked && [styles.grow, { flex: shares[index] ?? 1 }]}
        >
          {child}
        </View>
      ))}
    </Stack>
  );
}

/** Two equal cells a line. One whose content needs more room takes a line to itself. */
export function Grid({ children, style }: ViewProps) {
  return (
    <View style={[styles.grid, style]}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.small, rowGap: SPACE.tiny },
  columns: { flexDirection: 'row' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', margin: -SPACE.tiny },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '50%', padding: SPACE.tiny },
});
