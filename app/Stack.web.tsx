import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** What the native stack does in a browser, less the headers that it loads and measures even when they are off. */
function BrowserStack(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          className={index === state.index ? 'absolute inset-0' : 'hidden'}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(BrowserStack)();
