import { createHash, X509Certificate } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import {
  AlgorithmIdentifier,
  CRLReasons,
  id_kp_OCSPSigning,
} from '@peculiar/asn1-x509';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';

import { getCryptoObjects, parseAsn1 } from '../certificates/decode.js';
import { createVerifier } from './signature.js';

const MAX_RESPONSE_BYTE_COUNT = 32 * 1024;
// The tag numbers of CertStatus in RFC 6960. The third choice is unknown.
const GOOD_TAG = 0;
const REVOKED_TAG = 1;

/**
 * Returns {thisUpdate, nextUpdate, revocation} for x509Certificate from the
 * responder at url, or null without a verified answer.
 */
export function fetchOcspAnswer(
  { url, x509Certificate, issuer },
  { fetchResource, nowMs },
) {
  // Built only for a download, because it decodes both certificates.
  let certId;
  const getCertId = () => (certId ??= buildCertId(x509Certificate, issuer));
  return fetchResource({
    cacheKey: `ocsp ${x509Certificate.sha256} ${issuer.sha256} ${url}`,
    url,
    headers: { 'content-type': 'application/ocsp-request' },
    getBody: () => buildRequest(getCertId()),
    maxByteCount: MAX_RESPONSE_BYTE_COUNT,
    readBody: async chunks =>
      decodeResponse(await buffer(chunks), {
        certId: getCertId(),
        issuer,
        nowMs,
      }),
  });
}

/** Responders must support SHA-1 identifiers (RFC 5019), and many know no other. */
function buildCertId(x509Certificate, issuer) {
  const { issuer: issuerName, serialNumber } = pkijs.Certificate.fromBER(
    x509Certificate.der,
  );
  const { subjectPublicKey } = pkijs.Certificate.fromBER(
    issuer.der,
  ).subjectPublicKeyInfo;
  const hashBytes = bytes =>
    new asn1js.OctetString({
      valueHex: createHash('sha1').update(new Uint8Array(bytes)).digest(),
    });
  return new pkijs.CertID({
    hashAlgorithm: new pkijs.AlgorithmIdentifier({
      algorithmId: pkijs.id_sha1,
      algorithmParams: new asn1js.Null(),
    }),
    issuerNameHash: hashBytes(issuerName.valueBeforeDecode),
    issuerKeyHash: hashBytes(subjectPublicKey.valueBlock.valueHexView),
    serialNumber,
  });
}

function buildRequest(reqCert) {
  const tbsRequest = new pkijs.TBSRequest({
    requestList: [new pkijs.Request({ reqCert })],
  });
  return Buffer.from(
    new pkijs.OCSPRequest({ tbsRequest }).toSchema(true).toBER(),
  );
}

function decodeResponse(der, { certId, issuer, nowMs }) {
  const { responseBytes } = pkijs.OCSPResponse.fromBER(der);
  // An error status, such as tryLater, has no responseBytes.
  if (!responseBytes) {
    return null;
  }
  const response = pkijs.BasicOCSPResponse.fromBER(
    responseBytes.response.valueBlock.valueHexView,
  );
  const singleResponse = response.tbsResponseData.responses.find(({ certID }) =>
    certID.isEqual(certId),
  );
  const statusTag = singleResponse?.certStatus.idBlock.tagNumber;
  if (
    ![GOOD_TAG, REVOKED_TAG].includes(statusTag) ||
    !isVerified(response, issuer, nowMs)
  ) {
    return null;
  }
  const { thisUpdate, nextUpdate, certStatus } = singleResponse;
  return {
    thisUpdate: thisUpdate.getTime(),
    nextUpdate: nextUpdate?.getTime(),
    revocation:
      statusTag === REVOKED_TAG ? decodeRevokedInfo(certStatus) : null,
  };
}

/** Returns whether issuer, or a responder that it delegated to, signed response. */
function isVerified(response, issuer, nowMs) {
  const issuerKey = getCryptoObjects(issuer).publicKey;
  const responderKeys = (response.certs ?? [])
    .map(item => new X509Certificate(Buffer.from(item.toSchema().toBER())))
    .filter(responder => isDelegatedResponder(responder, issuerKey, nowMs))
    .map(responder => responder.publicKey);
  const algorithm = parseAsn1(
    response.signatureAlgorithm.toSchema().toBER(),
    AlgorithmIdentifier,
  );
  return [...responderKeys, issuerKey].some(key => {
    const verifier = createVerifier(algorithm);
    verifier.update(response.tbsResponseData.tbsView);
    return verifier.verify(key, response.signature.valueBlock.valueHexView);
  });
}

function isDelegatedResponder(responder, issuerKey, nowMs) {
  return (
    // Node's keyUsage holds the extended key usages.
    responder.keyUsage?.includes(id_kp_OCSPSigning) &&
    Date.parse(responder.validFrom) <= nowMs &&
    nowMs <= Date.parse(responder.validTo) &&
    responder.verify(issuerKey)
  );
}

function decodeRevokedInfo(revokedInfo) {
  const [revocationTime, taggedReason] = revokedInfo.valueBlock.value;
  const reasonCode = taggedReason?.valueBlock.value[0].valueBlock.valueDec;
  return {
    revokedAt: revocationTime.toDate().getTime(),
    reason: CRLReasons[reasonCode] ?? 'unspecified',
  };
}
