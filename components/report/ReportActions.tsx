import type { ReactNode } from 'react';

import { useSendFiles } from '@/components/documents/useSendFiles';
import { useJobDialog } from '@/components/transfer/useJobDialog';
import { Button } from '@/components/ui/Button';
import { reportMail } from '@/domain/report/report';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { csvFile, loadReport, reportFiles } from '@/services/report/exportReport';
import { pdfFile } from '@/services/report/pdfFile';
import type { Language } from '@/types/language';

export function ExportPdfButton({ language }: { language: Language }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const send = useSendFiles();
  const [runJob, progress] = useJobDialog();
  const label = t('report.exportPdf');

  async function exportPdf(): Promise<unknown> {
    const report = await loadReport(auditId, language);
    const pdf = await runJob({ title: label, label: t('report.making') }, (job) => pdfFile(report, job));
    return pdf && send(pdf, { mail: reportMail(report) });
  }

  return (
    <>
      <Button once variant="primary" icon="file-text" label={label} onPress={exportPdf} />
      {progress}
    </>
  );
}

/** The other ways in which the report leaves the app. */
export function ReportActions({ language, onHandOver }: { language: Language; onHandOver: () => void }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const send = useSendFiles();
  const [runJob, progress] = useJobDialog();

  async function exportCsv(): Promise<unknown> {
    const report = await loadReport(auditId, language);
    return send(await csvFile(report), { mail: reportMail(report) });
  }

  async function sendBoth(via: 'mail' | 'share'): Promise<unknown> {
    const report = await loadReport(auditId, language);
    const title = t(via === 'mail' ? 'report.sendByMail' : 'common.share');
    const files = await runJob({ title, label: t('report.making') }, (job) => reportFiles(report, job));
    return files && send(files, { via, mail: reportMail(report) });
  }

  return (
    <>
      <Button icon="send" label={t('report.handOver')} onPress={onHandOver} />
      <Button once icon="mail" label={t('report.sendByMail')} onPress={() => sendBoth('mail')} />
      <Button once icon="share-2" label={t('common.share')} onPress={() => sendBoth('share')} />
      <Button once icon="grid" label={t('report.exportCsv')} onPress={exportCsv} />
      {progress}
    </>
  );
}
