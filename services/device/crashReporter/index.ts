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

// In a browser the SDK's handlers miss uncaught errors, and report a rejection's event in place of its reason.
const IN_BROWSER = Platform.OS === 'web';
const PAGE_EVENTS = ['error', 'unhandledrejection'] as const;

const capturePageEvent = (event: ErrorEvent | PromiseRejectionEvent): void =>
  capture('reason' in event ? event.reason : event.error);

export function start({ dsn, release, hasConsent }: ReporterSettings): void {
  Sentry.init({
    dsn,
    release,
    // Native crashes would be sent without passing `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: IN_BROWSER ? [] : [Sentry.reactNativeErrorHandlersIntegration()],
    beforeSend: (event, hint) => (hasConsent() ? anonymousEvent(event, hint.originalException) : null),
  });
  if (IN_BROWSER) for (const type of PAGE_EVENTS) addEventListener(type, capturePageEvent);
}

export function stop(): Promise<void> {
  if (IN_BROWSER) for (const type of PAGE_EVENTS) removeEventListener(type, capturePageEvent);
  return Sentry.close();
}
