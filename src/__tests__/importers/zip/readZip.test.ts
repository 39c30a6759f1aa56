import { toByteArray } from 'base64-js';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { readZipDirectory } from '@/importers/zip/readZipDirectory';
import { readZipEntry, readZipEntryPrefix } from '@/importers/zip/readZipEntry';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';

/** Written by Python's zipfile with ZIP64 forced: a.txt holds "first" and b.txt "second". */
const ZIP64_ARCHIVE = toByteArray(
  'UEsDBC0AAAAAAAAAIQBX7nGS//////////8FABQAYS50eHQBABAABQAAAAAAAAAFAAAAAAAAAGZpcnN0UEsDBC0AAAAAAAAAIQBpER+2//////////8FABQAYi50eHQBABAABgAAAAAAAAAGAAAAAAAAAHNlY29uZFBLAQItAy0AAAAAAAAAIQBX7nGS//////////8FABQAAAAAAAAAAACAAQAAAABhLnR4dAEAEAAFAAAAAAAAAAUAAAAAAAAAUEsBAi0DLQAAAAAAAAAhAGkRH7b//////////wUAHAAAAAAAAAAAAIAB/////2IudHh0AQAYAAYAAAAAAAAABgAAAAAAAAA8AAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAIAAAAAAAAAAgAAAAAAAACWAAAAAAAAAHkAAAAAAAAAUEsGBwAAAAAPAQAAAAAAAAEAAABQSwUGAAAAAAIAAgCWAAAAeQAAAAAA',
);

async function openEntry(archive, name) {
  const file = createInMemoryFile('archive.zip', archive);
  return { file, entry: (await readZipDirectory(file)).get(name) };
}

describe('readZipDirectory', () => {
  it('lists entries by their UTF-8 names', async () => {
    const archive = zipSync({ 'Würfel.txt': strToU8('a'), 'photos/1.jpg': strToU8('b') });

    const directory = await readZipDirectory(createInMemoryFile('archive.zip', archive));

    expect([...directory.keys()]).toEqual(['Würfel.txt', 'photos/1.jpg']);
  });

  it.each([
    ['truncated', zipSync({ 'a.txt': strToU8('first') }).subarray(0, 50)],
    ['notZip', strToU8('plain text')],
    ['notZip', new Uint8Array()],
  ])('rejects with code %s', async (code, bytes) => {
    const file = createInMemoryFile('archive.zip', bytes);

    await expect(readZipDirectory(file)).rejects.toMatchObject({ code });
  });
});

describe('readZipEntry', () => {
  it.each([
    ['stored', zipSync({ 'b.txt': strToU8('second') }, { level: 0 })],
    ['deflated', zipSync({ 'b.txt': strToU8('second') })],
    ['ZIP64', ZIP64_ARCHIVE],
  ])('reads a %s entry', async (_kind, archive) => {
    const { file, entry } = await openEntry(archive, 'b.txt');

    expect(strFromU8(await readZipEntry(file, entry, 100))).toBe('second');
  });

  it('reads an empty entry', async () => {
    const { file, entry } = await openEntry(zipSync({ empty: new Uint8Array() }), 'empty');

    expect(await readZipEntry(file, entry, 100)).toHaveLength(0);
  });

  it.each([
    ['tooLarge', { sizeBytes: 101 }],
    ['corrupted', { crc32: 1 }],
    ['corrupted', { sizeBytes: 3 }],
    ['corrupted', { localHeaderOffset: 1 }],
    ['unsupported', { isEncrypted: true }],
    ['unsupported', { compressionMethod: 14 }],
  ])('rejects with code %s for %j', async (code, overrides) => {
    const { file, entry } = await openEntry(zipSync({ 'a.txt': strToU8('first') }), 'a.txt');

    await expect(readZipEntry(file, { ...entry, ...overrides }, 100)).rejects.toMatchObject({
      code,
    });
  });
});

describe('readZipEntryPrefix', () => {
  it('returns only the start of a large entry', async () => {
    const archive = zipSync({ 'a.txt': strToU8('G1 X1\n'.repeat(100_000)) });
    const { file, entry } = await openEntry(archive, 'a.txt');

    expect(strFromU8(await readZipEntryPrefix(file, entry, 8))).toBe('G1 X1\nG1');
  });
});
