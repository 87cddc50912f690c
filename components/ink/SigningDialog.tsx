import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { Stroke } from '@/domain/drawing/stroke';
import type { SignerRole } from '@/domain/ink/signature';
import { useCommand } from '@/hooks/useCommand';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { signReport } from '@/services/ink/signatures';
import { isBlank } from '@/utils/text';

import { InkPad } from './InkPad';

interface SigningDialogProps {
  role: SignerRole;
  knownName: string;
  onClose: () => void;
}

export function SigningDialog({ role, knownName, onClose }: SigningDialogProps): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const [name, setName] = useState(knownName);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [tried, setTried] = useState(false);
  const hasChanges = strokes.length > 0 || name !== knownName;
  useDiscardGuard(hasChanges);

  const [sign, signing] = useCommand(async () => {
    setTried(true);
    if (isBlank(name)) return;
    await signReport(auditId, { role, name }, strokes);
    onClose();
  });

  return (
    <GuardedDialog
      size="tall"
      title={t('ink.signatureOf', { role: t(`ink.role.${role}`) })}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<Button variant="primary" label={t('ink.sign')} disabled={strokes.length === 0} onPress={sign} />}
    >
      <InkPad strokes={strokes} onChange={setStrokes} locked={signing}>
        <Field
          label={t('ink.name')}
          autoCapitalize="words"
          error={tried && isBlank(name) ? t('ink.errors.nameRequired') : undefined}
          value={name}
          onChangeText={setName}
        />
      </InkPad>
    </GuardedDialog>
  );
}
