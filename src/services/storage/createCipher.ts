import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import type {SecureStorage, WebCrypto} from '../../platform/types';

const KEY_NAME = 'storage-key';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
/** Base64 length of `IV_BYTE_COUNT` bytes. */
const IV_TEXT_LENGTH = 16;

export interface Cipher {
  /** Returns the base64 initialization vector followed by the base64 ciphertext. */
  encryptText(text: string): Promise<string>;
  decryptText(encryptedText: string): Promise<string>;
}

/** AES-256-GCM under a key that is generated on first use and kept in `secureStorage`. */
export function createCipher(crypto: WebCrypto, secureStorage: SecureStorage): Cipher {
  let keyPromise: Promise<object> | null = null;

  function createRandomBytes(byteCount: number): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(byteCount);
    crypto.getRandomValues(bytes);
    return bytes;
  }

  async function loadOrCreateKey(): Promise<object> {
    let encodedKey = await secureStorage.getItem(KEY_NAME);
    if (encodedKey === null) {
      encodedKey = toBase64(createRandomBytes(KEY_BYTE_COUNT));
      await secureStorage.setItem(KEY_NAME, encodedKey);
    }
    return crypto.subtle.importKey('raw', fromBase64(encodedKey), {name: 'AES-GCM'}, false, [
      'encrypt',
      'decrypt',
    ]);
  }

  function getKey(): Promise<object> {
    keyPromise ??= loadOrCreateKey().catch(error => {
      keyPromise = null;
      throw error;
    });
    return keyPromise;
  }

  return {
    async encryptText(text) {
      const iv = createRandomBytes(IV_BYTE_COUNT);
      const ciphertext = await crypto.subtle.encrypt(
        {name: 'AES-GCM', iv},
        await getKey(),
        utf8fromString(text),
      );
      return toBase64(iv) + toBase64(new Uint8Array(ciphertext));
    },

    async decryptText(encryptedText) {
      const plaintext = await crypto.subtle.decrypt(
        {name: 'AES-GCM', iv: fromBase64(encryptedText.slice(0, IV_TEXT_LENGTH))},
        await getKey(),
        fromBase64(encryptedText.slice(IV_TEXT_LENGTH)),
      );
      return utf8toString(new Uint8Array(plaintext));
    },
  };
}
