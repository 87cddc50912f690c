import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { anonymousCrash } from '@/domain/crashes/crash';

export interface ReporterSettings {
  dsn: string;
  release: string;
  /** Asked again for each report. */
  hasConsent: () => boolean;
}

/** A new event, so that nothing which the SDK has gathered can slip through. */
function anonymousEvent({ event_id, timestamp, level, release }: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  const { type, frames } = anonymousCrash(error, (stack) => Sentry.getClient()?.getOptions().stackParser(stack) ?? []);
  const exception = { values: [{ type, stacktrace: { frames } }] };
  return { type: undefined, platform: 'javascript', event_id, timestamp, level, release, exception };
}

export const capture = (error: unknown): void => void Sentry.captureException(error);

// The SDK's handlers see a browser's rejected promises, but not its uncaught errors.
const capturePageError = (event: ErrorEvent): void => capture(event.error);

export function start({ dsn, release, hasConsent }: ReporterSettings): void {
  Sentry.init({
    dsn,
    release,
    // Native crashes would be sent without passing `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [Sentry.reactNativeErrorHandlersIntegration()],
    beforeSend: (event, hint) => (hasConsent() ? anonymousEvent(event, hint.originalException) : null),
  });
  if (Platform.OS === 'web') addEventListener('error', capturePageError);
}

export function stop(): Promise<void> {
  if (Platform.OS === 'web') removeEventListener('error', capturePageError);
  return Sentry.close();
}
