import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnswerField } from '@/components/questions/useAnswer';
import { ratedLabel, RatingMark } from '@/components/results/RatingMark';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Strong } from '@/components/ui/Type';
import { colors, toneColors } from '@/config/tokens';
import type { Slot } from '@/domain/audits/slots';
import { lacksFinding } from '@/domain/audits/workbook';
import type { Track } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

function TrackTab({ slot, selected, onPress }: { slot: Slot; selected: boolean; onPress: () => void }): ReactNode {
  const { t } = useTexts();
  const rated = { rating: useAnswerField(slot, 'rating'), notEvaluated: useAnswerField(slot, 'notEvaluated') };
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
      onPress={onPress}
      className={`grow flex-row items-center justify-center gap-2 rounded-control border px-2 ${selected ? 'border-brand bg-brand' : 'border-edge bg-card'}`}
    >
      <Strong color={selected ? colors.card : colors.brand}>{t(`audits.trackShort.${track}`)}</Strong>
      <RatingMark {...rated} />
      {lacking && <Icon name="alert-circle" size={18} color={selected ? colors.card : toneColors.bad.text} />}
    </Touch>
  );
}

/** The two tracks on a narrow screen, each showing its state. */
export function TrackTabs({
  slots,
  current,
  onSelect,
}: {
  slots: Slot[];
  current: Slot;
  onSelect: (slot: Slot) => void;
}): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {slots.map((slot) => (
        <TrackTab key={slot.scope} slot={slot} selected={slot === current} onPress={() => onSelect(slot)} />
      ))}
    </View>
  );
}
