const fs = require('node:fs');
const path = require('node:path');

const { installChromiumIfMissing } = require('./lib/chromium');
const { installTestPackages } = require('./lib/packages');
const { ROOT, commandOf, runExpo, runNode, runShell } = require('./lib/project');
const { installTestToolsIfMissing } = require('./lib/systemTools');
const { buildWeb } = require('./lib/webBuild');

const SCRATCH = path.join(ROOT, '.cache/test');

const asOneTest = (succeeded) => ({ passed: Number(succeeded), failed: Number(!succeeded) });

/** A runner that fails with no failed test, say on a syntax error, still counts as a failure. */
function countResults(succeeded, reportFile, count) {
  if (!fs.existsSync(reportFile)) return asOneTest(false);
  const { passed, failed } = count(JSON.parse(fs.readFileSync(reportFile, 'utf8')));
  return { passed, failed: Math.max(failed, Number(!succeeded)) };
}

function runJest() {
  const reportFile = path.join(SCRATCH, 'jest.json');
  const succeeded = runNode([commandOf('jest'), '--ci', '--json', '--outputFile', reportFile]);
  return countResults(succeeded, reportFile, (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));
}

function bundlePhones() {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  return runExpo(['export', ...platforms, ...bytecode, '--output-dir', path.join(SCRATCH, 'phones')]);
}

function runBrowserTests() {
  if (!installChromiumIfMissing()) return asOneTest(false);
  const reportFile = path.join(SCRATCH, 'playwright.json');
  const succeeded = runNode([commandOf('@playwright/test', 'playwright'), 'test', '--reporter', 'list,json'], {
    PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile,
  });
  return countResults(succeeded, reportFile, ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }));
}

const STEPS = {
  ESLint: () => asOneTest(runShell('npm run -s lint')),
  Prettier: () => asOneTest(runShell('npm run -s format:check')),
  TypeScript: () => asOneTest(runShell('npm run -s typecheck')),
  Jest: runJest,
  'Browser build': () => asOneTest(buildWeb()),
  'iOS and Android bundles': () => asOneTest(bundlePhones()),
  'Browser tests': runBrowserTests,
};

function runStep([name, run]) {
  console.log(`\n== ${name}`);
  const started = Date.now();
  return { name, ...run(), seconds: Math.round((Date.now() - started) / 1000) };
}

installTestPackages();
if (!installTestToolsIfMissing()) process.exit(1);
fs.rmSync(SCRATCH, { recursive: true, force: true });
fs.mkdirSync(SCRATCH, { recursive: true });
const results = Object.entries(STEPS).map(runStep);
fs.rmSync(SCRATCH, { recursive: true, force: true });

console.log();
for (const { name, failed, seconds } of results) console.log(`${failed ? 'FAILED' : 'ok    '} ${name} (${seconds} s)`);
const total = (key) => results.reduce((sum, result) => sum + result[key], 0);
console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') ? 1 : 0;
