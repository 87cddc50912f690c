import type { ReactNativeOptions } from '@sentry/react-native';

/** Starts to report what nobody catches, through the SDK's `integrations` or by calling `capture`. */
export type UncaughtErrors = (capture: (error: unknown) => void) => {
  integrations: ReactNativeOptions['integrations'];
  stop(): void;
};
