import { array, object, string } from 'yup';

import { limits } from '@/config/limits';
import { AppError, type ErrorCode } from '@/domain/errors';
import { isDay } from '@/utils/dates';

import type { AuditHead } from './audit';

const code = (value: ErrorCode): string => value;
const validDay = (value: string | null | undefined): boolean => !value || isDay(value);

/** The rules of the head data, for the form and the service alike. Messages are error codes. */
export const headSchema = object({
  title: string().trim().required(code('audits.errors.titleRequired')),
  organisation: string().trim().required(code('audits.errors.organisationRequired')),
  date: string().required(code('common.errors.dateInvalid')).test('day', code('common.errors.dateInvalid'), validDay),
  productionStart: string().nullable().test('day', code('common.errors.dateInvalid'), validDay),
  catalogueId: string().required(code('audits.errors.catalogueRequired')),
  tracks: array().when('kind', {
    is: 'development',
    then: (tracks) => tracks.min(1, code('audits.errors.trackRequired')),
  }),
  steps: array().when('kind', {
    is: 'processStep',
    then: (steps) =>
      steps.min(1, code('audits.errors.stepRequired')).max(limits.stepsPerAudit, code('audits.errors.tooManySteps')),
  }),
});

export function assertValidHead(head: AuditHead): void {
  try {
    headSchema.validateSync(head);
  } catch (error) {
    throw new AppError((error as Error).message as ErrorCode, {}, error);
  }
}
