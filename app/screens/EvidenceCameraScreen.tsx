import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import { useToastsAbove } from '@/components/frame/useToastsAbove';
import { SHUTTER_BAR } from '@/components/photos/camera/LiveCamera';
import { EvidenceCamera } from '@/components/points/EvidenceCamera';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { openPoints } from '@/services/db/tables';
import type { ScreenProps } from '@/types/routes';

export default function EvidenceCameraScreen({ route, navigation }: ScreenProps<'EvidenceCamera'>): ReactNode {
  const { t } = useTexts();
  useToastsAbove(SHUTTER_BAR);
  const point = useLive(openPoints.find, route.params?.pointId ?? '');
  if (!point) {
    return (
      <Screen title={t('points.evidence.title')}>
        {point === null && <EmptyCard icon="slash" title={t('common.errors.gone')} />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('points.evidence.for', { seq: point.seq })}
      body="fill"
      actions={<Button variant="onBrand" icon="check" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EvidenceCamera pointId={point.id} />
    </Screen>
  );
}
