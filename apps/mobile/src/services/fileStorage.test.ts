// jest-expo supplies expo-file-system's own in-memory native module.
import { Directory, File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

async function readStoredBytes(path) {
  return [...(await new File(await fileStorage.findFileUri(path)).bytes())];
}

test('a missing file has no URI', async () => {
  expect(await fileStorage.findFileUri('media/missing.png')).toBeNull();
});

test('writing creates the parent directories inside the document directory', async () => {
  const uri = await fileStorage.writeFile('user/media/logo.png', BYTES);

  expect(uri).toBe(`${Paths.document.uri}user/media/logo.png`);
  expect(await readStoredBytes('user/media/logo.png')).toEqual([1, 2, 3]);
});

test('a file outside the document directory is read by its URI', async () => {
  const file = new File(Paths.cache, 'picked photo.png');
  file.write(BYTES);

  expect([...(await fileStorage.readBytes(file.uri))]).toEqual([1, 2, 3]);
});

test('reading a missing file fails', async () => {
  await expect(fileStorage.readBytes(`${Paths.cache.uri}missing.png`)).rejects.toThrow();
});

test('writing replaces an existing file', async () => {
  await fileStorage.writeFile('logo.png', BYTES);

  await fileStorage.writeFile('logo.png', new Uint8Array([9]));

  expect(await readStoredBytes('logo.png')).toEqual([9]);
});

test('concurrent writes to one path both succeed', async () => {
  await Promise.all([fileStorage.writeFile('a.png', BYTES), fileStorage.writeFile('a.png', BYTES)]);

  expect(await readStoredBytes('a.png')).toEqual([1, 2, 3]);
});

test('a failed write keeps the previous file and leaves no other', async () => {
  await fileStorage.writeFile('media/logo.png', BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStorage.writeFile('media/logo.png', new Uint8Array([9]))).rejects.toThrow(
    'No space left',
  );

  expect(await readStoredBytes('media/logo.png')).toEqual([1, 2, 3]);
  expect(new Directory(Paths.document, 'media').list()).toHaveLength(1);
});

test('an imported file outlives its source in the cache', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write(BYTES);

  await fileStorage.importFile(source.uri, 'media/photo.jpg');
  source.delete();

  expect(await readStoredBytes('media/photo.jpg')).toEqual([1, 2, 3]);
});

test.each(['user/media/logo.png', 'user'])('deleting %s removes the file', async (path) => {
  await fileStorage.writeFile('user/media/logo.png', BYTES);

  await fileStorage.deletePath(path);

  expect(await fileStorage.findFileUri('user/media/logo.png')).toBeNull();
});

test('deleting a missing path is not an error', async () => {
  await expect(fileStorage.deletePath('missing')).resolves.toBeUndefined();
});

test.each(['', '/', 'user/', '../Library', 'user/../..'])(
  'the path %p is rejected',
  async (path) => {
    await expect(fileStorage.deletePath(path)).rejects.toThrow('inside the document directory');
  },
);

test('appending a missing file to a form fails', async () => {
  await expect(fileStorage.appendFileToForm(new FormData(), 'file', 'missing.png')).rejects.toThrow(
    'missing.png',
  );
});

test('a directory lists the names of its files', async () => {
  await fileStorage.writeFile('media/logo.png', BYTES);

  expect(await fileStorage.listFileNames('media')).toEqual(['logo.png']);
});

test('a missing directory lists no file', async () => {
  expect(await fileStorage.listFileNames('media')).toEqual([]);
});

test('a directory lists the size of each file, and no subdirectory', async () => {
  await fileStorage.writeFile('media/logo.png', BYTES);
  await fileStorage.writeFile('media/nested/photo.png', BYTES);

  expect(await fileStorage.listFiles('media')).toMatchObject([{ name: 'logo.png', byteLength: 3 }]);
});
