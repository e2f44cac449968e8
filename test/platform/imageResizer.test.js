import ImageResizer from '@bam.tech/react-native-image-resizer';

import {createImageResizer} from '../../src/platform/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const SOURCE_URI = 'file:///cache/picked%20photo.jpg';
const fileSystem = {deletePath: jest.fn()};

function resizeSource() {
  return createImageResizer({fileSystem}).resizeImage(SOURCE_URI, {
    maxDimension: 1600,
    quality: 80,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/resized.JPEG',
    uri: 'file:///cache/resized.JPEG',
  });
});

test('requests a JPEG that is never enlarged and has no metadata', async () => {
  await resizeSource();

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    SOURCE_URI,
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('returns a path without a scheme', async () => {
  await expect(resizeSource()).resolves.toBe('/cache/resized.JPEG');
});

test('deletes the source after resizing', async () => {
  await resizeSource();

  expect(fileSystem.deletePath).toHaveBeenCalledWith('/cache/picked photo.jpg');
});

test('deletes the source and rejects when resizing fails', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(
    new Error('Unable to load source image from path'),
  );

  await expect(resizeSource()).rejects.toThrow('Unable to load source image');
  expect(fileSystem.deletePath).toHaveBeenCalledWith('/cache/picked photo.jpg');
});
