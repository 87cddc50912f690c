import type { ReactNode } from 'react';

import { PagedList, usePaging } from './PagedList';

interface LongListProps<Item> {
  /** Undefined until they are read. */
  items: Item[] | undefined;
  head: ReactNode;
  empty?: ReactNode;
  renderItem: (item: Item) => ReactNode;
}

/** A `PagedList` of rows that are all in memory. */
export function LongList<Item extends { id: string }>({ items, empty, ...list }: LongListProps<Item>): ReactNode {
  const paging = usePaging();
  return <PagedList items={items?.slice(0, paging.limit)} paging={paging} empty={empty} {...list} />;
}
