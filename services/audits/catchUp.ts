import { flushDrafts } from '@/services/autosave';
import { finishShots } from '@/services/photos/shots';
import { refuseUnsavedBlackout } from '@/services/unsaved/blackouts';

/** Waits until the audit's pending shots and typed text are stored. Shots take seconds, in which the user can type, so they go first. */
export async function catchUp(auditId: string): Promise<void> {
  await finishShots(auditId);
  await flushDrafts();
  await refuseUnsavedBlackout(auditId);
}
