import { useEffect } from 'react';

import { setCrashConsent } from '@/services/crashReports';
import { reportProblem } from '@/services/problems';

export function useCrashReports(consent: boolean): void {
  useEffect(() => void setCrashConsent(consent).catch(reportProblem), [consent]);
}
