import { array, boolean, mixed, number, object, string } from 'yup';

import { AppError } from '@/domain/errors';
import type { Instant } from '@/types/time';

export const APP_MARK = 'vehicle-audit-checklist';
/** Changes with the layout of the zip. The database has a version of its own. */
export const ARCHIVE_FORMAT = 2;

const ARCHIVE_KINDS = ['backup', 'package'] as const;
export type ArchiveKind = (typeof ARCHIVE_KINDS)[number];

export interface Fingerprint {
  size: number;
  /** In lower-case hex. */
  sha256: string;
}

export interface Manifest {
  app: typeof APP_MARK;
  kind: ArchiveKind;
  format: number;
  appVersion: string;
  createdAt: Instant;
  /** Files that rows name, and that the device had lost before the archive was made. */
  missingFiles: string[];
  /** Set if the device's database was damaged, so that this holds only the rows that could still be read. */
  salvaged?: boolean;
  /** Set in a package that was made without the private notes. */
  withoutNotes?: boolean;
  /** Every entry but the manifest, by its path. Format 1 has none. */
  entries?: Record<string, Fingerprint>;
}

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const isInstant = (value: unknown): value is Instant =>
  typeof value === 'string' && INSTANT.test(value) && !isNaN(Date.parse(value));

const isFingerprint = (value: Partial<Fingerprint> | null): boolean =>
  Number.isSafeInteger(value?.size) && /^[\da-f]{64}$/.test(String(value?.sha256));

const fingerprints = mixed(
  (value): value is Record<string, Fingerprint> =>
    typeof value === 'object' && Object.values<Fingerprint>(value).every(isFingerprint),
);

const anyFormat = object({ app: string().oneOf([APP_MARK]).required(), format: number().integer().min(1).required() });

const knownFormat = anyFormat.shape({
  kind: string().oneOf(ARCHIVE_KINDS).required(),
  appVersion: string().defined(),
  createdAt: string().required().test(isInstant),
  missingFiles: array(string().required()).required(),
  salvaged: boolean(),
  withoutNotes: boolean(),
  entries: fingerprints.when('format', { is: 1, otherwise: (entries) => entries.required() }),
});

export function parseManifest(bytes: Uint8Array): Manifest {
  let parsed: unknown;
  try {
    parsed = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new AppError('transfer.errors.notAnArchive', {}, cause);
  }
  if (!anyFormat.isValidSync(parsed, { strict: true })) throw new AppError('transfer.errors.notAnArchive');
  if (parsed.format > ARCHIVE_FORMAT) throw new AppError('transfer.errors.newer');
  if (!knownFormat.isValidSync(parsed, { strict: true })) throw new AppError('transfer.errors.invalidData');
  return parsed;
}
