import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/questions';
import { StoredPicture } from '@/components/ui/StoredPicture';
import { Body, Caption, Label, Subtitle } from '@/components/ui/Type';
import { SIGNER_ROLES, signingTime, type Signature, type SignerRole } from '@/domain/ink/signature';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { signaturesOfAudit } from '@/services/db/reportRows';
import { removeSignature } from '@/services/ink/signatures';
import { readPreferences } from '@/services/settings';

import { SigningDialog } from './SigningDialog';

function Signed({ signature, isLast }: { signature: Signature; isLast: boolean }): ReactNode {
  const { t, language } = useTexts();
  const { id, name, file } = signature;
  const role = t(`ink.role.${signature.role}`);

  async function remove(): Promise<void> {
    const question = { title: t('ink.removeTitle', { name }), action: t('ink.remove'), destructive: true };
    if (await confirmAction({ ...question, message: isLast ? t('ink.removeLast') : undefined }))
      await removeSignature(id);
  }

  return (
    <>
      <StoredPicture file={file} alt={t('ink.signatureOf', { role })} contentFit="contain" style={{ height: 80 }} />
      <View className="flex-row items-center border-t border-edge pt-1">
        <View className="flex-1">
          <Body>{name}</Body>
          <Caption>{signingTime(signature, language)}</Caption>
        </View>
        <Button iconOnly variant="quiet" icon="trash-2" label={t('ink.removeSignature', { role })} onPress={remove} />
      </View>
    </>
  );
}

function Unsigned({ role, onSign }: { role: SignerRole; onSign: () => void }): ReactNode {
  const { t } = useTexts();
  return (
    <>
      <View className="min-h-20 justify-center">
        <Button
          icon="edit-3"
          label={t('ink.sign')}
          aria-label={t('ink.signAs', { role: t(`ink.role.${role}`) })}
          disabled={!useIsCompleted()}
          onPress={onSign}
        />
      </View>
      <View className="border-t border-edge pt-2">
        <Caption>{t('ink.notSigned')}</Caption>
      </View>
    </>
  );
}

/** The report's three signature lines. */
export function SignaturePanel(): ReactNode {
  const { t } = useTexts();
  const isCompleted = useIsCompleted();
  const signatures = useLive(signaturesOfAudit, useAuditId());
  const auditorName = useLive(readPreferences)?.auditorName ?? '';
  const [signing, setSigning] = useState<SignerRole | null>(null);
  if (!signatures) return null;
  return (
    <Card>
      <Subtitle>{t('ink.signatures')}</Subtitle>
      <Caption>{t(isCompleted ? 'ink.signingHint' : 'ink.completeFirst')}</Caption>
      <View className="flex-row flex-wrap gap-3">
        {SIGNER_ROLES.map((role) => {
          const signature = signatures.find((signed) => signed.role === role);
          const label = t(`ink.role.${role}`);
          return (
            <View
              key={role}
              role="group"
              aria-label={label}
              className="shrink grow basis-52 gap-1 rounded-control border border-line p-3"
            >
              <Label>{label}</Label>
              {signature ? (
                <Signed signature={signature} isLast={signatures.length === 1} />
              ) : (
                <Unsigned role={role} onSign={() => setSigning(role)} />
              )}
            </View>
          );
        })}
      </View>
      {signing && (
        <SigningDialog
          role={signing}
          knownName={signing === 'leadAuditor' ? auditorName : ''}
          onClose={() => setSigning(null)}
        />
      )}
    </Card>
  );
}
