import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { VirtualList } from './VirtualList';

const FIRST_PAGE = 20;
const COLUMN = 'w-full max-w-form self-center px-4';

export interface Paging {
  /** How many rows to read. */
  limit: number;
  extend: () => void;
}

export function usePaging(): Paging {
  const [limit, setLimit] = useState(FIRST_PAGE);
  return { limit, extend: () => setLimit(limit * 4) };
}

interface PagedListProps<Item> {
  /** Undefined until they are read. */
  items: Item[] | undefined;
  paging: Paging;
  head: ReactNode;
  empty: ReactNode;
  renderItem: (item: Item) => ReactNode;
}

/** A column of cards that asks for more rows as its end comes near, so that a long list opens like a short one. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { items, paging, head, empty, renderItem } = props;
  return (
    <VirtualList
      data={items ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View className={`${COLUMN} pb-3`}>{renderItem(item)}</View>}
      ListHeaderComponent={<View className={`${COLUMN} gap-4 py-4`}>{head}</View>}
      ListEmptyComponent={items && <View className={COLUMN}>{empty}</View>}
      onEndReachedThreshold={1}
      onEndReached={items?.length === paging.limit ? paging.extend : null}
    />
  );
}
