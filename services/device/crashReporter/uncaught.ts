import * as Sentry from '@sentry/react-native';

import type { UncaughtErrors } from './types';

export const uncaughtErrors: UncaughtErrors = () => ({
  integrations: [Sentry.reactNativeErrorHandlersIntegration()],
  stop() {},
});
