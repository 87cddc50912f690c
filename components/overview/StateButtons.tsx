import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { confirmAction } from '@/components/ui/questions';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { isSigned } from '@/services/audits/auditCounts';
import { reopenAudit } from '@/services/audits/lifecycle';

import { useComplete } from './useComplete';

/** Start, Resume, Complete and Reopen, as the audit's state allows. */
export function StateButtons(): ReactNode {
  const { t } = useTexts();
  const openQuestion = useOpenQuestion();
  const auditId = useAuditId();
  const state = useWorkbook(({ audit }) => audit.state);
  const [complete, lastLook] = useComplete();
  const completed = state === 'Completed';
  const allAnswered = useWorkbook(({ result: { overall } }) => overall.answered === overall.total);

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
      {lastLook}
    </ButtonRow>
  );
}
