import { TurboModuleRegistry } from 'react-native';

/** react-native-keychain with its own constants and mock functions. */
export function createKeychainMock() {
  const moduleSpy = jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({});
  const keychain = jest.requireActual('react-native-keychain');

  moduleSpy.mockRestore();
  return Object.fromEntries(
    Object.entries(keychain).map(([name, value]) => [name, typeof value === 'function' ? jest.fn() : value]),
  );
}
