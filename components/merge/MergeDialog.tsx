import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { Notice } from '@/components/ui/Notice';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { VirtualList } from '@/components/ui/VirtualList';
import { changesLabel, consequencesOf } from '@/domain/merge/describeOutcome';
import { PARTIES, type Choices, type Conflict, type Winner } from '@/domain/merge/merge';
import { chosen, outcomeOf, takenIn } from '@/domain/merge/outcome';
import type { MergePlan } from '@/domain/merge/planMerge';
import { useTexts } from '@/hooks/useTexts';
import type { MergeAnswers } from '@/services/merge/mergePackage';
import type { IncomingArchive } from '@/services/transfer/incoming';

import { ConflictCard } from './ConflictCard';

interface MergeDialogProps {
  archive: IncomingArchive;
  plan: MergePlan;
  onMerge: (answers: MergeAnswers) => Promise<void>;
  onClose: () => void;
}

/** Says what a merge will do, and asks what it cannot decide. */
export function MergeDialog({ archive, plan, onMerge, onClose }: MergeDialogProps): ReactNode {
  const { t } = useTexts();
  const [choices, setChoices] = useState<Choices>({});
  const { pair, conflicts } = plan;
  const outcome = outcomeOf(plan, choices);
  const open = conflicts.filter((conflict) => !chosen(conflict, choices));
  const mayReopen = outcome.reopened.includes('ours');
  const choose = (decided: Conflict[], winner: Winner): void =>
    setChoices((before) => ({ ...before, ...Object.fromEntries(decided.map(({ id }) => [id, winner])) }));

  const head = (
    <View className="gap-3 px-1 pb-3">
      {(open.length === 0 || takenIn(outcome).length > 0) && <Body>{changesLabel(outcome, t)}</Body>}
      {consequencesOf(outcome, t).map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {conflicts.length > 0 && <Strong>{t('merge.conflicts', { count: conflicts.length })}</Strong>}
      {conflicts.length > 2 && (
        <ButtonRow>
          {PARTIES.map((party) => (
            <Button
              key={party}
              label={t(`merge.rest.${party}`)}
              disabled={open.length === 0}
              onPress={() => choose(open, party)}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
  return (
    <GuardedDialog
      hasChanges={Object.keys(choices).length > 0}
      size={conflicts.length > 0 ? 'tall' : 'narrow'}
      title={t('merge.title')}
      onClose={onClose}
      footer={
        <>
          {open.length > 0 && <Caption className="self-center">{t('merge.open', { count: open.length })}</Caption>}
          <Button
            variant="primary"
            label={t(mayReopen ? 'merge.reopenAction' : 'merge.action')}
            disabled={open.length > 0}
            onPress={() => onMerge({ choices, mayReopen })}
          />
        </>
      }
    >
      {conflicts.length === 0 ? (
        head
      ) : (
        <VirtualList
          data={conflicts}
          extraData={choices}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={head}
          renderItem={({ item }) => (
            <ConflictCard
              archive={archive}
              pair={pair}
              conflict={item}
              winner={chosen(item, choices)}
              onChoose={(winner) => choose([item], winner)}
            />
          )}
        />
      )}
    </GuardedDialog>
  );
}
