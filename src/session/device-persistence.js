import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';

const INSTALL_MARKER_KEY = 'installed';
const ENCRYPTION_KEY_NAME = 'encryption-key';
const LOGIN_KEY = 'login';
const KEY_LENGTH = 32;

/** A stored value failed authentication: it is corrupt or was written with another key. */
export class DecryptionError extends Error {}

/**
 * A phone's storage: the login and a per-install key in `secureStorage` (the keychain), and everything else in
 * `keyValueStorage`, encrypted with that key. A failed read rejects; it is never treated as an absent value.
 */
export function createDevicePersistence({ keyValueStorage, secureStorage }) {
  let encryptionKey;

  // The storage key is authenticated with the value, so one user's queue cannot be read as another's.
  const createCipher = (key) => managedNonce(gcm)(encryptionKey, new Uint8Array(Buffer.from(key)));

  function decrypt(key, ciphertext) {
    try {
      return Buffer.from(createCipher(key).decrypt(new Uint8Array(Buffer.from(ciphertext, 'base64')))).toString();
    } catch {
      throw new DecryptionError(`the value of storage key ${key} cannot be decrypted`);
    }
  }

  async function open() {
    // The iOS keychain outlives an uninstall.
    if (!(await keyValueStorage.getItem(INSTALL_MARKER_KEY))) {
      await secureStorage.clear();
      await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
    }

    let encodedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);

    if (!encodedKey) {
      encodedKey = Buffer.from(randomBytes(KEY_LENGTH)).toString('base64');
      await secureStorage.setItem(ENCRYPTION_KEY_NAME, encodedKey);
    }
    encryptionKey = new Uint8Array(Buffer.from(encodedKey, 'base64'));
  }

  const storage = {
    /** Moves an undecryptable value to another key, so that it is not overwritten. */
    async archiveItem(key) {
      await keyValueStorage.setItem(`${key}:unreadable:${Date.now()}`, await keyValueStorage.getItem(key));
    },
    async getItem(key) {
      const ciphertext = await keyValueStorage.getItem(key);

      return ciphertext == null ? null : decrypt(key, ciphertext);
    },
    removeItem: (key) => keyValueStorage.removeItem(key),
    async setItem(key, text) {
      const ciphertext = createCipher(key).encrypt(new Uint8Array(Buffer.from(text)));

      await keyValueStorage.setItem(key, Buffer.from(ciphertext).toString('base64'));
    },
  };

  return {
    clearLogin: () => secureStorage.removeItem(LOGIN_KEY),
    loadLogin: async () => JSON.parse(await secureStorage.getItem(LOGIN_KEY)),
    open,
    saveLogin: (login) => secureStorage.setItem(LOGIN_KEY, JSON.stringify(login)),
    storage,
    usesSessionCookie: false,
  };
}
