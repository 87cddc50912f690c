import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { confirmAction } from '@/components/ui/questions';
import { notify, withdrawUndo } from '@/components/ui/toasts';
import type { Gap } from '@/domain/audits/workbook';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { isSigned } from '@/services/audits/auditCounts';
import { completeAudit, reopenAudit } from '@/services/audits/lifecycle';

import { GapsDialog } from './GapsDialog';

/** Start, Resume, Complete and Reopen, as the audit's state allows. */
export function StateButtons(): ReactNode {
  const { t } = useTexts();
  const openQuestion = useOpenQuestion();
  const auditId = useAuditId();
  const state = useWorkbook(({ audit }) => audit.state);
  const [gaps, setGaps] = useState<Gap[]>([]);
  const completed = state === 'Completed';
  const allAnswered = useWorkbook(({ result: { overall } }) => overall.answered === overall.total);

  async function complete(): Promise<void> {
    const missing = await completeAudit(auditId);
    setGaps(missing);
    if (missing.length > 0) return;
    withdrawUndo();
    notify(t('audits.completed'));
  }

  async function reopen(): Promise<void> {
    const warning = { title: t('audits.reopenTitle'), message: t('audits.reopenSigned'), action: t('audits.reopen') };
    if ((await isSigned(auditId)) && !(await confirmAction({ ...warning, destructive: true }))) return;
    await reopenAudit(auditId);
  }

  return (
    <ButtonRow>
      {/* One button for both, so that the second tap of a double tap does not undo the first. */}
      <Button
        once
        variant={allAnswered && !completed ? 'primary' : 'secondary'}
        icon={completed ? 'unlock' : 'check'}
        label={t(completed ? 'audits.reopen' : 'audits.complete')}
        onPress={completed ? reopen : complete}
      />
      <Button
        variant={allAnswered ? 'secondary' : 'primary'}
        icon={completed ? 'list' : 'play'}
        label={t(completed ? 'audits.viewAnswers' : state === 'Draft' ? 'audits.start' : 'audits.resume')}
        onPress={() => openQuestion(auditId)}
      />
      {gaps.length > 0 && <GapsDialog gaps={gaps} onClose={() => setGaps([])} />}
    </ButtonRow>
  );
}
