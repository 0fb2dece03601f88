import { createHash } from 'node:crypto';
import path from 'node:path';

import { DAY_MS } from '@certleaf/domain';

import { memoizeByJson } from '../memoizeByJson.js';
import { readOptionalJson, writeJsonAtomically } from '../stateFiles.js';
import {
  createAuthority,
  createLeaf,
  restoreCertificate,
} from './certificates.js';
import { getDefaultProfile } from './standInHosts.js';
import { getRepositoryUrls } from './standInRepository.js';

const ROOT_SUBJECTS = {
  trusted: { O: 'Certleaf Development', CN: 'Development Root' },
  distrusted: { O: 'Certleaf Development', CN: 'Retired Root' },
  private: { CN: 'Private Root' },
};

/** The extra half day keeps the whole days left at daysLeft for 12 hours. */
function getNotAfter(nowMs, daysLeft) {
  return nowMs + (daysLeft + 0.5) * DAY_MS;
}

function getRootKind({ hasPrivateRoot, hasDistrustedRoot }) {
  if (hasPrivateRoot) {
    return 'private';
  }
  return hasDistrustedRoot ? 'distrusted' : 'trusted';
}

/**
 * Returns the fields of scenario that determine its certificates, with defaults
 * filled in. Equal specifications get the same certificates.
 */
export function getChainSpecification(host, scenario, defaultNowMs) {
  const profile = getDefaultProfile(host);
  const {
    nowMs = defaultNowMs,
    daysLeft = profile.daysLeft,
    notAfter = getNotAfter(nowMs, daysLeft),
    // By default the leaf is already valid, also for a clock behind nowMs.
    lifetimeDays = Math.max(
      profile.lifetimeDays,
      Math.ceil((notAfter - Math.min(nowMs, defaultNowMs)) / DAY_MS),
    ),
    notBefore = notAfter - lifetimeDays * DAY_MS,
    sans = [host, `*.${host}`],
  } = scenario;
  const { daysLeft: intermediateDaysLeft, ...intermediateOptions } =
    scenario.intermediate ?? {};
  if (intermediateDaysLeft !== undefined) {
    intermediateOptions.notAfter = getNotAfter(nowMs, intermediateDaysLeft);
  }
  return {
    leaf: {
      subject: { CN: host },
      sans,
      notBefore,
      notAfter,
      ...scenario.leaf,
    },
    intermediate: scenario.selfSigned
      ? null
      : {
          organization: scenario.issuer ?? profile.issuer,
          rootKind: getRootKind(scenario),
          ...intermediateOptions,
        },
  };
}

/**
 * Returns {createdAt, authorityBySha256, getRoot(rootKind),
 * getChain(specification)}; a chain has its leaf first. With a directory, a
 * later process gets the same createdAt and certificates.
 */
export function createChainFactory(directory) {
  function loadOrCreate(key, createValue, restoreValue) {
    if (!directory) {
      return createValue();
    }
    const digest = createHash('sha256')
      .update(JSON.stringify(key))
      .digest('hex');
    const filePath = path.join(directory, `${digest}.json`);
    const storedValue = readOptionalJson(filePath);
    if (storedValue !== null) {
      return restoreValue(storedValue);
    }
    const value = createValue();
    writeJsonAtomically(filePath, value);
    return value;
  }

  const memoizeCertificate = create =>
    memoizeByJson(key =>
      loadOrCreate(key, () => create(key), restoreCertificate),
    );

  const getRoot = memoizeCertificate(rootKind =>
    createAuthority({ subject: ROOT_SUBJECTS[rootKind] }),
  );

  const getIntermediate = memoizeCertificate(
    ({ organization, rootKind, ...options }) => {
      const issuer = getRoot(rootKind);
      return createAuthority({
        subject: { O: organization, CN: `${organization} E1` },
        issuer,
        ...getRepositoryUrls(issuer),
        ...options,
      });
    },
  );

  const getLeaf = memoizeCertificate(({ leaf, intermediate }) => {
    const issuer = intermediate && getIntermediate(intermediate);
    return createLeaf({
      issuer,
      ...(issuer && getRepositoryUrls(issuer)),
      ...leaf,
    });
  });

  const authorityBySha256 = new Map();

  function getChain(specification) {
    const { intermediate } = specification;
    if (intermediate === null) {
      return [getLeaf(specification)];
    }
    const issuer = getIntermediate(intermediate);
    const root = getRoot(intermediate.rootKind);
    authorityBySha256.set(issuer.sha256, issuer).set(root.sha256, root);
    return [getLeaf(specification), issuer];
  }

  const createdAt = loadOrCreate('createdAt', Date.now, Number);
  return { createdAt, authorityBySha256, getRoot, getChain };
}
