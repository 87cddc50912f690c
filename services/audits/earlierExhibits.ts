import { slotKey } from '@/domain/audits/slots';
import type { Ink } from '@/domain/ink/ink';
import type { Photo } from '@/domain/photos/photo';
import { inksBySlot } from '@/services/db/noteRows';
import type { Sql } from '@/services/db/sql';
import { listLinks, type NamedLink } from '@/services/documents/documentRows';
import { groupBy } from '@/utils/collections';

type EarlierPhoto = Pick<Photo, 'id' | 'auditId' | 'questionId' | 'scope' | 'thumbFile' | 'caption'>;

/** Each by slot key. */
interface EarlierExhibits {
  photos: Map<string, EarlierPhoto[]>;
  inks: Map<string, Ink[]>;
  links: Map<string, NamedLink[]>;
}

/**
 * What an audit has at its questions, for the screen of a later one; null if it is not on this device. The later audit
 * holds no copy, so it cannot export them, and a black-out or a deletion reaches it.
 */
export async function earlierExhibits(sql: Sql, auditId: string): Promise<EarlierExhibits | null> {
  if (!(await sql.first('SELECT 1 FROM audits WHERE id = ?', auditId))) return null;
  const photos = await sql.all<EarlierPhoto>(
    'SELECT id, auditId, questionId, scope, thumbFile, caption FROM photos WHERE auditId = ? ORDER BY position, takenAt',
    auditId,
  );
  return {
    photos: groupBy(photos, slotKey),
    inks: await inksBySlot(sql, auditId),
    links: groupBy(await listLinks(sql, auditId), slotKey),
  };
}
