import { createHash } from 'node:crypto';

import { DAY_MS } from '@certleaf/domain';

const ADDRESS = '93.184.215.14';

/** Returns the ProbeResult of a trusted 90-day leaf; notAfter identifies it. */
export function buildServedResult(notAfter) {
  const sha256 = createHash('sha256').update(String(notAfter)).digest('hex');
  const leaf = {
    subject: 'CN=example.org',
    issuer: 'O=Example Trust, CN=Example CA',
    notBefore: notAfter - 90 * DAY_MS,
    notAfter,
    serial: sha256.slice(0, 32),
    sha256,
    keyAlgorithm: 'ECDSA',
    keyCurve: 'P-256',
    keyBits: 256,
    signatureAlgorithm: 'ECDSA with SHA-256',
  };
  return {
    failureReason: 'none',
    findings: [],
    addresses: [{ address: ADDRESS, failureReason: 'none', sha256, notAfter }],
    expiresAt: notAfter,
    expiringIntermediate: null,
    served: {
      ...leaf,
      issuerCN: 'Example CA',
      issuerOrganization: 'Example Trust',
      subjectCN: 'example.org',
      publicKeySha256: sha256,
      tlsVersion: 'TLSv1.3',
      cipher: 'TLS_AES_256_GCM_SHA384',
      sans: ['example.org', '*.example.org'],
      chain: [
        {
          ...leaf,
          role: 'leaf',
          name: 'example.org',
          issuerName: 'Example CA',
          findings: [],
        },
      ],
    },
  };
}

export function buildFailedResult(failureReason, findings = []) {
  return {
    failureReason,
    findings,
    addresses: [],
    served: null,
    expiresAt: null,
    expiringIntermediate: null,
  };
}

/**
 * A prober for tests that control what happens during a check. By default every
 * host serves a leaf that expires 80 days after startMs.
 */
export function createFakeProber(startMs) {
  const defaultResult = buildServedResult(startMs + 80 * DAY_MS);
  const resultByHost = new Map();
  const callbackByHost = new Map();
  const probedHosts = [];
  let isResolverWorking = true;

  return {
    probedHosts,

    setResult: (host, probeResult) => resultByHost.set(host, probeResult),

    /** Awaits callback in the middle of the next probe of host. */
    runDuringNextProbe: (host, callback) => callbackByHost.set(host, callback),

    setResolverWorking(isWorking) {
      isResolverWorking = isWorking;
    },

    async assertResolverWorks() {
      if (!isResolverWorking) {
        throw new Error('queryA ETIMEOUT example.com');
      }
    },

    async probeEndpoint({ host }) {
      probedHosts.push(host);
      const callback = callbackByHost.get(host);
      callbackByHost.delete(host);
      await callback?.();
      return isResolverWorking
        ? (resultByHost.get(host) ?? defaultResult)
        : buildFailedResult('dns');
    },
  };
}
