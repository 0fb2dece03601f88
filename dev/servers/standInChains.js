import { DAY_MS } from '@certleaf/domain';

import { createAuthority, createLeaf } from './certificates.js';
import { getDefaultProfile } from './standInHosts.js';

/** Returns create, cached by the JSON text of its argument. */
export function memoizeByJson(create) {
  const results = new Map();
  return argument => {
    const key = JSON.stringify(argument);
    if (!results.has(key)) {
      results.set(key, create(argument));
    }
    return results.get(key);
  };
}

/** The extra half day keeps the whole days left at daysLeft for 12 hours. */
function getNotAfter(nowMs, daysLeft) {
  return nowMs + (daysLeft + 0.5) * DAY_MS;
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
          hasPrivateRoot: scenario.hasPrivateRoot,
          ...intermediateOptions,
        },
  };
}

/** Returns the trusted root and getChain(specification), leaf first. */
export function createChainFactory() {
  const root = createAuthority({
    subject: { O: 'Certleaf Development', CN: 'Development Root' },
  });
  const privateRoot = createAuthority({ subject: { CN: 'Private Root' } });

  const getIntermediate = memoizeByJson(
    ({ organization, hasPrivateRoot, ...options }) =>
      createAuthority({
        subject: { O: organization, CN: `${organization} E1` },
        issuer: hasPrivateRoot ? privateRoot : root,
        ...options,
      }),
  );

  const getChain = memoizeByJson(({ leaf, intermediate }) => {
    if (intermediate === null) {
      return [createLeaf(leaf)];
    }
    const issuer = getIntermediate(intermediate);
    return [createLeaf({ ...leaf, issuer }), issuer];
  });

  return { root, getChain };
}
