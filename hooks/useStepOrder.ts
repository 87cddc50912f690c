import type { StepOrder } from '@/domain/audits/run';
import { readPreferences } from '@/services/settings';

import { useLive } from './useLive';

export const useStepOrder = (): StepOrder => useLive(readPreferences)?.stepOrder ?? 'byStep';
