import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CameraRefused } from '@/components/photos/camera/CameraRefused';
import { LiveCamera } from '@/components/photos/camera/LiveCamera';
import { useCameraAccess } from '@/components/photos/camera/useCameraAccess';
import { notify } from '@/components/ui/toasts';
import { useTexts } from '@/hooks/useTexts';
import { addEvidence } from '@/services/points/evidence';
import { today } from '@/utils/dates';

import { EvidenceFromLibrary } from './EvidenceList';

/** Its photos belong to the point and to no audit, so it works for a completed audit too. */
export function EvidenceCamera({ pointId }: { pointId: string }): ReactNode {
  const { t } = useTexts();
  const { access, lose, retry } = useCameraAccess();
  const { width, height } = useWindowDimensions();

  async function keep(uri: string): Promise<void> {
    const name = await addEvidence(pointId, { uri, name: `${t('points.evidence.photoName', { day: today() })}.jpg` });
    notify(t('points.history.evidenceAdded', { name }));
  }

  return (
    <View className="flex-1 bg-title">
      {access === 'granted' && (
        <LiveCamera aim={() => keep} sideways={width > height} onFailed={lose}>
          <EvidenceFromLibrary iconOnly variant="onBrand" pointId={pointId} />
        </LiveCamera>
      )}
      {(access === 'denied' || access === 'unavailable') && (
        <CameraRefused reason={access} onRetry={retry}>
          <EvidenceFromLibrary pointId={pointId} />
        </CameraRefused>
      )}
    </View>
  );
}
