import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { ratedLabel, RatingMark } from '@/components/results/RatingMark';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Strong } from '@/components/ui/Type';
import { colors, toneColors } from '@/config/tokens';
import { currentSlot, slotIn, type SlotFinder } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { lacksFinding } from '@/domain/audits/workbook';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

import { useAnswerField, useSlotAtTap } from './useAnswer';

interface ScopeTabProps {
  scope: string;
  name: string;
  /** Shown in place of the name. */
  shortName?: string;
  className: string;
  onSelect: (slot: Slot) => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** A track or step of the current question, with its score. Nothing where the question is not asked there. */
export function ScopeTab({ scope, name, shortName = name, className, onSelect, onLayout }: ScopeTabProps): ReactNode {
  const { t } = useTexts();
  const find: SlotFinder = (workbook) => slotIn(workbook, scope) ?? currentSlot(workbook);
  const asked = useWorkbook((workbook) => slotIn(workbook, scope) !== undefined);
  const selected = useWorkbook((workbook) => currentSlot(workbook).scope === scope);
  const rated = { rating: useAnswerField(find, 'rating'), notEvaluated: useAnswerField(find, 'notEvaluated') };
  const lacking = useWorkbook((workbook) => lacksFinding(workbook, find(workbook).key));
  const slotAtTap = useSlotAtTap(find);
  if (!asked) return null;
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      aria-label={joinFilled([name, ratedLabel(rated, t), lacking && t('audits.gap.finding')], ', ')}
      onPress={() => onSelect(slotAtTap())}
      onLayout={onLayout}
      className={`flex-row items-center justify-center gap-2 rounded-control border px-3 ${selected ? 'border-brand bg-brand' : 'border-edge bg-card'} ${className}`}
    >
      <Strong numberOfLines={1} color={selected ? colors.card : colors.brand} className="shrink">
        {shortName}
      </Strong>
      <RatingMark {...rated} />
      {lacking && <Icon name="alert-circle" size={18} color={selected ? colors.card : toneColors.bad.text} />}
    </Touch>
  );
}
