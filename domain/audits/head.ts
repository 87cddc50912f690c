import { searchable } from '@/utils/search';
import { joinFilled } from '@/utils/text';
import type { Day } from '@/types/time';

import type { AuditHead, AuditStep } from './audit';
import { startingScope } from './scope';

const NO_PROJECT = {
  project: '',
  partNumber: '',
  partName: '',
  customer: '',
  milestone: '',
  productionStart: null,
} satisfies Partial<AuditHead>;

/** What belongs to one visit, and does not pass to the next. */
export const NO_VISIT = {
  reportNumber: '',
  lastDay: null,
  shifts: '',
  actionPlanDue: null,
} satisfies Partial<AuditHead>;

export function blankHead(date: Day, catalogueId: string): AuditHead {
  return {
    title: '',
    organisation: '',
    site: '',
    date,
    auditors: '',
    ruleSet: 'workbook',
    catalogueId,
    supplierNumber: '',
    product: '',
    reason: '',
    participants: '',
    distribution: '',
    certificates: '',
    ...NO_VISIT,
    ...NO_PROJECT,
    ...startingScope('process'),
  };
}

/** A line that was added for a step and left empty is no step. */
export const namedSteps = (steps: AuditStep[]): AuditStep[] =>
  steps.map(({ id, name }) => ({ id, name: name.trim() })).filter(({ name }) => name !== '');

/** Only the head's fields, trimmed, and without those of another audit type. */
export function tidyHead(source: AuditHead): AuditHead {
  const entries = (Object.keys(blankHead('', '')) as (keyof AuditHead)[]).map((field) => {
    const value = source[field];
    return [field, typeof value === 'string' ? value.trim() : value];
  });
  return {
    ...(Object.fromEntries(entries) as AuditHead),
    ...(source.kind !== 'development' && NO_PROJECT),
    steps: namedSteps(source.steps),
  };
}

export function searchTextOf(head: AuditHead): string {
  const { title, organisation, site, supplierNumber, product, project, partNumber, partName, customer } = head;
  const fields = [title, organisation, site, supplierNumber, product, project, partNumber, partName, customer];
  return searchable(joinFilled([...fields, head.auditors, head.reportNumber, head.productGroupName], '\n'));
}
