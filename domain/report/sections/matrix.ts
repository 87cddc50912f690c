import { isStep } from '@/domain/audits/slots';
import { headingLabel, shortTitle } from '@/domain/catalogues/catalogue';
import { coverageLabel, figureLabel } from '@/domain/scoring/describe';
import { chunk, groupBy } from '@/utils/collections';
import { joinFilled } from '@/utils/text';

import type { Block, MatrixRow, Section } from '../blocks';
import { ratingMark } from '../marks';
import type { Entry, Source } from '../source';
import { section, starredNumber } from './parts';

const SCORES_PER_ROW = 10;
const INDEX_ENTRIES_PER_BLOCK = 60;

/** The rows of one element in one scope. */
function elementRows(entries: Entry[], showsScope: boolean, { t, language, workbook }: Source): MatrixRow[] {
  const { slot, scope } = entries[0] as Entry;
  const tally = workbook.result.elements.get(slot.element.code)?.byScope.get(slot.scope);
  const label = { text: headingLabel(slot.element, language), note: showsScope ? scope : '' };
  const figure = tally && { text: figureLabel(tally, t, language), note: coverageLabel(tally, t), strong: true };
  return chunk(entries, SCORES_PER_ROW).map((some, index) => ({
    label: index === 0 ? label : { text: '' },
    scores: some.map(({ slot: { question }, answer }) => ({
      ...ratingMark(answer, t),
      number: starredNumber(question),
    })),
    figure: index === 0 && figure ? figure : { text: '' },
  }));
}

export function matrixSection(source: Source): Section {
  const { t, entries, workbook } = source;
  // What is asked per step has a matrix for each step, after the one for all else.
  const bySteps = groupBy(entries, ({ slot }) => isStep(slot.scope) && slot.scope);
  const blocks = [...bySteps]
    .sort(([a], [b]) => Number(Boolean(a)) - Number(Boolean(b)))
    .map(([step, some]): Block => {
      const elements = groupBy(some, ({ slot }) => `${slot.element.id}@${slot.scope}`);
      const rows = [...elements.values()].flatMap((own) => elementRows(own, !step, source));
      const width = Math.max(...rows.map(({ scores }) => scores.length));
      return { kind: 'matrix', caption: (step && some[0]?.scope) || '', width, rows };
    });
  const { total, answered, evaluated } = workbook.result.overall;
  const legend = [
    entries.some(({ slot }) => slot.question.isStar) && t('report.keyMark'),
    evaluated < answered && `${t('scoring.notEvaluatedShort')} ${t('scoring.notEvaluated').toLowerCase()}`,
    answered < total && `– ${t('scoring.unanswered').toLowerCase()}`,
  ];
  return section(source, 'matrix', blocks, joinFilled(legend, ' · '));
}

/** What the matrix's numbers stand for. */
export function questionsSection(source: Source): Section {
  const asked = [...new Set(source.entries.map(({ slot }) => slot.question))];
  const entries = asked.map((question) => ({
    label: starredNumber(question),
    value: shortTitle(question, source.language),
  }));
  const blocks = chunk(entries, INDEX_ENTRIES_PER_BLOCK).map((some): Block => ({ kind: 'index', entries: some }));
  return section(source, 'questions', blocks);
}
