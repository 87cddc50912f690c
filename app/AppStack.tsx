import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { IncomingFiles } from '@/components/documents/IncomingFiles';
import { ScreenBoundary } from '@/components/frame/ScreenBoundary';
import { MENU } from '@/config/menu';
import { useIsStarted } from '@/hooks/useStartup';
import { useTexts } from '@/hooks/useTexts';
import { ScreenFocus } from '@/services/device/screenFocus';
import type { Routes } from '@/types/routes';

import { linking } from './linking';
import { screens } from './screenTable';

const Stack = createNativeStackNavigator<Routes>();

/** Holds back what must not take its first state from a language or a database that is not yet known. */
function OnceStarted({ children }: { children: ReactNode }): ReactNode {
  return useIsStarted() && children;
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
        screenLayout={({ route, children }) => (
          <ScreenFocus>
            <ScreenBoundary>{route.name === 'Home' ? children : <OnceStarted>{children}</OnceStarted>}</ScreenBoundary>
          </ScreenFocus>
        )}
      >
        {Object.entries(screens).map(([name, getScreen]) => (
          <Stack.Screen key={name} name={name as keyof Routes} getComponent={getScreen as () => ComponentType} />
        ))}
      </Stack.Navigator>
      <OnceStarted>
        <IncomingFiles />
      </OnceStarted>
    </NavigationContainer>
  );
}
