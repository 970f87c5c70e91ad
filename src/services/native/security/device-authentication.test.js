import { NativeModules, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import { deviceAuthentication } from './device-authentication';

jest.mock('react-native-keychain', () => require('../../../../dev/testing/keychain-mock').createKeychainMock());
jest.mock('react-native-biometrics', () => {
  require('react-native').NativeModules.ReactNativeBiometrics = {
    isSensorAvailable: jest.fn(),
    simplePrompt: jest.fn(),
  };
  return jest.requireActual('react-native-biometrics');
});

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;

const authenticate = (method) => deviceAuthentication.authenticate({ method, title: 'Unlock Nearwell' });

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.resetAllMocks();
  Keychain.getGenericPassword.mockResolvedValue({ password: 'unlock' });
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
});

test.each([
  ['ios', '18.0', 'biometrics', 'BiometryAnyOrDevicePasscode'],
  ['ios', '18.0', 'passcode', 'DevicePasscode'],
  ['android', 30, 'biometrics', 'BiometryAnyOrDevicePasscode'],
  ['android', 29, 'biometrics', 'BiometryAny'],
])('on %s %s the %s method passes through an item protected by %s', async (name, version, method, accessControl) => {
  setPlatform(name, version);

  expect(await authenticate(method)).toBe('passed');
  expect(Keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    accessControl,
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    storage: 'KeystoreAESGCM',
  });
});

test.each([
  ['getGenericPassword', 'E_AUTH_CANCELED', 'cancelled'],
  ['setGenericPassword', 'E_AUTH_CANCELED', 'cancelled'],
  ['getGenericPassword', 'E_BIOMETRIC_LOCKOUT', 'failed'],
  ['setGenericPassword', 'E_PASSCODE_NOT_SET', 'failed'],
])('%s rejecting with %s is %s', async (functionName, code, expectedResult) => {
  Keychain[functionName].mockRejectedValue({ code });

  expect(await authenticate('biometrics')).toBe(expectedResult);
});

test('a missing item is a failure', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await authenticate('passcode')).toBe('failed');
});

test.each([
  ['ios', '18.0', { available: true, biometryType: 'FaceID' }, { biometryType: 'face', canPromptPasscode: true }],
  ['ios', '18.0', { available: false }, { biometryType: null, canPromptPasscode: true }],
  [
    'android',
    29,
    { available: true, biometryType: 'Biometrics' },
    { biometryType: 'generic', canPromptPasscode: false },
  ],
])('%s %s with sensor %o has capabilities %o', async (name, version, sensor, expectedCapabilities) => {
  setPlatform(name, version);
  isSensorAvailable.mockResolvedValue(sensor);

  expect(await deviceAuthentication.getCapabilities()).toMatchObject(expectedCapabilities);
});

test.each([
  ['a match', async () => ({ success: true }), true],
  ['a cancellation', async () => ({ success: false }), false],
  ['a lockout', () => Promise.reject(new Error('too many attempts')), false],
])('the biometric check reports %s', async (_name, answerPrompt, isMatch) => {
  simplePrompt.mockImplementation(answerPrompt);

  expect(await deviceAuthentication.checkBiometrics({ title: 'Confirm it is you' })).toBe(isMatch);
});
