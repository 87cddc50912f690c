import { limits, MEGABYTE } from '@/config/limits';
import { AppError, hasCode } from '@/domain/errors';
import type { Destination, Shot } from '@/domain/photos/photo';
import { requireEditable } from '@/services/db/auditRows';
import { read, write } from '@/services/db/database';
import { shots } from '@/services/db/tables';
import type { LabelledFile } from '@/services/device/files.types';
import { fileStore } from '@/services/device/fileStore';
import { newId } from '@/services/device/ids';
import { discardFiles, withNewFiles } from '@/services/media/mediaFiles';
import { reportProblem } from '@/services/problems';
import { now } from '@/utils/dates';
import { observable } from '@/utils/observable';
import { lane } from '@/utils/promises';

import { developShot } from './develop';

/** A picture that ended the app this often is left alone, or the app could never start again. */
const MOST_RESUMPTIONS = 2;

/** A temporary file. The camera's has no name. */
export type Arrival = Pick<LabelledFile, 'uri' | 'name'>;

type Refusal = 'empty' | 'tooLarge' | 'broken';
type Outcome = { status: 'done' | 'broken' } | { status: 'stuck'; error: unknown };

/** Shots that are kept but could not be processed, until the user tries again or discards them. */
export const stuckShots = observable<ReadonlySet<string>>(new Set());

// Two lanes, so that making a shot safe never waits for the processing of another.
const securing = lane();
const developing = lane();

function markStuck(id: string, stuck: boolean): void {
  const ids = new Set(stuckShots.get());
  if (stuck ? !ids.has(id) && ids.add(id) : ids.delete(id)) stuckShots.set(ids);
}

export async function discardShots(unwanted: Shot[]): Promise<void> {
  await write(async (sql) => {
    for (const { id } of unwanted) await shots.remove(sql, id);
  });
  await discardFiles(unwanted.map(({ file }) => file));
}

async function develop(shot: Shot): Promise<Outcome> {
  markStuck(shot.id, false);
  try {
    await developShot(shot);
  } catch (error) {
    if (!(await read((sql) => shots.find(sql, shot.id)))) return { status: 'done' };
    // The user still has a file that was picked or dropped. Of the camera's shot, ours is the only copy.
    if (shot.name === '' || !hasCode(error, 'photos.errors.unreadable')) {
      markStuck(shot.id, true);
      return { status: 'stuck', error };
    }
    await discardShots([shot]);
    return { status: 'broken' };
  }
  await discardFiles([shot.file]);
  return { status: 'done' };
}

function refuse(reason: Refusal, files: Pick<Arrival, 'name'>[]): void {
  if (files.length === 0) return;
  const values = { names: files.map(({ name }) => name).join(', '), limit: limits.imageBytes / MEGABYTE };
  reportProblem(new AppError(files[0]?.name ? `photos.errors.${reason}` : 'photos.errors.emptyShot', values));
}

/** Says once what went wrong in a batch. Returns how many of its shots are no longer waiting and were not broken. */
async function reportOutcomes(batch: [Shot, Promise<Outcome>][]): Promise<number> {
  const outcomes = await Promise.all(batch.map(async ([{ name }, outcome]) => ({ name, ...(await outcome) })));
  refuse(
    'broken',
    outcomes.filter(({ status }) => status === 'broken'),
  );
  const stuck = outcomes.find((outcome) => outcome.status === 'stuck');
  if (stuck) reportProblem(stuck.error);
  return outcomes.filter(({ status }) => status === 'done').length;
}

function secure({ auditId, questionId, scope }: Destination, { uri, name }: Arrival, takenAt: string): Promise<Shot> {
  return withNewFiles(async (add) => {
    const { file } = await add(uri, 'shot');
    const shot = { id: newId(), auditId, questionId, scope, file, name, resumptions: 0, takenAt };
    await write(async (sql) => {
      await requireEditable(sql, auditId);
      await shots.insert(sql, shot);
    });
    return shot;
  });
}

/**
 * Makes each picture safe together with its destination, then processes it. A file that cannot be taken is named in
 * a message and the others still arrive. Resolves, when all are through, to the number of new photos.
 */
export async function takeIn(destination: Destination, arrivals: Arrival[]): Promise<number> {
  const takenAt = now();
  const batch: [Shot, Promise<Outcome>][] = [];
  await securing.run(async () => {
    const refused = { empty: [] as Arrival[], tooLarge: [] as Arrival[] };
    try {
      for (const arrival of arrivals) {
        const size = await fileStore.sizeOf(arrival.uri);
        if (size === 0 || size > limits.imageBytes) refused[size === 0 ? 'empty' : 'tooLarge'].push(arrival);
        else {
          const shot = await secure(destination, arrival, takenAt);
          batch.push([shot, developing.run(() => develop(shot))]);
        }
      }
    } catch (error) {
      reportProblem(error);
    }
    refuse('empty', refused.empty);
    refuse('tooLarge', refused.tooLarge);
    for (const { uri } of arrivals) await fileStore.release(uri);
  });
  return reportOutcomes(batch);
}

async function waitingShots(auditId?: string): Promise<Shot[]> {
  await securing.idle();
  await developing.idle();
  return read((sql) => shots.select(sql, 'WHERE auditId = coalesce(?, auditId) ORDER BY rowid', auditId ?? null));
}

const developAll = (waiting: Shot[], job: (shot: Shot) => Promise<Outcome>): Promise<number> =>
  reportOutcomes(waiting.map((shot) => [shot, developing.run(() => job(shot))]));

/** Processes what the last run of the app left waiting. */
export async function developLeftovers(): Promise<void> {
  await developAll(await waitingShots(), async (shot) => {
    if (shot.resumptions >= MOST_RESUMPTIONS) {
      markStuck(shot.id, true);
      return { status: 'stuck', error: new AppError('photos.errors.unfinished', { count: 1 }) };
    }
    await write((sql) => sql.run('UPDATE shots SET resumptions = resumptions + 1 WHERE id = ?', shot.id));
    return develop(shot);
  });
}

/**
 * Resolves when every shot of the audit, or of all audits, has become a photo, and throws if one cannot.
 * Whatever completes, exports or copies an audit calls this first, outside `read` and `write`.
 */
export async function finishShots(auditId?: string): Promise<void> {
  const waiting = await waitingShots(auditId);
  if (waiting.length === 0) return;
  await developAll(waiting, develop);
  const count = waiting.filter(({ id }) => stuckShots.get().has(id)).length;
  if (count > 0) throw new AppError('photos.errors.unfinished', { count });
}
