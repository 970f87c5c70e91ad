import * as Keychain from 'react-native-keychain';

const SERVICE_PREFIX = 'org.nearwell.app.';

const getService = (key) => ({ service: `${SERVICE_PREFIX}${key}` });

export const secureStorage = {
  async clear() {
    const services = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true });

    await Promise.all(services.map((service) => Keychain.resetGenericPassword({ service })));
  },

  async getItem(key) {
    const credentials = await Keychain.getGenericPassword(getService(key));

    return credentials ? credentials.password : null;
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword(getService(key));
  },

  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      ...getService(key),
      // Readable while a call continues behind the phone's lock screen, and never part of a backup.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });

    if (!result) {
      throw new Error(`the keychain did not store key ${key}`);
    }
  },
};
