import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { FOLLOW_UP_SCOPES, slotsToFollow } from '@/domain/followUps/followUp';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbookSource } from '@/hooks/useWorkbook';
import { startFollowUp } from '@/services/audits/followUps';

const ICONS = { whole: 'list', deviations: 'filter' } as const;

export function StartFollowUpButton(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const source = useWorkbookSource();

  async function start(): Promise<void> {
    const workbook = source.get();
    const choices = FOLLOW_UP_SCOPES.flatMap((value) => {
      const count = slotsToFollow(workbook, value).length;
      const caption = t(`followUps.scopeHint.${value}`, { answers: t('scope.answers', { count }) });
      return count > 0 ? [{ value, label: t(`followUps.scope.${value}`), caption, icon: ICONS[value] }] : [];
    });
    const scope = await ask({ title: t('followUps.start'), message: t('followUps.about'), choices, layout: 'list' });
    if (!scope) return;
    navigation.setParams({ auditId: await startFollowUp(workbook.audit.id, scope, t) });
    notify(t('followUps.started'));
  }

  return <Button icon="repeat" label={t('followUps.start')} onPress={start} />;
}
