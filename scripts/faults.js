const { installTestPackages } = require('./lib/packages');
const { commandOf, runNode } = require('./lib/project');

const [faults = '1000', firstSeed = '1'] = process.argv.slice(2);

installTestPackages();
const jest = [
  commandOf('jest'),
  '--verbose',
  '--runTestsByPath',
  'tests/faults/faults.test.ts',
  'tests/faults/merge.test.ts',
  'tests/faults/migration.test.ts',
];
process.exitCode = runNode(jest, { FAULTS: faults, FAULTS_SEED: firstSeed }) ? 0 : 1;
