import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EarlierFinding, EarlierScore } from '@/components/development/Earlier';
import { SlotDocumentButton } from '@/components/documents/SlotDocumentButton';
import { SlotDocuments } from '@/components/documents/SlotDocuments';
import { SlotInkButton } from '@/components/ink/SlotInkButton';
import { SlotInks } from '@/components/ink/SlotInks';
import { SlotNoteButton } from '@/components/notes/SlotNoteButton';
import { SlotPhotoButtons } from '@/components/photos/SlotPhotoButtons';
import { SlotPhotos } from '@/components/photos/SlotPhotos';
import { SlotPoints } from '@/components/points/SlotPoints';
import { Strong } from '@/components/ui/Type';
import { currentSlot, otherTrack, type SlotFinder } from '@/domain/audits/run';
import { isTrack, type Slot } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

import { FindingField } from './FindingField';
import { FlagButton } from './FlagButton';
import { ScoreControls } from './ScoreControls';
import { useSlotAtTap } from './useAnswer';
import type { FindingRequest } from './useRun';
import { WithEvidence } from './WithEvidence';

interface SlotPanelProps {
  find: SlotFinder;
  sideBySide: boolean;
  request: FindingRequest | null;
  onTouch: (slot: Slot) => void;
  onOpenDocument: (documentId: string) => void;
}

/** Everything that is recorded for one slot. */
export function SlotPanel({ find, sideBySide, request, onTouch, onOpenDocument }: SlotPanelProps): ReactNode {
  const { t } = useTexts();
  const track = useWorkbook((workbook) => {
    const { scope } = find(workbook);
    return isTrack(scope) ? t(`audits.track.${scope}`) : undefined;
  });
  const paired = useWorkbook((workbook) => otherTrack(workbook, find(workbook)) !== undefined);
  // With two tracks side by side, shortcuts and the top bar's camera act on this one.
  const highlighted = useWorkbook((workbook) => find(workbook) === currentSlot(workbook)) && paired && sideBySide;
  // Otherwise a tab names the track.
  const named = track !== undefined && (sideBySide || !paired);
  const hasEarlier = useWorkbook((workbook) => workbook.earlier.has(find(workbook).key));
  const slotAtTap = useSlotAtTap(find);
  const touch = (): void => onTouch(slotAtTap());
  return (
    <View
      role="group"
      aria-label={track}
      onPointerDown={touch}
      onTouchStart={touch}
      className={`flex-1 gap-2.5 rounded-card border bg-card p-3 ${highlighted ? 'border-brand' : 'border-line'}`}
    >
      {(named || hasEarlier) && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {named && <Strong>{track}</Strong>}
          <EarlierScore find={find} />
        </View>
      )}
      <WithEvidence find={find} isWide={sideBySide && !paired}>
        <ScoreControls find={find} />
        <EarlierFinding find={find} />
        <FindingField find={find} request={request} onFocus={touch} />
        <SlotInks find={find} />
        <View className="flex-row flex-wrap gap-1">
          <SlotPhotoButtons find={find} />
          <SlotInkButton find={find} />
          <SlotDocumentButton find={find} />
          <SlotNoteButton find={find} />
          <FlagButton find={find} />
        </View>
        <SlotPhotos find={find} />
        <SlotDocuments find={find} onOpen={onOpenDocument} />
      </WithEvidence>
      <SlotPoints find={find} />
    </View>
  );
}
