import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFakeLeaf,
  createProbeResult,
  START_MS,
} from '../../support/probeResults.js';
import { setUpCertificate } from '../../support/scenarios.js';

const LEAF = createFakeLeaf({ daysLeft: 80 });
const { client, certificateId } = await setUpCertificate({
  probeResult: createProbeResult(
    [LEAF, { ...LEAF, findings: ['incompleteChain'] }],
    START_MS,
  ),
  productId: 'pro',
});

test('getCertificate returns the snapshot of each server', async () => {
  const { certificate, snapshot, otherSnapshots } = await client.callFunction(
    'getCertificate',
    { certificateId },
  );

  assert.deepEqual(
    [...otherSnapshots, snapshot].map(({ id }) => id),
    certificate.addresses.map(({ snapshotId }) => snapshotId),
  );
});

test('listSnapshots lists a leaf with two chains once', async () => {
  const { snapshots } = await client.callFunction('listSnapshots', {
    certificateId,
  });

  assert.equal(snapshots.length, 1);
});
