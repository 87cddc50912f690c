import { limits } from '@/config/limits';
import type { AuditStep } from '@/domain/audits/audit';
import { elementsInScope, type AuditScope } from '@/domain/audits/scope';
import { listSlots, slotKey } from '@/domain/audits/slots';
import { TRACKS } from '@/domain/catalogues/catalogue';
import { identity } from '@/domain/catalogues/draft';
import type { Difference, Values } from '@/domain/changes/differences';

import { auditEntryOf, PARTIES, rowOf, type Conflict, type Pair, type Party } from './merge';
import { hasNewWork } from './rowRules';

export const SCOPE_CONFLICT = 'scope';

const SCOPE_FIELDS = ['kind', 'elements', 'tracks', 'steps', 'onlySlots', 'productGroup'];

export const auditRowOf = (pair: Pair, party: Party): Values => auditEntryOf(pair, party).values as Values;

export function scopeIn(audit: Values): AuditScope {
  const lists = ['elements', 'tracks', 'steps', 'onlySlots'].map((name) => [name, JSON.parse(String(audit[name]))]);
  return { kind: audit.kind, ...Object.fromEntries(lists) } as AuditScope;
}

export const slotKeysIn = ({ catalogue }: Pair, audit: Values): Set<string> =>
  new Set(listSlots(scopeIn(audit), catalogue).map(({ key }) => key));

/** Null for a row that belongs to no question. */
export const slotKeyOf = (row: Values | null): string | null =>
  row?.questionId ? slotKey({ questionId: String(row.questionId), scope: String(row.scope) }) : null;

/** Each side may have added a step of the same name. */
function withDistinctNames(steps: AuditStep[]): AuditStep[] {
  const taken = new Set<string>();
  return steps.map((step) => {
    let { name } = step;
    for (let number = 2; taken.has(identity(name)); number += 1) name = `${step.name} (${number})`;
    taken.add(identity(name));
    return { ...step, name };
  });
}

/** The audit with a scope that asks all that either side does. Null if there is none. */
function widestScope(pair: Pair): Values | null {
  const [ourRow, theirRow] = [auditRowOf(pair, 'ours'), auditRowOf(pair, 'theirs')];
  // The same order on each device.
  const rows = String(ourRow.steps) <= String(theirRow.steps) ? [ourRow, theirRow] : [theirRow, ourRow];
  const [first, second] = rows.map(scopeIn) as [AuditScope, AuditScope];
  const asked = [first, second].flatMap((scope) => elementsInScope(scope, pair.catalogue));
  const codes = pair.catalogue.elements.filter((element) => asked.includes(element)).map(({ code }) => code);
  const steps = new Map([...first.steps, ...second.steps].map((step) => [step.id, step]));
  const widest = {
    ...(rows.find(({ productGroupId }) => productGroupId) ?? rows[0]),
    elements: ourRow.elements === theirRow.elements ? (ourRow.elements ?? null) : JSON.stringify(codes),
    tracks: JSON.stringify(TRACKS.filter((track) => [...first.tracks, ...second.tracks].includes(track))),
    steps: JSON.stringify(withDistinctNames([...steps.values()])),
    onlySlots:
      first.onlySlots &&
      second.onlySlots &&
      JSON.stringify([...new Set([...first.onlySlots, ...second.onlySlots])].sort()),
  };
  const slots = slotKeysIn(pair, widest);
  const fits =
    first.kind === second.kind &&
    steps.size <= limits.stepsPerAudit &&
    first.steps.every(({ id, name }) => steps.get(id)?.name === name) &&
    rows.every((row) => [...slotKeysIn(pair, row)].every((key) => slots.has(key)));
  return fits ? widest : null;
}

/** Whether the changes of both sides to the scope can simply be added up. */
function addsUp(pair: Pair, ofScope: Difference[], differences: Difference[]): boolean {
  const leaders = new Set(ofScope.map(({ ahead }) => ahead));
  if (leaders.has('both') || leaders.has('unknown')) return false;
  if (leaders.size > 1 && ofScope.some(({ field }) => field === 'kind')) return false;
  const taken = ofScope.filter(({ ahead }) => ahead === 'theirs').map(({ theirs }) => theirs.values);
  const slots = slotKeysIn(pair, Object.assign({}, auditRowOf(pair, 'ours'), ...taken) as Values);
  const losesItsSlot = (difference: Difference, party: Party): boolean => {
    const key = slotKeyOf(rowOf(pair, party, difference));
    return key !== null && !slots.has(key) && hasNewWork(difference, party);
  };
  return slots.size > 0 && !differences.some((difference) => PARTIES.some((party) => losesItsSlot(difference, party)));
}

/** There is one if both sides changed the scope, or one side dropped questions that the other has worked on. */
export function scopeConflict(pair: Pair, differences: Difference[]): Conflict | null {
  const ofScope = differences.filter(({ tableName, field }) => tableName === 'audits' && SCOPE_FIELDS.includes(field));
  const [first, ...others] = ofScope;
  if (!first || addsUp(pair, ofScope, differences)) return null;
  const both = widestScope(pair);
  const size = both && slotKeysIn(pair, both).size;
  const wide = PARTIES.filter((party) => slotKeysIn(pair, auditRowOf(pair, party)).size === size);
  const conflict = { id: SCOPE_CONFLICT, differences: [first, ...others] } satisfies Partial<Conflict>;
  if (wide.length === 0) return { ...conflict, both, preset: both && 'both' };
  return { ...conflict, both: null, preset: wide.length === 1 ? (wide[0] as Party) : null };
}
