import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {convertPathToFileUri} from './fileUri';

async function deletePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function createFileSystem() {
  return {
    documentsDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    getFileUri: convertPathToFileUri,
    makeDirectory: path => mkdir(path),
    async listFileNames(directory) {
      return (await exists(directory)) ? readdir(directory) : [];
    },
    fileExists: exists,
    readFile,
    writeFile,
    async moveFile(sourcePath, destinationPath) {
      // iOS refuses to move a file onto an existing one.
      await deletePath(destinationPath);
      await moveFile(sourcePath, destinationPath);
    },
    deletePath,
  };
}
