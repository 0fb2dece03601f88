import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { test } from 'node:test';

import { assertOk, assertPath, assertUntrusted } from './support/assertions.js';
import {
  createAuthority,
  createChain,
  createHostLeaf,
  createIntermediate,
  getTimeInDays,
  intermediate,
  leaf,
  reissueAuthority,
  root,
  validChain,
} from './support/chains.js';
import { probeChain } from './support/probe.js';

const EXPIRED = { notAfter: getTimeInDays(-30) };
const expiredRoot = createAuthority(EXPIRED);
const unrelatedAuthority = createAuthority({ issuer: createAuthority() });

/** Returns issuerCount intermediates under root, the lowest first. */
function createIssuers(issuerCount) {
  const issuers = [];
  while (issuers.length < issuerCount) {
    issuers.unshift(createAuthority({ issuer: issuers[0] ?? root }));
  }
  return issuers;
}

for (const [description, servedIssuers] of [
  ['the root', [intermediate, root]],
  ['the root before the intermediate', [root, intermediate]],
  ['an unrelated certificate first', [unrelatedAuthority, intermediate]],
  ['an unrelated certificate last', [intermediate, unrelatedAuthority]],
  ['duplicates', [leaf, intermediate, intermediate, root, root]],
  [
    'an expired cross-sign',
    [intermediate, reissueAuthority(root, { issuer: expiredRoot, ...EXPIRED })],
  ],
  [
    'a cross-sign by an expired root',
    [intermediate, reissueAuthority(root, { issuer: expiredRoot })],
  ],
  [
    'a SHA-1 cross-sign by an unknown root',
    [
      intermediate,
      reissueAuthority(root, { issuer: createAuthority(), hash: 'sha1' }),
    ],
  ],
  [
    'an expired copy of the root',
    [intermediate, reissueAuthority(root, EXPIRED)],
  ],
  [
    'an expired copy of the intermediate first',
    [
      reissueAuthority(intermediate, { issuer: root, ...EXPIRED }),
      intermediate,
    ],
  ],
  [
    'an expiring copy of the intermediate first',
    [
      reissueAuthority(intermediate, {
        issuer: root,
        notAfter: getTimeInDays(5),
      }),
      intermediate,
    ],
  ],
]) {
  test(`a chain served with ${description} is ok and shows the verified path`, async t => {
    const probeResult = await probeChain(t, [leaf, ...servedIssuers], {
      roots: [root, expiredRoot],
    });

    assertOk(probeResult);
    assertPath(probeResult, [leaf, intermediate, root]);
  });
}

for (const issuerCount of [0, 2, 12]) {
  test(`a path with ${issuerCount} intermediates is shown whole`, async t => {
    const issuers = createIssuers(issuerCount);
    const chain = [createHostLeaf({ issuer: issuers[0] ?? root }), ...issuers];

    const probeResult = await probeChain(t, chain);

    assertOk(probeResult);
    assertPath(probeResult, [...chain, root]);
  });
}

for (const order of [
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
]) {
  test(`intermediates served in the order ${order} are put in path order`, async t => {
    const [orderedLeaf, ...issuers] = createChain(createIssuers(3));

    const probeResult = await probeChain(t, [
      orderedLeaf,
      ...order.map(index => issuers[index]),
    ]);

    assertOk(probeResult);
    assertPath(probeResult, [orderedLeaf, ...issuers, root]);
  });
}

test('a cross-sign is followed when only the old root is trusted', async t => {
  const oldRoot = createAuthority();
  const chain = [...validChain, reissueAuthority(root, { issuer: oldRoot })];

  const probeResult = await probeChain(t, chain, { roots: [oldRoot] });

  assertOk(probeResult);
  assertPath(probeResult, [...chain, oldRoot]);
});

test('the valid one of two trusted copies of a root is the anchor', async t => {
  const roots = [reissueAuthority(root, EXPIRED), root];

  const probeResult = await probeChain(t, validChain, { roots });

  assertOk(probeResult);
  assertPath(probeResult, [...validChain, root]);
});

test('an issuer name matches in any letter case', async t => {
  const issuer = {
    ...intermediate,
    subject: { O: 'ISSUER  INC', CN: 'intermediate' },
  };

  const probeResult = await probeChain(t, [
    createHostLeaf({ issuer }),
    root,
    intermediate,
  ]);

  assertOk(probeResult);
});

test('a served private root has the role anchor and the finding', async t => {
  const privateRoot = createAuthority();
  const issuer = createIntermediate({ issuer: privateRoot });

  const { servedLeaf } = await probeChain(
    t,
    createChain([issuer, privateRoot]),
  );

  const { role, findings } = servedLeaf.chain.at(-1);
  assert.deepEqual([role, findings], ['anchor', ['unknownRoot']]);
});

test('the search ends on authorities that cross-sign each other', async t => {
  const [firstAuthority, secondAuthority] = [
    createAuthority(),
    createAuthority(),
  ];
  const crossSigns = Array.from({ length: 12 }, () => [
    reissueAuthority(firstAuthority, { issuer: secondAuthority }),
    reissueAuthority(secondAuthority, { issuer: firstAuthority }),
  ]).flat();

  assertUntrusted(await probeChain(t, createChain(crossSigns)), [
    'unknownRoot',
  ]);
});

/** Returns certificate with a public key that is not a point on its curve. */
function corruptPublicKey({ pem, spki }) {
  const der = Buffer.from(new X509Certificate(pem).raw);
  const keyEndIndex = der.indexOf(spki) + spki.length;
  der.fill(0, keyEndIndex - 32, keyEndIndex);
  return { pem: new X509Certificate(der).toString() };
}

test('an intermediate with an unreadable key counts as missing', async t => {
  const probeResult = await probeChain(t, [
    leaf,
    corruptPublicKey(intermediate),
  ]);

  assertUntrusted(probeResult, ['incompleteChain']);
});

test('a superfluous certificate with an unreadable key is ignored', async t => {
  assertOk(await probeChain(t, [...validChain, corruptPublicKey(root)]));
});
