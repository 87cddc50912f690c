import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Body, Subtitle } from '@/components/ui/Type';
import { describeError } from '@/domain/errors';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useLoaded } from '@/hooks/useLoaded';
import { useTexts } from '@/hooks/useTexts';
import { fileStore } from '@/services/device/fileStore';
import { sumDocumentBytes } from '@/services/documents/documentRows';
import { formatBytes } from '@/utils/numbers';

/** Takes the documents' size only so that a change of it measures again. */
const measure = (_documentBytes: number) => fileStore.space();

export function SpaceCard(): ReactNode {
  const { t, language } = useTexts();
  const documentBytes = useLive(sumDocumentBytes) ?? 0;
  const { value, error } = useLoaded(measure, documentBytes);
  const space = useLatest(value);
  const sizes = space && {
    used: formatBytes(space.used, language),
    documents: formatBytes(documentBytes, language),
    free: formatBytes(space.free, language),
  };
  return (
    <Card>
      <Subtitle>{t('documents.space.title')}</Subtitle>
      <Body>{error ? describeError(error, t) : sizes ? t('documents.space.figures', sizes) : t('common.loading')}</Body>
    </Card>
  );
}
