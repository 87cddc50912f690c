import type { TextKey, Translate } from '@/config/texts';

/** An error's code is the key of its message: any text below an `errors` group. */
export type ErrorCode = Extract<TextKey, `${string}.errors.${string}`>;

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: Record<string, string | number> = {},
    cause?: unknown,
  ) {
    super(code, { cause });
    this.name = 'AppError';
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): boolean =>
  error instanceof AppError && codes.includes(error.code);

/** How SQLite, the browser, Android and iOS word the causes that a user can do something about. The first match counts. */
const KNOWN_CAUSES: [RegExp, ErrorCode][] = [
  [
    /disk is full|SQLITE_FULL|QuotaExceeded|ENOSPC|no space left|enough space|out of space/i,
    'common.errors.storageFull',
  ],
  [
    /file is not a database|disk image is malformed|malformed database schema|unsupported file format/,
    'common.errors.databaseDamaged',
  ],
  [/EACCES|EPERM|permission denied|have permission to|NotAllowedError/i, 'common.errors.notAllowed'],
  [/NotFoundError|ENOENT|no such file|FileNotFoundException|file.* does(n.t| not) exist/i, 'common.errors.fileGone'],
  [
    /disk I\/O error|unable to open database file|readonly database|NotReadableError|\bEIO\b|EROFS/,
    'common.errors.storageFailed',
  ],
  [/database is locked|NoModificationAllowedError|EBUSY/, 'common.errors.storageBusy'],
  [/out of memory|OutOfMemory|allocation failed|failed to allocate/i, 'common.errors.outOfMemory'],
  [/FOREIGN KEY constraint failed/, 'common.errors.gone'],
];

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const detail = String(error);
  const code = KNOWN_CAUSES.find(([wording]) => wording.test(detail))?.[1] ?? 'common.errors.unexpected';
  return new AppError(code, { detail }, error);
}

export function describeError(error: unknown, t: Translate): string {
  const { code, values } = toAppError(error);
  return t(code, values);
}
