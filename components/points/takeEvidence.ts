import type { Translate } from '@/config/texts';
import { AppError, describeError } from '@/domain/errors';
import { addEvidence, type Arrival } from '@/services/points/evidence';
import { shorten } from '@/utils/text';

const MOST_MESSAGE_LENGTH = 600;

/** Files that cannot be taken are named with their cause, after the others have arrived. */
export async function takeEvidence(pointId: string, arrivals: Arrival[], t: Translate): Promise<void> {
  const refused: string[] = [];
  for (const arrival of arrivals) {
    await addEvidence(pointId, arrival).catch((error) => refused.push(`${arrival.name}: ${describeError(error, t)}`));
  }
  if (refused.length === 0) return;
  throw new AppError('points.errors.notAdded', { lines: shorten(refused.join('\n'), MOST_MESSAGE_LENGTH) });
}
