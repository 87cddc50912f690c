import type { StoredImage } from '@/types/storedImage';
import type { Instant } from '@/types/time';

export const SIGNER_ROLES = ['leadAuditor', 'coAuditor', 'auditee'] as const;
export type SignerRole = (typeof SIGNER_ROLES)[number];

export interface Signature extends StoredImage {
  id: string;
  auditId: string;
  role: SignerRole;
  name: string;
  signedAt: Instant;
}
