import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { confirmDiscard } from '@/components/ui/useDiscardGuard';
import { limits } from '@/config/limits';
import { finishTyping, stopTyping } from '@/domain/editor/session';
import { useTexts } from '@/hooks/useTexts';

import { useAct, useSession } from './useEditor';

function LabelForm({ initial }: { initial: string }): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const [text, setText] = useState(initial);
  const isTooLong = text.length > limits.labelLength;

  function finish(): void {
    if (!isTooLong) act(finishTyping, text);
  }

  async function close(): Promise<void> {
    if (text === initial || (await confirmDiscard(t))) act(stopTyping);
  }

  return (
    <Dialog
      title={t(initial ? 'editor.retype' : 'editor.newLabel')}
      onClose={close}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={() => act(stopTyping)} />
          <Button variant="primary" label={t('common.done')} onPress={finish} />
        </>
      }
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
    </Dialog>
  );
}

export function LabelDialog(): ReactNode {
  const typing = useSession((session) => session.typing);
  return typing && <LabelForm initial={typing.mark.text ?? ''} />;
}
