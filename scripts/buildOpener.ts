// Builds the opener into one HTML file, and into the JSON that the app ships.
// `npm ci` runs it. After a change to opener/ or the reader: npm run prepare.
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';
import { PALETTES } from '~/common/palette';

const root = join(__dirname, '..');

const bundle = (entry: string): string =>
  buildSync({
    entryPoints: [join(root, 'opener', entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'firefox100', 'safari16'],
    loader: { '.ttf': 'dataurl' }
  })
    .outputFiles.map(file => file.text)
    .join('');

const variables = (palette: Record<string, string>): string =>
  `:root{${Object.entries(palette)
    .map(([token, color]) => `--${token}:${color}`)
    .join(';')}}`;

const hashOf = (text: string): string =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

export function buildOpener(): string {
  // Hermes stores a string at twice the size unless all of it is ASCII, and
  // esbuild leaves the letters in regular expressions as they are.
  const script = bundle('main.ts').replace(
    /[\u0080-\uFFFF]/g,
    letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
  const style = [
    variables(PALETTES.light),
    `@media (prefers-color-scheme:dark){${variables(PALETTES.dark)}}`,
    bundle('styles/index.css')
  ].join('');

  const policy = [
    "default-src 'none'",
    `script-src ${hashOf(script)}`,
    `style-src ${hashOf(style)}`,
    'img-src blob:',
    'media-src blob:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'"
  ].join('; ');

  // Replaced through functions, which take a `$` in the text literally.
  return readFileSync(join(root, 'opener/page.html'), 'utf8')
    .replace('%POLICY%', () => policy)
    .replace('<!-- style -->', () => `<style>${style}</style>`)
    .replace('<!-- script -->', () => `<script>${script}</script>`);
}

if (require.main === module) {
  const page = buildOpener();
  for (const [name, text] of Object.entries({
    'build/opener.html': page,
    'assets/generated/opener.json': JSON.stringify(page)
  })) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), text);
  }
}
