import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { notify } from '@/components/ui/toasts';
import { isAnswered, sameAs } from '@/domain/audits/answer';
import { scopeLabel } from '@/domain/audits/labels';
import { otherTrack, type SlotFinder } from '@/domain/audits/run';
import { answerOf } from '@/domain/audits/workbook';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';
import { changeAnswersUndoably } from '@/services/audits/answers';

export function SameAsOtherButton({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const source = useWorkbookSource();
  const otherAnswered = useWorkbook((workbook) => {
    const other = otherTrack(workbook, find(workbook));
    return other && isAnswered(answerOf(workbook, other.key));
  });
  if (otherAnswered === undefined) return null;

  const copy = (): void => {
    const workbook = source.get();
    const slot = find(workbook);
    const other = otherTrack(workbook, slot);
    if (!other) return;
    const judgement = sameAs(answerOf(workbook, other.key), answerOf(workbook, slot.key));
    const undoable = changeAnswersUndoably(workbook, new Map([[slot.key, judgement]]));
    notify(t('development.copied', { track: scopeLabel(workbook.audit, other.scope, t) }), undoable, { local: true });
  };

  return <Button once label={t('development.sameAsOther')} disabled={!otherAnswered} className="grow" onPress={copy} />;
}
