import { i18nIn, translator, type TextKey, type Translate } from '@/config/texts';
import type { EvidenceTick } from '@/domain/audits/answer';
import { describeScope } from '@/domain/audits/describeScope';
import { milestoneLabel, slotLabel } from '@/domain/audits/labels';
import { guidanceOf, listSlots, type Slot } from '@/domain/audits/slots';
import type { Values } from '@/domain/changes/differences';
import { authorsOf } from '@/domain/changes/summary';
import { NO_EDITS, type PhotoEdits } from '@/domain/photos/edits';
import { ratingLabel } from '@/domain/scoring/describe';
import type { Rating } from '@/domain/scoring/ratings';
import type { Language } from '@/types/language';
import { formatDay, formatInstant, isDay } from '@/utils/dates';
import { formatBytes } from '@/utils/numbers';
import { joinFilled, shorten } from '@/utils/text';

import { holderOf, otherThan, PARTIES, refTo, rowOf, type Conflict, type Pair, type Party } from './merge';
import { isOfRow } from './rowRules';
import { auditRowOf, SCOPE_CONFLICT, scopeIn, slotKeyOf, slotKeysIn } from './scopeRules';

const NAME_LENGTH = 80;

export interface ShownSide {
  authors: string;
  text: string;
  /** A small picture, in that side's media. */
  file?: string;
}

export interface ShownConflict extends Record<Party, ShownSide> {
  subject: string;
  /** Which part of the subject; empty if it is about the whole. */
  aspect: string;
}

interface Scene {
  pair: Pair;
  t: Translate;
  language: Language;
}

/** The first of these texts that exists, since a table or column may have none. */
function textAmong({ t, language }: Scene, ...keys: string[]): string | undefined {
  const key = keys.find((candidate) => i18nIn(language).exists(candidate));
  return key && t(key as TextKey);
}

function slotOf({ pair, t, language }: Scene, row: Values): { slot: Slot; label: string } | undefined {
  for (const scope of PARTIES.map((party) => scopeIn(auditRowOf(pair, party)))) {
    const slot = listSlots(scope, pair.catalogue).find(({ key }) => key === slotKeyOf(row));
    if (slot) return { slot, label: slotLabel(scope, slot, t, language) };
  }
}

function pointLabel({ pair, t }: Scene, id: unknown): string {
  const point = PARTIES.map((party) => rowOf(pair, party, refTo('openPoints', id))).find(Boolean);
  return point ? `${t('points.number', point)} ${shorten(String(point.description), NAME_LENGTH)}` : '';
}

function subjectOf(scene: Scene, tableName: string, row: Values): string {
  const kind = tableName !== 'answers' && textAmong(scene, `merge.subject.${tableName}`, 'merge.subject.other');
  const point = pointLabel(scene, tableName === 'openPoints' ? row.id : row.pointId);
  return joinFilled([kind, shorten(String(row.name ?? ''), NAME_LENGTH), point, slotOf(scene, row)?.label], ' · ');
}

function editsLabel({ t }: Scene, { edits }: Values): string {
  const { marks, crop, quarterTurns } = (JSON.parse(String(edits)) as PhotoEdits | null) ?? NO_EDITS;
  const parts = [t('merge.value.marks', { count: marks.length }), crop && t('merge.value.cropped')];
  return joinFilled([...parts, quarterTurns > 0 && t('merge.value.turned')], ', ');
}

function ticksLabel(scene: Scene, answer: Values): string {
  const slot = slotOf(scene, answer)?.slot;
  const ticks = JSON.parse(String(answer.evidence)) as Partial<Record<number, EvidenceTick>>;
  const lines = (slot ? guidanceOf(slot, scene.language).evidence : []).map((item, position) => {
    const tick = ticks[position];
    return tick && `${scene.t(`question.${tick}`)}: ${item}`;
  });
  return joinFilled(lines, '\n');
}

const VALUE_LABELS: Partial<Record<string, (scene: Scene, row: Values) => string | undefined>> = {
  rating: ({ t }, { rating, notEvaluated, notYetDue }) => {
    if (notEvaluated) return t(notYetDue ? 'scoring.notYetDue' : 'scoring.notEvaluated');
    return rating === null ? t('audits.gap.answer') : ratingLabel(rating as Rating, t);
  },
  evidence: ticksLabel,
  picture: editsLabel,
  place: (scene, row) => slotOf(scene, row)?.label ?? scene.t('merge.value.noQuestion'),
  content: ({ language }, { sizeBytes, addedAt }) =>
    `${formatBytes(Number(sizeBytes), language)} · ${formatInstant(String(addedAt), language)}`,
  inReport: ({ t }, { inReport }) => t(inReport ? 'merge.value.yes' : 'merge.value.no'),
  pointId: (scene, { pointId }) => pointLabel(scene, pointId),
  milestone: ({ t }, { milestone }) => milestoneLabel(String(milestone), t),
  ruleSet: (scene, { ruleSet }) => textAmong(scene, `scoring.ruleSet.${ruleSet}`),
  status: (scene, { status }) => textAmong(scene, `points.status.${status}`),
  effect: (scene, { effect }) => textAmong(scene, `points.effect.${effect ?? 'unverified'}`),
  claim: (scene, { claim }) => textAmong(scene, `points.history.claim.${claim ?? 'void'}`),
};

