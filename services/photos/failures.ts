import { AppError, hasCode, toAppError, type ErrorCode } from '@/domain/errors';
import { reportProblem } from '@/services/problems';
import { groupBy } from '@/utils/collections';
import { shorten } from '@/utils/text';

/** What a message has room for. */
const MOST_NAMES = 20;
const MOST_NAME_LENGTH = 60;

/** For each cause, the message that says which of the user's files were not added. */
const NOT_ADDED: Partial<Record<ErrorCode, ErrorCode>> = {
  'common.errors.storageFull': 'photos.errors.noRoom',
  'documents.errors.tooManyPixels': 'photos.errors.tooManyPixels',
  'photos.errors.unreadable': 'photos.errors.broken',
  'photos.errors.empty': 'photos.errors.empty',
  'photos.errors.tooLarge': 'photos.errors.tooLarge',
};

export interface Failure {
  /** Empty for a shot of the camera. */
  name: string;
  error: AppError;
}

/** The failure of a picture that is not kept. */
export function refusal(name: string, cause: unknown): Failure {
  const error = toAppError(cause);
  const isAboutTheAudit = hasCode(error, 'audits.errors.completed', 'common.errors.gone');
  if (name === '' || isAboutTheAudit) return { name, error };
  return { name, error: new AppError(NOT_ADDED[error.code] ?? 'photos.errors.notCopied', error.values, cause) };
}

/** A long list ends with the number left out and the last name, so that the user can tell where to begin again. */
function listed(failures: Failure[]): string {
  const names = failures.map(({ name }) => shorten(name, MOST_NAME_LENGTH));
  if (names.length <= MOST_NAMES) return names.join(', ');
  return [...names.slice(0, MOST_NAMES - 2), `… (+${names.length - MOST_NAMES + 1}) …`, names.at(-1)].join(', ');
}

/** One message for each kind of failure, naming its files. Returns how many did not fail. */
export function reportFailures(outcomes: (Failure | null)[]): number {
  const failures = outcomes.filter((outcome) => outcome !== null);
  for (const [code, alike] of groupBy(failures, ({ error }) => error.code)) {
    const { values, cause } = alike[0]!.error;
    reportProblem(new AppError(code, { ...values, names: listed(alike) }, cause));
  }
  return outcomes.length - failures.length;
}
