import { joinFilled, fold } from '@/utils/text';
import type { Day } from '@/types/time';

import type { AuditHead } from './audit';

const NO_PROJECT = {
  tracks: [],
  project: '',
  partNumber: '',
  partName: '',
  customer: '',
  milestone: '',
  productionStart: null,
} satisfies Partial<AuditHead>;

const NO_STEPS = { productGroupId: null, productGroupName: '', steps: [] } satisfies Partial<AuditHead>;

export function blankHead(date: Day, catalogueId: string): AuditHead {
  return {
    title: '',
    organisation: '',
    site: '',
    date,
    auditors: '',
    kind: 'process',
    catalogueId,
    supplierNumber: '',
    product: '',
    reason: '',
    participants: '',
    distribution: '',
    ...NO_PROJECT,
    ...NO_STEPS,
  };
}

/** Only the head's fields, trimmed, and without those of another audit type. */
export function tidyHead(source: AuditHead): AuditHead {
  const entries = (Object.keys(blankHead('', '')) as (keyof AuditHead)[]).map((field) => {
    const value = source[field];
    return [field, typeof value === 'string' ? value.trim() : value];
  });
  return {
    ...(Object.fromEntries(entries) as AuditHead),
    ...(source.kind !== 'development' && NO_PROJECT),
    ...(source.kind !== 'processStep' && NO_STEPS),
  };
}

export function searchTextOf(head: AuditHead): string {
  const { title, organisation, site, supplierNumber, product, project, partNumber, partName, customer } = head;
  const fields = [title, organisation, site, supplierNumber, product, project, partNumber, partName, customer];
  return fold(joinFilled([...fields, head.productGroupName], '\n'));
}
