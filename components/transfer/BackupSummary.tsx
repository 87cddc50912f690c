import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Body, Strong } from '@/components/ui/Type';
import { useTexts } from '@/hooks/useTexts';
import type { BackupPreview } from '@/services/transfer/preview';
import type { Instant } from '@/types/time';
import { formatInstant } from '@/utils/dates';
import { shorten } from '@/utils/text';

import { Comparison } from './Comparison';

const COUNTED = ['audits', 'answers', 'points', 'photos', 'documents', 'catalogues'] as const;
const MOST_TITLE_CHARACTERS = 240;

export function BackupSummary({ preview, madeAt }: { preview: BackupPreview; madeAt: Instant }): ReactNode {
  const { t, language } = useTexts();
  const { incoming, present, workNotInBackup, endsEarlierUndo } = preview;
  const newer = { count: workNotInBackup.length, titles: shorten(workNotInBackup.join('; '), MOST_TITLE_CHARACTERS) };
  return (
    <>
      <Strong>{t('transfer.restore.madeAt', { time: formatInstant(madeAt, language) })}</Strong>
      <Body>{t('transfer.restore.replaces')}</Body>
      {!present && <Notice tone="warning" icon="alert-triangle" message={t('transfer.restore.damaged')} />}
      {newer.count > 0 && (
        <Notice tone="warning" icon="alert-triangle" message={t('transfer.restore.newerWork', newer)} />
      )}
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
