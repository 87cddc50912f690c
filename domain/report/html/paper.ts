import { colors, toneColors } from '@/config/tokens';
import type { Language } from '@/types/language';

import type { Block, Section } from '../blocks';
import type { Report } from '../report';
import { chartSvg } from './chartSvg';
import { bannerHtml, countsHtml, factsHtml, summaryHtml, verdictHtml } from './coverHtml';
import { css, grid, keep, line, td } from './elements';
import { findingHtml, photosHtml, signaturesHtml } from './findingHtml';
import { el, toHtml, type Child } from './markup';
import { TABLE_LOOKS } from './sheet';
import { indexHtml, matrixHtml, tableHtml } from './tableHtml';

/** A report ready for either print engine. */
export interface Paper {
  /** The document's title and the footer of every page. */
  name: string;
  language: Language;
  /** "Page 2 of 7", from whatever stands for the two numbers. */
  pageLabel: (page: string | number, pages: string | number) => string;
  /** HTML with inline styles. A picture's source is the name of its file in the media folder. */
  body: string;
  pictures: string[];
}

/** Text cannot look like this, since its brackets and quotes are escaped. */
export const PICTURE_SOURCE = /<img src="([^"]+)"/g;

/** The rules and the signatures share a page, so that nobody signs an empty one. */
const CLOSING_SECTIONS = 2;

/** `outdent` undoes the padding of the table whose head it is in. */
function heading({ title, intro }: Section, outdent = 0): Child {
  const look = { left: -outdent };
  return (
    title && [
      el(
        'h2',
        { style: css({ size: 12.5, bold: true, color: colors.brand, top: 14, ...look, bottom: intro ? 0 : 2 }) },
        title,
      ),
      line(intro, { size: 8, color: colors.body, ...look }),
    ]
  );
}

const warningHtml = (text: string): Child =>
  grid({ look: 'tiles', widths: [100], top: 3 }, [
    [td({ paint: toneColors.warning }, line(text, { bold: true, left: 9 }))],
  ]);

/** A section's first block takes its heading, to keep the two on one page. */
function blockHtml(block: Block, opens: Section | null): Child {
  const title = (outdent?: number): Child => opens && heading(opens, outdent);
  switch (block.kind) {
    case 'banner':
      return bannerHtml(block);
    case 'facts':
      return factsHtml(block);
    case 'verdict':
      return verdictHtml(block);
    case 'counts':
      return countsHtml(block);
    case 'summary':
      return summaryHtml(block, title());
    case 'text':
      return block.warning ? warningHtml(block.text) : keep(title(), line(block.text, { size: 8.5, top: 4 }));
    case 'index':
      return indexHtml(block, title());
    case 'table':
      return tableHtml(block, title(TABLE_LOOKS.ruled.padX));
    case 'chart':
      return keep(title(), chartSvg(block));
    case 'matrix':
      return matrixHtml(block, title(TABLE_LOOKS.tiles.padX));
    case 'finding':
      return findingHtml(block, title());
    case 'photos':
      return photosHtml(block, title());
    case 'signatures':
      return signaturesHtml(block, title());
  }
}

/** `notice` goes above everything else. */
export function paperOf({ name, source, sections }: Report, notice = ''): Paper {
  const blocks = sections.map((section) =>
    section.blocks.map((block, index) => blockHtml(block, index === 0 ? section : null)),
  );
  const body = toHtml([
    notice && warningHtml(notice),
    blocks.slice(0, -CLOSING_SECTIONS),
    keep(blocks.slice(-CLOSING_SECTIONS)),
  ]);
  return {
    name,
    language: source.language,
    pageLabel: (page, pages) => source.t('report.page', { page, pages }),
    body,
    pictures: [...new Set(Array.from(body.matchAll(PICTURE_SOURCE), ([, file]) => file as string))],
  };
}
