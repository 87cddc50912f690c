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

// How SQLite, the browser, Android and iOS say that there is no room.
const NO_ROOM = /disk is full|SQLITE_FULL|QuotaExceeded|ENOSPC|no space left|enough space|out of space/i;

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const detail = String(error);
  return new AppError(
    NO_ROOM.test(detail) ? 'common.errors.storageFull' : 'common.errors.unexpected',
    { detail },
    error,
  );
}

export function describeError(error: unknown, t: Translate): string {
  const { code, values } = toAppError(error);
  return t(code, values);
}
