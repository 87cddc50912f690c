import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Translate } from '@/config/texts';
import type { Manifest } from '@/domain/transfer/manifest';
import { useTexts } from '@/hooks/useTexts';

/** What an archive lacks because the device that made it had lost it. */
export const gapsOf = (
  { missingFiles, salvaged }: Pick<Manifest, 'missingFiles' | 'salvaged'>,
  t: Translate,
): string[] => [
  ...(salvaged ? [t('transfer.salvaged')] : []),
  ...(missingFiles.length > 0 ? [t('transfer.lostFiles', { count: missingFiles.length })] : []),
];

export function ArchiveCaveats({ manifest }: { manifest: Manifest }): ReactNode {
  const { t } = useTexts();
  return (
    <>
      {gapsOf(manifest, t).map((message) => (
        <Notice key={message} tone="warning" icon="alert-triangle" message={message} />
      ))}
      {manifest.withoutNotes && <Notice icon="lock" message={t('merge.withoutNotes')} />}
      {!manifest.entries && <Notice message={t('transfer.noChecksums')} />}
    </>
  );
}
