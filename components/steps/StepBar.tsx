import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ask } from '@/components/ui/questions';
import { Strong } from '@/components/ui/Type';
import { scopeLabel } from '@/domain/audits/labels';
import { currentSlot, STEP_ORDERS } from '@/domain/audits/run';
import { useLayout } from '@/hooks/useLayout';
import { useStepOrder } from '@/hooks/useStepOrder';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { setPreference } from '@/services/settings';

function OrderButton(): ReactNode {
  const { t } = useTexts();
  const order = useStepOrder();

  async function choose(): Promise<void> {
    const choices = STEP_ORDERS.map((value) => ({
      value,
      label: t(`scope.order.${value}`),
      caption: t(`scope.orderHint.${value}`),
      checked: value === order,
    }));
    const chosen = await ask({ title: t('scope.orderTitle'), choices, layout: 'list' });
    if (chosen) await setPreference('stepOrder', chosen);
  }

  const label = t(`scope.order.${order}`);
  return (
    <Button
      variant="quiet"
      icon="shuffle"
      iconOnly={useLayout() === 'phone'}
      label={label}
      aria-label={`${t('scope.orderTitle')}: ${label}`}
      onPress={choose}
    />
  );
}

/** Keeps the step in view while the question scrolls, with the choice of where Next leads. */
export function StepBar(): ReactNode {
  const { t } = useTexts();
  const step = useWorkbook((workbook) => scopeLabel(workbook.audit, currentSlot(workbook).scope, t));
  const hasSeveral = useWorkbook(({ audit }) => audit.steps.length > 1);
  return (
    <View className="min-h-10 flex-row items-center gap-2 border-b border-line bg-card pl-4 pr-2">
      <Icon name="layers" />
      <Strong numberOfLines={2} className="flex-1">
        {t('question.step', { step })}
      </Strong>
      {hasSeveral && <OrderButton />}
    </View>
  );
}
