// Photos that show whether they were turned or stretched, and ways to read them.
import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { InputFile } from './media';

const COLOURS = {
  red: [230, 20, 20],
  blue: [20, 20, 230],
  lime: [20, 230, 20],
  magenta: [230, 20, 230],
  cyan: [20, 230, 230]
};

type Colour = keyof typeof COLOURS;

/** Sits in the EXIF block of every `target`. */
export const PLACE = '40.6892 N 74.0445 W';

/** Degrees by which the stored pixels are turned, by EXIF orientation. */
const STORED_TURN = { 1: 0, 3: 180, 6: -90, 8: 90 };

function exifBlock(orientation: number) {
  const body = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*'),
    Buffer.of(0, 0, 0, 8, 0, 1),
    Buffer.of(0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0),
    Buffer.alloc(4),
    Buffer.from(PLACE)
  ]);
  return Buffer.concat([Buffer.of(0xff, 0xe1, 0, body.length + 2), body]);
}

/** Once upright: a round dot on a plain ground, under a top quarter of cyan. */
export async function target(
  page: Page,
  photo: {
    width: number;
    height: number;
    ground: Colour;
    dot: Colour;
    orientation?: keyof typeof STORED_TURN;
  }
): Promise<InputFile> {
  const { orientation = 1 } = photo;
  const dataUrl = await page.evaluate(
    ({ width, height, ground, dot, degrees }) => {
      const canvas = document.createElement('canvas');
      [canvas.width, canvas.height] =
        degrees % 180 ? [height, width] : [width, height];
      const pen = canvas.getContext('2d')!;
      pen.translate(canvas.width / 2, canvas.height / 2);
      pen.rotate((degrees * Math.PI) / 180);
      pen.fillStyle = `rgb(${ground.join()})`;
      pen.fillRect(-width / 2, -height / 2, width, height);
      pen.fillStyle = 'rgb(20,230,230)';
      pen.fillRect(-width / 2, -height / 2, width, height / 4);
      pen.fillStyle = `rgb(${dot.join()})`;
      pen.arc(0, 0, Math.min(width, height) / 8, 0, 2 * Math.PI);
      pen.fill();
      return canvas.toDataURL('image/jpeg');
    },
    {
      ...photo,
      ground: COLOURS[photo.ground],
      dot: COLOURS[photo.dot],
      degrees: STORED_TURN[orientation]
    }
  );
  const plain = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const parts = [
    plain.subarray(0, 2),
    exifBlock(orientation),
    plain.subarray(2)
  ];
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat(parts)
  };
}

function read(png: Buffer) {
  const { width, height, data } = PNG.sync.read(png);
  const is = (colour: Colour, x: number, y: number) =>
    COLOURS[colour].every(
      (value, channel) =>
        Math.abs(data[(y * width + x) * 4 + channel]! - value) < 30
    );
  return {
    width,
    height,
    /** The colour at shares of the width and height, if it is a known one. */
    at: (x: number, y: number) =>
      (Object.keys(COLOURS) as Colour[]).find(colour =>
        is(colour, Math.round(x * width), Math.round(y * height))
      ),
    /** The box around every pixel of a colour. */
    find(colour: Colour) {
      let [left, top, right, bottom] = [width, height, -1, -1];
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          if (!is(colour, x, y)) continue;
          [left, right] = [Math.min(left, x), Math.max(right, x)];
          [top, bottom] = [Math.min(top, y), y];
        }
      }
      if (right < 0) throw new Error(`The picture has no ${colour}`);
      return {
        left,
        top,
        right,
        bottom,
        width: right - left,
        height: bottom - top
      };
    }
  };
}

export const pixelsOf = async (locator: Locator) =>
  read(await locator.screenshot());

export async function decodeJpeg(page: Page, jpeg: Buffer) {
  const dataUrl = await page.evaluate(async base64 => {
    const bytes = Uint8Array.from(atob(base64), char => char.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const canvas = document.createElement('canvas');
    [canvas.width, canvas.height] = [bitmap.width, bitmap.height];
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0);
    return canvas.toDataURL();
  }, jpeg.toString('base64'));
  return read(Buffer.from(dataUrl.split(',')[1]!, 'base64'));
}
