import * as library from '@dr.pogodin/react-native-fs';

import {createFileSystem} from '../../src/platform/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const fileSystem = createFileSystem();
let existingPaths;

beforeEach(() => {
  jest.resetAllMocks();
  existingPaths = new Set(['/documents/photos', '/documents/photos/a.jpg']);
  library.exists.mockImplementation(async path => existingPaths.has(path));
  library.unlink.mockImplementation(async path => {
    if (!existingPaths.delete(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  });
});

test('exposes the documents and cache directories', () => {
  expect(fileSystem).toMatchObject({
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
  });
});

test('getFileUri percent-encodes each path segment', () => {
  expect(fileSystem.getFileUri('/cache/Fig #2 é.csv')).toBe(
    'file:///cache/Fig%20%232%20%C3%A9.csv',
  );
});

test('makeDirectory creates the path', async () => {
  await fileSystem.makeDirectory('/cache/exports');

  expect(library.mkdir).toHaveBeenCalledWith('/cache/exports');
});

test('listFileNames returns the names in a directory', async () => {
  library.readdir.mockResolvedValue(['a.jpg']);

  await expect(fileSystem.listFileNames('/documents/photos')).resolves.toEqual([
    'a.jpg',
  ]);
});

test('listFileNames returns no names for a missing directory', async () => {
  library.readdir.mockRejectedValue(new Error('Folder does not exist'));

  await expect(fileSystem.listFileNames('/cache/exports')).resolves.toEqual([]);
});

test.each([
  ['/documents/photos/a.jpg', true],
  ['/documents/photos/b.jpg', false],
])('fileExists(%s) is %s', async (path, expected) => {
  await expect(fileSystem.fileExists(path)).resolves.toBe(expected);
});

test('readFile passes the encoding', async () => {
  library.readFile.mockResolvedValue('/9j/');

  await expect(fileSystem.readFile('/a.jpg', 'base64')).resolves.toBe('/9j/');
  expect(library.readFile).toHaveBeenCalledWith('/a.jpg', 'base64');
});

test('writeFile passes the contents and the encoding', async () => {
  await fileSystem.writeFile('/a.csv', '\uFEFFName', 'utf8');

  expect(library.writeFile).toHaveBeenCalledWith(
    '/a.csv',
    '\uFEFFName',
    'utf8',
  );
});

test('moveFile replaces a destination that iOS would refuse', async () => {
  library.moveFile.mockImplementation(async (_sourcePath, destinationPath) => {
    if (existingPaths.has(destinationPath)) {
      throw new Error('An item with the same name already exists.');
    }
  });

  await fileSystem.moveFile('/cache/b.jpg', '/documents/photos/a.jpg');

  expect(library.moveFile).toHaveBeenCalledWith(
    '/cache/b.jpg',
    '/documents/photos/a.jpg',
  );
});

test('deletePath deletes an existing path', async () => {
  await fileSystem.deletePath('/documents/photos');

  expect(existingPaths.has('/documents/photos')).toBe(false);
});

test('deletePath succeeds for a missing path', async () => {
  await expect(fileSystem.deletePath('/missing')).resolves.toBeUndefined();
});

test('deletePath rejects when the deletion fails', async () => {
  library.unlink.mockRejectedValue(new Error('EACCES'));

  await expect(fileSystem.deletePath('/documents/photos')).rejects.toThrow(
    'EACCES',
  );
});
