import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { Routes } from '@/types/routes';

import { screens } from './screenTable';

const pathOf = (route: string): string =>
  route === 'Home' ? '' : route.replace(/\B[A-Z]/g, (letter) => `-${letter}`).toLowerCase();

/** In the browser, a reload stays on its screen and Back leads to the audit's overview, then home. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { screens: Object.fromEntries(Object.keys(screens).map((route) => [route, pathOf(route)])) },
  getStateFromPath(path, config) {
    const route = getStateFromPath(path, config)?.routes.at(-1);
    if (!route || route.name === 'Home') return { routes: [{ name: 'Home' }] };
    const auditId = (route.params as { auditId?: string } | undefined)?.auditId;
    const overview = auditId && route.name !== 'Overview' ? [{ name: 'Overview', params: { auditId } }] : [];
    return { routes: [{ name: 'Home' }, ...overview, { name: route.name, params: route.params }] };
  },
};
