import type { Step } from '../job';

export interface ByteSource {
  /** At most `length` bytes, possibly fewer. None means the end. */
  read(length: number): Promise<Uint8Array>;
}

export interface ByteSink {
  /** The sink may keep `bytes`, so the caller must not change them. */
  write(bytes: Uint8Array): Promise<void>;
}

/** The plaintext size of one authenticated chunk of the codec. */
export const CHUNK_BYTES = 1_048_576;

export const NO_BYTES: Uint8Array = new Uint8Array(0);

export const nowhere: ByteSink = { write: async () => {} };

const encoder = new TextEncoder();

export const utf8 = (text: string): Uint8Array => encoder.encode(text);

/** For short signatures: it compares in JavaScript. */
export const startsWith = (bytes: Uint8Array, prefix: Uint8Array): boolean =>
  prefix.every((byte, index) => bytes[index] === byte);

export function concat(parts: Uint8Array[]): Uint8Array {
  if (parts.length < 2) return parts[0] ?? NO_BYTES;
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const whole = new Uint8Array(length);
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** Copies `source` to `sink` and returns the byte count. */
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
