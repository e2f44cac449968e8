/**
 * `chooseImage()` resolves with a URI, or null if cancelled. `state.cameraStatus`
 * is available, denied or unavailable.
 */
export function createFakeImagePicker({chooseImage, state = {}}) {
  return {
    state,
    async pickImage(source) {
      const {cameraStatus = 'available'} = state;
      if (source === 'camera' && cameraStatus !== 'available') {
        return {status: cameraStatus};
      }
      const uri = await chooseImage();
      return uri === null ? {status: 'cancelled'} : {status: 'picked', uri};
    },
  };
}

/** `encodeJpeg(uri, options)` resolves with the resized image in base64. */
export function createFakeImageResizer({fileSystem, encodeJpeg}) {
  return {
    async resizeImage(uri, options) {
      const path = `${fileSystem.cacheDirectory}/resized.jpg`;
      await fileSystem.writeFile(
        path,
        await encodeJpeg(uri, options),
        'base64',
      );
      return path;
    },
  };
}
