import { mixed, object, string, type ObjectSchema } from 'yup';

import { AppError, type ErrorCode } from '@/domain/errors';
import { isPlausibleDay } from '@/utils/dates';

import { POINT_STATUSES, type OpenPoint, type PointStatus } from './point';

/** What the auditor enters about an open point. */
export type PointEntry = Pick<OpenPoint, 'description' | 'owner' | 'dueDate' | 'status'>;

/** For the form and the service alike. Messages are error codes. */
export const entrySchema: ObjectSchema<PointEntry> = object({
  description: string()
    .trim()
    .required('points.errors.descriptionRequired' satisfies ErrorCode),
  owner: string().trim().defined(),
  dueDate: string()
    .nullable()
    .defined()
    .test('day', 'common.errors.dateInvalid' satisfies ErrorCode, (day) => day === null || isPlausibleDay(day)),
  status: mixed<PointStatus>().oneOf(POINT_STATUSES).required(),
});

export function validEntry(entry: PointEntry): PointEntry {
  try {
    return entrySchema.validateSync(entry, { stripUnknown: true });
  } catch (error) {
    throw new AppError((error as Error).message as ErrorCode, {}, error);
  }
}
