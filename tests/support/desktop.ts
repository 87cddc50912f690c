import { execSync } from 'node:child_process';
import * as fs from 'node:fs';
import path from 'node:path';

import { disk } from '../standIns/disk';

/** Unzips into the folder `Sicherung`, runs a command beside it that writes `again.zip`, and returns that. */
export function zippedOnDesktop(bytes, command) {
  const cwd = fs.mkdtempSync(path.join(disk.folder('desktop'), 'zip-'));
  fs.writeFileSync(path.join(cwd, 'given.zip'), bytes);
  execSync(`unzip -q given.zip -d Sicherung && ${command}`, { cwd });
  return fs.readFileSync(path.join(cwd, 'again.zip'));
}
