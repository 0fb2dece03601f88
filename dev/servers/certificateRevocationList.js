import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@certleaf/domain';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import * as asn1js from 'asn1js';

import {
  buildDistributionPointName,
  buildExtension,
} from './certificateExtensions.js';
import {
  buildName,
  getSignatureAlgorithm,
  signBytes,
  truncateToSecond,
} from './certificates.js';

const SEQUENCE_TAG = 0x30;
const FILLER_SERIAL = Buffer.alloc(16, 0x70);

/**
 * Returns the DER of a CRL with entries, {serial, revokedAt, reason?}, after
 * fillerCount random ones of 49 bytes each. scope holds the fields of an issuing
 * distribution point, with url in place of distributionPoint.
 */
export function createCrl({
  issuer,
  entries = [],
  fillerCount = 0,
  thisUpdate = Date.now(),
  nextUpdate = thisUpdate + 7 * DAY_MS,
  scope,
  extensions = [],
}) {
  const { privateKey } = issuer.keyPair;
  const algorithm = getSignatureAlgorithm(privateKey, 'sha256');
  const header = new x509.TBSCertList({
    version: x509.Version.v2,
    signature: algorithm,
    issuer: buildName(issuer.subject),
    thisUpdate: new x509.Time(truncateToSecond(thisUpdate)),
    nextUpdate: new x509.Time(truncateToSecond(nextUpdate)),
    crlExtensions: [
      buildExtension(x509.id_ce_cRLNumber, new x509.CRLNumber(1)),
      ...(scope ? [buildScopeExtension(scope)] : []),
      ...extensions,
    ],
  });

  // The entries are spliced in as bytes; the library needs a minute for 10 MB.
  const fields = asn1js
    .fromBER(AsnConvert.serialize(header))
    .result.valueBlock.value.map(field => field.valueBeforeDecodeView);
  if (entries.length + fillerCount > 0) {
    fields.splice(
      -1,
      0,
      encodeSequence([
        buildFillerEntries(fillerCount),
        ...entries.map(encodeEntry),
      ]),
    );
  }
  const tbsCertList = encodeSequence(fields);
  const signature = new asn1js.BitString({
    valueHex: signBytes(tbsCertList, privateKey, 'sha256'),
  });
  return encodeSequence([
    tbsCertList,
    Buffer.from(AsnConvert.serialize(algorithm)),
    Buffer.from(signature.toBER()),
  ]);
}

/** A SEQUENCE differs from an OCTET STRING of its elements only in its tag. */
function encodeSequence(elements) {
  const octetString = new asn1js.OctetString({
    valueHex: Buffer.concat(elements),
  });
  return Buffer.from(octetString.toBER()).fill(SEQUENCE_TAG, 0, 1);
}

function buildScopeExtension({ url, ...fields }) {
  const scope = new x509.IssuingDistributionPoint({
    distributionPoint: url && buildDistributionPointName(url),
    ...fields,
  });
  return buildExtension(x509.id_ce_issuingDistributionPoint, scope, {
    critical: true,
  });
}

function encodeEntry({ serial, revokedAt, reason }) {
  const entry = new x509.RevokedCertificate({
    userCertificate: Uint8Array.from(Buffer.from(serial, 'hex')).buffer,
    revocationDate: new x509.Time(truncateToSecond(revokedAt)),
    crlEntryExtensions: reason && [
      buildExtension(
        x509.id_ce_cRLReasons,
        new x509.CRLReason(x509.CRLReasons[reason]),
      ),
    ],
  });
  return Buffer.from(AsnConvert.serialize(entry));
}

function buildFillerEntries(count) {
  const template = encodeEntry({
    serial: FILLER_SERIAL.toString('hex'),
    revokedAt: Date.now(),
    reason: 'superseded',
  });
  // The first byte stays, so that each serial is positive.
  const randomOffset = template.indexOf(FILLER_SERIAL) + 1;
  const entryBytes = Buffer.alloc(count * template.length, template);
  const randomLength = FILLER_SERIAL.length - 1;
  const randomPool = randomBytes(count * randomLength);
  for (let index = 0; index < count; index++) {
    randomPool.copy(
      entryBytes,
      index * template.length + randomOffset,
      index * randomLength,
      (index + 1) * randomLength,
    );
  }
  return entryBytes;
}
