import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('stores a value for this device only, readable after the first unlock', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns a stored value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce('secret');

  expect(await secureStorage.getItem('tokens')).toBe('secret');
});

it('rejects a failed read, so that it is not taken for a sign-out', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(secureStorage.getItem('tokens')).rejects.toThrow('Keychain is locked');
});

it('removes a value', async () => {
  await secureStorage.removeItem('tokens');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('tokens', expect.anything());
});
