import { mixed, object, string, type ObjectSchema } from 'yup';

import { AppError, type ErrorCode } from '@/domain/errors';
import { isPlausibleDay } from '@/utils/dates';

import { EFFECTS, POINT_STATUSES, type Effect, type FollowUp, type OpenPoint, type PointStatus } from './point';

type Basics = Pick<OpenPoint, 'description' | 'owner' | 'dueDate' | 'status'>;

/** What the auditor enters about an open point. */
export type PointEntry = Basics & FollowUp;
export type NewEntry = Basics & Partial<FollowUp>;

export const BLANK_ENTRY: PointEntry = {
  description: '',
  owner: '',
  dueDate: null,
  status: 'Open',
  immediateAction: '',
  rootCause: '',
  correctiveAction: '',
  effect: null,
  verifiedBy: '',
  verifiedOn: null,
  verifiedHow: '',
};

const text = string().trim().defined();
const day = string()
  .nullable()
  .defined()
  .test('day', 'common.errors.dateInvalid' satisfies ErrorCode, (value) => value === null || isPlausibleDay(value));

/** For the form and the service alike. Messages are error codes. */
export const entrySchema: ObjectSchema<PointEntry> = object({
  description: text.required('points.errors.descriptionRequired' satisfies ErrorCode),
  owner: text,
  dueDate: day,
  status: mixed<PointStatus>().oneOf(POINT_STATUSES).required(),
  immediateAction: text,
  rootCause: text,
  correctiveAction: text,
  effect: mixed<Effect>().oneOf(EFFECTS).nullable().defined(),
  verifiedBy: text,
  verifiedOn: day,
  verifiedHow: text,
});

/** Who sees to something, and by when. */
export type Assignment = Pick<PointEntry, 'owner' | 'dueDate'>;
export const assignmentSchema: ObjectSchema<Assignment> = entrySchema.pick(['owner', 'dueDate']);

export function validEntry(entry: NewEntry): PointEntry {
  try {
    return entrySchema.validateSync({ ...BLANK_ENTRY, ...entry }, { stripUnknown: true });
  } catch (error) {
    throw new AppError((error as Error).message as ErrorCode, {}, error);
  }
}
