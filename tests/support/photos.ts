import sharp from 'sharp';

import { WHOLE_AUDIT } from '@/domain/audits/slots';
import { read } from '@/services/db/database';
import { photos } from '@/services/db/tables';
import { takeIn } from '@/services/photos/shots';

import { incomingFile } from '../standIns/picker';

export const plainPicture = (background = '#3366cc', width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** By slot, each in the user's order. */
export const photosOf = (auditId) =>
  read((sql) => photos.select(sql, 'WHERE auditId = ? ORDER BY questionId, scope, position', auditId));

/** Stores a picture the way the library's are stored, and returns its photo. */
export async function addTestPhoto(auditId, { questionId, scope } = WHOLE_AUDIT, picture?: Uint8Array) {
  const file = await incomingFile('picture.jpg', picture ?? (await plainPicture()));
  if ((await takeIn({ auditId, questionId, scope }, [file])) !== 1) throw new Error('The picture was not stored.');
  return (await read((sql) => photos.select(sql, 'ORDER BY rowid DESC LIMIT 1')))[0];
}
