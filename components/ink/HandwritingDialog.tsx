import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { notify } from '@/components/ui/toasts';
import { Caption } from '@/components/ui/Type';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useKeptState } from '@/components/unsaved/useKeptWork';
import { slotRef } from '@/domain/audits/slots';
import type { Stroke } from '@/domain/drawing/stroke';
import { AppError, describeError } from '@/domain/errors';
import type { Ink } from '@/domain/ink/ink';
import { useTexts } from '@/hooks/useTexts';
import { saveInk, transcribeInk, type InkTarget } from '@/services/ink/inks';
import { reportProblem } from '@/services/problems';
import type { Work } from '@/services/unsaved/unsavedWork';

import { allowRecognition } from './allowRecognition';
import { InkPad } from './InkPad';

function workOn(target: InkTarget): Work {
  const label = 'ink.write';
  if ('note' in target) {
    const { id, auditId, createdAt } = target.note;
    return { id: `ink:note:${id}`, label, target: { note: { id, auditId, createdAt } } };
  }
  const { auditId, slot } = target;
  return { id: `ink:${auditId}:${slot.questionId}:${slot.scope}`, label, target: { auditId, slot: slotRef(slot) } };
}

interface HandwritingDialogProps {
  target: InkTarget;
  /** Shown in place of the hint. */
  place?: string;
  onClose: () => void;
}

/** The ink is saved before it is read. If saving fails, the strokes stay on the pad. */
export function HandwritingDialog({ target, place, onClose }: HandwritingDialogProps): ReactNode {
  const { t, language } = useTexts();
  const [strokes, setStrokes, kept] = useKeptState<readonly Stroke[]>(workOn(target), []);
  const [stage, setStage] = useState<'writing' | 'saving' | 'saved'>('writing');
  const locked = stage !== 'writing';
  const disabled = locked || strokes.length === 0;
  const hasChanges = stage !== 'saved' && strokes.length > 0;
  useDiscardGuard(hasChanges, kept);

  async function save(): Promise<Ink> {
    setStage('saving');
    const ink = await saveInk(target, strokes).catch((error: unknown) => {
      setStage('writing');
      throw error;
    });
    await kept.end();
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
      kept={kept}
      onClose={onClose}
      footer={
        <>
          <Button label={t('ink.keep')} disabled={disabled} onPress={() => save().then(onClose)} />
          <Button variant="primary" icon="type" label={t('ink.recognise')} disabled={disabled} onPress={saveAndRead} />
        </>
      }
    >
      <InkPad strokes={strokes} onChange={setStrokes} locked={locked}>
        <Caption>{place || t('ink.hint')}</Caption>
      </InkPad>
    </GuardedDialog>
  );
}
