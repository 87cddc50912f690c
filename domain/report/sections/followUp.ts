import { toneColors } from '@/config/tokens';
import { slotKey } from '@/domain/audits/slots';
import { isFollowUp } from '@/domain/followUps/followUp';
import { ratingPair } from '@/domain/followUps/lastTime';
import { statusLabel } from '@/domain/points/labels';
import { EFFECTS, isCarried, type Effect, type ListedPoint } from '@/domain/points/point';
import { isDeviation, isLow } from '@/domain/scoring/ratings';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Cell, Section } from '../blocks';
import { PLAIN } from '../marks';
import type { Entry, Source } from '../source';
import { pairCells, pairColumns, questionCell, section, shortReference, table } from './parts';

/** A deviation both times. A milestone that was reported before results had keys does not gain this statement. */
export function isRepeated({ slot }: Entry, { workbook }: Source): boolean {
  const pair = workbook.audit.history.at(-1)?.comparisonKey ? ratingPair(workbook, slot.key) : null;
  return pair !== null && isDeviation(pair.before) && isDeviation(pair.now);
}

const repeatedOf = (source: Source): Entry[] => source.findings.filter((entry) => isRepeated(entry, source));

/** The points of earlier audits. A milestone reports on them only if its auditor has verified some. */
function pointsToVerify({ workbook, points }: Source): ListedPoint[] {
  const carried = points.filter(isCarried);
  return isFollowUp(workbook.audit) || carried.some(({ effect }) => effect) ? carried : [];
}

/** For page one: "Repeated deviations: 2. Actions: 4 effective, 1 not effective, 0 not verified." */
export function followUpCounts(source: Source): string {
  const { t } = source;
  const points = pointsToVerify(source);
  const count = (effect: Effect | null): number => points.filter((point) => point.effect === effect).length;
  const [effective, ineffective] = EFFECTS.map(count);
  const repeated = repeatedOf(source).length;
  const sentences = [
    repeated > 0 && t('followUps.repeatedCount', { number: repeated }),
    points.length > 0 && t('followUps.actionCounts', { effective, ineffective, unverified: count(null) }),
  ];
  return joinFilled(sentences, ' ');
}

/** A low score cannot be without a finding, so one without typed text was handwritten. */
function lastFinding({ slot }: Entry, { t, workbook }: Source): string {
  const { finding = '', rating = null } = workbook.earlier.get(slot.key) ?? {};
  return finding.trim() || (isLow(rating) ? t('followUps.lastHandwritten') : '–');
}

export function repeatedSection(source: Source): Section {
  const { t, workbook } = source;
  const columns = [
    { label: t('report.column.question'), width: 34 },
    ...pairColumns(source),
    { label: t('followUps.lastFinding'), width: 46 },
  ];
  const rows = repeatedOf(source).map((entry) => [
    questionCell(entry, source),
    ...pairCells(entry, source),
    { text: lastFinding(entry, source) },
  ]);
  return section(
    source,
    'repeated',
    table(columns, rows, isFollowUp(workbook.audit) ? t('followUps.noneRepeated') : ''),
  );
}

function actionCell({ immediateAction, correctiveAction }: ListedPoint, { t }: Source): Cell {
  const immediate = immediateAction && `${t('points.field.immediateAction')}: ${immediateAction}`;
  return correctiveAction ? { text: correctiveAction, note: immediate } : { text: immediate || '–' };
}

export function actionsSection(source: Source): Section {
  const { t, language, entries } = source;
  const references = new Map(entries.map((entry) => [entry.slot.key, shortReference(entry)]));
  const columns = [
    { label: t('report.column.number'), width: 5.5, centred: true },
    { label: t('points.field.description'), width: 29 },
    { label: t('points.field.correctiveAction'), width: 29 },
    { label: t('followUps.verification'), width: 21.5 },
    { label: t('points.field.effect'), width: 15, centred: true },
  ];
  const rows = pointsToVerify(source).map((point): Cell[] => {
    const { seq, description, status, effect, verifiedBy, verifiedOn, verifiedHow } = point;
    const paint = effect ? toneColors[effect === 'effective' ? 'good' : 'bad'] : PLAIN;
    return [
      { text: String(seq), strong: true },
      { text: description, note: references.get(slotKey(point)) },
      actionCell(point, source),
      { text: verifiedHow || '–', note: joinFilled([verifiedBy, verifiedOn && formatDay(verifiedOn, language)], ', ') },
      { text: t(`points.effect.${effect ?? 'unverified'}`), note: statusLabel(status, t), strong: true, paint },
    ];
  });
  return section(source, 'actions', table(columns, rows));
}
