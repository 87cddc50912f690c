import './global.css';

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RasterStage } from '@/components/drawing/RasterStage';
import { StartFailure } from '@/components/frame/StartFailure';
import { Overlays } from '@/components/ui/Overlays';
import { i18nIn } from '@/config/texts';
import { useCrashReports } from '@/hooks/useCrashReports';
import { guardDrafts, startApp, useStartup } from '@/hooks/useStartup';
import { deviceLanguage } from '@/services/device/appInfo';
import { setPageLanguage } from '@/services/device/page';
import type { Preferences } from '@/services/settings';

import { AppStack } from './AppStack';

const SHOWN = { flex: 1 };
const UNSEEN = { flex: 1, opacity: 0, pointerEvents: 'none' } as const;

function InLanguage({
  choice = 'device',
  children,
}: {
  choice?: Preferences['language'];
  children: ReactNode;
}): ReactNode {
  const language = choice === 'device' ? deviceLanguage() : choice;
  useEffect(() => setPageLanguage(language), [language]);
  return <I18nextProvider i18n={i18nIn(language)}>{children}</I18nextProvider>;
}

/** The first screen is prepared while the database opens, and stays unseen until its language is known. */
function RunningApp({ preferences }: { preferences?: Preferences }): ReactNode {
  const isReady = preferences !== undefined;
  useCrashReports(preferences?.crashReports ?? false);
  return (
    <InLanguage choice={preferences?.language}>
      <RasterStage />
      <View aria-hidden={!isReady} style={isReady ? SHOWN : UNSEEN}>
        <AppStack />
      </View>
      {isReady && <Overlays />}
    </InLanguage>
  );
}

export function AuditApp(): ReactNode {
  const startup = useStartup();
  useEffect(guardDrafts, []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style={startup.status === 'failed' ? 'dark' : 'light'} />
        {startup.status === 'failed' ? (
          <InLanguage>
            <StartFailure error={startup.error} onRetry={startApp} />
          </InLanguage>
        ) : (
          <RunningApp preferences={startup.status === 'ready' ? startup.preferences : undefined} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
