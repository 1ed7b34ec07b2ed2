import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from './expo';

const FOLDER = join(ROOT, 'build', 'release');
const HERMES_MAGIC = 'c61fbc03c103191f';

/** An allow-list, so that a new folder of stand-ins is caught too. */
const SHIPPED =
  /^(\0|__prelude__$|\/(src\/|assets\/|node_modules\/|index\.ts$|global\.css))/;
const REQUIRED = ['/index.ts', '/src/App.tsx', '/src/device/services.ts'];

/** Exports both phones' bundles and says what is wrong with them. */
export function bundleFaults(): string[] {
  runExpo('export', '--source-maps', '--output-dir', FOLDER);
  const { fileMetadata } = JSON.parse(
    readFileSync(join(FOLDER, 'metadata.json'), 'utf8')
  );
  return ['ios', 'android'].flatMap(os => {
    const file = join(FOLDER, fileMetadata[os].bundle);
    const bytecode = readFileSync(file);
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${file}.map`, 'utf8')
    );
    const own = sources.filter(source => source.startsWith('/src/'));
    const megabytes = (bytecode.length / 1e6).toFixed(1);
    console.log(
      `${os}: ${megabytes} MB, ${sources.length} modules, ${own.length} of them from src/`
    );
    const isHermes = bytecode.toString('hex', 0, 8) === HERMES_MAGIC;
    return [
      ...(isHermes ? [] : ['is not Hermes bytecode']),
      ...sources
        .filter(source => !SHIPPED.test(source))
        .map(source => `holds ${source}`),
      ...REQUIRED.filter(source => !sources.includes(source)).map(
        source => `lacks ${source}`
      )
    ].map(fault => `The ${os} bundle ${fault}`);
  });
}
