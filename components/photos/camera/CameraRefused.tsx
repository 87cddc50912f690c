import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { confirmAction } from '@/components/ui/questions';
import { useTexts } from '@/hooks/useTexts';
import { cameraPermission } from '@/services/device/camera';

interface CameraRefusedProps {
  reason: 'denied' | 'unavailable';
  /** The button that leads to the library. */
  children: ReactNode;
  onRetry: () => void;
}

export function CameraRefused({ reason, onRetry, children }: CameraRefusedProps): ReactNode {
  const { t } = useTexts();

  async function explainBrowserSettings(): Promise<void> {
    const again = await confirmAction({
      title: t('photos.camera.browserSettings'),
      message: t('photos.camera.browserSettingsMessage'),
      action: t('common.retry'),
    });
    if (again) onRetry();
  }

  return (
    <ScrollView contentContainerClassName="w-full max-w-form grow justify-center self-center p-4">
      <EmptyCard icon="camera-off" title={t(`photos.camera.${reason}`)} message={t(`photos.camera.${reason}Message`)}>
        <ButtonRow className="max-w-full justify-center">
          {reason === 'denied' ? (
            <Button
              variant="primary"
              icon="settings"
              label={t('photos.camera.openSettings')}
              onPress={cameraPermission.openSettings ?? explainBrowserSettings}
            />
          ) : (
            <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
          )}
          {children}
        </ButtonRow>
      </EmptyCard>
    </ScrollView>
  );
}
