import { translator } from '@/config/texts';

import { describeError, toAppError } from './errors';

test.each([
  ['Error code 13: database or disk is full', 'storageFull'],
  ['QuotaExceededError: The operation would exceed its storage quota', 'storageFull'],
  ['java.io.FileNotFoundException: open failed: ENOSPC (No space left on device)', 'storageFull'],
  ['Error code 10: disk I/O error', 'storageFailed'],
  ['Error code 14: unable to open database file', 'storageFailed'],
  ['NotReadableError: The requested file could not be read', 'storageFailed'],
  ['Error code 11: database disk image is malformed', 'databaseDamaged'],
  ['Error code 5: database is locked', 'storageBusy'],
  ['NotFoundError: A requested file or directory could not be found', 'fileGone'],
  ['The file “a.jpg” couldn’t be opened because there is no such file.', 'fileGone'],
  ['The file “a.jpg” doesn’t exist.', 'fileGone'],
  ['java.io.FileNotFoundException: open failed: EACCES (Permission denied)', 'notAllowed'],
  ['You don’t have permission to save the file “a.zip” in the folder “Stick”.', 'notAllowed'],
  ['RangeError: Array buffer allocation failed', 'outOfMemory'],
  ['Error code 19: FOREIGN KEY constraint failed', 'gone'],
])('“%s” is told as %s, without its raw text', (raw, cause) => {
  expect(toAppError(new Error(raw)).code).toBe(`common.errors.${cause}`);
  for (const language of ['en', 'de']) expect(describeError(new Error(raw), translator(language))).not.toContain(raw);
});

test('an unknown cause keeps its text, since nothing else could explain it', () => {
  expect(describeError(new Error('Odd'), translator('en'))).toBe('That did not work. (Error: Odd)');
});
