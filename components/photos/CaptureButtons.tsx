import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';

import { chooseFromLibrary, useDestination, type PhotoTarget } from './usePhotoIntake';

type CaptureButtonProps = Partial<Omit<ButtonProps, 'onPress'>> & { placement: PhotoTarget };

export function CameraButton({ placement, ...button }: CaptureButtonProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const destination = useDestination(placement);

  function open(): void {
    const { auditId, questionId, scope, pointId } = destination();
    navigation.navigate('Camera', { auditId, ...(questionId && { questionId, scope }), ...(pointId && { pointId }) });
  }

  return <Button icon="camera" label={t('photos.take')} onPress={open} {...button} />;
}

export function LibraryButton({ placement, ...button }: CaptureButtonProps): ReactNode {
  const { t } = useTexts();
  const destination = useDestination(placement);
  return (
    <Button icon="image" label={t('photos.fromLibrary')} onPress={() => chooseFromLibrary(destination())} {...button} />
  );
}
