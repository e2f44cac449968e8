import AsyncStorage from '@react-native-async-storage/async-storage';

import {createKeyValueStore} from '../../src/platform/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const keyValueStore = createKeyValueStore();

test.each(['{"currency":"EUR"}', null])(
  'getItem returns the stored value %p',
  async value => {
    AsyncStorage.getItem.mockResolvedValue(value);

    await expect(keyValueStore.getItem('settings')).resolves.toBe(value);
    expect(AsyncStorage.getItem).toHaveBeenLastCalledWith('settings');
  },
);

test('setItem writes to the default instance', async () => {
  await keyValueStore.setItem('settings', '{}');

  expect(AsyncStorage.setItem).toHaveBeenCalledWith('settings', '{}');
});

test('setItem rejects when the write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await expect(keyValueStore.setItem('settings', '{}')).rejects.toThrow(
    'disk is full',
  );
});
