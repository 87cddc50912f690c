import type { ReactNode } from 'react';

import type { AuditHead } from '@/domain/audits/audit';

export type StepChoice = Pick<AuditHead, 'productGroupId' | 'productGroupName' | 'steps'>;

/** Chooses a product group and its steps for an audit. */
export function StepPicker(_props: {
  value: StepChoice;
  error?: string;
  onChange: (choice: StepChoice) => void;
}): ReactNode {
  return null;
}
