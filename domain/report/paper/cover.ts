import { colors } from '@/config/tokens';
import { chunk } from '@/utils/collections';

import type { BlockOf, Fact, VerdictBlock } from '../blocks';
import { PLAIN, solid } from '../marks';
import { evenly, fitted, grid, keep, lead, line, padded, picture, SMALL, td, type Child, type GridCell } from './boxes';
import { CONTENT_WIDTH } from './sheet';

const FACT_COLUMNS = 3;
/** A longer value gets a row to itself. */
const SHORT_FACT_LENGTH = 110;
const SHORT_SUMMARY_LENGTH = 800;

const LOGO_BOX = { width: 130, height: 38 };

export function letterheadBoxes({ name, address, logo }: BlockOf<'letterhead'>): Child {
  const logoWidth = logo ? (fitted(logo, LOGO_BOX).width / CONTENT_WIDTH) * 100 : 0;
  const words = td({ middle: true }, line(name, { size: 11, bold: true }), line(address, { ...SMALL, right: 12 }));
  const mark = td({}, logo && picture(logo, logo.label, LOGO_BOX));
  return [grid({ look: 'bare', widths: [100 - logoWidth, logoWidth] }, [[words, mark]]), line('\u00a0', { size: 5 })];
}

export function bannerBoxes({ kicker, title, subtitle, state, stateNote }: BlockOf<'banner'>): Child {
  const paint = solid(colors.brand);
  return grid({ look: 'panel', widths: [72, 28] }, [
    [
      td(
        { paint },
        line(kicker, { size: 9.5, top: 3 }),
        line(title, { size: 19, bold: true, top: 3 }),
        line(subtitle, { size: 11.5, top: 1 }),
      ),
      td({ paint, align: 'right' }, line(state, { size: 11.5, bold: true, top: 2 }), line(stateNote, { size: 7.5 })),
    ],
  ]);
}

export function factsBoxes({ facts }: BlockOf<'facts'>): Child {
  const isShort = ({ value }: Fact): boolean => value.length <= SHORT_FACT_LENGTH;
  const cell = ({ label, value }: Fact, span?: number): GridCell => td({ span }, line(label, SMALL), line(value));
  const short = facts.filter(isShort).map((fact) => cell(fact));
  return grid({ look: 'ruled', widths: evenly(FACT_COLUMNS), top: 4 }, [
    ...chunk(short, FACT_COLUMNS).map((cells) => padded(cells, FACT_COLUMNS)),
    ...facts.filter((fact) => !isShort(fact)).map((fact) => [cell(fact, FACT_COLUMNS)]),
  ]);
}

export function verdictBoxes({ grade, headline, advice, basis, explanation }: VerdictBlock): Child {
  const size = grade.label.length > 1 ? 18 : 44;
  const details = td(
    { paint: { fill: colors.page, text: colors.title }, middle: true },
    line(headline, { size: 17, bold: true }),
    line(advice, { top: 1 }),
    line(basis, { size: 8, color: colors.body, top: 1 }),
    line(explanation?.headline, { bold: true, top: 5 }),
    explanation?.reasons.map((reason) => line(reason)),
  );
  const plate = td({ paint: grade.paint, align: 'center', middle: true }, line(grade.label, { size, bold: true }));
  return keep(grid({ look: 'panel', widths: [18, 82], top: 12 }, [[plate, details]]));
}

export function countsBoxes({ counts }: BlockOf<'counts'>): Child {
  const tiles = counts.map(({ label, paint, count }) =>
    td({ paint, align: 'center' }, line(String(count), { size: 13, bold: true }), line(label, { size: 7.5 })),
  );
  return keep(grid({ look: 'tiles', widths: evenly(tiles.length), top: 4 }, [tiles]));
}

export function keyFactsBoxes({ facts }: BlockOf<'keyFacts'>): Child {
  const paint = { fill: colors.page, text: colors.title };
  const tiles = facts.map(({ label, value }) =>
    td(
      { paint },
      line(label, { ...SMALL, left: 6, top: 2 }),
      line(value, { size: 10, bold: true, left: 6, bottom: 2 }),
    ),
  );
  return keep(grid({ look: 'tiles', widths: evenly(tiles.length), top: 5 }, [tiles]));
}

/** Side by side while that is short enough to stay on one page, else one part below the other. */
export function summaryBoxes({ parts }: BlockOf<'summary'>, title: Child): Child {
  if (parts.some(({ value }) => value.length > SHORT_SUMMARY_LENGTH)) {
    return parts.map(({ label, value }, index) => [
      lead(index === 0 && title, line(label, { bold: true, top: 6 })),
      line(value),
    ]);
  }
  const cells = parts.map(({ label, value }) =>
    td({ paint: { ...PLAIN, text: colors.title } }, line(label, { bold: true }), line(value, { top: 2 })),
  );
  return keep(title, grid({ look: 'panel', widths: evenly(cells.length), top: 4 }, [cells]));
}
