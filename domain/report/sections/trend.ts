import { toneColors } from '@/config/tokens';
import type { EarlierMilestone, Outcome } from '@/domain/audits/audit';
import { describeDifference } from '@/domain/audits/comparison';
import { TRACKS } from '@/domain/catalogues/catalogue';
import { asEarlierMilestone } from '@/domain/development/milestones';
import { isFollowUp, nameInSeries } from '@/domain/followUps/followUp';
import { likeForLike, ratingPair } from '@/domain/followUps/lastTime';
import { citedResult, coverageLabel, explainLowering, percentLabel, resultLabel } from '@/domain/scoring/describe';
import { severity } from '@/domain/scoring/ratings';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Cell, Section } from '../blocks';
import { PLAIN } from '../marks';
import type { Entry, Source } from '../source';
import { actionsSection, repeatedSection } from './followUp';
import { pairCells, pairColumns, questionCell, section, table } from './parts';

/** More reasons for one audit's lowered grade than this are counted, not named. */
const REASONS_NAMED = 4;

interface Change {
  entry: Entry;
  /** Above 0 where it got worse. */
  steps: number;
}

/** The slots rated differently than last time, the worse ones and the larger steps first. */
function listChanges({ entries, workbook }: Source): Change[] {
  const changes = entries.flatMap((entry): Change[] => {
    const pair = ratingPair(workbook, entry.slot.key);
    return pair && pair.now !== pair.before ? [{ entry, steps: severity(pair.now) - severity(pair.before) }] : [];
  });
  return changes.sort((a, b) => Math.sign(b.steps) - Math.sign(a.steps) || Math.abs(b.steps) - Math.abs(a.steps));
}

/** `at` is the result's place in the series. */
const nameOf = (result: EarlierMilestone, at: number, { t, workbook }: Source): string =>
  nameInSeries({ ...result, history: workbook.audit.history.slice(0, at) }, t);

function onSameQuestions({ t, language, workbook }: Source): string {
  const figures = likeForLike(workbook);
  if (!figures) return '';
  const [before, now] = [figures.before, figures.now].map((one) => percentLabel(one, workbook.audit.ruleSet, language));
  return t('followUps.likeForLike', { count: figures.count, before, now });
}

/** For page one: the result of the audit before in the series, and what has changed since. */
export function sinceLastInSeries(source: Source): string {
  const { t, language, workbook } = source;
  const { audit } = workbook;
  const last = audit.history.at(-1);
  if (!last) return '';
  const changes = listChanges(source);
  const worse = changes.filter(({ steps }) => steps > 0).length;
  const difference = describeDifference(last, asEarlierMilestone(workbook), t);
  const result = citedResult(last, t, language);
  const sentences = [
    isFollowUp(audit)
      ? t('followUps.lastResult', { day: formatDay(last.date, language), result })
      : t('report.lastMilestone', { milestone: nameOf(last, audit.history.length - 1, source), result }),
    difference && t('followUps.lastNotComparable', { difference }),
    difference && onSameQuestions(source),
    t('report.since', { better: changes.length - worse, worse }),
  ];
  return joinFilled(sentences, ' ');
}

function whyLowered(result: EarlierMilestone, { t, language }: Source): string {
  const { band = null, reasons = [], steps = [] } = result;
  const explanation = explainLowering({ ...result, band, reasons }, { steps }, t, language);
  if (!explanation) return '';
  const more = reasons.length - REASONS_NAMED;
  const named = explanation.reasons.slice(0, REASONS_NAMED);
  return joinFilled([explanation.headline, ...named, more > 0 && t('followUps.moreReasons', { count: more })], ' ');
}

function resultsSection(source: Source): Section {
  const { t, language, workbook } = source;
  const { audit } = workbook;
  const current = asEarlierMilestone(workbook);
  const results = [...audit.history, current];
  const isProject = audit.kind === 'development';
  const tracks = TRACKS.filter((track) => results.some(({ scopeResults }) => scopeResults[track]));
  const outcomeCell = ({ ruleSet }: EarlierMilestone, outcome?: Outcome): Cell =>
    outcome
      ? { text: resultLabel({ ...outcome, ruleSet }, t, language), note: coverageLabel(outcome, t) }
      : { text: '–' };
  const columns = [
    { label: t(isProject ? 'audits.field.milestone' : 'report.column.audit'), width: 69 - 17 * tracks.length },
    { label: t('audits.field.date'), width: 14 },
    ...tracks.map((track) => ({ label: t(`audits.trackShort.${track}`), width: 17 })),
    { label: t('audits.result'), width: 17 },
  ];
  const rows = results.map((result, at) => {
    const difference = describeDifference(result, current, t);
    const notes = [
      result === current && joinFilled([t('report.thisAudit'), audit.onlySlots && t('scope.narrowed')], ', '),
      difference && t('followUps.notComparable', { difference }),
      whyLowered(result, source),
    ];
    return [
      { text: nameOf(result, at, source), note: joinFilled(notes, '\n'), strong: true },
      { text: formatDay(result.date, language) },
      ...tracks.map((track) => outcomeCell(result, result.scopeResults[track])),
      { ...outcomeCell(result, result), strong: true },
    ];
  });
  return section(source, isProject ? 'trend' : 'auditTrend', table(columns, rows));
}

function changesSection(source: Source): Section {
  const { t, workbook } = source;
  const columns = [
    { label: t('report.column.question'), width: 65 },
    ...pairColumns(source),
    { label: t('report.column.change'), width: 15, centred: true },
  ];
  const worse = { text: t('report.worse'), paint: toneColors.bad, strong: true };
  const rows = listChanges(source).map(({ entry, steps }) => [
    questionCell(entry, source),
    ...pairCells(entry, source),
    steps > 0 ? worse : { text: t('report.better'), paint: PLAIN },
  ]);
  const selection = workbook.audit.history.at(-1)?.onlySlots;
  const reachesBack = selection && workbook.slots.some(({ key }) => !selection.includes(key));
  const id = isFollowUp(workbook.audit) ? 'auditChanges' : 'changes';
  return section(
    source,
    id,
    table(columns, rows, t('report.noChanges')),
    reachesBack ? t('followUps.reachesBack') : '',
  );
}

export const trendSections = (source: Source): Section[] =>
  source.workbook.audit.history.length > 0
    ? [resultsSection(source), changesSection(source), repeatedSection(source), actionsSection(source)]
    : [];
