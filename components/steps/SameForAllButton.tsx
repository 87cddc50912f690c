import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { notify } from '@/components/ui/toasts';
import { slotsOfQuestion, type SlotFinder } from '@/domain/audits/run';
import { lacksFinding } from '@/domain/audits/workbook';
import { sameForAllSteps, stepsToFill } from '@/domain/steps/sameForAll';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';
import { changeAnswersUndoably } from '@/services/audits/answers';

export function SameForAllButton({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const source = useWorkbookSource();
  const hasOthers = useWorkbook((workbook) => slotsOfQuestion(workbook, find(workbook)).length > 1);
  const fillsAny = useWorkbook((workbook) => stepsToFill(workbook, find(workbook)).length > 0);
  if (!hasOthers) return null;

  function fill(): void {
    const workbook = source.get();
    const slot = find(workbook);
    // Otherwise each step would ask for the same finding again.
    if (lacksFinding(workbook, slot.key)) return notify(t('scope.findingFirst'));
    const changes = sameForAllSteps(workbook, slot);
    notify(t('scope.filled', { count: changes.size }), changeAnswersUndoably(workbook, changes), { local: true });
  }

  return <Button label={t('scope.sameForAll')} disabled={!fillsAny} className="grow" onPress={fill} />;
}
