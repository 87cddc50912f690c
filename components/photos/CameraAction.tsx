import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Placement } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';

import { CameraButton } from './CaptureButtons';
import { usePhotoDrop, usePlacementLabel } from './usePhotoIntake';

/** The top bar's camera button. At a question, dropped and pasted pictures go where its photos go. */
export function CameraAction({ placement }: { placement: Placement }): ReactNode {
  const { t } = useTexts();
  const atQuestion = placement.questionId !== null;
  const place = usePlacementLabel(placement);
  const dropHint = usePhotoDrop(placement, atQuestion);
  if (useIsCompleted()) return null;
  return (
    <>
      {dropHint && <Badge tone="active" icon="download" label={dropHint} />}
      <CameraButton
        iconOnly
        variant="onBrand"
        placement={placement}
        label={atQuestion ? t('photos.cameraFor', { place }) : t('photos.take')}
      />
    </>
  );
}
