import { useState, type ReactNode } from 'react';

import { useSendFiles } from '@/components/documents/useSendFiles';
import { AuditFrame } from '@/components/frame/AuditFrame';
import { PageHead } from '@/components/frame/PageHead';
import { useJobDialog } from '@/components/transfer/useJobDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Body } from '@/components/ui/Type';
import { guidanceOf } from '@/domain/audits/slots';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { loadAuditPlan, readTimetableText, saveTimetable } from '@/services/auditPlan/auditPlan';
import { pdfFile } from '@/services/report/pdfFile';
import { LANGUAGES } from '@/types/language';

function TimetableField({ stored }: { stored: string }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const [text, setText] = useAutosavedText(`timetable:${auditId}`, stored, (typed) => saveTimetable(auditId, typed));
  return (
    <Field
      multiline
      label={t('auditPlan.timetable')}
      hint={t('auditPlan.timetableHint')}
      placeholder={t('auditPlan.example')}
      style={{ minHeight: 190 }}
      value={text}
      onChangeText={setText}
    />
  );
}

export function AuditPlanForm(): ReactNode {
  const { t, language: appLanguage } = useTexts();
  const auditId = useAuditId();
  const [language, setLanguage] = useState(appLanguage);
  const timetable = useLive(readTimetableText, auditId);
  const listsEvidence = useWorkbook(({ slots }) =>
    slots.some((slot) => guidanceOf(slot, language).evidence.length > 0),
  );
  const send = useSendFiles();
  const [runJob, progress] = useJobDialog();
  const label = t('report.exportPdf');

  async function exportPdf(): Promise<unknown> {
    const plan = await loadAuditPlan(auditId, language);
    const pdf = await runJob({ title: label, label: t('report.making') }, (job) => pdfFile(plan, job));
    return pdf && send(pdf, { mail: { subject: plan.name, body: '' } });
  }

  return (
    <AuditFrame
      body="form"
      footer={<Button once variant="primary" icon="file-text" label={label} onPress={exportPdf} />}
    >
      <PageHead title={t('auditPlan.name')} />
      <Body>{t('auditPlan.intro')}</Body>
      <Card>
        {timetable !== undefined && <TimetableField stored={timetable} />}
        <RadioGroup
          label={t('auditPlan.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`report.languageName.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
      </Card>
      {!listsEvidence && <Notice message={t('auditPlan.noDocuments')} />}
      {progress}
    </AuditFrame>
  );
}
