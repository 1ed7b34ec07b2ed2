import { type Photograph, sceneSvg } from '../samples/scenes';
import { bytesOf } from './files';

export function toJpeg(
  picture: CanvasImageSource,
  width: number,
  height: number
): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height
  });
  canvas
    .getContext('2d', { willReadFrequently: true })
    ?.drawImage(picture, 0, 0);
  // `toBlob` waits for the page to be idle, which can take seconds.
  return blobOf(canvas.toDataURL('image/jpeg'));
}

export const blobOf = async (dataUri: string): Promise<Blob> =>
  (await fetch(dataUri)).blob();

export const photograph: Photograph = async scene => {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(sceneSvg(scene))}`;
  await image.decode();
  return bytesOf(await toJpeg(image, image.width, image.height));
};
