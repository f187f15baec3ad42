import { nativeFileStorage } from '@wayfinch/mobile/src/native/nativeFileStorage';
import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with the in-memory mock that the library ships.

const { readText, writeFile, deleteFile, deleteDirectory } = nativeFileStorage;
const DIRECTORY_PATH = 'downloads/plan';
const FILE_PATH = `${DIRECTORY_PATH}/plan.json`;

function writeText(text: string): Promise<void> {
  return writeFile(FILE_PATH, new TextEncoder().encode(text));
}

function listFileNames(): string[] {
  return new Directory(Paths.document, DIRECTORY_PATH).list().map(({ name }) => name);
}

async function failNextWrite(): Promise<void> {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(writeText('second')).rejects.toThrow('ENOSPC');
}

afterEach(() => deleteDirectory('downloads'));

it('reads back a file in a new directory', async () => {
  await writeText('Belém');

  expect(await readText(FILE_PATH)).toBe('Belém');
});

it('replaces an existing file', async () => {
  await writeText('first');

  await writeText('second');

  expect(await readText(FILE_PATH)).toBe('second');
});

it('keeps the previous content after a failed write', async () => {
  await writeText('first');

  await failNextWrite();

  expect(await readText(FILE_PATH)).toBe('first');
});

it('leaves no temporary file after a failed write', async () => {
  await writeText('first');

  await failNextWrite();

  expect(listFileNames()).toEqual(['plan.json']);
});

it('rejects a write that stores only a part of the bytes', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('fi');
  });

  await expect(writeText('first')).rejects.toThrow('Wrote 2 of 5 bytes');
});

describe.each([
  { target: 'a file', deleteTarget: () => deleteFile(FILE_PATH) },
  { target: 'a directory', deleteTarget: () => deleteDirectory('downloads') },
])('deleting $target', ({ deleteTarget }) => {
  it('removes its content', async () => {
    await writeText('first');

    await deleteTarget();

    expect(await readText(FILE_PATH)).toBeNull();
  });

  it('succeeds when it does not exist', async () => {
    await expect(deleteTarget()).resolves.toBeUndefined();
  });
});

it('returns a URI in the document directory with no trailing slash', () => {
  expect(nativeFileStorage.getDirectoryUri('tiles/')).toBe('file:///mock/document/tiles');
});

it('returns the URI of a file in the document directory', async () => {
  expect(await nativeFileStorage.getFileUri('photos/a.jpg')).toBe(
    'file:///mock/document/photos/a.jpg',
  );
});

it('reports the free disk space', async () => {
  expect(await nativeFileStorage.getAvailableBytes()).toBe(Paths.availableDiskSpace);
});
