import { createHash } from 'node:crypto';
import { isIP } from 'node:net';

import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';

// Under the private enterprise number that RFC 5612 reserves for examples.
const EXAMPLE_EXTENSION_OID = '1.3.6.1.4.1.32473.1';
const PURPOSE_OIDS = {
  serverAuth: x509.id_kp_serverAuth,
  clientAuth: x509.id_kp_clientAuth,
  ocspSigning: x509.id_kp_OCSPSigning,
};

/**
 * Returns the extensions of a generated certificate. A name in sans,
 * permittedNames or excludedNames is a DNS name, an IP address or range, or the
 * fields of a GeneralName.
 */
export function buildExtensions(spki, issuerSpki, options) {
  const { sans = [], keyUsages, extendedKeyUsages, hasKeyIds = true } = options;
  const extensions = new x509.Extensions(buildUrlExtensions(options));
  const addExtension = (...parameters) =>
    extensions.push(buildExtension(...parameters));

  addExtension(
    x509.id_ce_basicConstraints,
    new x509.BasicConstraints({
      cA: options.isAuthority,
      pathLenConstraint: options.pathLength,
    }),
    { critical: true },
  );
  if (hasKeyIds) {
    addExtension(x509.id_ce_subjectKeyIdentifier, buildKeyId(spki));
    addExtension(
      x509.id_ce_authorityKeyIdentifier,
      new x509.AuthorityKeyIdentifier({
        keyIdentifier: buildKeyId(issuerSpki),
      }),
    );
  }
  if (sans.length > 0) {
    addExtension(
      x509.id_ce_subjectAltName,
      new x509.SubjectAlternativeName(sans.map(buildGeneralName)),
    );
  }
  if (keyUsages) {
    const flags = keyUsages.reduce(
      (sum, usage) => sum + x509.KeyUsageFlags[usage],
      0,
    );
    addExtension(x509.id_ce_keyUsage, new x509.KeyUsage(flags), {
      critical: true,
    });
  }
  if (extendedKeyUsages) {
    const oids = extendedKeyUsages.map(purpose => PURPOSE_OIDS[purpose]);
    addExtension(x509.id_ce_extKeyUsage, new x509.ExtendedKeyUsage(oids));
  }
  if (options.permittedNames || options.excludedNames) {
    addExtension(
      x509.id_ce_nameConstraints,
      new x509.NameConstraints({
        permittedSubtrees: buildSubtrees(options.permittedNames),
        excludedSubtrees: buildSubtrees(options.excludedNames),
      }),
      { critical: true },
    );
  }
  if (options.hasUnknownCriticalExtension) {
    addExtension(EXAMPLE_EXTENSION_OID, new OctetString(1), { critical: true });
  }
  if (options.hasMalformedExtension) {
    addExtension(x509.id_ce_nameConstraints, new OctetString(1));
  }
  return extensions;
}

export function buildExtension(extnID, value, { critical = false } = {}) {
  const extnValue = new OctetString(AsnConvert.serialize(value));
  return new x509.Extension({ extnID, critical, extnValue });
}

export function buildDistributionPointName(url) {
  return new x509.DistributionPointName({
    fullName: [buildGeneralName({ uniformResourceIdentifier: url })],
  });
}

function buildUrlExtensions({ crlUrls = [], ocspUrl, issuerUrl }) {
  const distributionPoints = crlUrls.map(
    url =>
      new x509.DistributionPoint({
        distributionPoint: buildDistributionPointName(url),
      }),
  );
  const accessDescriptions = [
    [x509.id_ad_ocsp, ocspUrl],
    [x509.id_ad_caIssuers, issuerUrl],
  ]
    .filter(([, url]) => url)
    .map(
      ([accessMethod, url]) =>
        new x509.AccessDescription({
          accessMethod,
          accessLocation: buildGeneralName({ uniformResourceIdentifier: url }),
        }),
    );
  return [
    [
      x509.id_ce_cRLDistributionPoints,
      new x509.CRLDistributionPoints(distributionPoints),
    ],
    [
      x509.id_pe_authorityInfoAccess,
      new x509.AuthorityInfoAccessSyntax(accessDescriptions),
    ],
  ]
    .filter(([, value]) => value.length > 0)
    .map(([oid, value]) => buildExtension(oid, value));
}

function buildKeyId(spki) {
  return new x509.KeyIdentifier(createHash('sha1').update(spki).digest());
}

function buildGeneralName(name) {
  if (typeof name !== 'string') {
    return new x509.GeneralName(name);
  }
  const type = isIP(name.split('/')[0]) ? 'iPAddress' : 'dNSName';
  return new x509.GeneralName({ [type]: name });
}

function buildSubtrees(names) {
  const subtrees = names?.map(
    name => new x509.GeneralSubtree({ base: buildGeneralName(name) }),
  );
  return subtrees && new x509.GeneralSubtrees(subtrees);
}
