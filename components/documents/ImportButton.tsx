import type { ReactNode } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { useTexts } from '@/hooks/useTexts';
import { pickFiles } from '@/services/device/picker';
import type { Destination } from '@/services/documents/importFiles';

import { receiveFiles } from './receiveFiles';

interface ImportButtonProps {
  destination: Destination;
  variant?: ButtonVariant;
  /** Runs once files are picked, before their dialog opens. */
  onPicked?: () => Promise<void>;
}

export function ImportButton({ destination, variant = 'primary', onPicked }: ImportButtonProps): ReactNode {
  const { t } = useTexts();

  async function pick(): Promise<void> {
    const files = await pickFiles({ multiple: true });
    if (files.length > 0) await onPicked?.();
    await receiveFiles(files, destination);
  }

  return <Button variant={variant} icon="upload" label={t('documents.importFiles')} onPress={pick} />;
}
