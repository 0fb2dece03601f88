import { memoizeByObject } from '../memoize.js';
import { foldText } from './search.js';

const LEGAL_FORM_PATTERN =
  /((, ?| )(inc|llc|ltd|limited|co|corp|corporation|gmbh|ag|nv-sa|s\.?a|s\.?p\.?a|b\.?v)\.?)+$/i;

/** Returns issuer without its legal form: "DigiCert" for "DigiCert, Inc.". */
export function formatIssuerName(issuer) {
  return issuer.replace(LEGAL_FORM_PATTERN, '');
}

/** Returns a value that is equal for the spellings of one issuer, or null. */
export const getIssuerKey = memoizeByObject(({ issuer }) =>
  issuer === null
    ? null
    : foldText(formatIssuerName(issuer)).replace(/[\s.,'-]/g, ''),
);
