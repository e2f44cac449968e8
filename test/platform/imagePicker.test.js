import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {createImagePicker} from '../../src/platform/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const imagePicker = createImagePicker();

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('returns the photo from the %s', async (source, launch) => {
  const uri = `file:///cache/${source}.jpg`;
  launch.mockResolvedValue({assets: [{uri, width: 4032, height: 3024}]});

  await expect(imagePicker.pickImage(source)).resolves.toEqual({
    status: 'picked',
    uri,
  });
  expect(launch).toHaveBeenCalledWith({mediaType: 'photo'});
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [
    {
      errorCode: 'others',
      errorMessage:
        'No Activity found to handle Intent { act=android.media.action.IMAGE_CAPTURE }',
    },
    'unavailable',
  ],
])('maps %j to %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  await expect(imagePicker.pickImage('camera')).resolves.toEqual({status});
});

test.each([
  {errorCode: 'others', errorMessage: 'Unsupported file type'},
  {errorCode: 'others'},
])('rejects for %j', async response => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(imagePicker.pickImage('library')).rejects.toThrow(
    'errorCode=others',
  );
});
