// The dev entry as a site on loopback, for whatever drives it in Chromium.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

export interface DevSite {
  url: string;
  close(): void;
}

const ROOT = join(__dirname, '..');
const FOLDER = join(ROOT, 'dev', 'build');

/**
 * Exports the dev entry and serves it on AMBERPOST_PORT, or on any free port.
 * With AMBERPOST_URL set it gives that running server instead.
 */
export async function openDevSite(): Promise<DevSite> {
  const { AMBERPOST_URL, AMBERPOST_PORT = 0 } = process.env;
  if (AMBERPOST_URL) return { url: AMBERPOST_URL, close: () => {} };

  execFileSync(
    process.execPath,
    ['scripts/expo.js', 'export', '-p', 'web', '--output-dir', FOLDER, 'dev'],
    { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] }
  );
  const server = createServer(sirv(FOLDER, { etag: true }));
  await once(server.listen(Number(AMBERPOST_PORT), '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections()
  };
}
