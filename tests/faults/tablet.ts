import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadApp } from './app';

export interface Fault {
  kind: 'kill' | 'full disk';
  /** The number of the statement or file operation before which it strikes. */
  step: number;
}

const newFolder = () => mkdtempSync(path.join(tmpdir(), 'audit-faults-'));

/** A device with the app on it. */
export class Tablet {
  root = newFolder();
  app;

  constructor() {
    mkdirSync(path.join(this.root, 'data/media'), { recursive: true });
  }

  /**
   * Runs `work` under the fault. A kill copies the storage as it is at that step, and the device goes on with the
   * copy, so nothing that the dead app still does can reach it.
   */
  async attempt(work, fault?: Fault) {
    const { app } = this;
    const outcome = { steps: 0, struck: undefined, value: undefined, error: undefined };
    app.disk.beforeStep = () => {
      if (outcome.steps++ === fault?.step) {
        outcome.struck = fault.kind;
        if (fault.kind === 'kill') cpSync(app.disk.root, (this.root = newFolder()), { recursive: true });
        else app.disk.full = true;
      }
    };
    try {
      outcome.value = await work(app);
    } catch (error) {
      outcome.error = error;
    }
    await Promise.allSettled([app.flushDrafts(), app.finishShots()]);
    Object.assign(app.disk, { full: false, beforeStep() {} });
    if (outcome.struck === 'kill') await this.dispose();
    return outcome;
  }

  /** A new process, in which nothing has run yet. */
  async load() {
    await this.app?.closeDatabase();
    this.app = loadApp(this.root);
  }

  /** Starts the app with its housekeeping. After a fault it has to be started again. */
  async start(fault?: Fault) {
    await this.load();
    return this.attempt(async (app) => (await app.openStorage())(), fault);
  }

  scratchFiles() {
    const entries = readdirSync(this.app.disk.folder('scratch'), { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  }

  async dispose() {
    await this.app.closeDatabase();
    rmSync(this.app.disk.root, { recursive: true, force: true });
  }
}
