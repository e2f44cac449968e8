/** Files in memory. `state` maps each path to its contents, in the encoding that wrote them. */
export function createFakeFileSystem(state = {}) {
  const listPathsUnder = directory =>
    Object.keys(state).filter(path => path.startsWith(`${directory}/`));

  function getContents(path) {
    if (!(path in state)) {
      throw new Error(`No file at ${path}`);
    }
    return state[path];
  }

  return {
    state,
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    getFileUri: path => `data:image/jpeg;base64,${state[path] ?? ''}`,
    makeDirectory: async () => {},
    listFileNames: async directory =>
      listPathsUnder(directory).map(path => path.slice(directory.length + 1)),
    fileExists: async path => path in state,
    readFile: async path => getContents(path),
    async writeFile(path, contents) {
      state[path] = contents;
    },
    async moveFile(sourcePath, destinationPath) {
      state[destinationPath] = getContents(sourcePath);
      delete state[sourcePath];
    },
    async deletePath(path) {
      [path, ...listPathsUnder(path)].forEach(
        filePath => delete state[filePath],
      );
    },
  };
}
