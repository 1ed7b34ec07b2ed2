// Buffer sizes determine peak memory on Hermes: see `SLICE_BYTES`.
import { fromStart, rangeOf } from '~/app/lib/bytes/ranges';
import { collect, nowhere, pipe } from '~/app/lib/bytes/streams';
import { seal, unseal } from '~/app/lib/codec/codec';
import { openPhone } from '../support/archives';
import { createPhone, photoBytes, sealCapsule } from '../support/phone';

const EXPECTED_MAX_BYTES = 512 * 1024;
const PHOTO_BYTES = 3_000_000;

/** Returns an object that tracks the largest read and write on `files`. */
function trackMaxTransferSizes(files) {
  const maxSizes = { read: 0, write: 0 };
  const { open, create } = files;
  files.open = async uri => {
    const reader = await open(uri);
    const read = (offset, length) => {
      maxSizes.read = Math.max(maxSizes.read, length);
      return reader.read(offset, length);
    };
    return { ...reader, read };
  };
  files.create = async uri => {
    const writer = await create(uri);
    const write = bytes => {
      maxSizes.write = Math.max(maxSizes.write, bytes.length);
      return writer.write(bytes);
    };
    return { ...writer, write };
  };
  return maxSizes;
}

const createEnvelope = () => ({
  ciphers: createPhone().services.ciphers,
  key: new Uint8Array(32),
  context: Buffer.from('context')
});

const sealLargePhoto = phone =>
  sealCapsule(phone.journal, {}, [
    phone.pick('photo', photoBytes(PHOTO_BYTES))
  ]);

describe('file reads and writes are at most 512 KiB', () => {
  const expectedSizes = { read: EXPECTED_MAX_BYTES, write: EXPECTED_MAX_BYTES };

  test('when attaching a photo', async () => {
    const phone = await openPhone();
    const maxSizes = trackMaxTransferSizes(phone.services.files);
    await sealLargePhoto(phone);
    expect(maxSizes).toEqual(expectedSizes);
  });

  test('when backing up', async () => {
    const phone = await openPhone();
    await sealLargePhoto(phone);
    const maxSizes = trackMaxTransferSizes(phone.services.files);
    await phone.backUp();
    expect(maxSizes).toEqual(expectedSizes);
  });

  test('when restoring', async () => {
    const phone = await openPhone();
    await sealLargePhoto(phone);
    const backup = await phone.backUp();
    const maxSizes = trackMaxTransferSizes(phone.services.files);
    await phone.restore(backup);
    expect(maxSizes).toEqual(expectedSizes);
  });
});

test('the codec concatenates small writes before it encrypts them', async () => {
  const envelope = createEnvelope();
  const writeSizes = [];
  const output = { write: async bytes => void writeSizes.push(bytes.length) };

  await seal(envelope, output, async plaintext => {
    for (let index = 0; index < 600; index++) {
      await plaintext.write(new Uint8Array(1000));
    }
  });

  // The IV, two slices of ciphertext, and the tag.
  expect(writeSizes).toEqual([12, 524_000, 76_000, 16]);
});

test('the codec evicts its cached chunk at the end of the input', async () => {
  const envelope = createEnvelope();
  const ciphertext = await collect(output =>
    seal(envelope, output, sink => sink.write(new Uint8Array(1000)))
  );
  const plaintext = await unseal(envelope, rangeOf(ciphertext));
  await pipe(fromStart(plaintext), nowhere);
  const decrypt = jest.spyOn(envelope.ciphers, 'decrypt');

  await plaintext.read(0, 1);

  expect(decrypt).toHaveBeenCalledTimes(1);
});
