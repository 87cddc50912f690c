import type { ReactNode } from 'react';

import type { IncomingFile } from '@/services/device/files/types';
import type { Destination } from '@/services/documents/importFiles';
import { jobQueue } from '@/utils/jobQueue';
import { observable } from '@/utils/observable';

import { takeIn, takeInPlan } from './intake/takeIn';

/** Drawn by `IncomingFiles` at the app's root, so that it outlasts the screen on which the files arrived. */
export const intakeDialog = observable<ReactNode>(null);

const batches = jobQueue();

/** Leads files through their dialogs, one batch at a time, and releases them. With no destination, it asks for one. */
export function receiveFiles(files: IncomingFile[], destination?: Destination): Promise<void> {
  if (files.length === 0) return Promise.resolve();
  return batches.run(() => takeIn(files, destination, intakeDialog.set));
}

/** The same for a file that the user says is this audit's action plan. */
export const receivePlan = (file: IncomingFile, auditId: string): Promise<void> =>
  batches.run(() => takeInPlan(file, auditId, intakeDialog.set));
