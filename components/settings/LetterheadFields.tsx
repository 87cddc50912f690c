import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Disclosure } from '@/components/ui/Disclosure';
import { Field, type FieldProps } from '@/components/ui/Field';
import { StoredPicture } from '@/components/ui/StoredPicture';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { flushDrafts } from '@/services/autosave';
import { pickFiles } from '@/services/device/picker';
import { readLetterhead } from '@/services/report/attachments';
import { removeLogo, setLogo } from '@/services/report/logo';
import { setPreference } from '@/services/settings';

interface TextProps extends Pick<FieldProps, 'multiline' | 'hint'> {
  name: 'companyName' | 'companyAddress' | 'closingText';
  stored: string;
}

function StoredText({ name, stored, ...field }: TextProps): ReactNode {
  const { t } = useTexts();
  const [text, setText] = useAutosavedText(name, stored, (typed) => setPreference(name, typed));
  return <Field {...field} label={t(`settings.${name}`)} value={text} onChangeText={setText} />;
}

async function chooseLogo(): Promise<void> {
  const [picked] = await pickFiles();
  if (picked) await setLogo(picked);
}

const restoreDefaultText = (): Promise<void> => flushDrafts().then(() => setPreference('closingText', null));

/** Who audits, for the head of every report and audit plan. */
export function LetterheadFields(): ReactNode {
  const { t } = useTexts();
  const letterhead = useLive(readLetterhead);
  const [open, setOpen] = useState(false);
  if (!letterhead) return null;
  const { companyName, companyAddress, closingText, logo } = letterhead;
  return (
    <Disclosure icon="briefcase" label={t('settings.letterhead')} open={open} onToggle={setOpen}>
      <StoredText name="companyName" stored={companyName} />
      <StoredText multiline name="companyAddress" stored={companyAddress} />
      {logo && <StoredPicture file={logo.file} alt={t('settings.logo')} contentFit="contain" style={{ height: 72 }} />}
      <ButtonRow>
        <Button icon="image" label={t('settings.chooseLogo')} onPress={chooseLogo} />
        {logo && <Button icon="trash-2" label={t('settings.removeLogo')} onPress={removeLogo} />}
      </ButtonRow>
      <StoredText
        multiline
        name="closingText"
        hint={t('settings.closingHint')}
        stored={closingText ?? t('report.closing')}
      />
      {closingText !== null && (
        <Button icon="rotate-ccw" label={t('settings.defaultClosing')} onPress={restoreDefaultText} />
      )}
    </Disclosure>
  );
}
