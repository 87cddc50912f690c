import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AuditFrame } from '@/components/frame/AuditFrame';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { ExportPdfButton, ReportActions } from '@/components/report/ReportActions';
import { ReportPreview } from '@/components/report/ReportPreview';
import { VersionChoice } from '@/components/report/VersionChoice';
import { AuditExportDialog } from '@/components/transfer/AuditExportDialog';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { PageTitle } from '@/components/ui/Type';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { LANGUAGES } from '@/types/language';
import type { ScreenProps } from '@/types/routes';

export default function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t, language: appLanguage } = useTexts();
  const [language, setLanguage] = useState(appLanguage);
  const [versionId, setVersionId] = useState<string>();
  const [handingOver, setHandingOver] = useState(false);
  const languages = LANGUAGES.map((value) => ({ value, label: t(`report.languageName.${value}`) }));
  const layout = useLayout();
  const actions = <ReportActions language={language} versionId={versionId} onHandOver={() => setHandingOver(true)} />;
  const head = (
    <View className="gap-3">
      <View className={layout === 'phone' ? 'gap-2' : 'flex-row items-center justify-between gap-2'}>
        <PageTitle>{t('common.places.report')}</PageTitle>
        <RadioGroup label={t('report.language')} options={languages} value={language} onChange={setLanguage} />
      </View>
      <VersionChoice versionId={versionId} onChange={setVersionId} />
      {layout !== 'wide' && <ButtonRow stretch>{actions}</ButtonRow>}
    </View>
  );
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <AuditFrame
        body="fill"
        footer={
          <>
            {layout === 'wide' && actions}
            <ExportPdfButton language={language} versionId={versionId} />
          </>
        }
      >
        <ReportPreview language={language} versionId={versionId} head={head} />
      </AuditFrame>
      {handingOver && <AuditExportDialog kind="handOver" language={language} onClose={() => setHandingOver(false)} />}
    </WorkbookGate>
  );
}
