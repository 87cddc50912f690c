import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { SlotFinder } from '@/domain/audits/run';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';

import { useAnswerChange, useAnswerField } from './useAnswer';

export function FlagButton({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const flagged = useAnswerField(find, 'flagged');
  const change = useAnswerChange(find);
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
