import type { Translate } from '@/config/texts';
import { hasGroupMean } from '@/domain/audits/scope';
import {
  coverageLabel,
  describeIncomplete,
  explainVerdict,
  gradeLabel,
  gradeMeaning,
  percentLabel,
  ratingLabel,
  type Explanation,
} from '@/domain/scoring/describe';
import { RATINGS } from '@/domain/scoring/ratings';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Block, Section, VerdictBlock } from '../blocks';
import { gradeMark, PLAIN, RATING_PAINTS } from '../marks';
import type { Source } from '../source';
import { followUpCounts } from './followUp';
import { headBlocks, letterheadBlocks } from './head';
import { lastResult, nextSteps } from './outlook';
import { filled, paragraphs, section, untitled } from './parts';

/** More reasons than this would push the summary off page one. */
const REASONS_ON_COVER = 6;

export const isProvisional = ({ workbook }: Source): boolean => workbook.audit.state !== 'Completed';

function banner(source: Source): Block {
  const { t, language, today, workbook, version } = source;
  const { kind, title, organisation, site, completedAt } = workbook.audit;
  return {
    kind: 'banner',
    kicker: joinFilled(
      [
        t('report.name'),
        kind !== 'generic' && t(`audits.kind.${kind}`),
        version > 1 && t('report.version', { number: version }),
      ],
      ' · ',
    ),
    title,
    subtitle: joinFilled([organisation, site], ', '),
    state: t(isProvisional(source) ? 'report.provisional' : 'report.final'),
    stateNote: t(completedAt ? 'report.completedOn' : 'report.asOf', {
      day: formatDay(completedAt ?? today, language),
    }),
  };
}

const explanationOf = ({ workbook, t, language }: Source): VerdictBlock['explanation'] =>
  explainVerdict(workbook.result.overall, workbook.audit, t, language);

/** The first reasons, and where to find the others. */
export function abridged(explanation: Explanation, t: Translate): Explanation {
  if (explanation.reasons.length <= REASONS_ON_COVER) return explanation;
  const first = explanation.reasons.slice(0, REASONS_ON_COVER - 1);
  const more = t('report.moreReasons', { count: explanation.reasons.length - first.length });
  return { ...explanation, reasons: [...first, more] };
}

function verdict(source: Source): VerdictBlock {
  const { t, language, workbook } = source;
  const { overall, scopeMean } = workbook.result;
  const { grade, percent, evaluated, total, ruleSet } = overall;
  const showsMean = hasGroupMean(workbook.audit) && scopeMean !== null;
  const explanation = explanationOf(source);
  const meaning = grade ? gradeMeaning(grade, workbook.audit, t) : gradeLabel(grade, t);
  const basis = [
    t(`scoring.ruleSet.${ruleSet}`),
    evaluated === total ? t('report.allEvaluated', { count: total }) : coverageLabel(overall, t),
    showsMean && `${t('scoring.groupMean')}: ${percentLabel(scopeMean, ruleSet, language)}`,
    isProvisional(source) && t('scoring.provisional'),
  ];
  return {
    kind: 'verdict',
    grade: gradeMark(grade, t),
    headline: joinFilled(
      [
        percent !== null && percentLabel(percent, ruleSet, language),
        meaning,
        overall.incomplete && t('scoring.incomplete'),
      ],
      ' · ',
    ),
    advice: workbook.audit.onlySlots ? t('followUps.partial') : t(`report.advice.${grade ?? 'none'}`),
    basis: joinFilled(basis, ' · '),
    explanation: explanation && abridged(explanation, t),
  };
}

function counts({ t, workbook, entries }: Source): Block {
  const { total, answered, evaluated } = workbook.result.overall;
  const rated = RATINGS[workbook.catalogue.scheme].map((rating) => ({
    label: typeof rating === 'number' ? `${t('report.column.score')} ${rating}` : ratingLabel(rating, t),
    paint: RATING_PAINTS[rating],
    count: entries.filter(({ answer }) => answer.rating === rating).length,
  }));
  const notYetDue = entries.filter(({ answer }) => answer.notEvaluated && answer.notYetDue).length;
  const unrated = [
    { label: t('scoring.notYetDue'), paint: PLAIN, count: notYetDue },
    { label: t('scoring.notEvaluated'), paint: PLAIN, count: answered - evaluated - notYetDue },
    { label: t('scoring.unanswered'), paint: PLAIN, count: total - answered },
  ];
  return {
    kind: 'counts',
    counts: [
      ...rated.map((tile) => (tile.count > 0 ? tile : { ...tile, paint: PLAIN })),
      ...unrated.filter(({ count }) => count > 0),
    ],
  };
}

export function coverSection(source: Source): Section {
  const { t, workbook } = source;
  return untitled('cover', [
    ...letterheadBlocks(source),
    banner(source),
    ...paragraphs(
      [
        isProvisional(source) && t('report.provisionalNote'),
        source.changedAfterSigning === true && t('report.changedAfterSigning'),
      ],
      true,
    ),
    ...headBlocks(source),
    verdict(source),
    ...paragraphs([describeIncomplete(workbook.result.overall, workbook.audit, t)], true),
    counts(source),
    ...paragraphs([lastResult(source), followUpCounts(source)]),
    nextSteps(source),
  ]);
}

export function summarySection(source: Source): Section {
  const fields = ['strengths', 'improvements'] as const;
  const parts = filled(
    fields.map((field) => ({ label: source.t(`report.${field}`), value: source.workbook.audit[field].trim() })),
  );
  return section(source, 'summary', parts.length > 0 ? [{ kind: 'summary', parts }] : []);
}

/** All reasons, where the cover has no room for them. */
export function reasonsSection(source: Source): Section {
  const { headline = '', reasons = [] } = explanationOf(source) ?? {};
  return section(source, 'reasons', reasons.length > REASONS_ON_COVER ? paragraphs(reasons) : [], headline);
}
