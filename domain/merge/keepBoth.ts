import { limits } from '@/config/limits';
import type { Difference, Values } from '@/domain/changes/differences';

import { PARTIES, type Party } from './merge';

const LONG_TEXTS = [
  ...['finding', 'reason', 'text', 'strengths', 'improvements', 'participants', 'distribution', 'certificates'],
  ...['description', 'immediateAction', 'rootCause', 'correctiveAction', 'verifiedHow', 'timetable'],
];

const ONE_LINE_TEXTS = [
  ...['title', 'organisation', 'site', 'auditors', 'supplierNumber', 'product', 'shifts'],
  ...['project', 'partNumber', 'partName', 'customer', 'caption', 'owner', 'verifiedBy'],
];

function bothTicks(first: string, second: string): string | null {
  const [one, other] = [JSON.parse(first) as Values, JSON.parse(second) as Values];
  const agree = Object.keys(one).every((position) => (other[position] ?? one[position]) === one[position]);
  return agree ? JSON.stringify({ ...one, ...other }) : null;
}

function bothTexts(first: string, second: string, separator: string): string | null {
  if (first.trim() === '' || second.trim() === '') return null;
  const joined = first.trimEnd() + separator + second;
  return joined.length <= limits.textLength ? joined : null;
}

/** A field with the values of both sides, in an order that is the same on each device. Null if it cannot hold both. */
export function keepBoth(difference: Difference): Values | null {
  const { field } = difference;
  const writer = (party: Party): string =>
    difference[party].changes.map(({ author, device }) => author + device).join();
  const order = writer('ours') <= writer('theirs') ? PARTIES : [...PARTIES].reverse();
  const [first = '', second = ''] = order.map((party) => String(difference[party].values?.[field]));
  let joined: string | null = null;
  if (field === 'evidence') joined = bothTicks(first, second);
  if (LONG_TEXTS.includes(field)) joined = bothTexts(first, second, '\n');
  if (ONE_LINE_TEXTS.includes(field)) joined = bothTexts(first, second, ' / ');
  return joined === null ? null : { [field]: joined };
}