function fieldText(scene: Scene, field: string, row: Values): string {
  const value = String(row[field] ?? '');
  const label = VALUE_LABELS[field]?.(scene, row) ?? (isDay(value) ? formatDay(value, scene.language) : value);
  return label || scene.t('merge.value.empty');
}

function scopeText({ pair, t }: Scene, party: Party): string {
  const audit = auditRowOf(pair, party);
  const [scope, asked] = [scopeIn(audit), slotKeysIn(pair, audit)];
  const lost = [...pair[otherThan(party)].values()]
    .filter(({ tableName }) => pair.shapes.get(tableName)?.needsSlot)
    .flatMap(({ values }) => slotKeyOf(values) ?? [])
    .filter((key) => !asked.has(key));
  const lines = [
    joinFilled([t(`audits.kind.${scope.kind}`), String(audit.productGroupName)], ' · '),
    describeScope(listSlots(scope, pair.catalogue), pair.catalogue, scope.onlySlots !== null, t),
    scope.steps.map(({ name }) => name).join(', '),
    lost.length > 0 && t('merge.value.losesAnswers', { count: new Set(lost).size }),
  ];
  return joinFilled(lines, '\n');
}

/** A picture that lacks one of the other side's black-outs is not shown. */
function pictureOf({ pair }: Scene, party: Party, tableName: string, row: Values): string | undefined {
  const lacksBlackout = [...pair[otherThan(party)].values()].some(
    (entry) => entry.tableName === 'blackouts' && entry.values?.photoId === row.id && !rowOf(pair, party, entry),
  );
  const file = tableName === 'inks' ? row.file : row.thumbFile;
  return file && !lacksBlackout ? String(file) : undefined;
}

/** Such as "Verified by: Lead auditor"; empty if nothing was entered. */
function groundText(scene: Scene, field: string, point: Values): string {
  if (!point[field]) return '';
  return joinFilled([textAmong(scene, `points.field.${field}`), fieldText(scene, field, point)], ': ');
}

function contentOf(scene: Scene, party: Party, differences: Conflict['differences']): Omit<ShownSide, 'authors'> {
  const [difference, ...grounds] = differences;
  const { tableName, field } = difference;
  const row = rowOf(scene.pair, party, difference);
  if (!row)
    return { text: scene.t(difference[party].changes.length > 0 ? 'merge.value.deleted' : 'merge.value.absent') };
  const words = ['text', 'caption', 'finding', 'description'].map((column) => String(row[column] ?? ''));
  const score = tableName === 'answers' && fieldText(scene, 'rating', row);
  const text = isOfRow(difference)
    ? joinFilled([scene.t('merge.value.kept'), score, ...words], '\n')
    : joinFilled([fieldText(scene, field, row), ...grounds.map((one) => groundText(scene, one.field, row))], '\n');
  return { text, file: pictureOf(scene, party, tableName, row) };
}

export function describeConflict(
  pair: Pair,
  { id, differences, parts = [] }: Conflict,
  language: Language,
): ShownConflict {
  const scene = { pair, language, t: translator(language) };
  const [difference] = differences;
  const { tableName, field } = difference;
  const isOfScope = id === SCOPE_CONFLICT;
  const side = (party: Party): ShownSide => ({
    authors: authorsOf(party, [...differences, ...parts]).join(', '),
    ...(isOfScope ? { text: scopeText(scene, party) } : contentOf(scene, party, differences)),
  });
  const sides = { ours: side('ours'), theirs: side('theirs') };
  const subject = subjectOf(scene, tableName, rowOf(pair, holderOf(difference), difference) as Values);
  if (isOfScope) return { subject, aspect: scene.t('merge.field.scope'), ...sides };
  const own = { audits: `audits.field.${field}`, openPoints: `points.field.${field}` }[tableName];
  const aspect = !isOfRow(difference) && textAmong(scene, ...(own ? [own] : []), `merge.field.${field}`);
  return { subject, aspect: aspect || '', ...sides };
}
