import { reportProblem } from '@/services/problems';

import { developLeftovers } from './shots';

/** After a start: finishes the shots that a kill interrupted. A failure does not hold up the start. */
export const resumeShots = (): Promise<void> => developLeftovers().catch(reportProblem);
