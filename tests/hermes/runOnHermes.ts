import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fromJson, toJson } from './json';

const BINARIES = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform} ${process.arch}`];

/** The VM is published for Intel and AMD processors only. */
export const hasHermes = binary !== undefined;

const BIG_OUTPUT = { encoding: 'utf8', maxBuffer: 2 ** 30 } as const;

/**
 * Compiles a module for Hermes, the phone's engine. The returned function calls its default export there, in a new VM,
 * and gives the result with the milliseconds that loading the code and the call took. Input and result are JSON, with
 * Map, Set and Uint8Array.
 */
export function onHermes(entry: string) {
  // In a process of its own, since esbuild does not run inside Jest's sandbox.
  const code = execFileSync(process.execPath, [path.join(__dirname, 'bundle.js'), entry], BIG_OUTPUT);
  return (input?: unknown): { result; loadMs: number; runMs: number } => {
    const folder = mkdtempSync(path.join(tmpdir(), 'hermes-'));
    try {
      const script = path.join(folder, 'script.js');
      writeFileSync(script, `var hermesInput = ${JSON.stringify(toJson(input ?? null))};\n${code}`);
      const vm = path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), binary);
      const { failure, ...outcome } = fromJson(execFileSync(vm, ['-O', '-w', script], BIG_OUTPUT));
      if (failure) throw new Error(`On Hermes: ${failure}`);
      return outcome;
    } finally {
      rmSync(folder, { recursive: true });
    }
  };
}
