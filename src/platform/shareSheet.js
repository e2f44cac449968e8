import Share from 'react-native-share';

import {convertPathToFileUri} from './fileUri';

async function shareFile({path, mimeType, title}) {
  await Share.open({
    url: convertPathToFileUri(path),
    type: mimeType,
    title,
    subject: title,
    failOnCancel: false,
  });
}

export function createShareSheet() {
  return {shareFile};
}
