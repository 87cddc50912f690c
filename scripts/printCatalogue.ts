import { readFileSync, statSync } from 'node:fs';

import { translator } from '../config/texts';
import { describeProblem, parseCatalogue, refuseIfTooLarge } from '../domain/catalogues/parseCatalogue';

function problemsOf(file: string): string[] {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) return [`There is no file ${file}`];
  const reading = refuseIfTooLarge(stats.size) ?? parseCatalogue(readFileSync(file));
  if ('problems' in reading) return reading.problems.map((problem) => describeProblem(problem, translator('en')));
  console.log(JSON.stringify(reading, null, 2));
  return [];
}

for (const problem of problemsOf(process.argv[2] as string)) {
  console.error(problem);
  process.exitCode = 1;
}
