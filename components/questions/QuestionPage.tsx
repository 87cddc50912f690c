import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { TrackTabs } from '@/components/development/TrackTabs';
import { StepBar } from '@/components/steps/StepBar';
import { StepTabs } from '@/components/steps/StepTabs';
import { FormScroll, useScrollToTopOn } from '@/components/ui/FormScroll';
import { Notice } from '@/components/ui/Notice';
import { endLocalToasts } from '@/components/ui/toasts';
import { currentSlot, otherTrack, pageOf, TRACK_FINDERS } from '@/domain/audits/run';
import { isStep } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';

import { QuestionHead } from './QuestionHead';
import { SlotPanel } from './SlotPanel';
import { usePanelKeys } from './usePanelKeys';
import type { FindingRequest, RunControls } from './useRun';

interface QuestionPageProps {
  sideBySide: boolean;
  run: RunControls;
  request: FindingRequest | null;
  onOpenDocument: (documentId: string) => void;
  /** Scrolls with the question, above it. */
  children: ReactNode;
}

/** Apart from the scroll view, which then need not be drawn again for each question. */
function EachPageAfresh({ sideBySide }: { sideBySide: boolean }): ReactNode {
  const page = useWorkbook((workbook) => (sideBySide ? pageOf(currentSlot(workbook)) : currentSlot(workbook).key));
  useScrollToTopOn(page);
  const question = useWorkbook((workbook) => currentSlot(workbook).questionId);
  useEffect(() => endLocalToasts, [question]);
  return null;
}

/** The current question with its one or two slots. */
export function QuestionPage({ sideBySide, run, request, onOpenDocument, children }: QuestionPageProps): ReactNode {
  const { t } = useTexts();
  const completed = useIsCompleted();
  const paired = useWorkbook((workbook) => otherTrack(workbook, currentSlot(workbook)) !== undefined);
  const keyAt = usePanelKeys(sideBySide);
  const inStep = useWorkbook((workbook) => isStep(currentSlot(workbook).scope));
  const hasSteps = useWorkbook(({ audit }) => audit.steps.length > 1);
  const panels = sideBySide ? TRACK_FINDERS.slice(0, paired ? 2 : 1) : [currentSlot];
  return (
    <View className="flex-1">
      {inStep && <StepBar />}
      <FormScroll contentContainerClassName="w-full max-w-content gap-3 self-center p-3">
        <EachPageAfresh sideBySide={sideBySide} />
        {children}
        {completed && <Notice icon="lock" message={t('question.readOnly')} />}
        <QuestionHead />
        {inStep && hasSteps && <StepTabs onSelect={run.turnTo} />}
        {paired && !sideBySide && <TrackTabs onSelect={run.turnTo} />}
        <View className="flex-row items-start gap-3">
          {panels.map((find, position) => (
            <SlotPanel
              key={keyAt(position)}
              find={find}
              sideBySide={sideBySide}
              request={request}
              onTouch={run.turnTo}
              onOpenDocument={onOpenDocument}
            />
          ))}
        </View>
      </FormScroll>
    </View>
  );
}
