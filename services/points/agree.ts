import type { OpenPoint } from '@/domain/points/point';
import { listChanges, revised } from '@/domain/points/revise';
import { write } from '@/services/db/database';
import { touchPoint } from '@/services/db/pointRows';
import { openPoints, pointEvents } from '@/services/db/tables';
import { newId } from '@/services/device/ids';

import { addToHistory, AUDITOR } from './history';

type Agreement = Pick<OpenPoint, 'description' | 'owner' | 'dueDate'>;

/** Stores a point's text, owner and date while they are typed. All that one such function stores is one line of the history. */
export function agreePoint(id: string): (change: Partial<Agreement>) => Promise<void> {
  const eventId = newId();
  let atFirst: OpenPoint | undefined;
  return (change) =>
    write(async (sql) => {
      const point = await openPoints.get(sql, id);
      atFirst ??= point;
      const made = revised(point, change, 'auditor');
      if (Object.keys(made).length === 0) return;
      await openPoints.update(sql, id, made);
      const { description, owner, dueDate } = { ...point, ...made };
      const changes = listChanges(atFirst, revised(atFirst, { description, owner, dueDate }, 'auditor'));
      await pointEvents.remove(sql, eventId);
      if (changes.length > 0) await addToHistory(sql, id, changes, AUDITOR, eventId);
      await touchPoint(sql, id);
    });
}
