import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The device's storage as a temporary folder, and the faults that it can have. */
export const disk = {
  root: '',
  /** While set, every write fails as on a full disk. */
  full: false,
  /** Called before every statement and file operation; throw from it to inject a fault. */
  beforeStep: (_step: string) => {},

  folder(name: string) {
    const folder = path.join(disk.root, name);
    mkdirSync(folder, { recursive: true });
    return folder;
  },
  create() {
    Object.assign(disk, { root: mkdtempSync(path.join(tmpdir(), 'audit-test-')), full: false, beforeStep: () => {} });
  },
  destroy() {
    if (disk.root) rmSync(disk.root, { recursive: true, force: true });
    disk.root = '';
  },
};
