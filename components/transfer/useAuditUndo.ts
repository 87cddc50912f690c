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
  return async (madeAt) => {
    const count = await countSignaturesToLose(auditId);
    const warning = t('auditUndo.warning', { time: formatInstant(madeAt, language) });
    const message = joinFilled([warning, count > 0 && t('auditUndo.signatures', { count })], '\n\n');
    const question = { title: t('auditUndo.title'), message, action: t('transfer.undo.confirm'), destructive: true };
    if ((await hasLaterWork(auditId)) && !(await confirmAction(question))) return;
    dataSwitch.before();
    await undoInAudit(auditId);
    dataSwitch.after(auditId);
    notify(t('auditUndo.done'));
  };
}
