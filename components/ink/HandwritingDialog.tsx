import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { notify } from '@/components/ui/toasts';
import { Caption } from '@/components/ui/Type';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { Stroke } from '@/domain/drawing/stroke';
import { AppError, describeError } from '@/domain/errors';
import type { Ink } from '@/domain/ink/ink';
import { useTexts } from '@/hooks/useTexts';
import { saveInk, transcribeInk, type InkTarget } from '@/services/ink/inks';
import { reportProblem } from '@/services/problems';

import { allowRecognition } from './allowRecognition';
import { InkPad } from './InkPad';

/** The ink is saved before it is read. If saving fails, the strokes stay on the pad. */
export function HandwritingDialog({ target, onClose }: { target: InkTarget; onClose: () => void }): ReactNode {
  const { t, language } = useTexts();
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [stage, setStage] = useState<'writing' | 'saving' | 'saved'>('writing');
  const locked = stage !== 'writing';
  const disabled = locked || strokes.length === 0;
  const hasChanges = stage !== 'saved' && strokes.length > 0;
  useDiscardGuard(hasChanges);

  async function save(): Promise<Ink> {
    setStage('saving');
    const ink = await saveInk(target, strokes).catch((error: unknown) => {
      setStage('writing');
      throw error;
    });
    setStage('saved');
    return ink;
  }

  async function saveAndRead(): Promise<void> {
    if (!(await allowRecognition(t))) return;
    await transcribeInk(target, await save(), language).then(
      (found) => found || notify(t('ink.nothingRecognised')),
      (error: unknown) => reportProblem(new AppError('ink.errors.notRead', { reason: describeError(error, t) }, error)),
    );
    onClose();
  }

  return (
    <GuardedDialog
      size="tall"
      title={t('ink.write')}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={
        <>
          <Button label={t('ink.keep')} disabled={disabled} onPress={() => save().then(onClose)} />
          <Button variant="primary" icon="type" label={t('ink.recognise')} disabled={disabled} onPress={saveAndRead} />
        </>
      }
    >
      <InkPad strokes={strokes} onChange={setStrokes} locked={locked}>
        <Caption>{t('ink.hint')}</Caption>
      </InkPad>
    </GuardedDialog>
  );
}
