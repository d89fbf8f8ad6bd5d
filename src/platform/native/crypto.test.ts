import {nativeCrypto} from './crypto';

// The library implements Node's crypto module in native code.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

it("encrypts and decrypts through the library's Web Crypto API", async () => {
  const keyBytes = new Uint8Array(32);
  nativeCrypto.getRandomValues(keyBytes);
  const {subtle} = nativeCrypto;
  const parameters = {name: 'AES-GCM', iv: new Uint8Array(12)};
  const key = await subtle.importKey('raw', keyBytes, parameters, false, ['encrypt', 'decrypt']);

  const ciphertext = await subtle.encrypt(parameters, key, Uint8Array.of(1, 2, 3));
  const plaintext = await subtle.decrypt(parameters, key, new Uint8Array(ciphertext));

  expect([...new Uint8Array(plaintext)]).toEqual([1, 2, 3]);
});
