import * as Keychain from 'react-native-keychain';

import { secureStorage } from './secure-storage';

jest.mock('react-native-keychain', () => require('../../../dev/testing/keychain-mock').createKeychainMock());

beforeEach(() => jest.resetAllMocks());

test('a value is stored for this device alone, without a prompt', async () => {
  Keychain.setGenericPassword.mockResolvedValue({});
  await secureStorage.setItem('login', 'token');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('login', 'token', {
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    service: 'org.nearwell.app.login',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a refused write rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('login', 'token')).rejects.toThrow('did not store key login');
});

test('an absent value is null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('login')).toBeNull();
});

test('an unreadable keychain rejects instead of looking empty', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('interaction not allowed'));

  await expect(secureStorage.getItem('login')).rejects.toThrow('interaction not allowed');
});

test('clear removes every entry', async () => {
  Keychain.getAllGenericPasswordServices.mockResolvedValue(['first', 'second']);
  await secureStorage.clear();

  expect(Keychain.resetGenericPassword.mock.calls).toEqual([[{ service: 'first' }], [{ service: 'second' }]]);
});
