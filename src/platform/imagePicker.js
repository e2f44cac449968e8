import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

const LAUNCH_FUNCTIONS = {camera: launchCamera, library: launchImageLibrary};
const ERROR_STATUSES = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
};
// Android reports a missing camera or gallery app only through this message.
const MISSING_APP_MESSAGE = 'No Activity found to handle Intent';

async function pickImage(source) {
  const {assets, didCancel, errorCode, errorMessage} = await LAUNCH_FUNCTIONS[
    source
  ]({mediaType: 'photo'});

  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode in ERROR_STATUSES) {
    return {status: ERROR_STATUSES[errorCode]};
  }
  if (errorMessage?.startsWith(MISSING_APP_MESSAGE)) {
    return {status: 'unavailable'};
  }
  if (errorCode) {
    throw new Error(
      `pickImage failed: source=${source}, errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  return {status: 'picked', uri: assets[0].uri};
}

export function createImagePicker() {
  return {pickImage};
}
