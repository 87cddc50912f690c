import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { receivePlan } from '@/components/documents/receiveFiles';
import { useSendFiles } from '@/components/documents/useSendFiles';
import { useJobDialog } from '@/components/transfer/useJobDialog';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { showMenu } from '@/components/ui/questions';
import { Select } from '@/components/ui/Select';
import { Caption, Strong } from '@/components/ui/Type';
import { planMail } from '@/domain/actionPlan/plan';
import { useLayout } from '@/hooks/useLayout';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { loadPlan, planPdfFile, planWorkbookFile } from '@/services/actionPlan/exportPlan';
import { hasPoints } from '@/services/actionPlan/planPoints';
import { pickFiles } from '@/services/device/picker';
import { LANGUAGES } from '@/types/language';

/** The ways in which the open points go to the supplier and come back. */
export function ActionPlanCard(): ReactNode {
  const { t, language: spoken } = useTexts();
  const auditId = useAuditId();
  const isPhone = useLayout() === 'phone';
  const send = useSendFiles();
  const [runJob, progress] = useJobDialog();
  const [language, setLanguage] = useState(spoken);
  const isWanted = useLive(hasPoints, auditId);
  const languages = [...new Set([spoken, ...LANGUAGES])];

  async function sendWorkbook(via?: 'mail'): Promise<unknown> {
    const plan = await loadPlan(auditId, language);
    return send(await planWorkbookFile(plan), { via, mail: planMail(plan) });
  }

  async function sendPdf(): Promise<unknown> {
    const plan = await loadPlan(auditId, language);
    const wording = { title: t('actionPlan.name'), label: t('actionPlan.making') };
    const pdf = await runJob(wording, (job) => planPdfFile(plan, job));
    return pdf && send(pdf, { mail: { subject: plan.name } });
  }

  const showMore = (): Promise<void> =>
    showMenu(t('actionPlan.name'), [
      { label: t('actionPlan.byMail'), icon: 'mail', run: () => sendWorkbook('mail') },
      { label: t('actionPlan.asPdf'), icon: 'file-text', run: sendPdf },
    ]);

  async function pick(): Promise<void> {
    const [file] = await pickFiles();
    if (file) await receivePlan(file, auditId);
  }

  if (!isWanted) return null;
  return (
    <Card>
      {!isPhone && (
        <View>
          <Strong>{t('actionPlan.name')}</Strong>
          <Caption>{t('actionPlan.about')}</Caption>
        </View>
      )}
      <ButtonRow>
        <Button once icon="share" label={t('actionPlan.export')} onPress={() => sendWorkbook()} />
        <Button icon="inbox" label={t('actionPlan.import')} onPress={pick} />
        <Select
          label={t('actionPlan.language')}
          options={languages.map((value) => ({ value, label: t(`report.languageName.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
        <Button iconOnly icon="more-horizontal" label={t('actionPlan.more')} onPress={showMore} />
      </ButtonRow>
      {progress}
    </Card>
  );
}
