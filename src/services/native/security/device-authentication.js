import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';

const SERVICE = 'org.nearwell.app.unlock';
const BIOMETRY_TYPES = { Biometrics: 'generic', FaceID: 'face', TouchID: 'touch' };
// Android 11. Before it, the system prompt cannot release a keystore key with the passcode.
const FIRST_API_LEVEL_WITH_PASSCODE_PROMPT = 30;

const biometrics = new ReactNativeBiometrics();

const supportsPasscodePrompt = () =>
  Platform.OS !== 'android' || Platform.Version >= FIRST_API_LEVEL_WITH_PASSCODE_PROMPT;

function getAccessControl(method) {
  const { BIOMETRY_ANY, BIOMETRY_ANY_OR_DEVICE_PASSCODE, DEVICE_PASSCODE } = Keychain.ACCESS_CONTROL;

  if (method === 'passcode') {
    return DEVICE_PASSCODE;
  }
  return supportsPasscodePrompt() ? BIOMETRY_ANY_OR_DEVICE_PASSCODE : BIOMETRY_ANY;
}

export const deviceAuthentication = {
  /**
   * Resolves to passed, cancelled or failed. It writes a protected keychain item and reads it back, which prompts once:
   * on the read on iOS, and on the write on Android. A new item cannot have been invalidated by a passcode change.
   */
  async authenticate({ cancelLabel, method, title }) {
    const options = {
      accessControl: getAccessControl(method),
      authenticationPrompt: { cancel: cancelLabel, title },
      service: SERVICE,
    };

    try {
      await Keychain.resetGenericPassword({ service: SERVICE });
      await Keychain.setGenericPassword('unlock', 'unlock', {
        ...options,
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Without this, Android would store the item unprotected on a phone that has no passcode.
        storage: Keychain.STORAGE_TYPE.AES_GCM,
      });
      return (await Keychain.getGenericPassword(options)) ? 'passed' : 'failed';
    } catch (error) {
      return error.code === Keychain.ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'failed';
    }
  },

  /** Resolves to whether the fingerprint or face matched. On iOS the first call also asks to use Face ID. */
  checkBiometrics: ({ cancelLabel, title }) =>
    biometrics.simplePrompt({ cancelButtonText: cancelLabel, promptMessage: title }).then(
      ({ success }) => success,
      () => false,
    ),

  async getCapabilities() {
    const [{ available, biometryType }, hasPasscode] = await Promise.all([
      biometrics.isSensorAvailable(),
      Keychain.isPasscodeAuthAvailable(),
    ]);

    return {
      biometryType: available ? (BIOMETRY_TYPES[biometryType] ?? 'generic') : null,
      canPromptPasscode: hasPasscode && supportsPasscodePrompt(),
      hasPasscode,
    };
  },
};
