import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Caption } from '@/components/ui/Type';
import { describeError } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';
import type { OpenedPlan, RefusedPlan } from '@/services/actionPlan/openPlan';

import { planAuditLabel } from './ReviewHead';

interface RefusalDialogProps {
  plan: OpenedPlan | RefusedPlan;
  /** True to go on: to review it for its own audit or, if it has none, to keep the file as a document. */
  onAnswer: (goOn: boolean) => void;
}

/** Says why a file is not taken as this audit's action plan. */
export function RefusalDialog({ plan, onAnswer }: RefusalDialogProps): ReactNode {
  const { t, language } = useTexts();
  const [message, action] =
    'error' in plan
      ? [describeError(plan.error, t), t('actionPlan.review.keep')]
      : [
          t('actionPlan.review.elsewhere', { audit: planAuditLabel(plan.audit, language) }),
          t('actionPlan.review.reviewThere'),
        ];
  return (
    <Dialog
      title={t('actionPlan.import')}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button label={action} onPress={() => onAnswer(true)} />
          <Button variant="primary" label={t('common.close')} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Caption>{plan.file.name}</Caption>
      <Notice tone="bad" icon="alert-circle" message={message} />
    </Dialog>
  );
}
