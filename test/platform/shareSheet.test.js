import Share from 'react-native-share';

import {createShareSheet} from '../../src/platform/shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  path: '/cache/exports/Fig #2.csv',
  mimeType: 'text/csv',
  title: 'Batches',
};
const shareSheet = createShareSheet();

test('shares the file as an encoded URL with its type and title', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/exports/Fig%20%232.csv',
      type: 'text/csv',
      title: 'Batches',
    }),
  );
});

test('resolves when the sheet is dismissed', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });

  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
});
