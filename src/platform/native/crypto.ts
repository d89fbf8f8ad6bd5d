import QuickCrypto from 'react-native-quick-crypto';
import type {WebCrypto} from '../types';

/** AES-GCM runs in OpenSSL, because a JavaScript implementation would block the interface. */
export const nativeCrypto: WebCrypto = {
  getRandomValues: QuickCrypto.getRandomValues,
  subtle: QuickCrypto.subtle,
};
