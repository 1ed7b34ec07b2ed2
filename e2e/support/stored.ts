import { expect, type Page } from '@playwright/test';

async function readInPage() {
  const found: { path: string; dataUrl: string }[] = [];
  const add = (path: string, blob: Blob) =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () =>
        resolve(found.push({ path, dataUrl: String(reader.result) }));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  const walk = async (folder: FileSystemDirectoryHandle, path: string) => {
    for await (const [name, entry] of folder.entries()) {
      if (entry.kind === 'directory') await walk(entry, `${path}/${name}`);
      else await add(`${path}/${name}`, await entry.getFile());
    }
  };
  await walk(await navigator.storage.getDirectory(), '');
  await add('localStorage', new Blob([JSON.stringify(localStorage)]));
  await add('sessionStorage', new Blob([JSON.stringify(sessionStorage)]));
  return found;
}

export async function readStored(page: Page) {
  let found: Awaited<ReturnType<typeof readInPage>> = [];
  // A file that the app changes meanwhile fails the read.
  await expect(async () => {
    found = await page.evaluate(readInPage);
  }).toPass({ timeout: 60_000 });
  return found.map(({ path, dataUrl }) => ({
    path,
    bytes: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64')
  }));
}
