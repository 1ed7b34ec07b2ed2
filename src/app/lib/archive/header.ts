// The readable start of an .amberpost file, and the key that it leads to.
import { type ByteRange, readPart } from '../bytes/ranges';
import { concat, startsWith, utf8 } from '../bytes/streams';
import type { Envelope } from '../codec/codec';
import { Failure } from '../failure';
import { enforce } from '../input';
import type { Ciphers } from '../services/ciphers';
import { normalizePassphrase, passphraseRule } from './passphrase';

export const ARCHIVE_EXTENSION = 'amberpost';
export const FORMAT_VERSION = 1;

/** The archive inside an export's ZIP. */
export const PAYLOAD_NAME = `payload.${ARCHIVE_EXTENSION}`;

const MAGIC = utf8('AMBERPOST');
const SALT_BYTES = 16;
const HEADER_BYTES = MAGIC.length + 1 + SALT_BYTES;
const ITERATIONS = 310_000;

/** Refuses a file that no passphrase could open. */
export async function readHeader(payload: ByteRange): Promise<Uint8Array> {
  const header = await readPart(payload, 0, HEADER_BYTES);
  if (header.length === 0) throw new Failure('fileEmpty');
  if (!startsWith(header, MAGIC)) throw new Failure('archiveForeign');
  const version = header[MAGIC.length] ?? 0;
  if (version > FORMAT_VERSION) throw new Failure('archiveNewer');
  if (version < 1 || header.length < HEADER_BYTES) {
    throw new Failure('passphraseOrDamage');
  }
  return header;
}

/** Slow by design: derive it once for each file. */
export async function deriveArchiveKey(
  ciphers: Ciphers,
  header: Uint8Array,
  passphrase: string
): Promise<Uint8Array> {
  const secret = utf8(normalizePassphrase(passphrase));
  if (secret.length === 0) throw new Failure('passphraseOrDamage');
  return ciphers.deriveKey(secret, header.subarray(-SALT_BYTES), ITERATIONS);
}

/** The envelope of a new file. Its context is the file's header. */
export async function newArchiveEnvelope(
  ciphers: Ciphers,
  passphrase: string
): Promise<Envelope> {
  enforce(passphraseRule, passphrase);
  const context = concat([
    MAGIC,
    Uint8Array.of(FORMAT_VERSION),
    ciphers.randomBytes(SALT_BYTES)
  ]);
  const key = await deriveArchiveKey(ciphers, context, passphrase);
  return { ciphers, key, context };
}
