/** The "PDF" holds the HTML, which the preview opens for printing and tests read. */
export function createFakePdfRenderer({fileSystem}) {
  return {
    async renderPdf(html) {
      const path = `${fileSystem.cacheDirectory}/rendered.pdf`;
      await fileSystem.writeFile(path, html, 'utf8');
      return path;
    },
  };
}

/** Calls `onShare({path, mimeType, title, contents})` for each shared file. */
export function createFakeShareSheet({fileSystem, onShare}) {
  return {
    async shareFile(file) {
      onShare({
        ...file,
        contents: await fileSystem.readFile(file.path, 'utf8'),
      });
    },
  };
}
