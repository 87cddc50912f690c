import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Caption, Strong } from '@/components/ui/Type';
import type { Placement } from '@/domain/audits/slots';
import type { PhotoPlace } from '@/domain/photos/photo';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { openPoints } from '@/services/db/tables';
import { takeIn } from '@/services/photos/shots';

import { LibraryButton } from '../CaptureButtons';
import { DropHint } from '../DropHint';
import { PlacementPicker } from '../PlacementPicker';
import { useDestination, usePlacementLabel } from '../usePhotoIntake';
import { CameraRefused } from './CameraRefused';
import { LiveCamera } from './LiveCamera';
import { ShotStrip } from './ShotStrip';
import { useCameraAccess } from './useCameraAccess';
import type { Aim } from './useShutter';

interface CameraStageProps {
  placement: PhotoPlace;
  onChangePlacement: (placement: Placement) => void;
}

function PointName({ id }: { id: string }): ReactNode {
  const { t } = useTexts();
  const point = useLive(openPoints.find, id);
  return point && <Caption>{t('points.numbered', { seq: point.seq })}</Caption>;
}

function DestinationBar({ placement, onChangePlacement }: CameraStageProps): ReactNode {
  const { t } = useTexts();
  const place = usePlacementLabel(placement);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Touch
        aria-label={`${t('photos.camera.goTo')}: ${place}`}
        onPress={() => setChoosing(true)}
        className="flex-row items-center gap-3 bg-card px-4 py-1.5"
      >
        <Icon name={placement.questionId === null ? 'folder' : 'link'} />
        <View className="shrink">
          <Caption>{t('photos.camera.goTo')}</Caption>
          <Strong numberOfLines={3}>{place}</Strong>
          {placement.pointId ? <PointName id={placement.pointId} /> : null}
        </View>
        <Icon name="chevron-down" />
      </Touch>
      {choosing && (
        <PlacementPicker
          title={t('photos.camera.changeDestination')}
          current={placement}
          onPick={onChangePlacement}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** Where the photos go, what was taken, and the camera or the reason that there is none. */
export function CameraStage(props: CameraStageProps): ReactNode {
  const { placement } = props;
  const { access, lose, retry } = useCameraAccess();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const refused = access === 'denied' || access === 'unavailable';
  const findDestination = useDestination(placement);
  const aim: Aim = () => {
    const destination = findDestination();
    return (uri) => takeIn(destination, [{ uri, name: '' }]);
  };
  return (
    <View className="flex-1 bg-title">
      <DestinationBar {...props} />
      <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
        <ShotStrip placement={placement} upright={sideways} keepsRoom={!refused} />
        <View className="flex-1">
          {access === 'granted' && (
            <LiveCamera aim={aim} sideways={sideways} onFailed={lose}>
              <LibraryButton iconOnly variant="onBrand" placement={placement} />
            </LiveCamera>
          )}
          {refused && (
            <CameraRefused reason={access} onRetry={retry}>
              <LibraryButton placement={placement} />
            </CameraRefused>
          )}
        </View>
      </View>
      <DropHint placement={placement} />
    </View>
  );
}
