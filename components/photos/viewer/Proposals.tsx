import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Caption, Label } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { Slot } from '@/domain/audits/slots';
import { proposedSlots } from '@/domain/photos/sorting';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { readPhoto } from '@/services/photos/album';

import { lastUsedSlots, usePhotoActions, type PhotoEvents } from '../usePhotoActions';
import { usePlacementLabel } from '../usePhotoIntake';

function Proposal({ slot, onPress }: { slot: Slot; onPress: () => void }): ReactNode {
  return (
    <Touch
      once="ifQuick"
      onPress={onPress}
      className="max-w-full grow basis-56 flex-row items-center gap-2 rounded-control border border-brand bg-page px-3 py-0.5"
    >
      <Icon name="corner-down-right" size={18} />
      <Label color={colors.brand} className="flex-1">
        {usePlacementLabel(slot)}
      </Label>
    </Touch>
  );
}

/** The questions that a photo most likely belongs to. A tap assigns it. */
export function Proposals({ photoId, ...events }: PhotoEvents & { photoId: string }): ReactNode {
  const { t } = useTexts();
  const workbook = useWorkbook((whole) => whole);
  const photo = useLive(readPhoto, photoId);
  const lastUsed = useObservable(lastUsedSlots)[workbook.audit.id] ?? [];
  const { move } = usePhotoActions(events);
  const [assign] = useCommand((slot: Slot) => move([photoId], slot));
  const slots = photo ? proposedSlots(workbook, photo.openSlot, lastUsed) : [];
  if (slots.length === 0) return null;
  return (
    <View role="group" aria-label={t('photos.viewer.proposals')} className="gap-1 px-3 pb-3">
      <Caption>{t('photos.viewer.proposals')}</Caption>
      <View className="flex-row flex-wrap gap-1.5">
        {slots.map((slot) => (
          <Proposal key={slot.key} slot={slot} onPress={() => assign(slot)} />
        ))}
      </View>
    </View>
  );
}
