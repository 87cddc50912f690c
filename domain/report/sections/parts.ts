import type { TextKey } from '@/config/texts';
import { milestoneLabel } from '@/domain/audits/labels';
import { shortTitle } from '@/domain/catalogues/catalogue';
import type { MilestoneRef } from '@/domain/points/point';
import { isBlank, joinFilled } from '@/utils/text';

import type { Block, Cell, Column, Fact, Section } from '../blocks';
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

export const milestoneName = ({ milestone, title }: MilestoneRef, { t }: Source): string =>
  milestoneLabel(milestone, t) || title;
