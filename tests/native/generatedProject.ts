import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { commandOf, EXPO_ENV, ROOT } from '@/scripts/lib/project';

const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/icons'];

/** Whatever the developer's shell has set. */
export const NO_SETTINGS = { EXPO_PUBLIC_SENTRY_DSN: '', BUILD_NUMBER: '', APPLE_TEAM_ID: '', ANDROID_KEYSTORE: '' };

/** The native project that `expo prebuild` makes of the app config, in a temporary folder. */
export class GeneratedProject {
  readonly root = mkdtempSync(path.join(tmpdir(), 'audit-prebuild-'));

  constructor(private readonly platform: 'ios' | 'android') {
    for (const entry of CONFIG_INPUTS) cpSync(path.join(ROOT, entry), path.join(this.root, entry), { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(this.root, 'node_modules'), 'junction');
  }

  generate(settings: Record<string, string> = {}) {
    execFileSync(process.execPath, [commandOf('expo'), 'prebuild', '--no-install', '--platform', this.platform], {
      cwd: this.root,
      env: { ...process.env, ...EXPO_ENV, CI: '1', ...NO_SETTINGS, ...settings },
      stdio: 'pipe',
    });
  }

  pathOf(file: string) {
    return path.join(this.root, this.platform, file);
  }

  has(file: string) {
    return existsSync(this.pathOf(file));
  }

  read(file: string) {
    return readFileSync(this.pathOf(file), 'utf8');
  }

  remove() {
    rmSync(this.root, { recursive: true, force: true });
  }
}
