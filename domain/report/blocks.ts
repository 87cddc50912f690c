import type { Explanation } from '@/domain/scoring/describe';
import type { StoredImage } from '@/types/storedImage';

/**
 * What a report is made of. All text is final: the preview and the PDF only lay it out. Signed reports are
 * stored in this form, so a block may gain optional parts and lose none.
 */

export interface Paint {
  fill: string;
  text: string;
}

/** A score, grade or status on its colour. */
export interface Mark {
  label: string;
  paint: Paint;
}

export interface Fact {
  label: string;
  value: string;
}

export interface Cell {
  text: string;
  /** Smaller, below the text. */
  note?: string;
  strong?: boolean;
  paint?: Paint;
}

export interface Column {
  label: string;
  /** In percent of the table. */
  width: number;
  centred?: boolean;
}

export interface Picture extends StoredImage {
  /** "Photo 3". */
  label: string;
  caption: string;
  /** A photo in full size, for a report that has room to print it sharper. */
  largeFile?: string;
}

export interface Bar {
  value: number;
  paint: Paint;
  /** Its place in the chart's series. */
  series: number;
}

/** One line of a chart: a bar, or several end to end. */
export interface ChartLine {
  bars: Bar[];
  figure: string;
  note: string;
}

export interface ChartRow {
  /** The short form of the label, for narrow screens. */
  code: string;
  label: string;
  lines: ChartLine[];
}

export interface ChartBlock {
  kind: 'chart';
  /** Percentages, or counts of lights end to end. */
  scale: 'percent' | 'count';
  max: number;
  /** Empty where there is one series only. */
  legend: Mark[];
  thresholds: { value: number; label: string }[];
  rows: ChartRow[];
}

export interface MatrixRow {
  /** Empty, like the figure, where the row continues the one above. */
  label: Cell;
  scores: (Mark & { number: string })[];
  figure: Cell;
}

export interface MatrixBlock {
  kind: 'matrix';
  /** The step's name, where there is one matrix per step. */
  caption: string;
  /** The most scores that a row has. */
  width: number;
  rows: MatrixRow[];
}

export interface TableBlock {
  kind: 'table';
  columns: Column[];
  rows: Cell[][];
}

/** An open point, as it is printed with its deviation. */
export interface PrintedPoint {
  label: string;
  text: string;
  facts: Fact[];
  photos: Picture[];
}

export interface FindingBlock {
  kind: 'finding';
  mark: Mark;
  title: string;
  /** Track or step, and whether it is a key question. */
  tags: string;
  question: string;
  text: string;
  inks: Picture[];
  references: Fact[];
  photos: Picture[];
  points: PrintedPoint[];
  morePhotos: string;
}

export interface VerdictBlock {
  kind: 'verdict';
  grade: Mark;
  headline: string;
  advice: string;
  basis: string;
  explanation: Explanation | null;
}

export interface SignatureLine {
  role: string;
  picture: StoredImage | null;
  /** Name and time, or what to write there. */
  caption: string;
}

export type Block =
  | { kind: 'letterhead'; name: string; address: string; logo: Picture | null }
  | { kind: 'banner'; kicker: string; title: string; subtitle: string; state: string; stateNote: string }
  | { kind: 'facts'; facts: Fact[] }
  | { kind: 'keyFacts'; facts: Fact[] }
  | VerdictBlock
  | { kind: 'counts'; counts: (Mark & { count: number })[] }
  | { kind: 'summary'; parts: Fact[] }
  | { kind: 'text'; text: string; warning?: boolean }
  | { kind: 'index'; entries: Fact[] }
  | TableBlock
  | ChartBlock
  | MatrixBlock
  | FindingBlock
  | { kind: 'photos'; photos: Picture[] }
  | { kind: 'signatures'; lines: SignatureLine[] };

export type BlockOf<Kind extends Block['kind']> = Extract<Block, { kind: Kind }>;

export interface Section {
  id: string;
  /** Empty on the cover. */
  title: string;
  intro: string;
  blocks: Block[];
}
