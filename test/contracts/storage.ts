import { bytes, hex, outcome } from './support';

const zeros = length => new Uint8Array(length);

/** The same bytes in the middle of a larger buffer. */
const inset = data => Uint8Array.of(1, ...data, 1).subarray(1, -1);

const PARAMS = {
  key: zeros(32),
  nonce: zeros(12),
  associatedData: bytes('context')
};

const createRange = (data, size = data.length) => ({
  size,
  read: async (offset, length) => data.subarray(offset, offset + length)
});

const joinSlices = slices =>
  Uint8Array.from(slices.flatMap(slice => [...slice]));

async function encryptMessage(ciphers, params, slices) {
  const output = [];
  await ciphers.encrypt(params, slices, {
    write: async data => void output.push(data)
  });
  return joinSlices(output);
}

export const ciphers = {
  async 'is AES-256-GCM, on parts of larger buffers too'({ ciphers, expect }) {
    const params = {
      key: inset(PARAMS.key),
      nonce: inset(PARAMS.nonce),
      associatedData: inset(PARAMS.associatedData)
    };
    const message = await encryptMessage(ciphers, params, [
      inset(zeros(5)),
      inset(zeros(11))
    ]);
    expect(hex(message.subarray(0, 16))).toBe(
      'cea7403d4d606b6e074ec5d3baf39d18'
    );
    expect(hex(message.subarray(16))).toBe('441f129b57f41f85f1a5e7ec0b203b05');
    const slices = await ciphers.decrypt(params, createRange(inset(message)));
    expect(hex(joinSlices(slices))).toBe(hex(zeros(16)));
  },

  async 'returns null when authentication fails'({ ciphers, expect }) {
    const message = await encryptMessage(ciphers, PARAMS, [bytes('secret')]);
    const range = createRange(message);
    const results = await Promise.all([
      ciphers.decrypt({ ...PARAMS, key: zeros(32).fill(1) }, range),
      ciphers.decrypt({ ...PARAMS, key: zeros(5) }, range),
      ciphers.decrypt({ ...PARAMS, associatedData: bytes('other') }, range),
      ciphers.decrypt(PARAMS, createRange(message.slice().fill(0, 0, 6)))
    ]);
    expect(results).toEqual([null, null, null, null]);
  },

  async 'returns null for a truncated message'({ ciphers, expect }) {
    const message = await encryptMessage(ciphers, PARAMS, [bytes('secret')]);
    for (let length = 0; length < message.length; length++) {
      const range = createRange(message.subarray(0, length));
      expect(await ciphers.decrypt(PARAMS, range)).toBe(null);
    }
  },

  async 'returns null when reads end before the stated size'({
    ciphers,
    expect
  }) {
    const message = await encryptMessage(ciphers, PARAMS, [bytes('secret')]);
    for (let length = 0; length < message.length; length++) {
      const range = createRange(message.subarray(0, length), message.length);
      expect(await ciphers.decrypt(PARAMS, range)).toBe(null);
    }
  },

  async 'rejects when a read of the message fails'({ ciphers, expect }) {
    const range = { size: 32, read: () => Promise.reject(new Error('EIO')) };
    expect(await outcome(ciphers.decrypt(PARAMS, range))).toBe('rejected');
  },

  async 'derives keys with PBKDF2-SHA256'({ ciphers, expect }) {
    const key = await ciphers.deriveKey(
      inset(bytes('password')),
      inset(bytes('salt')),
      4096
    );
    expect(hex(key)).toBe(
      'c5e478d59288c841aa530db6845c4c8d962893a001ce4e11a4963873aa98134a'
    );
  },

  async 'draws fresh bytes and ids'({ ciphers, expect }) {
    const draws = [1, 2, 3].map(() => hex(ciphers.randomBytes(12)));
    expect([new Set(draws).size, draws[0].length]).toEqual([3, 24]);
    expect(ciphers.randomId()).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/
    );
  },

  async 'decodes exactly the bytes that it is given'({ ciphers, expect }) {
    expect(ciphers.decodeText(inset(bytes('año 未来 🎂')))).toBe('año 未来 🎂');
    expect(ciphers.decodeText(inset([]))).toBe('');
  }
};

export const keystore = {
  async 'keeps each key under its id'({ keystore, ciphers, expect }) {
    const ids = [ciphers.randomId(), ciphers.randomId()];
    const keys = [ciphers.randomBytes(32), inset(ciphers.randomBytes(32))];
    expect(await keystore.read(ids[0])).toBe(null);
    await keystore.write(ids[0], keys[0]);
    await keystore.write(ids[1], keys[1]);
    const stored = await Promise.all(ids.map(id => keystore.read(id)));
    expect(stored.map(hex)).toEqual(keys.map(hex));
  },

  async 'does not call a key gone while it is locked'({
    keystore,
    owner,
    expect
  }) {
    await keystore.write('id', zeros(32));
    await owner.lockKeystore();
    expect(await outcome(keystore.read('id'))).toBe('rejected');
  }
};

async function openWithTable(sql) {
  const db = await sql.open('contract.db');
  await db.query('CREATE TABLE t (id INTEGER PRIMARY KEY, value)');
  return db;
}

export const sql = {
  async 'keeps each kind of value over a reopening'({ sql, ciphers, expect }) {
    const blob = ciphers.randomBytes(20).subarray(4, 12);
    const values = ["it's 未来", 1_900_000_000_123, 0.5, null];
    const first = await openWithTable(sql);
    for (const value of [blob, ...values]) {
      await first.query('INSERT INTO t (value) VALUES (?)', [value]);
    }
    await first.close();

    const db = await sql.open('contract.db');
    const [stored, ...rest] = (await db.query('SELECT value FROM t')).flat();
    expect([hex(stored), ...rest]).toEqual([hex(blob), ...values]);
    await db.close();
  },

  async 'runs each statement once and gives all its rows'({ sql, expect }) {
    const db = await openWithTable(sql);
    expect(await db.query('BEGIN IMMEDIATE')).toEqual([]);
    await db.query('INSERT INTO t (value) VALUES (10), (20), (30)');
    await db.query('UPDATE t SET value = value + 1 RETURNING id');
    await db.query('PRAGMA user_version = 7');
    await db.query('COMMIT');
    expect(await db.query('PRAGMA user_version')).toEqual([[7]]);
    expect(await db.query('DELETE FROM t RETURNING value')).toEqual([
      [11],
      [21],
      [31]
    ]);
    expect(await db.query('SELECT * FROM t')).toEqual([]);
    await db.close();
  },

  async 'keeps columns that share a name'({ sql, expect }) {
    const db = await sql.open('contract.db');
    expect(await db.query('SELECT 1 AS id, 2 AS id')).toEqual([[1, 2]]);
    await db.close();
  },

  async 'can roll back after a failed statement'({ sql, expect }) {
    const db = await openWithTable(sql);
    const insert = () => db.query('INSERT INTO t (id) VALUES (1)');
    await db.query('BEGIN');
    await insert();
    expect(await outcome(insert())).toBe('rejected');
    await db.query('ROLLBACK');
    expect(await db.query('SELECT count(*) FROM t')).toEqual([[0]]);
    await db.close();
  }
};
