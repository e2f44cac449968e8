import ImageResizer from '@bam.tech/react-native-image-resizer';

import {convertFileUriToPath} from './fileUri';

const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export function createImageResizer({fileSystem}) {
  return {
    /** Deletes `uri`, the picker's temporary copy, which has location metadata. */
    async resizeImage(uri, {maxDimension, quality}) {
      try {
        const {path} = await ImageResizer.createResizedImage(
          uri,
          maxDimension,
          maxDimension,
          'JPEG',
          quality,
          ROTATION_DEGREES,
          OUTPUT_DIRECTORY,
          KEEP_METADATA,
          {mode: 'contain', onlyScaleDown: true},
        );
        return path;
      } finally {
        await fileSystem.deletePath(convertFileUriToPath(uri));
      }
    },
  };
}
