import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { AuditState } from '@/domain/audits/audit';
import { useTexts } from '@/hooks/useTexts';

const TONES = { Draft: 'neutral', InProgress: 'active', Completed: 'good' } as const;

export function StateBadge({ state }: { state: AuditState }): ReactNode {
  const { t } = useTexts();
  return <Badge label={t(`audits.state.${state}`)} tone={TONES[state]} />;
}
