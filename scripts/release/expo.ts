import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..', '..');

/** Runs Expo's command line and gives what it printed. */
export const runExpo = (...args: string[]): string =>
  execFileSync(process.execPath, ['scripts/expo.js', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit']
  });
