import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import { useToastsAbove } from '@/components/frame/useToastsAbove';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { CameraStage } from '@/components/photos/camera/CameraStage';
import { SHUTTER_BAR } from '@/components/photos/camera/LiveCamera';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { NO_SCOPE, type Placement } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import type { ScreenProps } from '@/types/routes';

function AuditCamera({ route, navigation }: ScreenProps<'Camera'>): ReactNode {
  const { t } = useTexts();
  useToastsAbove(SHUTTER_BAR);
  const title = useWorkbook(({ audit }) => audit.title);
  const { questionId = null, scope = NO_SCOPE, pointId } = route.params;
  const aimAt = (target: Placement): void =>
    navigation.setParams({ questionId: target.questionId ?? undefined, scope: target.scope, pointId: undefined });

  if (useIsCompleted()) {
    return (
      <Screen title={title}>
        <EmptyCard icon="lock" title={t('audits.errors.completed')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      body="fill"
      actions={<Button variant="onBrand" icon="check" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <CameraStage placement={{ questionId, scope, pointId }} onChangePlacement={aimAt} />
    </Screen>
  );
}

export default function CameraScreen(props: ScreenProps<'Camera'>): ReactNode {
  return (
    <WorkbookGate auditId={props.route.params.auditId}>
      <AuditCamera {...props} />
    </WorkbookGate>
  );
}
