import { appVersion } from '@/services/device/appInfo';

type Reporter = typeof import('@/services/device/crashReporter');

const DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;

export const canSendCrashReports = Boolean(DSN);

let consent = false;
let running: Promise<Reporter> | null = null;

async function startReporter(dsn: string): Promise<Reporter> {
  const reporter = await import('@/services/device/crashReporter');
  reporter.start({ dsn, release: appVersion(), hasConsent: () => consent });
  return reporter;
}

/** Sentry is not even loaded without both consent and a DSN. Withdrawing consent takes effect before this returns. */
export async function setCrashConsent(given: boolean): Promise<void> {
  if (!DSN || given === consent) return;
  consent = given;
  const before = running;
  running = given ? startReporter(DSN) : null;
  await (running ?? before?.then((reporter) => reporter.stop()));
}

/** For an error that the app has caught; uncaught ones are reported by themselves. */
export async function reportCrash(error: unknown): Promise<void> {
  (await running)?.capture(error);
}
