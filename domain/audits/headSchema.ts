import { array, object, string, type TestContext } from 'yup';

import { limits } from '@/config/limits';
import { hasRepeats } from '@/domain/catalogues/draftRules';
import { AppError, type ErrorCode } from '@/domain/errors';
import { isPlausibleDay } from '@/utils/dates';

import type { AuditHead } from './audit';
import { namedSteps } from './head';

const code = (value: ErrorCode): string => value;
const validDay = (value: string | null | undefined): boolean => value == null || isPlausibleDay(value);
const notBeforeAudit = (value: string | null | undefined, { parent }: TestContext): boolean =>
  !value || !isPlausibleDay(value) || value >= (parent as AuditHead).date;

/** The rules of the head data, for the form and the service alike. Messages are error codes. */
export const headSchema = object({
  title: string().trim().required(code('audits.errors.titleRequired')),
  organisation: string().trim().required(code('audits.errors.organisationRequired')),
  date: string().required(code('common.errors.dateInvalid')).test('day', code('common.errors.dateInvalid'), validDay),
  productionStart: string().nullable().test('day', code('common.errors.dateInvalid'), validDay),
  lastDay: string()
    .nullable()
    .test('day', code('common.errors.dateInvalid'), validDay)
    .test('order', code('audits.errors.beforeAudit'), notBeforeAudit),
  actionPlanDue: string()
    .nullable()
    .test('day', code('common.errors.dateInvalid'), validDay)
    .test('order', code('audits.errors.beforeAudit'), notBeforeAudit),
  catalogueId: string().required(code('audits.errors.catalogueRequired')),
  tracks: array().when('kind', {
    is: 'development',
    then: (tracks) => tracks.min(1, code('audits.errors.trackRequired')),
  }),
  elements: array().nullable().min(1, code('audits.errors.elementRequired')),
  steps: array()
    .defined()
    .test('some', code('audits.errors.stepRequired'), (steps, { parent }) => {
      return (parent as AuditHead).kind !== 'processStep' || namedSteps(steps).length > 0;
    })
    .test('few', code('audits.errors.tooManySteps'), (steps) => namedSteps(steps).length <= limits.stepsPerAudit)
    .test(
      'distinct',
      code('audits.errors.stepsAlike'),
      (steps) => !hasRepeats(namedSteps(steps).map(({ name }) => name)),
    ),
});

export function assertValidHead(head: AuditHead): void {
  try {
    headSchema.validateSync(head);
  } catch (error) {
    throw new AppError((error as Error).message as ErrorCode, {}, error);
  }
}
