import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnswerChange, useAnswerField } from '@/components/questions/useAnswer';
import { Button } from '@/components/ui/Button';
import { Option } from '@/components/ui/Option';
import type { SlotFinder } from '@/domain/audits/run';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbookSource } from '@/hooks/useWorkbook';

import { offerNotYetDue } from './offerNotYetDue';

/** The ready reason for a slot that is not evaluated, and the way to give it to its neighbours. */
export function NotYetDueControls({ find }: { find: SlotFinder }): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const source = useWorkbookSource();
  const completed = useIsCompleted();
  const notYetDue = useAnswerField(find, 'notYetDue');
  const change = useAnswerChange(find);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Option
        role="checkbox"
        label={t('scoring.notYetDue')}
        checked={notYetDue}
        disabled={completed}
        className="grow"
        onPress={() => change({ notYetDue: !notYetDue })}
      />
      {notYetDue && !completed && (
        <Button
          icon="clock"
          label={t('development.markRest')}
          className="grow"
          onPress={() => offerNotYetDue(source, texts, find(source.get()))}
        />
      )}
    </View>
  );
}
