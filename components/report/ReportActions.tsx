import type { ReactNode } from 'react';

import { useSendFiles } from '@/components/documents/useSendFiles';
import { useJobDialog } from '@/components/transfer/useJobDialog';
import { Button } from '@/components/ui/Button';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { csvFile, loadReport, reportFiles } from '@/services/report/exportReport';
import { pdfFile } from '@/services/report/pdfFile';
import type { Language } from '@/types/language';

/** Which report is meant. */
export interface ReportChoice {
  language: Language;
  /** Of an earlier version. */
  versionId?: string;
}

export function ExportPdfButton({ language, versionId }: ReportChoice): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const send = useSendFiles();
  const [runJob, progress] = useJobDialog();
  const label = t('report.exportPdf');

  async function exportPdf(): Promise<unknown> {
    const report = await loadReport(auditId, language, versionId);
    const pdf = await runJob({ title: label, label: t('report.making') }, (job) => pdfFile(report, job));
    return pdf && send(pdf, { mail: report.mail });
  }

  return (
    <>
      <Button once variant="primary" icon="file-text" label={label} onPress={exportPdf} />
      {progress}
    </>
  );
}

/** The other ways in which the report leaves the app. */
export function ReportActions({
  language,
  versionId,
  onHandOver,
}: ReportChoice & { onHandOver: () => void }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const send = useSendFiles();
  const [runJob, progress] = useJobDialog();

  async function exportCsv(): Promise<unknown> {
    const report = await loadReport(auditId, language, versionId);
    return send(await csvFile(report), { mail: report.mail });
  }

  async function sendBoth(via: 'mail' | 'share'): Promise<unknown> {
    const report = await loadReport(auditId, language, versionId);
    const title = t(via === 'mail' ? 'report.sendByMail' : 'common.share');
    const files = await runJob({ title, label: t('report.making') }, (job) => reportFiles(report, job));
    return files && send(files, { via, mail: report.mail });
  }

  return (
    <>
      {!versionId && <Button icon="send" label={t('report.handOver')} onPress={onHandOver} />}
      <Button once icon="mail" label={t('report.sendByMail')} onPress={() => sendBoth('mail')} />
      <Button once icon="share-2" label={t('common.share')} onPress={() => sendBoth('share')} />
      <Button once icon="grid" label={t('report.exportCsv')} onPress={exportCsv} />
      {progress}
    </>
  );
}
