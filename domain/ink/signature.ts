import type { Language } from '@/types/language';
import type { StoredImage } from '@/types/storedImage';
import type { Instant } from '@/types/time';
import { formatInZone } from '@/utils/dates';

export const SIGNER_ROLES = ['leadAuditor', 'coAuditor', 'auditee'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

export interface Signature extends StoredImage {
  id: string;
  auditId: string;
  /** The version of the report that it stands under. */
  versionId: string;
  role: SignerRole;
  name: string;
  signedAt: Instant;
  /** Minutes ahead of UTC, where it was signed. */
  utcOffset: number;
}

export const signingTime = ({ signedAt, utcOffset }: Signature, language: Language): string =>
  formatInZone(signedAt, utcOffset, language);
