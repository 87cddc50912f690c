import { reportProblem } from '@/services/problems';

import { recoverPick } from './library';
import { developLeftovers } from './shots';

/** After a start: finishes the shots and the pick that a kill interrupted. A failure does not hold up the start. */
export async function resumeShots(): Promise<void> {
  await developLeftovers().catch(reportProblem);
  await recoverPick().catch(reportProblem);
}
