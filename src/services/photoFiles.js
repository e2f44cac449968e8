const PHOTO_DIRECTORY = 'photos';

/** File access by `photoUri`, a path relative to the documents directory. */
export function createPhotoFiles(fileSystem) {
  const getPath = photoUri => `${fileSystem.documentsDirectory}/${photoUri}`;

  async function importFile(sourcePath, photoUri) {
    await fileSystem.makeDirectory(getPath(PHOTO_DIRECTORY));
    await fileSystem.moveFile(sourcePath, getPath(photoUri));
  }

  /** Writes through a temporary file, so that an interruption leaves no partial photo. */
  async function writeBase64(photoUri, base64) {
    const temporaryPath = `${fileSystem.cacheDirectory}/download.jpg`;
    await fileSystem.writeFile(temporaryPath, base64, 'base64');
    await importFile(temporaryPath, photoUri);
  }

  async function listPhotoUris() {
    const fileNames = await fileSystem.listFileNames(getPath(PHOTO_DIRECTORY));
    return fileNames.map(fileName => `${PHOTO_DIRECTORY}/${fileName}`);
  }

  return {
    importFile,
    writeBase64,
    listPhotoUris,
    createPhotoUri: id => `${PHOTO_DIRECTORY}/${id}.jpg`,
    getImageUri: photoUri => fileSystem.getFileUri(getPath(photoUri)),
    hasFile: photoUri => fileSystem.fileExists(getPath(photoUri)),
    readBase64: photoUri => fileSystem.readFile(getPath(photoUri), 'base64'),
    deleteFile: photoUri => fileSystem.deletePath(getPath(photoUri)),
    deleteAllFiles: () => fileSystem.deletePath(getPath(PHOTO_DIRECTORY)),
  };
}
