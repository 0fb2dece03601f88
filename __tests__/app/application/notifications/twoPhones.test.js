import { syncData } from '../../../../src/application/sync/syncData.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildCertificate, buildEvent, NOW_MS } from '../../support/records.js';

const certificate = buildCertificate();
const event = buildEvent(certificate, {
  type: 'invalid',
  threshold: null,
  incidentCodes: ['selfSigned'],
});

function createPhone(adapters) {
  return createTestServices({
    certificates: [certificate],
    permissionStatus: 'granted',
    adapters,
  });
}

test('a phone with full storage does not silence the other phone', async () => {
  const { services, backend } = await createPhone();
  const { services: fullServices } = await createPhone({ api: backend });
  fullServices.storage.multiSet = () => Promise.reject(new Error('Disk full'));
  backend.records.events = [event];
  await syncData(fullServices);

  await syncData(services);

  expect(services.notifications.state.displayed).toMatchObject([
    { id: event.id },
  ]);
});

test.each([
  ['accepted its finding', { acceptedFindings: ['selfSigned'] }],
  ['edited its endpoint', { endpointChangedAt: NOW_MS }],
])(
  'an event is not notified after the other phone has %s',
  async (_, fields) => {
    const { services, backend } = await createPhone();
    backend.records.events = [event];
    backend.records.certificates = [{ ...certificate, ...fields }];

    await syncData(services);

    expect(services.notifications.state.displayed).toEqual([]);
  },
);
