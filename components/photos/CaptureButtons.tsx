import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Placement } from '@/domain/audits/slots';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';

import { chooseFromLibrary, useDestination } from './usePhotoIntake';

type CaptureButtonProps = Partial<Omit<ButtonProps, 'onPress'>> & { placement: Placement };

export function CameraButton({ placement, ...button }: CaptureButtonProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const { auditId, questionId, scope } = useDestination(placement);
  const open = (): void =>
    navigation.navigate('Camera', questionId === null ? { auditId } : { auditId, questionId, scope });
  return <Button icon="camera" label={t('photos.take')} onPress={open} {...button} />;
}

export function LibraryButton({ placement, ...button }: CaptureButtonProps): ReactNode {
  const { t } = useTexts();
  const destination = useDestination(placement);
  return (
    <Button icon="image" label={t('photos.fromLibrary')} onPress={() => chooseFromLibrary(destination)} {...button} />
  );
}
