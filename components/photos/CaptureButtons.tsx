import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { SlotFinder } from '@/domain/audits/run';
import type { Placement } from '@/domain/audits/slots';
import { placementOf } from '@/domain/photos/album';
import type { Destination } from '@/domain/photos/photo';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbookSource } from '@/hooks/useWorkbook';

import { chooseFromLibrary } from './usePhotoIntake';

type Target = Placement | SlotFinder;
type CaptureButtonProps = Partial<Omit<ButtonProps, 'onPress'>> & { placement: Target };

function useDestinationAtTap(target: Target): () => Destination {
  const source = useWorkbookSource();
  return () => {
    const workbook = source.get();
    return { auditId: workbook.audit.id, ...placementOf(typeof target === 'function' ? target(workbook) : target) };
  };
}

export function CameraButton({ placement, ...button }: CaptureButtonProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const destination = useDestinationAtTap(placement);

  function open(): void {
    const { auditId, questionId, scope } = destination();
    navigation.navigate('Camera', questionId === null ? { auditId } : { auditId, questionId, scope });
  }

  return <Button icon="camera" label={t('photos.take')} onPress={open} {...button} />;
}

export function LibraryButton({ placement, ...button }: CaptureButtonProps): ReactNode {
  const { t } = useTexts();
  const destination = useDestinationAtTap(placement);
  return (
    <Button icon="image" label={t('photos.fromLibrary')} onPress={() => chooseFromLibrary(destination())} {...button} />
  );
}
