import { nameKey } from '@/domain/suppliers/names';
import type { Day } from '@/types/time';
import { holdsWords, searchable, searchWords } from '@/utils/search';
import { isBlank } from '@/utils/text';

import type { AuditHead } from './audit';

export const PROPOSED_FIELDS = [
  ...['organisation', 'site', 'auditors', 'supplierNumber', 'product', 'reason', 'shifts', 'certificates'],
  ...['project', 'customer', 'reportNumber'],
] as const satisfies (keyof AuditHead)[];

export type ProposedField = (typeof PROPOSED_FIELDS)[number];

/** What was typed for an earlier audit. Lists of these have the latest first. */
export type EarlierHead = Pick<AuditHead, ProposedField | 'date'>;

export interface Proposal {
  label: string;
  change: Partial<AuditHead>;
}

const MOST_PROPOSALS = 4;

/** Counts up the last figure of the latest number, keeping its zeros. A year in it turns with the year, and restarts the count. */
export function nextReportNumber(earlier: EarlierHead[], today: Day): string {
  const year = today.slice(0, 4);
  const last = earlier.find(({ reportNumber }) => reportNumber !== '');
  if (!last) return `${year}-001`;
  const parts = last.reportNumber.split(/(\d+)/);
  const figures = parts.flatMap((_, at) => (at % 2 === 1 ? [at] : []));
  const yearAt =
    figures.length > 1 ? figures.find((at) => [year, last.date.slice(0, 4)].includes(parts[at]!)) : undefined;
  const countAt = figures.filter((at) => at !== yearAt).at(-1) ?? parts.push('-', '1') - 1;
  const digits = parts[countAt]!;
  let count = yearAt !== undefined && parts[yearAt]! < year ? 0n : BigInt(digits);
  if (yearAt !== undefined && count === 0n) parts[yearAt] = year;
  const taken = new Set(earlier.map(({ reportNumber }) => reportNumber));
  do parts[countAt] = String((count += 1n)).padStart(digits.length, '0');
  while (taken.has(parts.join('')));
  return parts.join('');
}

/** An organisation comes with its site and number. */
function proposalOf(field: ProposedField, head: EarlierHead): Proposal {
  const { organisation, site, supplierNumber } = head;
  if (field !== 'organisation') return { label: head[field], change: { [field]: head[field] } };
  const known = Object.entries({ organisation, site, supplierNumber }).filter(([, value]) => value !== '');
  return { label: site ? `${organisation}, ${site}` : organisation, change: Object.fromEntries(known) };
}

/** Earlier entries that hold what has been typed, and would change something. */
export function proposalsFor(field: ProposedField, head: AuditHead, earlier: EarlierHead[], today: Day): Proposal[] {
  if (field === 'reportNumber') {
    const reportNumber = nextReportNumber(earlier, today);
    return isBlank(head.reportNumber) ? [{ label: reportNumber, change: { reportNumber } }] : [];
  }
  const words = searchWords(head[field]);
  const isOwn = field === 'site' || field === 'supplierNumber' || field === 'certificates';
  const organisation = nameKey(head.organisation);
  const found = new Map<string, Proposal>();
  for (const other of earlier) {
    if (found.size === MOST_PROPOSALS) break;
    if (other[field] === '' || !holdsWords(searchable(other[field]), words)) continue;
    if (isOwn && words.length === 0 && nameKey(other.organisation) !== organisation) continue;
    const proposal = proposalOf(field, other);
    if (!found.has(nameKey(proposal.label))) found.set(nameKey(proposal.label), proposal);
  }
  const changes = ({ change }: Proposal): boolean =>
    Object.entries(change).some(([name, value]) => head[name as keyof AuditHead] !== value);
  return [...found.values()].filter(changes);
}
