import { splitKeywords } from '@/domain/catalogues/draft';
import { AppError } from '@/domain/errors';
import type { Tag } from '@/domain/keywords/keywordIndex';
import { write } from '@/services/db/database';
import type { Sql } from '@/services/db/sql';
import { tags } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { fold } from '@/utils/text';

export const listTags = (sql: Sql, familyId: string): Promise<Tag[]> =>
  tags.select(sql, 'WHERE familyId = ? ORDER BY rowid', familyId);

/** Takes one tag or several. Those that the question has already are left as they are. */
export function addTags(familyId: string, questionId: string, text: string): Promise<void> {
  return write(async (sql) => {
    const words = splitKeywords(text);
    if (words.length === 0) throw new AppError('keywords.errors.tagRequired');
    const stored = await tags.select(sql, 'WHERE familyId = ? AND questionId = ?', familyId, questionId);
    const known = new Set(stored.map(({ word }) => fold(word)));
    for (const word of words) {
      if (!known.has(fold(word))) await tags.insert(sql, { id: newId(), familyId, questionId, word });
      known.add(fold(word));
    }
  });
}

export const removeTag = (id: string): Promise<void> => write((sql) => tags.remove(sql, id));
