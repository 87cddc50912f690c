import { colors } from '@/config/tokens';
import { isStep } from '@/domain/audits/slots';
import { headingLabel, shortTitle, type Question } from '@/domain/catalogues/catalogue';
import { coverageLabel, figureLabel } from '@/domain/scoring/describe';
import { chunk, groupBy } from '@/utils/collections';
import { joinFilled } from '@/utils/text';

import type { Block, MatrixRow, Section } from '../blocks';
import { ratingMark } from '../marks';
import type { Entry, Source } from '../source';
import { section, starredNumber } from './parts';

const SCORES_PER_ROW = 10;
const INDEX_ENTRIES_PER_BLOCK = 60;

const NOT_ASKED = { number: '', label: '', paint: { fill: colors.card, text: colors.body } };

/** The rows of one element in one scope. `questions` are its columns, so that both tracks have a question in the same. */
function elementRows(entries: Entry[], questions: Question[], showsScope: boolean, source: Source): MatrixRow[] {
  const { t, language, workbook } = source;
  const { slot, scope } = entries[0] as Entry;
  const tally = workbook.result.elements.get(slot.element.code)?.byScope.get(slot.scope);
  const label = { text: headingLabel(slot.element, language), note: showsScope ? scope : '' };
  const figure = tally && { text: figureLabel(tally, t, language), note: coverageLabel(tally, t), strong: true };
  const byQuestion = new Map(entries.map((entry) => [entry.slot.question, entry]));
  // The row names the element, so the bare number is enough.
  const scores = questions.map((question) => {
    const entry = byQuestion.get(question);
    return entry
      ? { ...ratingMark(entry.answer, t), number: starredNumber({ ...entry, number: question.number }) }
      : NOT_ASKED;
  });
  return chunk(scores, SCORES_PER_ROW).map((some, index) => ({
    label: index === 0 ? label : { text: '' },
    scores: some,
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
      const asked = new Set(some.map(({ slot }) => slot.question));
      const rows = [...elements.values()].flatMap((own) => {
        const questions = (own[0] as Entry).slot.element.questions.filter((question) => asked.has(question));
        return elementRows(own, questions, !step, source);
      });
      const width = Math.max(...rows.map(({ scores }) => scores.length));
      return { kind: 'matrix', caption: (step && some[0]?.scope) || '', width, rows };
    });
  const { total, answered } = workbook.result.overall;
  const skips = (notYetDue: boolean): boolean =>
    entries.some(({ answer }) => answer.notEvaluated && answer.notYetDue === notYetDue);
  const legend = [
    entries.some(({ slot }) => slot.question.isStar) && t('report.keyMark'),
    skips(true) && `${t('scoring.notYetDueShort')} ${t('scoring.notYetDue').toLowerCase()}`,
    skips(false) && `${t('scoring.notEvaluatedShort')} ${t('scoring.notEvaluated').toLowerCase()}`,
    answered < total && `– ${t('scoring.unanswered').toLowerCase()}`,
  ];
  return section(source, 'matrix', blocks, joinFilled(legend, ' · '));
}

/** What the matrix's numbers stand for. */
export function questionsSection(source: Source): Section {
  const asked = new Map(source.entries.map((entry) => [entry.slot.question, entry]));
  const entries = [...asked].map(([question, entry]) => ({
    label: starredNumber(entry),
    value: shortTitle(question, source.language),
  }));
  const blocks = chunk(entries, INDEX_ENTRIES_PER_BLOCK).map((some): Block => ({ kind: 'index', entries: some }));
  return section(source, 'questions', blocks);
}
