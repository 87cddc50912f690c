import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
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

  return (
    <GuardedDialog
      title={t(initial ? 'editor.retype' : 'editor.newLabel')}
      hasChanges={text !== initial}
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

export function LabelDialog(): ReactNode {
  const typing = useSession((session) => session.typing);
  return typing && <LabelForm initial={typing.mark.text ?? ''} />;
}
