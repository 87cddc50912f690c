import type { Translate } from '@/config/texts';
import type { Language } from '@/types/language';
import { formatDay, formatInstant } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { PointEntry } from './entry';
import type { FieldChange, PointEvent } from './history';
import { statusLabel } from './labels';
import type { Claim, Effect, PointStatus } from './point';

/** A field's stored value as it is shown. */
export function valueLabel(field: keyof PointEntry, value: string, t: Translate, language: Language): string {
  if (field === 'status') return statusLabel(value as PointStatus, t);
  if (field === 'effect') return t(`points.effect.${value as Effect}`);
  return field === 'dueDate' || field === 'verifiedOn' ? formatDay(value, language) : value;
}

/** "Due date: 1 Feb 2027 → 15 Mar 2027". */
export function changeLabel({ field, from, to }: FieldChange, t: Translate, language: Language): string {
  if (field === 'claim') return t(`points.history.claim.${(to as Claim | null) ?? 'void'}`);
  if (field === 'claimReason') return t('points.history.reason', { reason: to });
  if (field === 'evidence') return t(`points.history.evidence${to ? 'Added' : 'Removed'}`, { name: to ?? from });
  if (field === 'dueDateText' || field === 'statusText') return t(`points.history.${field}`, { text: to });
  const [before, after] = [from, to].map((value) => value && valueLabel(field, value, t, language));
  const kind = !before ? 'set' : after ? 'changed' : 'cleared';
  return t(`points.history.${kind}`, { field: t(`points.field.${field}`), before, after });
}

/** "6 Jan 2027, 14:05 · Supplier · Action plan.xlsx". */
export const eventLabel = (
  { at, party, source }: Pick<PointEvent, 'at' | 'party' | 'source'>,
  t: Translate,
  language: Language,
): string => joinFilled([formatInstant(at, language), t(`points.history.${party}`), source], ' · ');
