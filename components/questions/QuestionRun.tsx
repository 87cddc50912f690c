import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DocumentPane } from '@/components/documents/DocumentPane';
import { Screen } from '@/components/frame/Screen';
import { CameraAction } from '@/components/photos/CameraAction';
import { currentSlot, type RunFilter } from '@/domain/audits/run';
import { slotRef } from '@/domain/audits/slots';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useStepOrder } from '@/hooks/useStepOrder';
import { useWorkbook } from '@/hooks/useWorkbook';

import { QuestionPage } from './QuestionPage';
import { RunFooter } from './RunFooter';
import { CompactNavigator, DockedNavigator } from './RunNavigator';
import { RunningResult } from './RunningResult';
import { Shortcuts } from './Shortcuts';
import { useRun } from './useRun';

/** Apart from the frame, which then need not be drawn again for each question. */
function SlotCamera(): ReactNode {
  return <CameraAction placement={slotRef(useWorkbook(currentSlot))} />;
}

export function QuestionRun({ filter }: { filter: RunFilter }): ReactNode {
  const navigation = useNavigate();
  const title = useWorkbook(({ audit }) => audit.title);
  const isWide = useLayout() === 'wide';
  const [documentId, setDocumentId] = useState<string | null>(null);
  const sideBySide = isWide && documentId === null;
  const order = useStepOrder();
  const [run, request] = useRun({ filter, order, sideBySide });

  function openDocument(id: string): void {
    if (isWide) setDocumentId(id);
    else navigation.navigate('DocumentViewer', { documentId: id });
  }

  return (
    <Screen
      title={title}
      body="fill"
      actions={
        <>
          <RunningResult />
          <SlotCamera />
        </>
      }
      side={sideBySide && <DockedNavigator filter={filter} run={run} />}
      footer={<RunFooter filter={filter} order={order} sideBySide={sideBySide} onStep={run.step} />}
    >
      <View className="flex-1 flex-row">
        <QuestionPage sideBySide={sideBySide} run={run} request={request} onOpenDocument={openDocument}>
          {!sideBySide && <CompactNavigator filter={filter} run={run} />}
        </QuestionPage>
        {isWide && documentId !== null && (
          <View className="flex-1 border-l border-line bg-card">
            <DocumentPane documentId={documentId} onClose={() => setDocumentId(null)} />
          </View>
        )}
      </View>
      <Shortcuts run={run} />
    </Screen>
  );
}
