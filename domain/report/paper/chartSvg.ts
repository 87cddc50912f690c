import { colors } from '@/config/tokens';
import { shorten } from '@/utils/text';

import type { ChartBlock, ChartLine, Mark } from '../blocks';
import { el, type Child, type Markup } from '../html/markup';
import type { Box } from './boxes';
import { CONTENT_WIDTH } from './sheet';

const PLOT = { left: 210, width: 232, top: 18 };
const BAR_HEIGHT = 11;
const LINE_HEIGHT = 15;
const NOTE_HEIGHT = 6;
const ROW_GAP = 4;
const LEGEND_HEIGHT = 20;
const LEGEND_PITCH = 96;
const LABEL_LENGTH = 52;

const label = (x: number, y: number, text: string, size: number, more = {}): Child =>
  text && el('text', { x, y, 'font-size': size, fill: colors.title, ...more }, text);

const box = (x: number, y: number, width: number, height: number, fill: string, more = {}): Markup =>
  el('rect', { x, y, width, height, fill, ...more });

const OUTLINE = { stroke: colors.body, 'stroke-width': 0.4 };
const CENTRED = { 'text-anchor': 'middle' };

function drawLine({ bars, figure, note }: ChartLine, top: number, { max, scale }: ChartBlock): Child {
  let left = PLOT.left;
  const drawn = bars.map(({ value, paint }) => {
    const width = (value / max) * PLOT.width;
    const start = left;
    left += width;
    const count = scale === 'count' && width > 8 ? String(value) : '';
    return [
      width > 0 && box(start, top, width, BAR_HEIGHT, paint.fill, OUTLINE),
      label(start + width / 2, top + 8.3, count, 7.5, { ...CENTRED, fill: paint.text }),
    ];
  });
  const right = { 'text-anchor': 'end' };
  return [
    box(PLOT.left, top, PLOT.width, BAR_HEIGHT, colors.page),
    drawn,
    label(CONTENT_WIDTH, top + (note ? 5.5 : 8.8), figure, 9, { ...right, 'font-weight': 'bold' }),
    label(CONTENT_WIDTH, top + 13, note, 6.5, { ...right, fill: colors.body }),
  ];
}

function drawThreshold({ value, label: text }: ChartBlock['thresholds'][number], bottom: number): Child {
  const x = PLOT.left + (value / 100) * PLOT.width;
  const ends = { x1: x, x2: x, y1: PLOT.top - 5, y2: bottom };
  return [
    // White below the dashes keeps the line visible on a dark bar.
    el('line', { ...ends, stroke: colors.card, 'stroke-width': 1 }),
    el('line', { ...ends, stroke: colors.title, 'stroke-width': 0.8, 'stroke-dasharray': '2.5 2' }),
    label(x, PLOT.top - 8, text, 7.5, CENTRED),
  ];
}

function drawKey({ label: text, paint }: Mark, index: number, top: number): Child {
  const left = PLOT.left + index * LEGEND_PITCH;
  return [box(left, top, 8, 8, paint.fill, OUTLINE), label(left + 12, top + 7, text, 7.5)];
}

export function chartSvg(chart: ChartBlock): Box {
  let bottom = chart.thresholds.length > 0 ? PLOT.top : 8;
  const rows = chart.rows.map((row) => {
    const pitch = LINE_HEIGHT + (row.lines.some(({ note }) => note) ? NOTE_HEIGHT : 0);
    const top = bottom;
    const height = row.lines.length * pitch;
    bottom += height + ROW_GAP;
    return [
      label(0, top + (height - pitch) / 2 + 8.5, shorten(row.label, LABEL_LENGTH), 8),
      // Ends a label of unusually wide letters before the bars.
      box(PLOT.left - 4, top - 2, CONTENT_WIDTH - PLOT.left + 4, height + 2, colors.card),
      row.lines.map((line, index) => drawLine(line, top + index * pitch, chart)),
    ];
  });
  const height = bottom + (chart.legend.length > 0 ? LEGEND_HEIGHT : 0);
  const { html: svg } = el(
    'svg',
    { width: CONTENT_WIDTH, height, viewBox: `0 0 ${CONTENT_WIDTH} ${height}` },
    rows,
    chart.thresholds.map((threshold) => drawThreshold(threshold, bottom - ROW_GAP)),
    chart.legend.map((key, index) => drawKey(key, index, bottom + 4)),
  );
  return { kind: 'drawing', svg, width: CONTENT_WIDTH, height };
}
