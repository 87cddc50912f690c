import { colors } from '@/config/tokens';
import { shorten } from '@/utils/text';

import type { ChartBlock, ChartLine, ChartRow, Mark } from '../blocks';
import { textShapes } from '../pages/runs';
import { area, type Shape } from '../pages/shapes';
import { grid, keep, line, td, type Box, type Child, type GridCell, type TextLook } from './boxes';
import { printable } from './printable';
import { CONTENT_WIDTH } from './sheet';

const LABEL_WIDTH = 210;
const PLOT_WIDTH = 232;
/** The bars, and the figures right of them. */
const DRAWING_WIDTH = CONTENT_WIDTH - LABEL_WIDTH;
const BAR_HEIGHT = 11;
const LINE_HEIGHT = 15;
const NOTE_HEIGHT = 6;
const ROW_GAP = 4;
const SCALE_HEIGHT = 14;
const LEGEND_HEIGHT = 16;
const LEGEND_PITCH = 96;
/** Two lines, even of wide letters. */
const LABEL_LENGTH = 52;
const OUTLINE = 0.4;
const DASH = { length: 2.5, pitch: 4.5, width: 0.8 };

const label = (x: number, y: number, text: string, look: TextLook = {}): Shape[] =>
  textShapes(printable(text), x, y, { size: 7.5, bold: false, color: colors.title, align: 'left', ...look });

const outlined = (x: number, y: number, width: number, height: number, fill: string): Shape[] => [
  ...area('fill', x, y, width, height, colors.body),
  ...area('fill', x + OUTLINE, y + OUTLINE, width - 2 * OUTLINE, height - 2 * OUTLINE, fill),
];

const drawing = (height: number, shapes: Shape[]): Box => ({ kind: 'drawing', height, shapes });

function lineShapes({ bars, figure, note }: ChartLine, top: number, { max, scale }: ChartBlock): Shape[] {
  let left = 0;
  const drawn = bars.flatMap(({ value, paint }) => {
    const width = (value / max) * PLOT_WIDTH;
    const start = left;
    left += width;
    const count = scale === 'count' && width > 8 ? String(value) : '';
    return [
      ...outlined(start, top, width, BAR_HEIGHT, paint.fill),
      ...label(start + width / 2, top + 8.3, count, { align: 'center', color: paint.text }),
    ];
  });
  return [
    ...area('fill', 0, top, PLOT_WIDTH, BAR_HEIGHT, colors.page),
    ...drawn,
    ...label(DRAWING_WIDTH, top + (note ? 5.5 : 8.8), figure, { size: 9, bold: true, align: 'right' }),
    ...label(DRAWING_WIDTH, top + 13, note, { size: 6.5, color: colors.body, align: 'right' }),
  ];
}

const thresholdX = ({ value }: { value: number }): number => (value / 100) * PLOT_WIDTH;

function dashedLine(x: number, height: number): Shape[] {
  const count = Math.round(height / DASH.pitch);
  const dash = (_: unknown, index: number): Shape[] =>
    area('rule', x - DASH.width / 2, (index * height) / count, DASH.width, DASH.length, colors.title);
  // White below the dashes keeps the line visible on a dark bar.
  return [...area('rule', x - 0.5, 0, 1, height, colors.card), ...Array.from({ length: count }, dash).flat()];
}

function rowCells({ label: name, lines }: ChartRow, chart: ChartBlock): GridCell[] {
  const pitch = LINE_HEIGHT + (lines.some(({ note }) => note) ? NOTE_HEIGHT : 0);
  const height = lines.length * pitch + ROW_GAP;
  const shapes = [
    ...lines.flatMap((bars, index) => lineShapes(bars, ROW_GAP + index * pitch, chart)),
    ...chart.thresholds.flatMap((threshold) => dashedLine(thresholdX(threshold), height)),
  ];
  const top = ROW_GAP + ((lines.length - 1) * pitch) / 2;
  return [td({}, line(shorten(name, LABEL_LENGTH), { size: 8, top, right: 4 })), td({}, drawing(height, shapes))];
}

function keyShapes({ label: text, paint }: Mark, index: number): Shape[] {
  const left = index * LEGEND_PITCH;
  return [...outlined(left, 6, 8, 8, paint.fill), ...label(left + 12, 13, text)];
}

/** A table of labels and bars, so that a chart of many rows goes on over a page's end. */
export function chartBoxes(chart: ChartBlock, title: Child): Child {
  const { thresholds, legend, rows } = chart;
  const beside = (height: number, shapes: Shape[]): GridCell[] => [td({}), td({}, drawing(height, shapes))];
  const scale = thresholds.flatMap((mark) =>
    label(thresholdX(mark), SCALE_HEIGHT - 3, mark.label, { align: 'center' }),
  );
  const widths = [LABEL_WIDTH, DRAWING_WIDTH].map((width) => (width / CONTENT_WIDTH) * 100);
  return keep(
    grid({ look: 'bare', widths, title, head: scale.length > 0 ? beside(SCALE_HEIGHT, scale) : [] }, [
      ...rows.map((row) => rowCells(row, chart)),
      ...(legend.length > 0 ? [beside(LEGEND_HEIGHT, legend.flatMap(keyShapes))] : []),
    ]),
  );
}
