import type { ReactNode } from 'react';

import { Option } from '@/components/ui/Option';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { canSendCrashReports } from '@/services/crashReports';
import { readPreferences, setPreference } from '@/services/settings';

/** The consent to crash reports. */
export function CrashReportSetting(): ReactNode {
  const { t } = useTexts();
  const consent = useLive(readPreferences)?.crashReports ?? false;
  const [toggle] = useCommand(() => setPreference('crashReports', !consent));
  return (
    <Option
      role="switch"
      label={t('crashes.consent')}
      caption={t(canSendCrashReports ? 'crashes.content' : 'crashes.noneInThisBuild')}
      checked={consent}
      onPress={toggle}
    />
  );
}
