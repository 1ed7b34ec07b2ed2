// Every title and letter is read through these functions, and each `async` call
// is costly on Hermes, so wrappers return the inner promise directly.
import { type ByteSource, concat, NO_BYTES } from './streams';

/** Bytes that can be read in any order, such as an open file. */
export interface ByteRange {
  size: number;
  /** Up to `length` bytes from `offset`: maybe fewer, none at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export const rangeOf = (bytes: Uint8Array): ByteRange => ({
  size: bytes.length,
  read: (offset, length) =>
    Promise.resolve(bytes.subarray(offset, offset + length))
});

/** A part of `range`, cut short where that ends. */
export function partOf(
  range: ByteRange,
  start: number,
  length = Infinity
): ByteRange {
  const size = Math.max(0, Math.min(length, range.size - start));
  return {
    size,
    read: (offset, maxLength) =>
      offset < size
        ? range.read(start + offset, Math.min(maxLength, size - offset))
        : Promise.resolve(NO_BYTES)
  };
}

export function fromStart(range: ByteRange, start = 0): ByteSource {
  let offset = start;
  return {
    async read(length) {
      const bytes = await range.read(offset, length);
      offset += bytes.length;
      return bytes;
    }
  };
}

/** Exactly `length` bytes from `start`, unless the range ends first. */
export async function readPart(
  range: ByteRange,
  start: number,
  length: number
): Promise<Uint8Array> {
  const end = Math.min(start + length, range.size);
  const parts: Uint8Array[] = [];
  for (let offset = start; offset < end;) {
    const part = await range.read(offset, end - offset);
    if (part.length === 0) break;
    parts.push(part);
    offset += part.length;
  }
  return concat(parts);
}

/** Exactly `length` bytes, unless the source ends first. */
export function readUpTo(
  source: ByteSource,
  length: number
): Promise<Uint8Array> {
  // `readPart` reads sequentially, so `source` is always at the requested offset.
  const range: ByteRange = {
    size: length,
    read: (_offset, maxLength) => source.read(maxLength)
  };
  return readPart(range, 0, length);
}
