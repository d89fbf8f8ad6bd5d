import {TextDecoder} from '@exodus/bytes/encoding.js';

export const HP_ROMAN8 = 'hp-roman8';

/** Bytes 0xA1 to 0xFE of HP Roman-8, a printer character set that TextDecoder does not define. */
const ROMAN8_CHARACTERS =
  'ÀÂÈÊËÎÏ´ˋˆ¨˜ÙÛ₤¯Ýý°ÇçÑñ¡¿¤£¥§ƒ¢âêôûáéóúàèòùäëöüÅîØÆåíøæÄìÖÜÉïßÔÁÃãÐðÍÌÓÒÕõŠšÚŸÿÞþ·µ¶¾—¼½ªº«■»±';
const ROMAN8_FIRST_BYTE = 0xa1;

function decodeRoman8(bytes: Uint8Array): string {
  return Array.from(bytes, byte =>
    byte < 0x80 ? String.fromCharCode(byte) : ROMAN8_CHARACTERS.charAt(byte - ROMAN8_FIRST_BYTE),
  ).join('');
}

/** Decodes printer text without NUL bytes and outer spaces. Invalid bytes become U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  const text =
    encoding === HP_ROMAN8 ? decodeRoman8(bytes) : new TextDecoder(encoding).decode(bytes);
  return text.replaceAll('\0', '').trim();
}
