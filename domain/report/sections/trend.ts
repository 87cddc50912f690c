import { toneColors } from '@/config/tokens';
import type { EarlierMilestone, Outcome } from '@/domain/audits/audit';
import { storedResult } from '@/domain/audits/workbook';
import { TRACKS } from '@/domain/catalogues/catalogue';
import { coverageLabel, resultLabel } from '@/domain/scoring/describe';
import { severity } from '@/domain/scoring/ratings';
import type { Rated } from '@/domain/scoring/tally';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Cell, Section } from '../blocks';
import { markCell, PLAIN, ratingMark } from '../marks';
import type { Entry, Source } from '../source';
import { milestoneName, questionCell, section, table } from './parts';

interface Change {
  entry: Entry;
  before: Rated;
  /** Above 0 where it got worse. */
  steps: number;
}

/** The slots rated differently than at the milestone before, the worse ones and the larger steps first. */
function listChanges({ entries, workbook }: Source): Change[] {
  const changes = entries.flatMap((entry): Change[] => {
    const before = workbook.earlier.get(entry.slot.key);
    const { rating } = entry.answer;
    if (!before || before.rating === null || rating === null || rating === before.rating) return [];
    return [{ entry, before, steps: severity(rating) - severity(before.rating) }];
  });
  return changes.sort((a, b) => Math.sign(b.steps) - Math.sign(a.steps) || Math.abs(b.steps) - Math.abs(a.steps));
}

/** Names a milestone's rule set where it is not this audit's. */
const otherRules = ({ ruleSet }: EarlierMilestone, { t, workbook }: Source): string =>
  ruleSet === workbook.audit.ruleSet ? '' : t(`scoring.ruleSet.${ruleSet}`);

export function sinceLastMilestone(source: Source): string {
  const { t, language, workbook } = source;
  const last = workbook.audit.history.at(-1);
  if (!last) return '';
  const changes = listChanges(source);
  const worse = changes.filter(({ steps }) => steps > 0).length;
  return t('report.since', {
    milestone: milestoneName(last, source),
    result: joinFilled([resultLabel(last, t, language), coverageLabel(last, t), otherRules(last, source)], ', '),
    better: changes.length - worse,
    worse,
  });
}

function milestonesSection(source: Source): Section {
  const { t, language, workbook } = source;
  const current: EarlierMilestone = { ...workbook.audit, ...storedResult(workbook.result) };
  const milestones = [...workbook.audit.history, current];
  const tracks = TRACKS.filter((track) => milestones.some(({ scopeResults }) => scopeResults[track]));
  const outcomeCell = ({ ruleSet }: EarlierMilestone, outcome?: Outcome): Cell =>
    outcome
      ? { text: resultLabel({ ...outcome, ruleSet }, t, language), note: coverageLabel(outcome, t) }
      : { text: '–' };
  const columns = [
    { label: t('audits.field.milestone'), width: 67 - 19 * tracks.length },
    { label: t('audits.field.date'), width: 14 },
    ...tracks.map((track) => ({ label: t(`audits.trackShort.${track}`), width: 19 })),
    { label: t('audits.result'), width: 19 },
  ];
  const rows = milestones.map((milestone) => [
    {
      text: milestoneName(milestone, source),
      note: milestone === current ? t('report.thisAudit') : otherRules(milestone, source),
      strong: true,
    },
    { text: formatDay(milestone.date, language) },
    ...tracks.map((track) => outcomeCell(milestone, milestone.scopeResults[track])),
    { ...outcomeCell(milestone, milestone), strong: true },
  ]);
  return section(source, 'trend', table(columns, rows));
}

function changesSection(source: Source): Section {
  const { t } = source;
  const columns = [
    { label: t('report.column.question'), width: 65 },
    { label: t('report.column.before'), width: 10, centred: true },
    { label: t('report.column.now'), width: 10, centred: true },
    { label: t('report.column.change'), width: 15, centred: true },
  ];
  const worse = { text: t('report.worse'), paint: toneColors.bad, strong: true };
  const rows = listChanges(source).map(({ entry, before, steps }) => [
    questionCell(entry, source),
    markCell(ratingMark(before, t)),
    markCell(ratingMark(entry.answer, t)),
    steps > 0 ? worse : { text: t('report.better'), paint: PLAIN },
  ]);
  return section(source, 'changes', table(columns, rows, t('report.noChanges')));
}

export const trendSections = (source: Source): Section[] =>
  source.workbook.audit.history.length > 0 ? [milestonesSection(source), changesSection(source)] : [];
