import { X509Certificate } from 'node:crypto';

const SERVER_TRUST_PATTERN =
  /^CKA_TRUST_SERVER_AUTH CK_TRUST CKT_NSS_TRUSTED_DELEGATOR\b/m;

/** Returns the bytes of an attribute, or null when objectText has none. */
function readOctalAttribute(objectText, attributeName) {
  const pattern = new RegExp(`^${attributeName} MULTILINE_OCTAL(.*?)END`, 'ms');
  const octets = pattern.exec(objectText)?.[1].match(/\d{3}/g);
  return octets ? Buffer.from(octets.map(octet => parseInt(octet, 8))) : null;
}

/** A trust object refers to its certificate by issuer and serial number. */
function getCertificateKey(objectText) {
  return ['CKA_ISSUER', 'CKA_SERIAL_NUMBER']
    .map(name => readOctalAttribute(objectText, name).toString('hex'))
    .join();
}

function parseRoot(objectText) {
  const utcTime = readOctalAttribute(
    objectText,
    'CKA_NSS_SERVER_DISTRUST_AFTER',
  );
  return {
    name: /^CKA_LABEL UTF8 "(.*)"/m.exec(objectText)[1],
    distrustAfter:
      utcTime
        ?.toString()
        .replace(/^(..)(..)(..)(..)(..)(..)Z$/, '20$1-$2-$3T$4:$5:$6Z') ?? null,
    pem: new X509Certificate(
      readOctalAttribute(objectText, 'CKA_VALUE'),
    ).toString(),
  };
}

/** Returns {name, distrustAfter, pem} of each root that is trusted for servers. */
export function parseCertdata(certdataText) {
  const objectTexts = certdataText.split(/^CKA_CLASS CK_OBJECT_CLASS /m);
  const trustedKeys = new Set(
    objectTexts
      .filter(text => SERVER_TRUST_PATTERN.test(text))
      .map(getCertificateKey),
  );
  return objectTexts
    .filter(text => text.startsWith('CKO_CERTIFICATE'))
    .filter(text => trustedKeys.has(getCertificateKey(text)))
    .map(parseRoot);
}
