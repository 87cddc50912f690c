import { deleteAudit } from '@/services/audits/lifecycle';
import { listDataFolder } from '@/services/device/dataFolder';
import { disk } from '@/tests/standIns/disk';
import { storedState } from '@/tests/support/archives';
import { addAudit, freshDevice } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';

test('on a full disk an audit is deleted with the room that was kept for it, which is then kept again', async () => {
  await freshDevice();
  const auditId = await addAudit();
  await addTestPhoto(auditId);
  disk.full = true;
  disk.beforeStep = (step) => (disk.full &&= step !== 'delete reserve');
  await deleteAudit(auditId);
  const { rows, files } = storedState();
  expect([rows.audits, files]).toEqual([[], {}]);
  expect(await listDataFolder()).toContain('reserve');
});
