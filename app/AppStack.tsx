import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';

import { IncomingFiles } from '@/components/documents/IncomingFiles';
import { ScreenBoundary } from '@/components/frame/ScreenBoundary';
import { MENU } from '@/config/menu';
import { useIsStarted } from '@/hooks/useStartup';
import { useTexts } from '@/hooks/useTexts';
import { ScreenFocus } from '@/services/device/screenFocus';
import type { Routes } from '@/types/routes';

import { linking } from './linking';
import { screens } from './screenTable';
import { Stack } from './Stack';

/** The screens of the core job are loaded while Home is being read. A failure shows when one is opened. */
function preloadCoreScreens(): void {
  const { Overview, Question, AuditForm } = screens;
  void Promise.allSettled([Overview, Question, AuditForm].map(({ preload }) => preload()));
}

/** Apart from the navigator, which would otherwise render again when the start ends. */
function OnceStarted(): ReactNode {
  const isStarted = useIsStarted();
  useEffect(() => {
    const timer = isStarted ? setTimeout(preloadCoreScreens) : undefined;
    return () => clearTimeout(timer);
  }, [isStarted]);
  return isStarted && <IncomingFiles />;
}

const isInMenu = (name: string): boolean => MENU.some(({ route }) => route === name);

export function AppStack(): ReactNode {
  const { t } = useTexts();
  return (
    <NavigationContainer linking={linking} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isInMenu(route.name) ? 'none' : 'default',
          // From iOS 26 a swipe anywhere would go back, also one that turns a photo or sets a point's status.
          fullScreenGestureEnabled: false,
        })}
        screenLayout={({ children }) => (
          <ScreenFocus>
            <ScreenBoundary>{children}</ScreenBoundary>
          </ScreenFocus>
        )}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name as keyof Routes} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <OnceStarted />
    </NavigationContainer>
  );
}
