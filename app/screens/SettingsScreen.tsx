import type { ReactNode } from 'react';

import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { CrashReportSetting } from '@/components/settings/CrashReportSetting';
import { LetterheadFields } from '@/components/settings/LetterheadFields';
import { PreferenceFields } from '@/components/settings/PreferenceFields';
import { RecognitionSetting } from '@/components/settings/RecognitionSetting';
import { BackupCard } from '@/components/transfer/BackupCard';
import { Card } from '@/components/ui/Card';
import { Caption, Strong } from '@/components/ui/Type';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { appVersion } from '@/services/device/appInfo';
import { readPreferences } from '@/services/settings';

export default function SettingsScreen(): ReactNode {
  const { t } = useTexts();
  const preferences = useLive(readPreferences);
  return (
    <Screen body="form">
      <PageHead title={t('common.places.settings')} />
      {preferences && <PreferenceFields preferences={preferences} />}
      <LetterheadFields />
      <BackupCard />
      <CrashReportSetting />
      <RecognitionSetting />
      <Card>
        <Strong>{`${t('common.appName')}, ${t('settings.version', { version: appVersion() })}`}</Strong>
        <Caption>{t('settings.about')}</Caption>
      </Card>
    </Screen>
  );
}
