import type { TextKey } from '@/config/texts';
import { BLANK_ANSWER } from '@/domain/audits/answer';
import { shortTitle } from '@/domain/catalogues/catalogue';
import { isBlank, joinFilled } from '@/utils/text';

import type { Block, Cell, Column, Fact, Section } from '../blocks';
import { markCell, ratingMark } from '../marks';
import type { Entry, Source } from '../source';

type SectionId<Key = TextKey> = Key extends `report.section.${infer Id}` ? Id : never;

/** A section without blocks is left out of the report. */
export const section = ({ t }: Source, id: SectionId, blocks: Block[], intro = ''): Section => ({
  id,
  title: t(`report.section.${id}`),
  intro,
  blocks,
});

export const untitled = (id: string, blocks: Block[]): Section => ({ id, title: '', intro: '', blocks });

export const table = (columns: Column[], rows: Cell[][], whenEmpty = ''): Block[] =>
  rows.length > 0 ? [{ kind: 'table', columns, rows }] : paragraphs([whenEmpty]);

export const paragraphs = (texts: (string | false)[], warning = false): Block[] =>
  texts.flatMap((text) => (text ? [{ kind: 'text' as const, text, warning }] : []));

export const filled = (facts: Fact[]): Fact[] => facts.filter(({ value }) => !isBlank(value));

export const starredNumber = ({ number, slot }: Entry): string => (slot.question.isStar ? `${number}*` : number);

export const questionCell = ({ slot, number, scope }: Entry, { language }: Source): Cell => ({
  text: `${number} ${shortTitle(slot.question, language)}`,
  note: scope,
});

/** "3.2 (Process development)". */
export const shortReference = ({ number, scope }: Entry): string => joinFilled([number, scope && `(${scope})`], ' ');

export const pairColumns = ({ t }: Source): Column[] => [
  { label: t('report.column.before'), width: 10, centred: true },
  { label: t('report.column.now'), width: 10, centred: true },
];

/** Last time's score and this time's. */
export const pairCells = ({ slot, answer }: Entry, { t, workbook }: Source): Cell[] =>
  [workbook.earlier.get(slot.key) ?? BLANK_ANSWER, answer].map((rated) => markCell(ratingMark(rated, t)));
