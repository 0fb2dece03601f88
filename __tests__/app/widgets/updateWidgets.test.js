import { deleteCloudData } from '../../../src/application/deleteCloudData.js';
import { syncData } from '../../../src/application/syncData.js';
import { EMPTY_WIDGET_SUMMARY } from '../../../src/domain/widgetSummary.js';
import { createTestServices } from '../support/createTestServices.js';
import { buildCertificate } from '../support/records.js';

const certificates = [buildCertificate({ host: 'shop.example.com' })];

test('a sync publishes the widget summary', async () => {
  const { services } = await createTestServices({
    certificates,
    isSynced: false,
  });

  await syncData(services);

  const [entry] = services.widgets.getPublishedSummary().entries;
  expect(entry.expiries).toMatchObject([{ name: 'shop.example.com' }]);
});

test('deleting cloud data clears the widgets', async () => {
  const { services } = await createTestServices({ certificates });

  await deleteCloudData(services);

  expect(services.widgets.getPublishedSummary()).toEqual(EMPTY_WIDGET_SUMMARY);
});
