import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TrackTabs } from '@/components/development/TrackTabs';
import { FormScroll } from '@/components/ui/FormScroll';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Strong } from '@/components/ui/Type';
import { scopeLabel } from '@/domain/audits/labels';
import { currentSlot, otherTrack, pageOf } from '@/domain/audits/run';
import { isTrack } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';

import { QuestionHead } from './QuestionHead';
import { SlotPanel } from './SlotPanel';
import type { FindingRequest, RunControls } from './useRun';

interface QuestionPageProps {
  sideBySide: boolean;
  run: RunControls;
  request: FindingRequest | null;
  onOpenDocument: (documentId: string) => void;
  /** Scrolls with the question, above it. */
  children: ReactNode;
}

/** The current question with its one or two slots. */
export function QuestionPage({ sideBySide, run, request, onOpenDocument, children }: QuestionPageProps): ReactNode {
  const { t } = useTexts();
  const completed = useIsCompleted();
  const slot = useWorkbook(currentSlot);
  const other = useWorkbook((workbook) => otherTrack(workbook, slot));
  const step = useWorkbook(({ audit }) => audit.kind === 'processStep' && scopeLabel(audit, slot.scope, t));
  const pair = other && (slot.scope === 'product' ? [slot, other] : [other, slot]);
  const panels = sideBySide && pair ? pair : [slot];
  return (
    <View className="flex-1">
      {step && (
        <View className="flex-row items-center gap-2 border-b border-line bg-card px-4 py-2">
          <Icon name="layers" />
          <Strong numberOfLines={2} className="flex-1">
            {t('question.step', { step })}
          </Strong>
        </View>
      )}
      <FormScroll
        page={sideBySide ? pageOf(slot) : slot.key}
        contentContainerClassName="w-full max-w-content gap-3 self-center p-3"
      >
        {children}
        {completed && <Notice icon="lock" message={t('question.readOnly')} />}
        <QuestionHead slot={slot} />
        {pair && !sideBySide && <TrackTabs slots={pair} current={slot} onSelect={run.turnTo} />}
        <View className="flex-row items-start gap-3">
          {panels.map((shown, position) => (
            <SlotPanel
              key={position}
              slot={shown}
              highlighted={panels.length > 1 && shown === slot}
              named={isTrack(shown.scope) && (sideBySide || !pair)}
              request={request?.slotKey === shown.key ? request : null}
              onTouch={run.turnTo}
              onOpenDocument={onOpenDocument}
            />
          ))}
        </View>
      </FormScroll>
    </View>
  );
}
