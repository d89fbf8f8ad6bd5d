import {
  BitString,
  Integer,
  ObjectIdentifier,
  Sequence,
  Set as AsnSet,
  UTCTime,
  Utf8String,
  fromBER,
} from 'asn1js';
import {generateKeyPairSync, sign, X509Certificate} from 'node:crypto';

const ECDSA_WITH_SHA256_OID = '1.2.840.10045.4.3.2';
const COMMON_NAME_OID = '2.5.4.3';

/** Returns a PEM key and an expired, self-signed X.509 certificate, as a printer may present. */
export function createSelfSignedCertificate(): {key: string; cert: string} {
  const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const algorithm = new Sequence({value: [new ObjectIdentifier({value: ECDSA_WITH_SHA256_OID})]});
  const commonName = new Sequence({
    value: [new ObjectIdentifier({value: COMMON_NAME_OID}), new Utf8String({value: 'printer'})],
  });
  const name = new Sequence({value: [new AsnSet({value: [commonName]})]});
  const validity = new Sequence({
    value: ['2010-01-01', '2020-01-01'].map(date => new UTCTime({valueDate: new Date(date)})),
  });
  const keyInfo = fromBER(Uint8Array.from(publicKey.export({type: 'spki', format: 'der'}))).result;
  const content = new Sequence({
    value: [new Integer({value: 1}), algorithm, name, validity, name, keyInfo],
  });
  const signature = Uint8Array.from(sign('sha256', Buffer.from(content.toBER()), privateKey));
  const certificate = new Sequence({
    value: [content, algorithm, new BitString({valueHex: signature})],
  });
  return {
    key: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
    cert: new X509Certificate(Buffer.from(certificate.toBER())).toString(),
  };
}
