const FILE_SCHEME = 'file://';

export function convertPathToFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertFileUriToPath(uri) {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}
