import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { useKeptState } from '@/components/unsaved/useKeptWork';
import { limits } from '@/config/limits';
import { finishTyping, stopTyping } from '@/domain/editor/session';
import { useTexts } from '@/hooks/useTexts';
import { photoEditsWork } from '@/services/unsaved/blackouts';

import { useAct, useSession } from './useEditor';

function LabelForm({ photoId, initial }: { photoId: string; initial: string }): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const within = photoEditsWork(photoId);
  const [text, setText, kept] = useKeptState({ ...within, id: `${within.id}/label` }, initial);
  const isTooLong = text.length > limits.labelLength;

  function finish(): void {
    if (isTooLong) return;
    act(finishTyping, text);
    void kept.end();
  }

  return (
    <GuardedDialog
      title={t(initial ? 'editor.retype' : 'editor.newLabel')}
      hasChanges={text !== initial}
      kept={kept}
      onClose={() => act(stopTyping)}
      footer={<Button variant="primary" label={t('common.done')} onPress={finish} />}
    >
      <Field
        autoFocus
        label={t('editor.labelText')}
        value={text}
        error={isTooLong ? t('editor.errors.labelTooLong', { limit: limits.labelLength }) : undefined}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={finish}
      />
    </GuardedDialog>
  );
}

export function LabelDialog({ photoId }: { photoId: string }): ReactNode {
  const typing = useSession((session) => session.typing);
  return typing && <LabelForm photoId={photoId} initial={typing.mark.text ?? ''} />;
}
