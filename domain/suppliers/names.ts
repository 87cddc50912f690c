import type { AuditHead } from '@/domain/audits/audit';
import { fold, joinFilled } from '@/utils/text';

export type SupplierName = Pick<AuditHead, 'organisation' | 'site'>;

/** Spellings that differ only in case, spacing or accents are the same name. */
export const nameKey = (name: string): string => fold(name).replace(/\s+/g, '');

/** A supplier is an organisation at one site. */
export const supplierKey = ({ organisation, site }: SupplierName): string =>
  JSON.stringify([nameKey(organisation), nameKey(site)]);

export const supplierLabel = ({ organisation, site }: SupplierName): string => joinFilled([organisation, site], ', ');
