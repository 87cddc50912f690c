import type { ReactNode } from 'react';

import { useSendFiles } from '@/components/documents/useSendFiles';
import { Button } from '@/components/ui/Button';
import { notify } from '@/components/ui/toasts';
import { reportMail } from '@/domain/report/report';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { csvFile, loadReport, pdfOrDialog, reportFiles } from '@/services/report/exportReport';
import type { Language } from '@/types/language';

export function ExportPdfButton({ language }: { language: Language }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const send = useSendFiles();

  async function exportPdf(): Promise<unknown> {
    const report = await loadReport(auditId, language);
    const pdf = await pdfOrDialog(report);
    if (typeof pdf !== 'function') return send(pdf, { mail: reportMail(report) });
    notify(t('report.printDialog'));
    return pdf();
  }

  return <Button once variant="primary" icon="file-text" label={t('report.exportPdf')} onPress={exportPdf} />;
}

/** The other ways in which the report leaves the app. */
export function ReportActions({ language, onHandOver }: { language: Language; onHandOver: () => void }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const send = useSendFiles();

  async function exportCsv(): Promise<unknown> {
    const report = await loadReport(auditId, language);
    return send(await csvFile(report), { mail: reportMail(report) });
  }

  async function sendBoth(via: 'mail' | 'share'): Promise<unknown> {
    const report = await loadReport(auditId, language);
    return send(await reportFiles(report), { via, mail: reportMail(report) });
  }

  return (
    <>
      <Button icon="send" label={t('report.handOver')} onPress={onHandOver} />
      <Button once icon="mail" label={t('report.sendByMail')} onPress={() => sendBoth('mail')} />
      <Button once icon="share-2" label={t('common.share')} onPress={() => sendBoth('share')} />
      <Button once icon="grid" label={t('report.exportCsv')} onPress={exportCsv} />
    </>
  );
}
