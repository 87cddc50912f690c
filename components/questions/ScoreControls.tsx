import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotYetDueControls } from '@/components/development/NotYetDueControls';
import { SameAsOtherButton } from '@/components/development/SameAsOtherButton';
import { SameForAllButton } from '@/components/steps/SameForAllButton';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { NOT_EVALUATED, rate } from '@/domain/audits/answer';
import type { SlotFinder } from '@/domain/audits/run';
import { isStep, isTrack } from '@/domain/audits/slots';
import type { Rating } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { hapticTick } from '@/services/device/haptics';

import { RatingTiles } from './RatingTiles';
import { useAnswerChange, useAnswerField } from './useAnswer';

function SkipReason({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const slot = useWorkbook(find);
  const change = useAnswerChange(() => slot);
  const isDevelopment = useWorkbook(({ audit }) => audit.kind === 'development');
  const reason = useAnswerField(find, 'reason');
  const completed = useIsCompleted();
  return (
    <>
      {isDevelopment && <NotYetDueControls find={find} />}
      <Field
        key={slot.key}
        label={t('question.reason')}
        value={reason}
        readOnly={completed}
        onChangeText={(text) => change({ reason: text })}
      />
    </>
  );
}

export function ScoreControls({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const completed = useIsCompleted();
  const rating = useAnswerField(find, 'rating');
  const notEvaluated = useAnswerField(find, 'notEvaluated');
  const inStep = useWorkbook((workbook) => isStep(find(workbook).scope));
  const inTrack = useWorkbook((workbook) => isTrack(find(workbook).scope));
  const change = useAnswerChange(find);

  function onRate(next: Rating): void {
    change(rate(next));
    hapticTick();
  }

  return (
    <>
      <RatingTiles value={rating} onRate={onRate} />
      {(!completed || notEvaluated) && (
        <View className="flex-row flex-wrap gap-2">
          <View className="max-w-full grow flex-row gap-2">
            <Button
              icon="slash"
              label={t('scoring.notEvaluated')}
              variant={notEvaluated ? 'selected' : 'secondary'}
              aria-pressed={notEvaluated}
              disabled={completed}
              className="shrink grow"
              onPress={() => notEvaluated || change(NOT_EVALUATED)}
            />
            <Button
              iconOnly
              icon="delete"
              label={t('question.clearScore')}
              disabled={completed || (rating === null && !notEvaluated)}
              onPress={() => change(rate(null))}
            />
          </View>
          {inTrack && !completed && <SameAsOtherButton find={find} />}
          {inStep && !completed && <SameForAllButton find={find} />}
        </View>
      )}
      {notEvaluated && <SkipReason find={find} />}
    </>
  );
}
