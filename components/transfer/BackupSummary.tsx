import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Body, Strong } from '@/components/ui/Type';
import type { Manifest } from '@/domain/transfer/manifest';
import { useTexts } from '@/hooks/useTexts';
import type { BackupPreview } from '@/services/transfer/preview';
import { formatInstant } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import { Comparison } from './Comparison';
import { WorkAtStake } from './WorkAtStake';

const COUNTED = ['audits', 'answers', 'points', 'photos', 'documents', 'catalogues'] as const;

export function BackupSummary({ preview, manifest }: { preview: BackupPreview; manifest: Manifest }): ReactNode {
  const { t, language } = useTexts();
  const { incoming, present, atStake, endsEarlierUndo } = preview;
  return (
    <>
      <Strong>{t('transfer.restore.madeAt', { time: formatInstant(manifest.createdAt, language) })}</Strong>
      <Body>
        {joinFilled([manifest.entries ? t('transfer.restore.intact') : '', t('transfer.restore.replaces')], ' ')}
      </Body>
      {!present && <Notice tone="warning" icon="alert-triangle" message={t('transfer.restore.damaged')} />}
      {atStake && <WorkAtStake work={atStake} />}
      {endsEarlierUndo && (
        <Notice tone="warning" icon="alert-triangle" message={t('transfer.restore.endsEarlierUndo')} />
      )}
      <Comparison
        heads={[t('transfer.restore.inBackup'), t('transfer.holdings.onDevice')]}
        rows={COUNTED.map((what) => ({
          label: t(`transfer.holdings.${what}`),
          values: [incoming[what], present?.[what] ?? '?'],
        }))}
      />
    </>
  );
}
