import { chunk } from '@/utils/collections';

import type { Block, Section } from './blocks';

const ROWS_PER_ITEM = 8;

export interface PreviewItem {
  key: string;
  /** Set on a section's first item. */
  opens: Section | null;
  closes: boolean;
  /** Whether it carries on the table of the item above. */
  continues: boolean;
  block: Block;
}

function pieces(block: Block): Block[] {
  if (block.kind === 'table') return chunk(block.rows, ROWS_PER_ITEM).map((rows) => ({ ...block, rows }));
  if (block.kind === 'matrix') return chunk(block.rows, ROWS_PER_ITEM).map((rows) => ({ ...block, rows }));
  return [block];
}

/** The report in pieces of about a screen each, for a virtual list. */
export function previewItems(sections: Section[]): PreviewItem[] {
  return sections.flatMap((section) =>
    section.blocks
      .flatMap((block) => pieces(block).map((piece, index) => ({ block: piece, continues: index > 0 })))
      .map((piece, index, all) => ({
        ...piece,
        key: `${section.id}:${index}`,
        opens: index === 0 ? section : null,
        closes: index === all.length - 1,
      })),
  );
}
