import { limits, MEGABYTE } from '@/config/limits';
import { AppError, hasCode, toAppError } from '@/domain/errors';
import type { Destination, Shot } from '@/domain/photos/photo';
import { requireEditable } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { shots } from '@/services/db/tables';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import { reportProblem } from '@/services/problems';
import { now } from '@/utils/dates';
import { observable } from '@/utils/observable';
import { jobQueue } from '@/utils/jobQueue';

import { developShot } from './develop';
import { refusal, reportFailures, type Failure } from './failures';

/** A picture that ended the app this often is left alone, or the app could never start again. */
const MOST_RESUMPTIONS = 2;

/** A temporary file. The camera's has no name. */
export type Arrival = Pick<LabelledFile, 'uri' | 'name'>;

/** Shots that are kept but could not be processed, until the user tries again or discards them. */
export const stuckShots = observable<ReadonlySet<string>>(new Set());

// Two lanes, so that making a shot safe never waits for the processing of another.
const securing = jobQueue();
const developing = jobQueue();

function markStuck(id: string, stuck: boolean): void {
  const others = [...stuckShots.get()].filter((other) => other !== id);
  if (stuck !== stuckShots.get().has(id)) stuckShots.set(new Set(stuck ? [...others, id] : others));
}

export async function discardShots(unwanted: Shot[]): Promise<void> {
  await write(async (sql) => {
    for (const { id } of unwanted) await shots.remove(sql, id);
  });
  await discardFiles(unwanted.map(({ file }) => file));
}

/** The user still has a file that was picked or dropped. Of the camera's shot, ours is the only copy. */
const isWorthless = ({ name }: Shot, error: unknown): boolean =>
  name !== '' && hasCode(error, 'photos.errors.unreadable', 'documents.errors.tooManyPixels');

/** Null if the shot has become a photo, or has gone with its audit. */
async function develop(shot: Shot): Promise<Failure | null> {
  const { id, name, file } = shot;
  markStuck(id, false);
  try {
    await developShot(shot);
  } catch (error) {
    if (!(await read((sql) => shots.find(sql, id)))) return null;
    if (!isWorthless(shot, error)) {
      markStuck(id, true);
      return { name, error: toAppError(error) };
    }
    // On a full disk this can fail too, which must not cost the message about the other files.
    await discardShots([shot]).catch(() => markStuck(id, true));
    return refusal(name, error);
  }
  await discardFiles([file]).catch(reportProblem);
  return null;
}

async function secure(destination: Destination, { uri, name }: Arrival): Promise<Shot> {
  const { auditId, questionId, scope, pointId = null } = destination;
  const size = await fileStore.sizeOf(uri);
  if (!size) throw new AppError(name === '' ? 'photos.errors.emptyShot' : 'photos.errors.empty');
  if (size > limits.imageBytes) throw new AppError('photos.errors.tooLarge', { limit: limits.imageBytes / MEGABYTE });
  return withNewFiles(async (add) => {
    const { file } = await add(uri, 'shot');
    const arrived = {
      id: newId(),
      auditId,
      questionId,
      scope,
      pointId,
      file,
      name,
      resumptions: 0,
      cleaned: false,
      takenAt: now(),
    };
    return write(async (sql) => {
      const shot = { ...arrived, openSlot: (await requireEditable(sql, auditId)).lastSlot };
      await shots.insert(sql, shot);
      return shot;
    });
  });
}

/**
 * Makes each picture safe together with its destination, then processes it. A file that cannot be taken is named in
 * a message and the others still arrive. Resolves, when all are through, to the number of new photos.
 */
export async function takeIn(destination: Destination, arrivals: Arrival[]): Promise<number> {
  const outcomes: Promise<Failure | null>[] = [];
  await securing.run(async () => {
    const refusals: Failure[] = [];
    for (const arrival of arrivals) {
      try {
        const shot = await secure(destination, arrival);
        outcomes.push(developing.run(() => develop(shot)));
      } catch (error) {
        refusals.push(refusal(arrival.name, error));
      }
      await fileStore.release(arrival.uri).catch(reportProblem);
    }
    reportFailures(refusals);
  });
  return reportFailures(await Promise.all(outcomes));
}

/** Runs `job` on each shot that is still waiting once those under way are through, and returns those shots. */
async function developWaiting(job: typeof develop, auditId: string | null): Promise<Shot[]> {
  await securing.idle();
  await developing.idle();
  const waiting = await read((sql) =>
    shots.select(sql, 'WHERE auditId = coalesce(?, auditId) ORDER BY rowid', auditId),
  );
  reportFailures(await Promise.all(waiting.map((shot) => developing.run(() => job(shot)))));
  return waiting;
}

async function resume(shot: Shot): Promise<Failure | null> {
  if (shot.resumptions >= MOST_RESUMPTIONS) {
    markStuck(shot.id, true);
    return null;
  }
  await write((sql) => sql.run('UPDATE shots SET resumptions = resumptions + 1 WHERE id = ?', shot.id));
  return develop(shot);
}

/** Processes what the last run of the app left waiting. */
export const developLeftovers = async (): Promise<void> => void (await developWaiting(resume, null));

/** Processes all shots but the stuck ones, which could end the app again. */
export const developUnstuck = async (): Promise<void> =>
  void (await developWaiting(async (shot) => (stuckShots.get().has(shot.id) ? null : develop(shot)), null));

/**
 * Resolves when every shot of the audit, or of all audits, has become a photo, and throws if one cannot.
 * Whatever completes, exports or copies an audit calls this first, outside `read` and `write`.
 */
export async function finishShots(auditId?: string): Promise<void> {
  const tried = await developWaiting(develop, auditId ?? null);
  const count = tried.filter(({ id }) => stuckShots.get().has(id)).length;
  if (count > 0) throw new AppError('photos.errors.unfinished', { count });
}
