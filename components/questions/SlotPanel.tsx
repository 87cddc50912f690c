import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EarlierFinding, EarlierScore } from '@/components/development/Earlier';
import { SlotDocumentButton } from '@/components/documents/SlotDocumentButton';
import { SlotDocuments } from '@/components/documents/SlotDocuments';
import { SlotInkButton } from '@/components/ink/SlotInkButton';
import { SlotInks } from '@/components/ink/SlotInks';
import { SlotPhotoButtons } from '@/components/photos/SlotPhotoButtons';
import { SlotPhotos } from '@/components/photos/SlotPhotos';
import { SlotPoints } from '@/components/points/SlotPoints';
import { Strong } from '@/components/ui/Type';
import { isTrack, type Slot } from '@/domain/audits/slots';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

import { EvidenceList } from './EvidenceList';
import { FindingField } from './FindingField';
import { FlagButton } from './FlagButton';
import { ScoreControls } from './ScoreControls';
import type { FindingRequest } from './useRun';

interface SlotPanelProps {
  slot: Slot;
  /** Of two tracks side by side, the one that the keyboard and the top bar's camera mean. */
  highlighted: boolean;
  /** Whether to name the track, which otherwise a tab does. */
  named: boolean;
  request: FindingRequest | null;
  onTouch: (slot: Slot) => void;
  onOpenDocument: (documentId: string) => void;
}

/** Everything that is recorded for one slot. */
export function SlotPanel({ slot, highlighted, named, request, onTouch, onOpenDocument }: SlotPanelProps): ReactNode {
  const { t } = useTexts();
  const track = isTrack(slot.scope) ? t(`audits.track.${slot.scope}`) : undefined;
  const isPhone = useLayout() === 'phone';
  const hasEarlier = useWorkbook(({ earlier }) => earlier.has(slot.key));
  const touch = (): void => onTouch(slot);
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
          <EarlierScore slot={slot} />
        </View>
      )}
      {/* On a phone the score and the finding come first, to be in reach without scrolling. */}
      {!isPhone && <EvidenceList slot={slot} />}
      <ScoreControls slot={slot} />
      <EarlierFinding slot={slot} />
      <FindingField key={slot.key} slot={slot} request={request} onFocus={touch} />
      <SlotInks slot={slot} />
      <View className="flex-row flex-wrap gap-2">
        <SlotPhotoButtons slot={slot} />
        <SlotInkButton slot={slot} />
        <SlotDocumentButton slot={slot} />
        <FlagButton slot={slot} />
      </View>
      <SlotPhotos slot={slot} />
      <SlotDocuments slot={slot} onOpen={onOpenDocument} />
      {isPhone && <EvidenceList slot={slot} />}
      <SlotPoints slot={slot} />
    </View>
  );
}
