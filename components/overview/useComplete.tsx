import { useState, type ReactNode } from 'react';

import { notify, withdrawUndo } from '@/components/ui/toasts';
import type { LastLook } from '@/domain/audits/lastLook';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { takeLastLook } from '@/services/audits/lastLook';
import { completeAudit } from '@/services/audits/lifecycle';

import { LastLookDialog } from './LastLookDialog';

/** Completes a clean audit at once, and shows the last look for any other. */
export function useComplete(): [complete: () => Promise<void>, dialog: ReactNode] {
  const { t } = useTexts();
  const auditId = useAuditId();
  const [look, setLook] = useState<LastLook | null>(null);

  async function finish(): Promise<void> {
    const gaps = await completeAudit(auditId);
    setLook(gaps.length > 0 ? { gaps, doubts: [] } : null);
    if (gaps.length > 0) return;
    withdrawUndo();
    notify(t('audits.completed'));
  }

  async function complete(): Promise<void> {
    const found = await takeLastLook(auditId);
    if (found.gaps.length + found.doubts.length > 0) setLook(found);
    else await finish();
  }

  return [complete, look && <LastLookDialog {...look} onComplete={finish} onClose={() => setLook(null)} />];
}
