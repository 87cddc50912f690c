import './global.css';

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RasterStage } from '@/components/drawing/RasterStage';
import { StartFailure } from '@/components/frame/StartFailure';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { Overlays } from '@/components/ui/Overlays';
import { useCrashReports } from '@/hooks/useCrashReports';
import { useLive } from '@/hooks/useLive';
import { useStartup } from '@/hooks/useStartup';
import { LanguageContext } from '@/hooks/useTexts';
import { deviceLanguage } from '@/services/device/appInfo';
import { setPageLanguage } from '@/services/device/page';
import { readPreferences, type Preferences } from '@/services/settings';

import { AppStack } from './AppStack';

function InLanguage({ choice, children }: { choice: Preferences['language']; children: ReactNode }): ReactNode {
  const language = choice === 'device' ? deviceLanguage() : choice;
  useEffect(() => setPageLanguage(language), [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

function RunningApp(): ReactNode {
  const preferences = useLive(readPreferences);
  useCrashReports(preferences?.crashReports ?? false);
  if (!preferences) return null;
  return (
    <InLanguage choice={preferences.language}>
      <RasterStage />
      <AppStack />
      <Overlays />
    </InLanguage>
  );
}

export function AuditApp(): ReactNode {
  const startup = useStartup();
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style={startup.status === 'failed' ? 'dark' : 'light'} />
        {startup.status === 'ready' && <RunningApp />}
        {startup.status === 'failed' && (
          <InLanguage choice="device">
            <StartFailure error={startup.error} onRetry={startup.retry} />
          </InLanguage>
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
}
