import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { passes } from '@/domain/audits/run';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

export function FlaggedNotice(): ReactNode {
  const { t } = useTexts();
  const openQuestion = useOpenQuestion();
  const workbook = useWorkbook((whole) => whole);
  const flagged = workbook.slots.filter((slot) => passes(workbook, 'flagged', slot));
  if (!flagged[0] || workbook.audit.state === 'Completed') return null;
  const first = flagged[0].key;
  return (
    <Notice tone="active" icon="bookmark" message={t('audits.flagged', { count: flagged.length })}>
      <Button label={t('audits.showFlagged')} onPress={() => openQuestion(workbook.audit.id, first, 'flagged')} />
    </Notice>
  );
}
