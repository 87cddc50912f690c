import { object, string } from 'yup';

import type { ErrorCode } from '@/domain/errors';
import { safeFileName } from '@/utils/fileNames';

const REQUIRED: ErrorCode = 'documents.errors.nameRequired';
const UNSAFE: ErrorCode = 'documents.errors.nameUnsafe';

const MOST_CHARACTERS = 200;

/** A name of too many bytes is shortened only when the file leaves the app. */
const isSafe = (name: string): boolean =>
  [...name].length <= MOST_CHARACTERS && safeFileName(name, '', Infinity) === name;

/** A document leaves the app under its name, so the name must be one that a file can have. Messages are error codes. */
export const nameSchema = object({
  name: string()
    .trim()
    .required(REQUIRED)
    .test('safe', UNSAFE, (name) => isSafe(name?.normalize('NFC') ?? '')),
});
