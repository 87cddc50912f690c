import * as Sentry from '@sentry/react-native';

import { anonymousCrash } from '@/domain/crashes/crash';

import { uncaughtErrors } from './uncaught';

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

let uncaught: ReturnType<typeof uncaughtErrors> | undefined;

export function start({ dsn, release, hasConsent }: ReporterSettings): void {
  uncaught = uncaughtErrors(capture);
  Sentry.init({
    dsn,
    release,
    // Native crashes would be sent without passing `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: uncaught.integrations,
    beforeSend: (event, hint) => (hasConsent() ? anonymousEvent(event, hint.originalException) : null),
  });
}

export function stop(): Promise<void> {
  uncaught?.stop();
  return Sentry.close();
}
