import assert from 'node:assert/strict';
import { test } from 'node:test';

import { filterByChannelScope, readCertificate } from '@certleaf/domain';

import { createItems, createSharedEvents } from '../../support/alertEvents.js';

for (const [leafName, expectedName] of [
  ['*.example.com', '*.example.com'],
  ['other-client.example.net', 'host-0.example.com'],
]) {
  test(`a channel with a tag gets the leaf ${leafName} as ${expectedName}`, () => {
    const tags = ['Acme'];
    const events = createSharedEvents(2, { leafName });
    const certificates = events.map(({ certificateId, host }) =>
      readCertificate({ id: certificateId, host, tags }),
    );

    const records = filterByChannelScope({ tags }, { events, certificates });

    assert.equal(createItems(records.events)[0].name, expectedName);
  });
}
