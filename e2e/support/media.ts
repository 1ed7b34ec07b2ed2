// Real photos and videos for `phone.pickFiles`, made on the spot.
import { truncate, writeFile } from 'node:fs/promises';
import { type Page, test } from '@playwright/test';
import { PNG } from 'pngjs';

export interface InputFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface Picture {
  width?: number;
  height?: number;
  colour?: [red: number, green: number, blue: number];
}

const PICTURE = { width: 320, height: 240, colour: [217, 119, 6] };

export function png(picture: Picture = {}): InputFile {
  const { width, height, colour } = { ...PICTURE, ...picture };
  const image = new PNG({ width, height });
  image.data.fill(Buffer.from([...colour, 255]));
  const buffer = PNG.sync.write(image);
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

export async function jpeg(
  page: Page,
  picture: Picture = {}
): Promise<InputFile> {
  const dataUrl = await page.evaluate(
    ({ colour, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = `rgb(${colour.join()})`;
      pen.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { ...PICTURE, ...picture }
  );
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** A bar that crosses a coloured ground. It takes `seconds` to record. */
export async function video(
  page: Page,
  options: Picture & { seconds?: number } = {}
): Promise<InputFile> {
  const bytes = await page.evaluate(
    async ({ colour, seconds, ...size }) => {
      const FRAME_MS = 50;
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d', { alpha: false })!;
      const recorder = new MediaRecorder(canvas.captureStream(), {
        mimeType: 'video/webm;codecs=vp8'
      });
      const recorded = new Promise<Blob>(resolve => {
        recorder.ondataavailable = ({ data }) => resolve(data);
      });
      // The encoder starts some time after the first frame.
      let startedAt = Infinity;
      recorder.onstart = () => (startedAt = performance.now());
      recorder.start();
      for (let share = 0; share < 1;) {
        share = Math.max(0, performance.now() - startedAt) / (seconds * 1000);
        pen.fillStyle = `rgb(${colour.join()})`;
        pen.fillRect(0, 0, size.width, size.height);
        pen.fillStyle = 'white';
        pen.fillRect(0, size.height - 12, share * size.width, 12);
        await new Promise(resolve => setTimeout(resolve, FRAME_MS));
      }
      recorder.stop();
      return [...new Uint8Array(await (await recorded).arrayBuffer())];
    },
    { ...PICTURE, seconds: 2, ...options }
  );
  const buffer = Buffer.from(bytes);
  return { name: 'video.webm', mimeType: 'video/webm', buffer };
}

/** The path of a file of zeros that takes no disk, for trying size limits. */
export async function sparseFile(name: string, bytes: number) {
  const path = test.info().outputPath(name);
  await writeFile(path, '');
  await truncate(path, bytes);
  return path;
}
