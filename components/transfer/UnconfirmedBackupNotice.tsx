import type { ReactNode } from 'react';

import { useSendFiles } from '@/components/documents/useSendFiles';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import { sharer } from '@/services/device/sharer';
import type { MadeBackup } from '@/services/transfer/backup';
import { confirmBackup, dropUnconfirmedBackup, unconfirmedBackup } from '@/services/transfer/lastBackup';

/** Not a dialog, since the user has to look elsewhere before answering. */
export function UnconfirmedBackupNotice(): ReactNode {
  const { t } = useTexts();
  const send = useSendFiles();
  const made = useObservable(unconfirmedBackup);
  if (!made) return null;

  async function saveToFolder(backup: MadeBackup): Promise<void> {
    if ((await send(backup.file, { via: 'folder' })) === 'saved') await confirmBackup(backup);
  }

  const question = t(sharer.hasShareSheet ? 'transfer.confirm.shared' : 'transfer.confirm.downloaded', {
    name: made.file.name,
  });
  return (
    <Notice tone="warning" icon="help-circle" message={question}>
      <ButtonRow className="max-w-full grow">
        <Button label={t('transfer.confirm.yes')} onPress={() => confirmBackup(made)} />
        {sharer.hasShareSheet && <Button label={t('documents.send.toFolder')} onPress={() => saveToFolder(made)} />}
        <Button variant="quiet" label={t('transfer.confirm.no')} onPress={dropUnconfirmedBackup} />
      </ButtonRow>
    </Notice>
  );
}
