// Prints one script for Hermes that calls the default export of the module named on the command line.
const path = require('node:path');
const { transformSync } = require('@babel/core');
const { buildSync } = require('esbuild');

const start = `
  import './newerBuiltIns';
  import { fromJson, toJson } from './json';

  async function run() {
    const input = fromJson(hermesInput);
    const started = Date.now();
    const { default: entry } = require(${JSON.stringify(path.resolve(process.argv[2]))});
    const loaded = Date.now();
    const result = await entry(input);
    return { result, loadMs: loaded - started, runMs: Date.now() - loaded };
  }
  run().catch((error) => ({ failure: String(error.stack ?? error) })).then((outcome) => print(toJson(outcome)));`;

const { outputFiles } = buildSync({
  stdin: { contents: start, resolveDir: __dirname },
  tsconfig: path.join(__dirname, '../../tsconfig.json'),
  bundle: true,
  write: false,
  target: 'es2020',
  conditions: ['react-native'],
  mainFields: ['react-native', 'browser', 'main'],
  define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
});

// The published VM is older than the phone's: it has no classes, and does not give each turn of a loop its own variables.
const LOWERED = ['named-capturing-groups-regex', 'unicode-regex', 'classes', 'block-scoping', 'async-to-generator'];
const plugins = LOWERED.map((name) => require.resolve(`@babel/plugin-transform-${name}`));
process.stdout.write(transformSync(outputFiles[0].text, { configFile: false, compact: true, plugins }).code);
