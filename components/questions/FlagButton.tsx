import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Slot } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';

import { useAnswerChange, useAnswerField } from './useAnswer';

export function FlagButton({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTexts();
  const flagged = useAnswerField(slot, 'flagged');
  const change = useAnswerChange(slot);
  if (useIsCompleted()) return null;
  return (
    <Button
      role="checkbox"
      aria-checked={flagged}
      icon="bookmark"
      iconOnly={!flagged}
      variant={flagged ? 'selected' : 'secondary'}
      label={t('question.flag')}
      className="ml-auto"
      onPress={() => change({ flagged: !flagged })}
    />
  );
}
