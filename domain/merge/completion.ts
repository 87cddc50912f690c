import { whoIsAhead } from '@/domain/changes/change';
import { sideOf, type Difference } from '@/domain/changes/differences';

import { areBlank, MINOR_FIELDS } from './fieldRules';
import {
  auditEntryOf,
  decide,
  decideAs,
  eitherSide,
  holderOf,
  mergedRows,
  otherThan,
  PARTIES,
  refTo,
  rowOf,
  type Decision,
  type Pair,
  type Party,
} from './merge';
import { isOfRow } from './rowRules';

const SUMMARY = ['strengths', 'improvements'];
const ENTRIES = ['notEvaluated', 'reason', 'finding', 'evidence'];

export interface Completion {
  /** About the audit's state, if anything has to be decided. */
  decision: Decision | null;
  /** The sides whose audit is completed, and would have to be reopened for what the merge changes. */
  reopened: Party[];
  /** The ids of the signed versions that are valid on a side, and no longer after the merge. */
  superseded: string[];
}

/** Whether a completed audit would refuse a change to this. */
function isLocked(pair: Pair, difference: Difference, isSigned: boolean): boolean {
  const { tableName, field, ours, theirs } = difference;
  if (MINOR_FIELDS.includes(field)) return false;
  if (tableName === 'audits') return isSigned || !SUMMARY.includes(field);
  if (tableName === 'inks') return PARTIES.some((party) => rowOf(pair, party, difference)?.questionId);
  // A black-out reaches a signed report without reopening it.
  if (field === 'picture') return ours.values?.edits !== theirs.values?.edits;
  if (tableName === 'answers' && isOfRow(difference)) {
    const answer = difference[holderOf(difference)].values;
    return answer?.rating !== null || !areBlank(ENTRIES.map((column) => answer[column] ?? null));
  }
  return ['answers', 'photos', 'shots'].includes(tableName);
}

function stateOf(pair: Pair): Difference {
  const [ours, theirs] = [sideOf(auditEntryOf(pair, 'ours'), 'state'), sideOf(auditEntryOf(pair, 'theirs'), 'state')];
  const ahead = whoIsAhead(ours.changes, theirs.changes) ?? 'both';
  return { ...refTo('audits', pair.auditId), field: 'state', ownerId: pair.auditId, ahead, ours, theirs };
}

/** The merged audit is completed only if it is just what one side completed, and the other has not reopened that. */
export function settleCompletion(pair: Pair, decisions: Decision[]): Completion {
  const state = stateOf(pair);
  const versions = mergedRows(pair, decisions, 'reportVersions');
  const isValidOn = (party: Party, id: unknown): boolean =>
    rowOf(pair, party, refTo('reportVersions', id))?.supersededOn === null;
  const completed = PARTIES.filter((party) => state[party].values?.state === 'Completed');
  const intact = completed.filter((party) => {
    const isSigned = versions.some(({ id }) => isValidOn(party, id));
    return decisions.every(({ difference, winner }) => winner === party || !isLocked(pair, difference, isSigned));
  });
  const [standing, alsoStanding] = intact.filter((party) => state.ahead !== otherThan(party));
  const holding = standing ? intact : [];

  const isDraft = PARTIES.every((party) => state[party].values?.state === 'Draft');
  const decision = standing
    ? decide(state, alsoStanding ? eitherSide(state) : standing)
    : decideAs(state, { state: isDraft ? 'Draft' : 'InProgress', completedAt: null });
  const isAgreed = PARTIES.every((party) => JSON.stringify(state[party].values) === JSON.stringify(decision.values));
  const superseded = versions
    .filter(({ id }) => PARTIES.some((party) => isValidOn(party, id)))
    .filter(({ id, supersededOn }) => supersededOn !== null || !holding.some((party) => isValidOn(party, id)));
  return {
    decision: isAgreed ? null : decision,
    reopened: completed.filter((party) => !holding.includes(party)),
    superseded: superseded.map(({ id }) => String(id)),
  };
}
