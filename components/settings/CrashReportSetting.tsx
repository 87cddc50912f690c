import type { ReactNode } from 'react';

/** The consent to crash reports. */
export function CrashReportSetting(): ReactNode {
  return null;
}
