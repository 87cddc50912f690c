import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ratedLabel, RatingMark } from '@/components/results/RatingMark';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Caption, Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { isAnswered } from '@/domain/audits/answer';
import { scopeLabel } from '@/domain/audits/labels';
import type { Section } from '@/domain/audits/outline';
import { currentSlot } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { headingLabel, shortTitle } from '@/domain/catalogues/catalogue';
import { severity } from '@/domain/scoring/ratings';
import { useIsCramped } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

import { useRated } from './useAnswer';

const MARKS_IN_A_ROW = 2;

const useMostLines = (): number => (useIsCramped() ? 6 : 2);

export function SectionRow({
  section,
  open,
  onToggle,
}: {
  section: Section;
  open: boolean;
  onToggle: (key: string) => void;
}): ReactNode {
  const { t, language } = useTexts();
  const lines = useMostLines();
  const { key, stepId, slots } = section;
  const { element } = slots[0] as Slot;
  const stepName = useWorkbook(({ audit }) => stepId && scopeLabel(audit, stepId, t));
  const answered = useWorkbook(
    ({ result }) => (stepId ? result.scopes.get(stepId) : result.elements.get(element.code))?.answered,
  );
  return (
    <Touch aria-expanded={open} onPress={() => onToggle(key)} className="flex-row items-center gap-2 px-2 py-2.5">
      <Strong numberOfLines={lines} className="flex-1 leading-5">
        {stepName ?? headingLabel(element, language)}
      </Strong>
      <Caption>{`${answered}/${slots.length}`}</Caption>
    </Touch>
  );
}

function SlotMark({ slot }: { slot: Slot }): ReactNode {
  return <RatingMark {...useRated(slot)} />;
}

/** For more steps than have room: how many are answered, and their lowest score. */
function StepsMark({ slots }: { slots: Slot[] }): ReactNode {
  const answered = useWorkbook((workbook) => slots.filter(({ key }) => isAnswered(answerOf(workbook, key))).length);
  const lowest = useWorkbook((workbook) => {
    const ratings = slots.flatMap(({ key }) => answerOf(workbook, key).rating ?? []);
    return ratings.sort((a, b) => severity(b) - severity(a))[0] ?? null;
  });
  return (
    <>
      <Caption className="self-center">{`${answered}/${slots.length}`}</Caption>
      <RatingMark rating={lowest} notEvaluated={answered === slots.length} />
    </>
  );
}

export function PageRow({ slots, onJump }: { slots: Slot[]; onJump: (slots: Slot[]) => void }): ReactNode {
  const { t, language } = useTexts();
  const lines = useMostLines();
  const { question } = slots[0] as Slot;
  const active = useWorkbook((workbook) => slots.includes(currentSlot(workbook)));
  const flagged = useWorkbook((workbook) => slots.some(({ key }) => answerOf(workbook, key).flagged));
  const ratings = useWorkbook((workbook) => slots.map(({ key }) => ratedLabel(answerOf(workbook, key), t)).join(' / '));
  const title = shortTitle(question, language);
  return (
    <Touch
      aria-label={joinFilled(
        [
          `${t('question.question')} ${question.number} ${title}`,
          question.isStar && t('scoring.keyQuestion'),
          ratings,
          flagged && t('question.flag'),
        ],
        ', ',
      )}
      aria-current={active}
      onPress={() => onJump(slots)}
      className={`flex-row items-center gap-1 rounded-chip border-l-4 px-1.5 py-1 ${active ? 'border-brand bg-page' : 'border-transparent'}`}
    >
      <Caption numberOfLines={lines} color={active ? colors.brand : colors.body} className="flex-1">
        {`${question.number}${question.isStar ? ' ★' : ''} ${title}`}
      </Caption>
      {flagged && <Icon name="bookmark" size={16} />}
      <View className="flex-row gap-1">
        {slots.length > MARKS_IN_A_ROW ? (
          <StepsMark slots={slots} />
        ) : (
          slots.map((slot, index) => <SlotMark key={index} slot={slot} />)
        )}
      </View>
    </Touch>
  );
}
