import { colors } from '@/config/tokens';

/** In points. */
export const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 50, left: 48 } } as const;
export const CONTENT_WIDTH = PAGE.width - PAGE.margins.left - PAGE.margins.right;
export const FONT_SIZE = 9;
export const LINE_HEIGHT = 1.3;
/** In spaces. */
export const TAB_SIZE = 4;
export const FOOTER = { size: 7.5, color: colors.hint } as const;

export interface TableLook {
  padX: number;
  padY: number;
  /** The line below each row, and that between columns. */
  rowLine: number;
  columnLine: number;
  lineColor: string;
}

const NO_LINES = { rowLine: 0, columnLine: 0, lineColor: colors.card };

export const TABLE_LOOKS = {
  bare: { padX: 0, padY: 0, ...NO_LINES },
  panel: { padX: 12, padY: 9, ...NO_LINES },
  ruled: { padX: 5, padY: 3.5, rowLine: 0.5, columnLine: 0, lineColor: colors.edge },
  tiles: { padX: 3, padY: 2, rowLine: 1.5, columnLine: 1.5, lineColor: colors.card },
} as const satisfies Record<string, TableLook>;
