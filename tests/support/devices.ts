import { cpSync, rmSync } from 'node:fs';

import { closeDatabase } from '@/services/db/database';
import { setPreference } from '@/services/settings';

import { disk } from '../standIns/disk';
import { importFrom, packageBytes } from './archives';
import { freshDevice, restartApp } from './device';

/** Any number of devices, one of which runs at a time. `on(name)` changes to one, a fresh install of that auditor's at first. */
export async function devices(first) {
  await freshDevice();
  await setPreference('auditorName', first);
  let current = first;
  return async function on(name) {
    await closeDatabase();
    const data = disk.folder('data');
    cpSync(data, disk.folder(`resting/${current}`), { recursive: true });
    rmSync(data, { recursive: true });
    cpSync(disk.folder(`resting/${name}`), data, { recursive: true });
    rmSync(disk.folder(`resting/${name}`), { recursive: true });
    current = name;
    await restartApp();
    await setPreference('auditorName', name);
  };
}

/** The audit goes from Lead's device to Second's, is worked on there, and comes back as a package. */
export async function roundTrip(on, auditId, work, withNotes?) {
  const sent = await packageBytes(auditId, withNotes);
  await on('Second');
  await importFrom(sent);
  await work();
  const bytes = await packageBytes(auditId);
  await on('Lead');
  return bytes;
}
