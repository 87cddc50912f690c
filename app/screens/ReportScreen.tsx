import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AuditFrame } from '@/components/frame/AuditFrame';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { ReportActions } from '@/components/report/ReportActions';
import { ReportPreview } from '@/components/report/ReportPreview';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { PageTitle } from '@/components/ui/Type';
import { useTexts } from '@/hooks/useTexts';
import { LANGUAGES } from '@/types/language';
import type { ScreenProps } from '@/types/routes';

export default function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t, language: appLanguage } = useTexts();
  const [language, setLanguage] = useState(appLanguage);
  const languages = LANGUAGES.map((value) => ({ value, label: t(`report.languageName.${value}`) }));
  const head = (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-end justify-between gap-2">
        <PageTitle className="py-2">{t('common.places.report')}</PageTitle>
        <RadioGroup label={t('report.language')} options={languages} value={language} onChange={setLanguage} />
      </View>
      <ReportActions language={language} />
    </View>
  );
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <AuditFrame body="fill">
        <ReportPreview language={language} head={head} />
      </AuditFrame>
    </WorkbookGate>
  );
}
