import { LIMITS, SECOND_MS } from '@certleaf/domain';

import { getTimeoutMs } from '../../../../src/domain/sync/requestTimeouts.js';

test.each([
  ['getInstallation', {}, 0],
  ['listCertificates', {}, 3],
  ['listEvents', {}, 0],
  ['updateCertificates', { certificateIds: ['a'] }, 0],
  ['updateSettings', {}, 0],
])(
  'a small %s times out within 20 seconds',
  (functionName, request, recordCount) => {
    expect(getTimeoutMs(functionName, request, recordCount)).toBeLessThan(
      20 * SECOND_MS,
    );
  },
);

test('checkNow outlasts the check of a host that times out', () => {
  expect(getTimeoutMs('checkNow', {})).toBeGreaterThan(
    2 * LIMITS.checkTimeoutMs,
  );
});

test.each([
  ['importBatch', { entries: Array(628) }, 0],
  ['deleteCertificates', { certificateIds: Array(628) }, 0],
  ['listCertificates', {}, 628],
])(
  '%s of 628 records may take a minute',
  (functionName, request, recordCount) => {
    expect(getTimeoutMs(functionName, request, recordCount)).toBeGreaterThan(
      60 * SECOND_MS,
    );
  },
);
