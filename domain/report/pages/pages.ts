import { colors } from '@/config/tokens';

import { grid, line, td, type Box } from '../paper/boxes';
import { CONTENT_WIDTH, FONT_SIZE, FOOTER, PAGE } from '../paper/sheet';
import { flow } from './flow';
import { heightOf, PAGE_ROOM, stacked, type Column, type Shape, type Strip, type Typeface } from './strips';

const FOOTER_TOP = PAGE.height - PAGE.margins.bottom + 18;

export interface Footer {
  name: string;
  /** Holds `{page}` and `{pages}`. */
  pageLabel: string;
}

/** Each run ends with a strip that does not hold the next. */
function runsOf(strips: Strip[]): Strip[][] {
  const runs: Strip[][] = [];
  strips.forEach((strip, index) => {
    if (strips[index - 1]?.holdsNext) runs.at(-1)?.push(strip);
    else runs.push([strip]);
  });
  return runs;
}

function paginate(strips: Strip[]): Strip[][] {
  const pages: Strip[][] = [];
  let room = -Infinity;
  for (const run of runsOf(strips)) {
    run.forEach((strip, index) => {
      if ((index === 0 ? heightOf(run) : strip.height) > room) {
        const head = strip.head ?? [];
        pages.push([...head]);
        room = PAGE_ROOM - heightOf(head);
      }
      pages.at(-1)?.push(strip);
      room -= strip.height;
    });
  }
  return pages;
}

/** What to draw where on each page, for a PDF writer that has no layout of its own. */
export function layOutPages(content: Box[], { name, pageLabel }: Footer, typeface: Typeface): Shape[][] {
  const body: Column = {
    left: PAGE.margins.left,
    width: CONTENT_WIDTH,
    look: { size: FONT_SIZE, bold: false, color: colors.title, align: 'left' },
    typeface,
  };
  return paginate(flow(content, body)).map((strips, index, { length }) => {
    const label = pageLabel.replace('{page}', String(index + 1)).replace('{pages}', String(length));
    const cells = [td(FOOTER, line(name)), td({ ...FOOTER, align: 'right' }, line(label))];
    const footer = flow([grid({ look: 'bare', widths: [86, 14] }, [cells])], body);
    const shapes = [...stacked(strips, PAGE.margins.top), ...stacked(footer, FOOTER_TOP)];
    // On a screen, a fill would cover a rule that is thinner than a pixel.
    return shapes.sort((a, b) => Number(a.kind === 'rule') - Number(b.kind === 'rule'));
  });
}
