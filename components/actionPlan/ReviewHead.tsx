import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Caption, Strong } from '@/components/ui/Type';
import { needsLook } from '@/domain/actionPlan/review';
import { useTexts } from '@/hooks/useTexts';
import type { PlanAudit } from '@/services/actionPlan/findAudit';
import type { OpenedPlan } from '@/services/actionPlan/openPlan';
import type { Language } from '@/types/language';
import { formatDay } from '@/utils/dates';
import { joinFilled, shorten } from '@/utils/text';

const MOST_LETTERS = 120;

export const planAuditLabel = ({ title, organisation, date }: PlanAudit, language: Language): string =>
  [shorten(title, MOST_LETTERS), shorten(organisation, MOST_LETTERS), formatDay(date, language)].join(' · ');

/** Names the audit and the file, and sums up what the file holds. */
export function ReviewHead({ plan, onTickAll }: { plan: OpenedPlan; onTickAll: (on: boolean) => void }): ReactNode {
  const { t, language } = useTexts();
  const { rows, unchangedRows, absent, otherColumns } = plan.review;
  const toDecide = rows.filter(needsLook).length;
  const listed = (items: (string | number)[]): string => shorten(items.join(', '), MOST_LETTERS);
  const summary = [
    rows.length > 0 ? t('actionPlan.review.withNews', { count: rows.length }) : t('actionPlan.review.nothingNew'),
    toDecide > 0 && t('actionPlan.review.toDecide', { count: toDecide }),
    rows.length > 0 && unchangedRows > 0 && t('actionPlan.review.unchanged', { count: unchangedRows }),
    absent.length > 0 && t('actionPlan.review.absent', { numbers: listed(absent) }),
    otherColumns.length > 0 && t('actionPlan.review.otherColumns', { names: listed(otherColumns) }),
  ];
  return (
    <View className="gap-3 pb-3">
      <View className="px-1">
        <Strong>{planAuditLabel(plan.audit, language)}</Strong>
        <Caption>{plan.file.name}</Caption>
      </View>
      <Notice tone={toDecide > 0 ? 'warning' : 'neutral'} message={joinFilled(summary, ' ')} />
      {rows.length > 0 && (
        <ButtonRow>
          <Button label={t('actionPlan.review.tickAll')} onPress={() => onTickAll(true)} />
          <Button label={t('actionPlan.review.tickNone')} onPress={() => onTickAll(false)} />
        </ButtonRow>
      )}
    </View>
  );
}
