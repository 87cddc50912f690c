import { colors, toneColors } from '@/config/tokens';
import type { Language } from '@/types/language';

import type { Block, Section } from '../blocks';
import type { Report } from '../report';
import { boxes, grid, keep, lead, leavesOf, line, td, type Box, type Child } from './boxes';
import { chartSvg } from './chartSvg';
import { bannerBoxes, countsBoxes, factsBoxes, summaryBoxes, verdictBoxes } from './cover';
import { findingBoxes, photosBoxes, signaturesBoxes } from './findings';
import { TABLE_LOOKS } from './sheet';
import { indexBoxes, matrixBoxes, tableBoxes } from './tables';

/** A report ready for either print engine. */
export interface Paper {
  /** The document's title and the footer of every page. */
  name: string;
  language: Language;
  /** "Page 2 of 7", from whatever stands for the two numbers. */
  pageLabel: (page: string | number, pages: string | number) => string;
  content: Box[];
  /** Every character that is printed, for a check against a font. */
  text: string;
  /** The names of their files in the media folder. */
  pictures: string[];
}

/** The rules and the signatures share a page, so that nobody signs an empty one. */
const CLOSING_SECTIONS = 2;

/** `outdent` undoes the padding of the table whose head it is in. */
function heading({ title, intro }: Section, outdent = 0): Child {
  const look = { left: -outdent };
  return (
    title &&
    lead(
      line(title, { size: 12.5, bold: true, color: colors.brand, top: 14, ...look, bottom: intro ? 0 : 2 }, 'h2'),
      line(intro, { size: 8, color: colors.body, ...look }),
    )
  );
}

const warningBoxes = (text: string): Child =>
  grid({ look: 'tiles', widths: [100], top: 3 }, [
    [td({ paint: toneColors.warning }, line(text, { bold: true, left: 9 }))],
  ]);

/** A section's first block takes its heading, to keep the two on one page. */
function blockBoxes(block: Block, opens: Section | null): Child {
  const title = (outdent?: number): Child => opens && heading(opens, outdent);
  switch (block.kind) {
    case 'banner':
      return bannerBoxes(block);
    case 'facts':
      return factsBoxes(block);
    case 'verdict':
      return verdictBoxes(block);
    case 'counts':
      return countsBoxes(block);
    case 'summary':
      return summaryBoxes(block, title());
    case 'text':
      return block.warning ? warningBoxes(block.text) : keep(title(), line(block.text, { size: 8.5, top: 4 }));
    case 'index':
      return indexBoxes(block, title());
    case 'table':
      return tableBoxes(block, title(TABLE_LOOKS.ruled.padX));
    case 'chart':
      return keep(title(), chartSvg(block));
    case 'matrix':
      return matrixBoxes(block, title(TABLE_LOOKS.tiles.padX));
    case 'finding':
      return findingBoxes(block, title());
    case 'photos':
      return photosBoxes(block, title());
    case 'signatures':
      return signaturesBoxes(block, title());
  }
}

function textOf(leaf: Box): string {
  if (leaf.kind === 'paragraph') return leaf.spans.map(({ text }) => text).join('');
  return leaf.kind === 'drawing' ? leaf.svg : '';
}

/** `notice` goes above everything else. */
export function paperOf({ name, source, sections }: Report, notice = ''): Paper {
  const blocks = sections.map((section) =>
    section.blocks.map((block, index) => blockBoxes(block, index === 0 ? section : null)),
  );
  const content = boxes(
    notice && warningBoxes(notice),
    blocks.slice(0, -CLOSING_SECTIONS),
    keep(blocks.slice(-CLOSING_SECTIONS)),
  );
  const leaves = leavesOf(content);
  return {
    name,
    language: source.language,
    pageLabel: (page, pages) => source.t('report.page', { page, pages }),
    content,
    text: leaves.map(textOf).join('\n'),
    pictures: [...new Set(leaves.flatMap((leaf) => (leaf.kind === 'picture' ? [leaf.file] : [])))],
  };
}
