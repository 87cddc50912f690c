import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Meter } from '@/components/ui/Meter';
import { Caption } from '@/components/ui/Type';
import { colors, toneColors } from '@/config/tokens';
import { neighbour, type Run } from '@/domain/audits/run';
import { useIsCramped, useLayout } from '@/hooks/useLayout';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { saveState } from '@/services/autosave';

import { ShortcutHelp } from './ShortcutHelp';

const SAVE_LABELS = { saved: 'common.saved', saving: 'common.saving', failed: 'common.notSaved' } as const;

function SaveStatus(): ReactNode {
  const { t } = useTexts();
  const { status } = useObservable(saveState);
  return <Caption color={status === 'failed' ? toneColors.bad.text : colors.body}>{t(SAVE_LABELS[status])}</Caption>;
}

function Progress({ className }: { className: string }): ReactNode {
  const { t } = useTexts();
  const answered = useWorkbook(({ result }) => result.overall.answered);
  const total = useWorkbook(({ result }) => result.overall.total);
  const label = t('audits.progress', { answered, total });
  return (
    <View className={`gap-1 ${className}`}>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Caption>{useIsCramped() ? `${answered}/${total}` : label}</Caption>
        <SaveStatus />
      </View>
      <Meter value={answered} total={total} label={label} />
    </View>
  );
}

export function RunFooter({ onStep, ...run }: Run & { onStep: (direction: 1 | -1) => void }): ReactNode {
  const { t } = useTexts();
  const isPhone = useLayout() === 'phone';
  const isCramped = useIsCramped();
  const atStart = useWorkbook((workbook) => !neighbour(workbook, run, -1));
  const atEnd = useWorkbook((workbook) => !neighbour(workbook, run, 1));
  const width = isPhone ? '' : 'min-w-36';
  return (
    <>
      {isPhone && <Progress className="-mt-1 w-full" />}
      <Button
        once="ifQuick"
        icon="chevron-left"
        iconOnly={isCramped}
        label={t('question.previous')}
        disabled={atStart}
        className={width}
        onPress={() => onStep(-1)}
      />
      {!isPhone && <Progress className="flex-1 px-3" />}
      {!isPhone && <ShortcutHelp />}
      <Button
        once="ifQuick"
        variant="primary"
        trailingIcon={atEnd ? 'check' : 'chevron-right'}
        label={t(atEnd ? 'question.toOverview' : 'question.next')}
        aria-label={atEnd ? `${t('question.next')}: ${t('question.toOverview')}` : t('question.next')}
        className={width}
        onPress={() => onStep(1)}
      />
    </>
  );
}
