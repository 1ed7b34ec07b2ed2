import { type ByteSource, concat, NO_BYTES } from './streams';

/**
 * The maximum size of a buffer that a file read or a cipher call allocates.
 * Hermes runs a young collection after at most 4 MiB of buffers, and those that
 * are live at that time stay allocated until a full collection. A smaller size
 * therefore lowers peak memory, at the cost of more native calls.
 */
export const SLICE_BYTES = 524_288;

/** Wraps `source` so that no read returns more than `SLICE_BYTES`. */
export const limitReadSize = (source: ByteSource): ByteSource => ({
  read: length => source.read(Math.min(length, SLICE_BYTES))
});

/** Counts the leading `parts` that fit in one slice. The minimum is 1. */
function countPartsInSlice(parts: Uint8Array[]): number {
  let byteCount = 0;
  const overflowIndex = parts.findIndex(part => {
    byteCount += part.length;
    return byteCount > SLICE_BYTES;
  });
  return overflowIndex === -1 ? parts.length : Math.max(1, overflowIndex);
}

/**
 * Yields the bytes of `parts` in order, with small parts concatenated. Removes
 * each part from the array, so that it can be garbage collected after use.
 */
export function* drainSlices(parts: Uint8Array[]): Generator<Uint8Array> {
  while (parts.length > 0) {
    yield concat(parts.splice(0, countPartsInSlice(parts)));
  }
}

/** Returns up to `length` bytes at `offset`, from the one slice that holds it. */
export function readFromSlices(
  slices: Uint8Array[],
  offset: number,
  length: number
): Uint8Array {
  let start = offset;
  for (const slice of slices) {
    if (start < slice.length) return slice.subarray(start, start + length);
    start -= slice.length;
  }
  return NO_BYTES;
}
