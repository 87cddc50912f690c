import { object, string } from 'yup';

import type { ErrorCode } from '@/domain/errors';
import { safeFileName } from '@/utils/fileNames';

const REQUIRED: ErrorCode = 'documents.errors.nameRequired';
const UNSAFE: ErrorCode = 'documents.errors.nameUnsafe';

/** A document leaves the app under its name, so the name must be one that a file can have. Messages are error codes. */
export const nameSchema = object({
  name: string()
    .trim()
    .required(REQUIRED)
    .test('safe', UNSAFE, (name) => !name || safeFileName(name, '') === name.normalize('NFC')),
});
