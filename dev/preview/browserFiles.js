// The browser's stand-ins for the photo picker, the resizer and the share sheet.

export function chooseImage() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () =>
      resolve(URL.createObjectURL(input.files[0])),
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function encodeJpeg(uri, {maxDimension, quality}) {
  const image = Object.assign(new Image(), {src: uri});
  await image.decode();
  const scale = Math.min(
    1,
    maxDimension / Math.max(image.naturalWidth, image.naturalHeight),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.naturalWidth * scale);
  canvas.height = Math.round(image.naturalHeight * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality / 100).split(',')[1];
}

/** Downloads a CSV, and opens a batch sheet in a tab for printing. */
export function shareInBrowser({mimeType, title, contents}) {
  const isCsv = mimeType === 'text/csv';
  const href = URL.createObjectURL(
    new Blob([contents], {type: isCsv ? mimeType : 'text/html'}),
  );
  Object.assign(
    document.createElement('a'),
    {href},
    isCsv ? {download: title} : {target: '_blank'},
  ).click();
}
