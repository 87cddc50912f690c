import { colors } from '@/config/tokens';

import { grid, line, td } from '../paper/boxes';
import type { Paper } from '../paper/paper';
import { CONTENT_WIDTH, FONT_SIZE, FOOTER, PAGE } from '../paper/sheet';
import { flow } from './flow';
import type { Pages, Shape } from './shapes';
import { heightOf, PAGE_ROOM, stacked, type Column, type Strip } from './strips';

const FOOTER_TOP = PAGE.height - PAGE.margins.bottom + 15;
/** Breaking lines takes about this share of the time, and putting the pages together the rest. */
const SHARE_OF_LINES = 0.8;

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

function pageShapes(strips: Strip[], name: string, pageLabel: string, body: Column): Shape[] {
  const cells = [td(FOOTER, line(name)), td({ ...FOOTER, align: 'right' }, line(pageLabel))];
  const footer = flow([grid({ look: 'bare', widths: [86, 14] }, [cells])], body);
  const shapes = [...stacked(strips, PAGE.margins.top), ...stacked(footer, FOOTER_TOP)];
  // On a screen, a fill would cover a rule that is thinner than a pixel.
  return [...shapes.filter(({ kind }) => kind !== 'rule'), ...shapes.filter(({ kind }) => kind === 'rule')];
}

/**
 * Decides every line and page, for every platform. It pauses often with its progress from 0 to 1, so that a caller can
 * show that and stop. The pictures in `lost` get a placeholder.
 */
export function* layOutInSteps(paper: Paper, lost: ReadonlySet<string> = new Set()): Generator<number, Pages> {
  const { name, language, content, pageLabel, lostLabel } = paper;
  const body: Column = {
    left: PAGE.margins.left,
    width: CONTENT_WIDTH,
    look: { size: FONT_SIZE, bold: false, color: colors.title, align: 'left' },
    placeholderFor: ({ file, alt }) => (lost.has(file) ? lostLabel(alt) : null),
  };
  const flowed: Strip[][] = [];
  for (const box of content) yield (flowed.push(flow([box], body)) / content.length) * SHARE_OF_LINES;
  const sheets = paginate(flowed.flat());
  const pages: Shape[][] = [];
  for (const strips of sheets) {
    pages.push(pageShapes(strips, name, pageLabel(pages.length + 1, sheets.length), body));
    yield SHARE_OF_LINES + (pages.length / sheets.length) * (1 - SHARE_OF_LINES);
  }
  return { name, language, pages, pictures: paper.pictures.filter((file) => !lost.has(file)) };
}

/** The same without a pause. */
export function layOutPages(paper: Paper, lost?: ReadonlySet<string>): Pages {
  const steps = layOutInSteps(paper, lost);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
