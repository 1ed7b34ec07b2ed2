import { bytes, outcome, readText, writeText } from './support';

export const files = {
  async 'reads back from any offset what was appended'({ files, expect }) {
    const uri = `${files.documents}/new/folder/file`;
    const writer = await files.create(uri);
    const reused = Uint8Array.of(9, 1, 2, 3, 9);
    await writer.write(reused.subarray(1, 4));
    await writer.write(reused.fill(7).subarray(0, 2));
    await writer.close();

    const reader = await files.open(uri);
    const late = await reader.read(2, 100);
    const early = await reader.read(0, 2);
    expect([reader.size, [...early], [...late]]).toEqual([
      5,
      [1, 2],
      [3, 7, 7]
    ]);
    expect((await reader.read(5, 1)).length).toBe(0);
    await reader.close();
  },

  async 'writes what the ciphers give'({ files, ciphers, expect }) {
    const writer = await files.create(`${files.cache}/random`);
    await writer.write(ciphers.randomBytes(40));
    await writer.close();
    expect(await files.size(`${files.cache}/random`)).toBe(40);
  },

  async 'never overwrites a file, or makes one by reading'({ files, expect }) {
    const uri = await writeText(files, `${files.documents}/kept`, 'first');
    expect(await outcome(files.create(uri))).toBe('rejected');
    expect(await readText(files, uri)).toBe('first');
    expect(await outcome(files.open(`${uri}2`))).toBe('rejected');
    expect(await files.size(`${uri}2`)).toBe(null);
  },

  async 'tells an empty file from a missing one'({ files, expect }) {
    const uri = await writeText(files, `${files.cache}/empty`, '');
    expect(await files.size(uri)).toBe(0);
    await files.remove(uri);
    await files.remove(uri);
    expect(await files.size(uri)).toBe(null);
  },

  async 'makes, lists and removes folders'({ files, expect }) {
    const top = `${files.documents}/top`;
    expect(await files.list(top)).toEqual([]);
    await files.makeFolder(`${top}/a/b`);
    await writeText(files, `${top}/file`, 'x');
    await files.makeFolder(top);
    expect((await files.list(top)).sort()).toEqual(['a', 'file']);
    await files.remove(top);
    expect((await files.list(files.documents)).includes('top')).toBe(false);
  },

  async 'takes names in any script'({ files, expect }) {
    const name = "Año-未来-(1)&'+;=@🎂.txt";
    const uri = await writeText(files, `${files.cache}/names/${name}`, 'hola');
    expect(await files.list(`${files.cache}/names`)).toEqual([name]);
    expect(await readText(files, uri)).toBe('hola');
    expect(await files.displayUri(uri, 'text/plain')).toBeTruthy();
    await files.remove(uri);
    expect(await files.size(uri)).toBe(null);
  },

  async 'reports free space, and fails a write past it'({
    files,
    owner,
    expect
  }) {
    await owner.leaveFree(10);
    expect(await files.freeSpace()).toBe(10);
    const writer = await files.create(`${files.documents}/large`);
    expect(await outcome(writer.write(bytes('eleven bytes')))).toBe('rejected');
    await writer.close();
  }
};
