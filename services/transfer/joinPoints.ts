import type { Audit } from '@/domain/audits/audit';
import type { Difference } from '@/domain/changes/differences';
import type { FormerWording } from '@/domain/points/point';
import { compareAudit, takeTheirs } from '@/services/db/changes/changeRows';
import { touchPoint } from '@/services/db/pointRows';
import type { Sql } from '@/services/db/sql';
import { shownPoints } from '@/services/db/tables';
import { groupBy } from '@/utils/collections';

const IDENTITY = ['originId', 'seq', 'createdAt'];
const WORDING = ['description', 'owner', 'dueDate'];

const isShownLater = async (live: Sql, pointId: string, { history }: Audit): Promise<boolean> =>
  (await live.first(
    'SELECT 1 FROM shownPoints JOIN audits ON id = auditId WHERE pointId = ? AND json_array_length(history) > ?',
    pointId,
    history.length,
  )) !== null;

const isDisputed = ({ ahead }: Difference): boolean => ahead === 'both' || ahead === 'unknown';

async function keepInView(live: Sql, auditId: string, pointId: string, wording: FormerWording): Promise<void> {
  const [shown] = await shownPoints.select(live, 'WHERE auditId = ? AND pointId = ?', auditId, pointId);
  if (shown) await shownPoints.upsert(live, { ...shown, former: [...shown.former, wording] });
}

/**
 * Takes the package's newer work into points that other audits on the device show too. Where both sides changed the
 * same thing, the one with the later audit wins, and the wording that gives way stays in view at the imported audit.
 */
export async function joinPoints(live: Sql, copy: Sql, audit: Audit, shared: ReadonlySet<unknown>): Promise<void> {
  if (shared.size === 0) return;
  const differences = (await compareAudit(live, copy, audit.id)).filter(({ ownerId }) => shared.has(ownerId));
  for (const [pointId, own] of groupBy(differences, ({ ownerId }) => ownerId)) {
    const disputed = own.filter((difference) => isDisputed(difference) && !IDENTITY.includes(difference.field));
    const loser = (await isShownLater(live, pointId, audit)) ? 'theirs' : 'ours';
    const taken = [...own.filter(({ ahead }) => ahead === 'theirs'), ...(loser === 'ours' ? disputed : [])];
    const lost = disputed
      .filter(({ tableName, field }) => tableName === 'openPoints' && WORDING.includes(field))
      .flatMap((difference) => Object.entries(difference[loser].values ?? {}).filter(([, value]) => value));
    if (lost.length > 0) await keepInView(live, audit.id, pointId, Object.fromEntries(lost));
    if (taken.length === 0) continue;
    await takeTheirs(live, taken);
    await touchPoint(live, pointId);
  }
}
