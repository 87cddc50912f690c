import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

export type VirtualListRef<Item> = FlashListRef<Item>;

const KEEP_OFFSET = { disabled: true };

/** A browser can report a row's size after the list has shrunk, and FlashList then throws on the row's old index. */
function Cell({ onLayout, ...view }: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => (latest.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => latest.current?.(event)} />;
}

/** FlashList as every long list of the app uses it. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> }): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_OFFSET}
      {...props}
    />
  );
}

/** A ref for a list of search results, which starts at its best match again whenever the query changes. */
export function useResultList<Item>(query: string): RefObject<VirtualListRef<Item> | null> {
  const list = useRef<VirtualListRef<Item>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return list;
}
