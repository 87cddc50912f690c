import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { afterDialogCloses } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { Body, Caption, Label } from '@/components/ui/Type';
import { toneColors, type Tone } from '@/config/tokens';
import { describeError } from '@/domain/errors';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { ImportResult } from '@/services/documents/importFiles';
import type { ImportRun } from '@/services/documents/importRun';
import type { IconName } from '@/types/icons';

import { ClashQuestion } from './ClashQuestion';

const MARKS: Record<ImportResult['status'] | 'waiting', [IconName, Tone]> = {
  waiting: ['clock', 'neutral'],
  imported: ['check-circle', 'good'],
  numbered: ['check-circle', 'good'],
  replaced: ['check-circle', 'good'],
  skipped: ['minus-circle', 'neutral'],
  cancelled: ['minus-circle', 'neutral'],
  failed: ['alert-circle', 'bad'],
};

function ResultRow({ name, result }: { name: string; result?: ImportResult }): ReactNode {
  const { t } = useTexts();
  const [icon, tone] = MARKS[result?.status ?? 'waiting'];
  const color = toneColors[tone].text;
  return (
    <View role="listitem" className="flex-row items-center gap-3">
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Label>{name}</Label>
        <Caption color={color}>
          {result?.status === 'failed'
            ? describeError(result.error, t)
            : t(`documents.result.${result?.status ?? 'waiting'}`, result)}
        </Caption>
      </View>
    </View>
  );
}

const totalSize = (files: ImportRun['files']): number => files.reduce((sum, { size }) => sum + size, 0);

/** Progress, then a result for each file. A single file that went well needs no more than a toast. */
export function ImportDialog({ run, onClose }: { run: ImportRun; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const { files, cancel } = run;
  const results = useObservable(run.results);
  const clash = useObservable(run.clash);
  const finished = results.length === files.length;

  const only = files.length === 1 ? results[0] : undefined;
  const leave = useEffectEvent((result: ImportResult) => {
    if ('name' in result) notify(t('documents.intake.importedOne', result));
    onClose();
  });
  useEffect(() => {
    if (!only || only.status === 'failed') return;
    let isOpen = true;
    // It may not have finished opening, and iOS would then leave it standing.
    void afterDialogCloses().then(() => isOpen && leave(only));
    return () => void (isOpen = false);
  }, [only]);

  const status = finished
    ? t('documents.intake.summary', { count: files.length, imported: results.filter((one) => 'name' in one).length })
    : t('documents.intake.progress', { number: results.length + 1, total: files.length });
  const button = finished ? (
    <Button variant="primary" label={t('common.done')} onPress={onClose} />
  ) : (
    <Button label={t('common.cancel')} onPress={cancel} />
  );
  return (
    <Dialog title={t('documents.importFiles')} onClose={finished ? onClose : cancel} footer={button}>
      <Body role="status">{status}</Body>
      {!finished && <Meter label={status} value={totalSize(files.slice(0, results.length))} total={totalSize(files)} />}
      {clash && <ClashQuestion key={clash.file.uri} clash={clash} othersFollow={results.length + 1 < files.length} />}
      <View role="list" className="gap-3">
        {files.map(({ uri, name }, index) => (
          <ResultRow key={uri} name={name} result={results[index]} />
        ))}
      </View>
    </Dialog>
  );
}
