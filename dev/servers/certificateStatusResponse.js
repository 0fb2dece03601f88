import { DAY_MS } from '@certleaf/domain';
import { AsnConvert } from '@peculiar/asn1-schema';
import { CRLReasons } from '@peculiar/asn1-x509';
import * as asn1js from 'asn1js';
import * as pkijs from 'pkijs';

import {
  getDer,
  getSignatureAlgorithm,
  signBytes,
  truncateToSecond,
} from './certificates.js';

const CONTEXT_TAG_CLASS = 3;
const TAG_BY_STATUS = { good: 0, revoked: 1, unknown: 2 };

/**
 * Returns the DER of the OCSP response that signer gives to requestDer. status
 * is good, unknown, or revoked with revokedAt and reason. serial makes it a
 * response about another certificate.
 */
export function createOcspResponse(
  requestDer,
  {
    signer,
    serial,
    thisUpdate = Date.now(),
    nextUpdate = thisUpdate + 7 * DAY_MS,
    ...statusFields
  },
) {
  const [{ reqCert }] =
    pkijs.OCSPRequest.fromBER(requestDer).tbsRequest.requestList;
  if (serial) {
    reqCert.serialNumber = new asn1js.Integer({
      valueHex: Buffer.from(serial, 'hex'),
    });
  }
  const signerCertificate = pkijs.Certificate.fromBER(getDer(signer));
  const tbsResponseData = new pkijs.ResponseData({
    responderID: signerCertificate.subject,
    producedAt: truncateToSecond(thisUpdate),
    responses: [
      new pkijs.SingleResponse({
        certID: reqCert,
        certStatus: buildCertStatus(statusFields),
        thisUpdate: truncateToSecond(thisUpdate),
        nextUpdate: truncateToSecond(nextUpdate),
      }),
    ],
  });
  tbsResponseData.tbsView = new Uint8Array(
    tbsResponseData.toSchema(true).toBER(),
  );

  const { privateKey } = signer.keyPair;
  const basicResponse = new pkijs.BasicOCSPResponse({
    tbsResponseData,
    signatureAlgorithm: pkijs.AlgorithmIdentifier.fromBER(
      AsnConvert.serialize(getSignatureAlgorithm(privateKey, 'sha256')),
    ),
    signature: new asn1js.BitString({
      valueHex: signBytes(tbsResponseData.tbsView, privateKey, 'sha256'),
    }),
    certs: [signerCertificate],
  });
  const response = new pkijs.OCSPResponse({
    responseStatus: new asn1js.Enumerated({ value: 0 }),
    responseBytes: new pkijs.ResponseBytes({
      responseType: pkijs.id_PKIX_OCSP_Basic,
      response: new asn1js.OctetString({
        valueHex: basicResponse.toSchema().toBER(),
      }),
    }),
  });
  return Buffer.from(response.toSchema().toBER());
}

function buildCertStatus({ status = 'good', revokedAt, reason }) {
  const idBlock = {
    tagClass: CONTEXT_TAG_CLASS,
    tagNumber: TAG_BY_STATUS[status],
  };
  if (status !== 'revoked') {
    return new asn1js.Primitive({ idBlock });
  }
  return new asn1js.Constructed({
    idBlock,
    value: [
      new asn1js.GeneralizedTime({ valueDate: truncateToSecond(revokedAt) }),
      new asn1js.Constructed({
        idBlock: { tagClass: CONTEXT_TAG_CLASS, tagNumber: 0 },
        value: [new asn1js.Enumerated({ value: CRLReasons[reason] })],
      }),
    ],
  });
}
