import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { MergeDialog } from '@/components/merge/MergeDialog';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { notify } from '@/components/ui/toasts';
import { Body, Strong } from '@/components/ui/Type';
import type { TextKey } from '@/config/texts';
import { colors } from '@/config/tokens';
import { describeError } from '@/domain/errors';
import { needsCheck } from '@/domain/merge/describeOutcome';
import { outcomeOf, takenIn } from '@/domain/merge/outcome';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { IncomingFile } from '@/services/device/files/types';
import { mergePackage, type MergeAnswers } from '@/services/merge/mergePackage';
import { archiveVisit } from '@/services/transfer/archiveVisit';
import { importPackage, type ImportChoice } from '@/services/transfer/importPackage';
import type { IncomingArchive } from '@/services/transfer/incoming';
import { restoreBackup } from '@/services/transfer/restore';

import { ArchiveCaveats } from './ArchiveCaveats';
import { BackupSummary } from './BackupSummary';
import { JobProgress } from './JobProgress';
import { PackageSummary } from './PackageSummary';
import { useDataSwitch } from './useDataSwitch';

interface ArchiveDialogProps {
  file: IncomingFile;
  onClose: () => void;
}

function ArchiveFlow({ file, onClose }: ArchiveDialogProps): ReactNode {
  const { t } = useTexts();
  const dataSwitch = useDataSwitch();
  const [visit] = useState(() => archiveVisit(file.uri));
  useEffect(() => visit.begin(), [visit]);
  const state = useObservable(visit.state);
  const [isCheckingMerge, setCheckingMerge] = useState(false);

  async function apply(work: (archive: IncomingArchive) => Promise<string | void>, done: TextKey): Promise<void> {
    dataSwitch.before();
    const applied = await visit.apply(work);
    if (!applied) return;
    onClose();
    dataSwitch.after(applied.result ?? undefined);
    notify((translate) => translate(done));
  }

  const restore = (): Promise<void> => apply(restoreBackup, 'transfer.restore.done');
  const importAs = (choice: ImportChoice) => (): Promise<void> =>
    apply((archive) => importPackage(archive, choice, t), 'transfer.package.done');
  const cancel = <Button label={t('common.cancel')} onPress={onClose} />;

  if (state.step === 'checking') {
    return (
      <Dialog title={t('transfer.checking')} onClose={onClose} footer={cancel}>
        <JobProgress label={file.name} percent={state.percent} />
      </Dialog>
    );
  }
  if ('error' in state) {
    return (
      <Dialog title={t(`transfer.${state.step}`)} onClose={onClose}>
        <Strong>{file.name}</Strong>
        <Notice tone="bad" icon="alert-circle" message={describeError(state.error, t)} />
        <Body>{t('transfer.unchanged')}</Body>
      </Dialog>
    );
  }

  const { preview, archive } = state;
  const isBackup = preview.kind === 'backup';
  const title = t(isBackup ? 'transfer.restore.title' : 'transfer.package.importTitle');
  if (state.step === 'applying') {
    return (
      <Dialog title={t(isBackup ? 'transfer.restore.running' : 'transfer.package.running')} onClose={() => {}}>
        <View className="py-6">
          <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} />
        </View>
      </Dialog>
    );
  }

  const plan = isBackup ? null : preview.merge;
  function merge(answers: MergeAnswers): Promise<void> {
    const takesWork = plan && takenIn(outcomeOf(plan, answers.choices)).length > 0;
    return apply((opened) => mergePackage(opened, answers), takesWork ? 'merge.done' : 'merge.nothingNew');
  }
  if (plan && isCheckingMerge) return <MergeDialog archive={archive} plan={plan} onMerge={merge} onClose={onClose} />;

  const mergeButton = plan && (
    <View className="w-full">
      <Button
        variant="primary"
        icon="git-merge"
        label={t('merge.action')}
        onPress={() => (needsCheck(plan, t) ? setCheckingMerge(true) : merge({ choices: {}, mayReopen: false }))}
      />
    </View>
  );
  const choices = isBackup ? (
    <Button variant="danger" label={t('transfer.restore.confirm')} onPress={restore} />
  ) : preview.present ? (
    <>
      <Button variant="danger" label={t('transfer.package.replace')} onPress={importAs('replace')} />
      <Button
        variant={plan ? undefined : 'primary'}
        label={t('transfer.package.keepBoth')}
        onPress={importAs('keepBoth')}
      />
    </>
  ) : (
    <Button variant="primary" label={t('transfer.package.add')} onPress={importAs('add')} />
  );
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          {mergeButton}
          {cancel}
          {choices}
        </>
      }
    >
      {isBackup ? (
        <BackupSummary preview={preview} manifest={archive.manifest} />
      ) : (
        <PackageSummary preview={preview} />
      )}
      <ArchiveCaveats manifest={archive.manifest} />
    </Dialog>
  );
}

/** Leads a backup or audit package through its own flow. */
export function ArchiveDialog(props: ArchiveDialogProps): ReactNode {
  return <ArchiveFlow key={props.file.uri} {...props} />;
}
