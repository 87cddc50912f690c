import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayField } from '@/components/ui/DayField';
import { Option } from '@/components/ui/Option';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Body, Caption } from '@/components/ui/Type';
import type { TextKey } from '@/config/texts';
import { toneColors } from '@/config/tokens';
import type { RowChoice } from '@/domain/actionPlan/choices';
import type { Offer } from '@/domain/actionPlan/offers';
import { valueLabel } from '@/domain/points/historyText';
import { useTexts } from '@/hooks/useTexts';
import type { Day } from '@/types/time';
import { joinFilled } from '@/utils/text';

function warningOf({ field, after, readings, caution }: Offer): TextKey | null {
  if (after !== null) return caution && `actionPlan.review.caution.${caution}`;
  if (field === 'status') return 'actionPlan.review.unclear.noStatus';
  return readings.length > 1 ? 'actionPlan.review.unclear.twoDays' : 'actionPlan.review.unclear.noDay';
}

interface OfferChoiceProps {
  offer: Offer;
  choice: RowChoice;
  onChange: (choice: RowChoice) => void;
}

/** One cell of the supplier's, to take or leave. */
export function OfferChoice({ offer, choice, onChange }: OfferChoiceProps): ReactNode {
  const { t, language } = useTexts();
  const { field, before, after, text, readings } = offer;
  const shown = (value: string): string => valueLabel(field, value, t, language);
  const isTicked = choice.ticked.includes(field);
  const toggled = isTicked ? choice.ticked.filter((other) => other !== field) : [...choice.ticked, field];
  const warning = warningOf(offer);
  const notes = [
    before && t('actionPlan.review.before', { value: shown(before) }),
    field === 'status' && after === 'Done' && t('actionPlan.review.claimOnly'),
  ];
  const dayControl = {
    label: t('actionPlan.review.pickDay'),
    value: choice.day,
    onChange: (day: Day | null) => onChange({ ...choice, day }),
  };
  const asksForDay = isTicked && field === 'dueDate' && after === null;
  const label = `${t(`points.field.${field}`)}: ${after === null ? text : shown(after)}`;

  if (!choice.target) return <Body>{label}</Body>;
  return (
    <View className="gap-1.5">
      <Option
        role="checkbox"
        label={label}
        caption={joinFilled(notes, '\n')}
        checked={isTicked}
        onPress={() => onChange({ ...choice, ticked: toggled })}
      />
      {warning && <Caption color={toneColors.warning.text}>{t(warning)}</Caption>}
      {asksForDay && readings.length === 0 && <DayField optional {...dayControl} />}
      {asksForDay && readings.length > 0 && (
        <RadioGroup options={readings.map((value) => ({ value, label: shown(value) }))} {...dayControl} />
      )}
    </View>
  );
}
