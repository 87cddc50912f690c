import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconPlate } from '@/components/ui/IconPlate';
import { whenNoDialog } from '@/components/ui/Overlays';
import { Caption, Subtitle } from '@/components/ui/Type';
import { useLive } from '@/hooks/useLive';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { IncomingFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { pickFiles } from '@/services/device/picker';
import { reportProblem } from '@/services/problems';
import { readPreferences } from '@/services/settings';
import { jobRunner } from '@/services/transfer/jobRunner';
import { confirmBackup, unconfirmedBackup } from '@/services/transfer/lastBackup';
import { makeBackup } from '@/services/transfer/backup';
import { formatInstant } from '@/utils/dates';

import { ArchiveDialog } from './ArchiveDialog';
import { EvictionNotice } from './EvictionNotice';
import { JobProgress } from './JobProgress';
import { RestoreUndoNotice } from './RestoreUndoNotice';
import { SetAsideNotice } from './SetAsideNotice';
import { UnconfirmedBackupNotice } from './UnconfirmedBackupNotice';
import { useDeliver } from './useDeliver';

/** Outlives the card, so that the user can go on working during a backup. */
const backingUp = jobRunner();

/** Back up and restore, for Documents and Settings. */
export function BackupCard(): ReactNode {
  const { t, language } = useTexts();
  const deliver = useDeliver();
  const last = useLive(readPreferences)?.lastBackupAt;
  const percent = useObservable(backingUp.percent);
  const [picked, setPicked] = useState<IncomingFile>();

  async function backUp(): Promise<void> {
    const made = await backingUp.run((job) => makeBackup(t, job));
    if (!made) return;
    await whenNoDialog();
    const outcome = await deliver(made);
    if (outcome === 'saved') await confirmBackup(made);
    if (outcome === 'handedOn') unconfirmedBackup.set(made);
  }

  async function pick(): Promise<void> {
    const [file] = await pickFiles({ multiple: false });
    setPicked(file);
  }

  function closeDialog(file: IncomingFile): void {
    setPicked(undefined);
    fileStore.release(file.uri).catch(reportProblem);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconPlate name="archive" />
        <View className="flex-1">
          <Subtitle>{t('transfer.backup.title')}</Subtitle>
          <Caption>
            {last ? t('transfer.backup.last', { time: formatInstant(last, language) }) : t('transfer.backup.never')}
          </Caption>
        </View>
      </View>
      <Caption>{t('transfer.backup.about')}</Caption>
      {percent === null ? (
        <>
          <ButtonRow>
            <Button variant="primary" icon="download" label={t('transfer.backup.make')} onPress={backUp} />
            <Button icon="upload" label={t('transfer.restore.pick')} onPress={pick} />
          </ButtonRow>
          <UnconfirmedBackupNotice />
          <RestoreUndoNotice />
          <SetAsideNotice />
        </>
      ) : (
        <>
          <JobProgress label={t('transfer.backup.making')} percent={percent} />
          <Button className="self-start" label={t('common.cancel')} onPress={backingUp.cancel} />
        </>
      )}
      <EvictionNotice />
      {picked && <ArchiveDialog file={picked} onClose={() => closeDialog(picked)} />}
    </Card>
  );
}
