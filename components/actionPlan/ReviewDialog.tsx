import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAuditUndo } from '@/components/transfer/useAuditUndo';
import { Button } from '@/components/ui/Button';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { notify, withdrawUndo } from '@/components/ui/toasts';
import { VirtualList } from '@/components/ui/VirtualList';
import { countChosen, decisionsOf, firstChoices, tickAll, type RowChoice } from '@/domain/actionPlan/choices';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { applyPlan } from '@/services/actionPlan/applyPlan';
import type { OpenedPlan } from '@/services/actionPlan/openPlan';
import { now } from '@/utils/dates';

import { ReviewHead } from './ReviewHead';
import { RowCard } from './RowCard';

/** Shows row by row what the supplier added or changed, and applies what is ticked. */
export function ReviewDialog({ plan, onClose }: { plan: OpenedPlan; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const { audit, review, file, isKept } = plan;
  const takeBack = useAuditUndo(audit.id);
  const [first] = useState(() => firstChoices(review));
  const [choices, setChoices] = useState(first);
  const count = countChosen(choices);
  const hasRows = choices.length > 0;

  const change = (choice: RowChoice): void =>
    setChoices((all) => all.map((other) => (other.source === choice.source ? choice : other)));

  async function apply(): Promise<void> {
    const decisions = decisionsOf(choices);
    withdrawUndo();
    await applyPlan(plan, decisions);
    const appliedAt = now();
    onClose();
    navigation.navigate('OpenPoints', { auditId: audit.id }, { pop: true });
    notify(t('actionPlan.review.applied', { count }), { undo: () => takeBack(appliedAt) });
  }

  async function keep(): Promise<void> {
    await applyPlan(plan, []);
    onClose();
    notify(t('actionPlan.review.kept', { name: file.name }));
  }

  const head = <ReviewHead plan={plan} onTickAll={(on) => setChoices(tickAll(choices, on))} />;
  const applyLabel = count > 0 ? t('actionPlan.review.applySome', { count }) : t('actionPlan.review.apply');
  return (
    <GuardedDialog
      size={hasRows ? 'tall' : 'narrow'}
      title={t('actionPlan.import')}
      hasChanges={choices !== first}
      onClose={onClose}
      footer={
        <>
          {count === 0 && !isKept && <Button label={t('actionPlan.review.keep')} onPress={keep} />}
          {hasRows && (
            <Button variant="primary" icon="check" label={applyLabel} disabled={count === 0} onPress={apply} />
          )}
        </>
      }
    >
      {hasRows ? (
        <VirtualList
          data={choices}
          keyExtractor={({ source }) => source.id}
          ListHeaderComponent={head}
          renderItem={({ item }) => (
            <View className="pb-3">
              <RowCard choice={item} review={review} onChange={change} />
            </View>
          )}
        />
      ) : (
        head
      )}
    </GuardedDialog>
  );
}
