import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap(name =>
        PATH.split(delimiter).map((folder: string) => join(folder, name))
      );
  const found = candidates.find(existsSync);
  if (found) return found;
  throw new Error(
    'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its file.'
  );
}

/** The system's Chromium, with a made-up camera and microphone. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    // No other host resolves, so nothing can leave the machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'
  ]
});
