import type { Step } from '../job';

export interface ByteSource {
  /** At most `length` bytes, possibly fewer. None means the end. */
  read(length: number): Promise<Uint8Array>;
}

export interface ByteSink {
  /** The sink may keep `bytes`, so the caller must not change them. */
  write(bytes: Uint8Array): Promise<void>;
}

/** The codec's chunk, and so the size that moves through it without a copy. */
export const CHUNK_BYTES = 1_048_576;

export const NO_BYTES: Uint8Array = new Uint8Array(0);

export const nowhere: ByteSink = { write: async () => {} };

const encoder = new TextEncoder();

export const utf8 = (text: string): Uint8Array => encoder.encode(text);

/** For short signatures: it compares in JavaScript. */
export const startsWith = (bytes: Uint8Array, prefix: Uint8Array): boolean =>
  prefix.every((byte, index) => bytes[index] === byte);

/** `reusable` takes the result when it has just that size. */
export function concat(parts: Uint8Array[], reusable = NO_BYTES): Uint8Array {
  if (parts.length < 2) return parts[0] ?? NO_BYTES;
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const whole = reusable.length === length ? reusable : new Uint8Array(length);
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** Exactly `length` bytes, unless the source ends first. */
export async function readUpTo(
  source: ByteSource,
  length: number
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for (let missing = length; missing > 0;) {
    const part = await source.read(missing);
    if (part.length === 0) break;
    parts.push(part);
    missing -= part.length;
  }
  return concat(parts);
}

/** Moves a source to its end, one chunk at a time, and counts its bytes. */
export async function pipe(
  source: ByteSource,
  sink: ByteSink,
  step?: Step
): Promise<number> {
  for (let moved = 0; ;) {
    const bytes = await source.read(CHUNK_BYTES);
    if (bytes.length === 0) return moved;
    moved += bytes.length;
    await sink.write(bytes);
    await step?.(bytes.length);
  }
}

/** Everything that `produce` writes, in memory. For small values only. */
export async function collect(
  produce: (sink: ByteSink) => Promise<unknown>
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await produce({ write: async bytes => void parts.push(bytes) });
  return concat(parts);
}
