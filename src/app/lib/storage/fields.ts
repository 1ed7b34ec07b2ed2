import { rangeOf, readPart } from '../bytes/ranges';
import { collect, utf8 } from '../bytes/streams';
import { type Envelope, seal, unseal } from '../codec/codec';
import type { Journal } from '../journal/journal';

/** Where a sealed value belongs: `table/id/field`. It opens nowhere else. */
export type Place =
  | `capsules/${string}/${'title' | 'body'}`
  | `drafts/${string}/fields`
  | `projects/${string}/title`
  | `predictions/${string}/statement`
  | `${'attachments' | 'projectPhotos'}/${string}/file`
  | `masterKey/${string}/checkValue`;

export const envelopeFor = (journal: Journal, place: Place): Envelope => ({
  ciphers: journal.services.ciphers,
  key: journal.key.bytes,
  context: utf8(place)
});

export const sealField = (
  journal: Journal,
  place: Place,
  value: string | object
): Promise<Uint8Array> =>
  collect(output =>
    seal(envelopeFor(journal, place), output, plain =>
      plain.write(utf8(JSON.stringify(value)))
    )
  );

/** Throws `damaged`. */
export async function unsealField<Value = string>(
  journal: Journal,
  place: Place,
  sealed: Uint8Array
): Promise<Value> {
  const plain = await unseal(envelopeFor(journal, place), rangeOf(sealed));
  const json = await readPart(plain, 0, plain.size);
  return JSON.parse(journal.services.ciphers.decodeText(json));
}
