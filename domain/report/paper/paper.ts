import { translator } from '@/config/texts';
import { colors, toneColors } from '@/config/tokens';
import type { Language } from '@/types/language';
import { shorten } from '@/utils/text';

import type { Block, Section } from '../blocks';
import { boxes, grid, keep, lead, leavesOf, line, td, type Box, type Child } from './boxes';
import { chartBoxes } from './chart';
import {
  bannerBoxes,
  countsBoxes,
  factsBoxes,
  keyFactsBoxes,
  letterheadBoxes,
  summaryBoxes,
  verdictBoxes,
} from './cover';
import { findingBoxes, photosBoxes, signaturesBoxes } from './findings';
import { printable } from './printable';
import { TABLE_LOOKS } from './sheet';
import { indexBoxes, matrixBoxes, tableBoxes } from './tables';

/** Any document that can be printed: a report, or whatever else is made of sections. */
export interface Printable {
  /** One line, for its title and the foot of every page. */
  name: string;
  language: Language;
  sections: Section[];
}

/** A document as boxes, which are not yet broken into lines and pages. */
export interface Paper extends Omit<Printable, 'sections'> {
  content: Box[];
  /** The names of their files in the media folder. */
  pictures: string[];
  /** "Page 2 of 7". */
  pageLabel: (page: number, pages: number) => string;
  /** What stands in for the picture of this name if its file is lost. */
  lostLabel: (name: string) => string;
}

/** The foot of a page has room for this many of the widest letters. */
const NAME_LENGTH = 130;

/** `outdent` undoes the padding of the table whose head it is in. */
function heading({ title, intro }: Section, outdent = 0): Child {
  const look = { left: -outdent };
  return (
    title &&
    lead(
      line(title, { size: 12.5, bold: true, color: colors.brand, top: 14, ...look, bottom: intro ? 0 : 2 }),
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
    case 'letterhead':
      return [title(), letterheadBoxes(block)];
    case 'keyFacts':
      return [title(), keyFactsBoxes(block)];
    case 'banner':
      return [title(), bannerBoxes(block)];
    case 'facts':
      return [title(), factsBoxes(block)];
    case 'verdict':
      return [title(), verdictBoxes(block)];
    case 'counts':
      return [title(), countsBoxes(block)];
    case 'summary':
      return summaryBoxes(block, title());
    case 'text':
      return keep(title(), block.warning ? warningBoxes(block.text) : line(block.text, { size: 8.5, top: 4 }));
    case 'index':
      return indexBoxes(block, title());
    case 'table':
      return tableBoxes(block, title(TABLE_LOOKS.ruled.padX));
    case 'chart':
      return chartBoxes(block, title());
    case 'matrix':
      return matrixBoxes(block, title(TABLE_LOOKS.tiles.padX));
    case 'finding':
      return findingBoxes(block, title());
    case 'photos':
      return photosBoxes(block, title());
    case 'signatures':
      return signaturesBoxes(block, title());
    default:
      return block satisfies never;
  }
}

const sectionBoxes = (section: Section): Child =>
  section.blocks.map((block, index) => blockBoxes(block, index === 0 ? section : null));

const isSigned = (section?: Section): boolean => section?.blocks[0]?.kind === 'signatures';

export function paperOf({ name, language, sections }: Printable): Paper {
  const t = translator(language);
  // Signatures share a page with the section before them, so that nobody signs an empty one.
  const content = boxes(
    sections.map((section, index) => {
      if (!isSigned(section)) return !isSigned(sections[index + 1]) && sectionBoxes(section);
      return keep(sections.slice(Math.max(0, index - 1), index + 1).map(sectionBoxes));
    }),
  );
  return {
    name: shorten(printable(name), NAME_LENGTH),
    language,
    content,
    pictures: [...new Set(leavesOf(content).flatMap((leaf) => (leaf.kind === 'picture' ? [leaf.file] : [])))],
    pageLabel: (page, pages) => t('report.page', { page, pages }),
    lostLabel: (picture) => t('report.lostPicture', { name: picture }),
  };
}
