import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Stack } from './Layout';

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType' | 'onEndReached'
> {
  /** Undefined while they are being read. */
  items: readonly Item[] | undefined;
  render: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactNode;
}

/** A list of any length: only the rows in view exist. Goes in a `fixed` screen. */
export function List<Item>({ items, render, empty, header, ...rest }: ListProps<Item>) {
  return (
    <FlashList
      {...rest}
      data={items}
      renderItem={({ item, index }) => (
        <View style={styles.spaced} testID="list.row">
          {render(item, index)}
        </View>
      )}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={items && empty}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      // Holding the old first row in place would hide a record that was just added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      testID="list"
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.medium } });
