import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { VirtualList } from '@/components/ui/VirtualList';
import type { Placement } from '@/domain/audits/slots';
import { gridRows, type GridRow, type PhotoGroup } from '@/domain/photos/album';
import { useTextScale } from '@/hooks/useLayout';

import { GridTile } from './GridTile';
import { GroupHeading } from './GroupHeading';
import { OrderDialog } from './OrderDialog';
import type { Selection } from './selection';

export const GRID_COLUMN = 'w-full max-w-content self-center px-3';
const CONTENT_WIDTH = 1200;
const LEAST_TILE_WIDTH = 175;
/** Rows beyond the screen are drawn only once it scrolls, so that they do not slow the opening. */
const DRAW_AHEAD = 400;

interface PhotoGridProps {
  groups: PhotoGroup[];
  selection: Selection;
  head: ReactElement;
}

/** Only the rows in view are drawn, from thumbnails. */
export function PhotoGrid({ groups, selection, head }: PhotoGridProps): ReactNode {
  const { width } = useWindowDimensions();
  const tileWidth = LEAST_TILE_WIDTH * Math.max(1, useTextScale());
  const columns = Math.max(1, Math.floor(Math.min(width, CONTENT_WIDTH) / tileWidth));
  const [ordering, setOrdering] = useState<Placement | null>(null);
  const [hasScrolled, setHasScrolled] = useState(false);

  function drawRow({ item }: { item: GridRow }): ReactElement {
    if (item.kind === 'heading') {
      return (
        <View className={GRID_COLUMN}>
          <GroupHeading group={item.group} selection={selection} onOrder={({ placement }) => setOrdering(placement)} />
        </View>
      );
    }
    return (
      <View className={`${GRID_COLUMN} flex-row pb-1`}>
        {item.photos.map((photo, column) => (
          <View key={column} style={{ width: `${100 / columns}%` }}>
            <GridTile
              photo={photo}
              index={item.start + column}
              selected={selection.ids?.has(photo.id)}
              onToggle={selection.toggle}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <VirtualList
        data={gridRows(groups, columns)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={drawRow}
        drawDistance={hasScrolled ? DRAW_AHEAD : 0}
        onScroll={() => setHasScrolled(true)}
        ListHeaderComponent={head}
        ListFooterComponent={<View className="h-4" />}
      />
      {ordering && <OrderDialog placement={ordering} onClose={() => setOrdering(null)} />}
    </>
  );
}
