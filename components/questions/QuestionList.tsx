import { useEffect, useRef, useState, type ReactNode } from 'react';

import { VirtualList, type VirtualListRef } from '@/components/ui/VirtualList';
import { outline, sectionOf, type Section } from '@/domain/audits/outline';
import { currentSlot, passes, type RunFilter } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import type { Workbook } from '@/domain/audits/workbook';
import { useStepOrder } from '@/hooks/useStepOrder';
import { useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';

import { PageRow, SectionRow } from './ListRows';

type Line = { key: string; section: Section; open: boolean } | { key: string; page: Slot[] };

interface QuestionListProps {
  filter: RunFilter;
  /** Opens every section, where otherwise only the current one is open. */
  expanded: boolean;
  onJump: (slot: Slot) => void;
}

/** The slots in the run as text, so that the list is built again only when they change. Empty for all. */
function listedKeys(workbook: Workbook, filter: RunFilter): string {
  if (filter === 'all') return '';
  const here = currentSlot(workbook);
  return JSON.stringify(
    workbook.slots.filter((slot) => slot === here || passes(workbook, filter, slot)).map(({ key }) => key),
  );
}

function linesOf(sections: Section[], listed: string, isOpen: (key: string) => boolean): Line[] {
  const keys = listed ? new Set(JSON.parse(listed) as string[]) : null;
  return sections.flatMap((section) => {
    const pages = section.pages.filter((page) => !keys || page.some(({ key }) => keys.has(key)));
    if (pages.length === 0) return [];
    const open = isOpen(section.key);
    return [
      { key: section.key, section, open },
      ...(open ? pages.map((page) => ({ key: (page[0] as Slot).key, page })) : []),
    ];
  });
}

/** Every question with its score, by element or step. A tap jumps there. */
export function QuestionList({ filter, expanded, onJump }: QuestionListProps): ReactNode {
  const source = useWorkbookSource();
  const list = useRef<VirtualListRef<Line>>(null);
  const order = useStepOrder();
  const sections = outline(
    useWorkbook(({ slots }) => slots),
    order,
  );
  const here = useWorkbook((workbook) => sectionOf(currentSlot(workbook), order));
  const listed = useWorkbook((workbook) => listedKeys(workbook, filter));
  const [toggled, setToggled] = useState({ at: '', keys: [] as string[] });
  const view = `${here} ${expanded} ${filter}`;
  const flipped = toggled.at === view ? toggled.keys : [];
  const lines = linesOf(
    sections,
    listed,
    (key) => (expanded || filter !== 'all' || key === here) !== flipped.includes(key),
  );

  function toggle(key: string): void {
    setToggled({
      at: view,
      keys: flipped.includes(key) ? flipped.filter((other) => other !== key) : [...flipped, key],
    });
  }

  function jump(page: Slot[]): void {
    onJump(page.find((slot) => passes(source.get(), filter, slot)) ?? (page[0] as Slot));
  }

  return (
    <>
      <VirtualList
        ref={list}
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={(line) => ('page' in line ? 'page' : 'section')}
        renderItem={({ item }) =>
          'page' in item ? (
            <PageRow slots={item.page} onJump={jump} />
          ) : (
            <SectionRow section={item.section} open={item.open} onToggle={toggle} />
          )
        }
      />
      <KeepInView list={list} />
    </>
  );
}

const SCROLL_DELAY_MS = 150;

/** Scrolls the list along with the question, without drawing it again. */
function KeepInView({ list }: { list: { current: VirtualListRef<Line> | null } }): ReactNode {
  const key = useWorkbook((workbook) => currentSlot(workbook).key);
  useEffect(() => {
    const timer = setTimeout(() => {
      const index =
        list.current?.props.data?.findIndex((line) => 'page' in line && line.page.some((slot) => slot.key === key)) ??
        -1;
      if (!list.current || index < 0) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      if (index <= startIndex || index >= endIndex) void list.current.scrollToIndex({ index, viewPosition: 0.3 });
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [list, key]);
  return null;
}
