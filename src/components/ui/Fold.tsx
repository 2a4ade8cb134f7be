import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Card } from './Card';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Touchable } from './Touchable';

interface FoldProps {
  /** What shows while it is folded. */
  summary: ReactNode;
  children: ReactNode;
  testID: string;
}

export function Fold({ summary, children, testID }: FoldProps) {
  const [open, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} testID={testID}>
        <Inline>
          <Stack gap="tiny" grow>
            {summary}
          </Stack>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
        </Inline>
      </Touchable>
      {open && children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.medium } });
