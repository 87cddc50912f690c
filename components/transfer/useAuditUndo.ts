import { confirmAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { useTexts } from '@/hooks/useTexts';
import { countSignaturesToLose, hasLaterWork, undoInAudit } from '@/services/transfer/auditUndo';
import type { Instant } from '@/types/time';
import { formatInstant } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import { useDataSwitch } from './useDataSwitch';

/** Brings back the audit's state from before a file changed it at that time. It asks if later work would be lost. */
export function useAuditUndo(auditId: string): (madeAt: Instant) => Promise<void> {
  const { t, language } = useTexts();
  const dataSwitch = useDataSwitch();

  async function confirmLoss(madeAt: Instant): Promise<boolean> {
    const count = await countSignaturesToLose(auditId);
    const warning = t('auditUndo.warning', { time: formatInstant(madeAt, language) });
    const message = joinFilled([warning, count > 0 && t('auditUndo.signatures', { count })], '\n\n');
    return confirmAction({
      title: t('auditUndo.title'),
      message,
      action: t('transfer.undo.confirm'),
      destructive: true,
    });
  }

  return async (madeAt) => {
    if ((await hasLaterWork(auditId)) && !(await confirmLoss(madeAt))) return;
    dataSwitch.before();
    await undoInAudit(auditId);
    dataSwitch.after(auditId);
    notify(t('auditUndo.done'));
  };
}
