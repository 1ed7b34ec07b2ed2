import { type ByteSource, NO_BYTES, readUpTo } from './streams';

/** Bytes that can be read in any order, such as an open file. */
export interface ByteRange {
  size: number;
  /** Up to `length` bytes from `offset`: maybe fewer, none at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export const rangeOf = (bytes: Uint8Array): ByteRange => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length)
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
    read: async (offset, wanted) =>
      offset < size
        ? range.read(start + offset, Math.min(wanted, size - offset))
        : NO_BYTES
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
export const readPart = (
  range: ByteRange,
  start: number,
  length: number
): Promise<Uint8Array> =>
  readUpTo(fromStart(range, start), Math.min(length, range.size - start));
