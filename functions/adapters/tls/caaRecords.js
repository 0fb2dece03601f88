import {
  getCaaAuthority,
  getCaaConflict,
  getCaaNames,
  isRenewalDue,
} from '@certleaf/domain';

import { handleMissingRecords } from '../network/index.js';
import { createDeadline } from './deadline.js';
import { runDnsLookup } from './dnsLookup.js';

/**
 * Returns the details of caaForbidsIssuer when leaf is due for renewal and CAA
 * forbids its issuer to renew it. Otherwise, or when DNS fails, returns null.
 */
export async function findCaaConflict(leaf, context) {
  const { certificate, host, settings, nowMs } = context;
  const { notBefore, notAfter } = leaf;
  const authority = getCaaAuthority(leaf.issuerOrganization);
  const dates = { notBefore, notAfter, expiresAt: notAfter };
  if (
    !authority ||
    !isRenewalDue({ ...certificate, ...dates }, settings, nowMs)
  ) {
    return null;
  }

  for (const name of getCaaNames(host, leaf.dnsNames)) {
    const recordSet = await context.waitForLookup(
      findRecordSet(name.replace('*.', ''), context).catch(() => null),
    );
    const conflict = recordSet && getCaaConflict(recordSet, name, authority);
    if (conflict) {
      return conflict;
    }
  }
  return null;
}

/** Returns {domain, records} of domain or of its closest parent with any. */
async function findRecordSet(domain, context) {
  const records = await queryRecords(domain, context);
  if (records.length > 0) {
    return { domain, records };
  }
  const dotIndex = domain.indexOf('.');
  return dotIndex === -1
    ? null
    : findRecordSet(domain.slice(dotIndex + 1), context);
}

async function queryRecords(domain, context) {
  const { network, caaQueryByDomain } = context;
  if (!caaQueryByDomain.has(domain)) {
    caaQueryByDomain.set(
      domain,
      runDnsLookup(context, createDeadline(context.timeoutMs), () =>
        network.resolver.resolveCaa(domain).catch(handleMissingRecords),
      ),
    );
  }
  const answers = await caaQueryByDomain.get(domain);
  // Node makes the tag of a record a property name.
  return answers.flatMap(({ critical, type, ...property }) =>
    Object.entries(property).map(([tag, value]) => ({
      flags: critical,
      tag,
      value,
    })),
  );
}
