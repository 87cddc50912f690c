import { refKey } from '@/domain/changes/change';
import type { Difference, Entry, Values } from '@/domain/changes/differences';

import {
  decide,
  decideAs,
  eitherSide,
  PARTIES,
  rowChangeOf,
  rowOf,
  type Decision,
  type Pair,
  type Party,
} from './merge';

/** Their rows are added by a merge, and never changed or removed. */
export const FIXED_TABLES = ['reportVersions', 'reportPictures', 'signatures', 'blackouts'];

/** Each device has its own id for a catalogue version, and files a document where its user put it. */
const LOCAL_FIELDS = ['audits.catalogueId', 'documents.auditId'];

/** Fields that are not worth a question, and do not save a row that the other side deleted. */
export const MINOR_FIELDS = ['position', 'flagged', 'seq', 'former', 'createdAt', 'originId'];

const BLANKS: unknown[] = [null, '', 0, '{}', '[]'];
export const areBlank = (values: Values[string][]): boolean => values.every((value) => BLANKS.includes(value));

/** The side of which this holds, if it does not hold of the other. */
function onlySide(holds: (party: Party) => unknown): Party | undefined {
  const found = PARTIES.filter(holds);
  return found.length === 1 ? found[0] : undefined;
}

/** These win whichever side changed them last. */
function lastingSide(pair: Pair, difference: Difference): Party | undefined {
  const { tableName, field } = difference;
  const hasSet = (column: string): Party | undefined => onlySide((party) => rowOf(pair, party, difference)?.[column]);
  if (field === 'supersededOn') return hasSet(field) ?? eitherSide(difference);
  return tableName === 'openPoints' && (field === 'seq' || field === 'sent') ? hasSet('sent') : undefined;
}

/** A row that both sides added, such as an answer, comes with fields that nobody has filled. */
function wasEntered(pair: Pair, party: Party, difference: Difference): boolean {
  const { values, changes } = difference[party];
  const added = rowChangeOf(pair[party].get(refKey(difference)) as Entry);
  const cameWithRow = changes[0]?.device === added?.device && changes[0]?.counter === added?.counter;
  return !cameWithRow || !areBlank(Object.values(values ?? {}));
}

/** The black-outs of both sides are burnt into whichever picture wins, so only marks and crop can be at odds. */
function pictureSide(difference: Difference): Party | undefined {
  const editsOf = (party: Party): unknown => difference[party].values?.edits;
  return editsOf('ours') === editsOf('theirs') ? eitherSide(difference) : onlySide(editsOf);
}

function allWordings(difference: Difference): Values {
  const wordings = PARTIES.flatMap((party) => JSON.parse(String(difference[party].values?.former)) as unknown[]);
  return { former: `[${[...new Set(wordings.map((wording) => JSON.stringify(wording)))].sort().join()}]` };
}

export const staysAsItIs = ({ tableName, field }: Difference): boolean =>
  LOCAL_FIELDS.includes(`${tableName}.${field}`) || (FIXED_TABLES.includes(tableName) && field !== 'supersededOn');

/** For a field of a row that both sides have. Null if the user has to decide. */
export function settleField(pair: Pair, difference: Difference): Decision | null {
  const { field, ahead } = difference;
  const lasting = lastingSide(pair, difference);
  if (lasting) return decide(difference, lasting);
  if (ahead === 'ours' || ahead === 'theirs') return decide(difference, ahead);
  if (field === 'former') return decideAs(difference, allWordings(difference));
  if (MINOR_FIELDS.includes(field)) {
    return decide(difference, onlySide((party) => difference[party].values?.[field]) ?? eitherSide(difference));
  }
  if (ahead === 'unknown') return null;
  const winner = field === 'picture' ? pictureSide(difference) : onlySide((one) => wasEntered(pair, one, difference));
  return winner ? decide(difference, winner) : null;
}
