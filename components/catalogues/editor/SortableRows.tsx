import { createContext, useContext, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { ActionsButton } from '@/components/catalogues/ActionsButton';
import { Button } from '@/components/ui/Button';
import { DRAG_AT_ONCE } from '@/components/ui/dragStart';
import { Icon } from '@/components/ui/Icon';
import { showMenu, type MenuAction } from '@/components/ui/questions';
import { Touch } from '@/components/ui/Touch';
import { Caption } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { moved } from '@/domain/catalogues/draftEdits';
import { useTexts } from '@/hooks/useTexts';

/** Rows that can be dragged are all drawn, so a long list comes in pages. */
const PAGE = 20;

/** The scroll view that follows a row dragged to its edge. */
export const ScrollerContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

export interface RowLook {
  title: string;
  caption?: string;
  active?: boolean;
}

interface RowProps extends RowLook {
  onPress: () => void;
  onMenu: () => unknown;
}

function DragHandle(): ReactNode {
  return (
    <Sortable.Handle>
      <View aria-hidden testID="drag-handle" className="h-12 w-12 items-center justify-center">
        <Icon name="menu" color={colors.hint} />
      </View>
    </Sortable.Handle>
  );
}

function Row({ title, caption, active, onPress, onMenu }: RowProps): ReactNode {
  return (
    <View
      className={`flex-row items-center rounded-control border ${active ? 'border-brand bg-page' : 'border-line bg-card'}`}
    >
      <DragHandle />
      <Touch className="flex-1 justify-center py-1.5" onPress={onPress}>
        <Text numberOfLines={2} className={`text-control text-title ${active ? 'font-semibold' : ''}`}>
          {title}
        </Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </Touch>
      <ActionsButton name={title} onPress={onMenu} />
    </View>
  );
}

function Pager({ start, total, onTurn }: { start: number; total: number; onTurn: (index: number) => void }): ReactNode {
  const { t } = useTexts();
  const last = Math.min(start + PAGE, total);
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Button
        iconOnly
        icon="chevron-left"
        label={t('catalogues.editor.previousPage')}
        disabled={start === 0}
        onPress={() => onTurn(start - PAGE)}
      />
      <Caption>{t('catalogues.editor.range', { first: start + 1, last, total })}</Caption>
      <Button
        iconOnly
        icon="chevron-right"
        label={t('catalogues.editor.nextPage')}
        disabled={last === total}
        onPress={() => onTurn(last)}
      />
    </View>
  );
}

interface SortableRowsProps<Item> {
  items: Item[];
  lookOf: (item: Item) => RowLook;
  /** In the row's menu, after the moves. */
  actionsOf: (item: Item) => (MenuAction | false)[];
  onPress: (item: Item) => void;
  onReorder: (items: Item[]) => void;
}

/** Rows that are reordered by dragging their handle or through their menu. The page follows a moved or added row. */
export function SortableRows<Item extends { id: string }>(props: SortableRowsProps<Item>): ReactNode {
  const { items, lookOf, actionsOf, onPress, onReorder } = props;
  const { t } = useTexts();
  const scroller = useContext(ScrollerContext);
  const total = items.length;
  const [view, setView] = useState({ index: 0, total });
  if (view.total !== total) setView({ index: total > view.total ? total - 1 : view.index, total });
  const start = Math.floor(Math.max(0, Math.min(view.index, total - 1)) / PAGE) * PAGE;
  const turnTo = (index: number): void => setView({ index, total });

  function move(from: number, to: number): void {
    onReorder(moved(items, from, to));
    turnTo(to);
  }

  function offerActions(item: Item): Promise<void> {
    const at = items.findIndex(({ id }) => id === item.id);
    const end = total - 1;
    return showMenu(lookOf(item).title, [
      at > 0 && { label: t('catalogues.editor.up'), icon: 'chevron-up', run: () => move(at, at - 1) },
      at < end && { label: t('catalogues.editor.down'), icon: 'chevron-down', run: () => move(at, at + 1) },
      at > 1 && { label: t('catalogues.editor.toStart'), icon: 'chevrons-up', run: () => move(at, 0) },
      at < end - 1 && { label: t('catalogues.editor.toEnd'), icon: 'chevrons-down', run: () => move(at, end) },
      ...actionsOf(item),
    ]);
  }

  if (total === 0) return null;
  return (
    <>
      {total > PAGE && <Pager start={start} total={total} onTurn={turnTo} />}
      <Sortable.Grid
        key={start}
        customHandle
        columns={1}
        rowGap={6}
        overDrag="vertical"
        activeItemScale={1}
        {...DRAG_AT_ONCE}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        data={items.slice(start, start + PAGE)}
        renderItem={({ item }) => (
          <Row {...lookOf(item)} onPress={() => onPress(item)} onMenu={() => offerActions(item)} />
        )}
        onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && move(start + fromIndex, start + toIndex)}
      />
    </>
  );
}
