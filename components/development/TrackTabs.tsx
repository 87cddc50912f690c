import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRated } from '@/components/questions/useAnswer';
import { ratedLabel, RatingMark } from '@/components/results/RatingMark';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Strong } from '@/components/ui/Type';
import { colors, toneColors } from '@/config/tokens';
import { currentSlot, TRACK_FINDERS, type SlotFinder } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { lacksFinding } from '@/domain/audits/workbook';
import type { Track } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

function TrackTab({ find, onSelect }: { find: SlotFinder; onSelect: (slot: Slot) => void }): ReactNode {
  const { t } = useTexts();
  const slot = useWorkbook(find);
  const selected = useWorkbook(currentSlot) === slot;
  const rated = useRated(slot);
  const lacking = useWorkbook((workbook) => lacksFinding(workbook, slot.key));
  const track = slot.scope as Track;
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={joinFilled(
        [t(`audits.track.${track}`), ratedLabel(rated, t), lacking && t('audits.gap.finding')],
        ', ',
      )}
      onPress={() => onSelect(slot)}
      className={`grow flex-row items-center justify-center gap-2 rounded-control border px-2 ${selected ? 'border-brand bg-brand' : 'border-edge bg-card'}`}
    >
      <Strong color={selected ? colors.card : colors.brand}>{t(`audits.trackShort.${track}`)}</Strong>
      <RatingMark {...rated} />
      {lacking && <Icon name="alert-circle" size={18} color={selected ? colors.card : toneColors.bad.text} />}
    </Touch>
  );
}

/** The two tracks on a narrow screen, each showing its state. */
export function TrackTabs({ onSelect }: { onSelect: (slot: Slot) => void }): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {TRACK_FINDERS.map((find, position) => (
        <TrackTab key={position} find={find} onSelect={onSelect} />
      ))}
    </View>
  );
}
