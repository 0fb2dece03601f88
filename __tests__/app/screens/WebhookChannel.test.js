import { getWebhookSecretError } from '@certleaf/domain';
import { screen } from '@testing-library/react-native';

import { buildDelivery, WEBHOOK } from '../support/channelRecords.js';
import { createErrorHandler } from '../support/handlers.js';
import { buildCertificate } from '../support/records.js';
import { renderChannels } from './support/renderChannels.js';
import { enterText, pressLabel, setSwitch } from './support/userActions.js';

const SLACK_URL = 'https://hooks.slack.com/services/T1/B2/token';
const GENERIC_URL = 'https://hooks.example.com/alerts';

async function renderNewWebhook(url, handlers) {
  const app = await renderChannels({ handlers });
  await pressLabel('Add webhook');
  await enterText('Webhook URL', url);
  return app;
}

async function renderSavedWebhook(handlers) {
  const app = await renderChannels({ channels: [WEBHOOK], handlers });
  await pressLabel('DingTalk, URL …k9Qz · all certificates');
  return app;
}

test('a Slack URL selects its format and is saved', async () => {
  const { backend } = await renderNewWebhook(` ${SLACK_URL} `);

  await pressLabel('Save webhook');

  expect(backend.getRequests('addWebhook')).toEqual([
    { id: expect.any(String), url: SLACK_URL, format: 'slack' },
  ]);
  expect(screen.getByLabelText('Send test to Slack')).toBeOnTheScreen();
});

test('a Discord URL is saved in the Slack format under its own name', async () => {
  const { backend } = await renderNewWebhook(
    'https://discord.com/api/webhooks/1/token',
  );

  await pressLabel('Save webhook');

  expect(backend.getRequests('addWebhook')[0].format).toBe('slack');
  expect(screen.getByLabelText('Send test to Discord')).toBeOnTheScreen();
});

test('a format that the URL does not accept is rejected', async () => {
  await renderNewWebhook(SLACK_URL);
  await pressLabel('Feishu');

  await pressLabel('Save webhook');

  expect(screen.getByText(/only accepts the Slack format/)).toBeOnTheScreen();
});

test('an http URL is explained and not sent', async () => {
  const { backend } = await renderNewWebhook('http://hooks.example.com');

  await pressLabel('Save webhook');

  expect(
    screen.getByText('The URL must start with https://'),
  ).toBeOnTheScreen();
  expect(backend.getRequests('addWebhook')).toEqual([]);
});

test('a host that the backend finds private is explained', async () => {
  await renderNewWebhook(GENERIC_URL, {
    addWebhook: createErrorHandler('notPublic'),
  });

  await pressLabel('Save webhook');

  expect(screen.getByText(/Not publicly reachable/)).toBeOnTheScreen();
});

test('a generated secret is a valid Standard Webhooks secret', async () => {
  const { backend } = await renderNewWebhook(GENERIC_URL);

  await pressLabel('Generate a secret');
  await pressLabel('Save webhook');

  const [{ secret }] = backend.getRequests('addWebhook');
  expect(secret).toMatch(/^whsec_/);
  expect(getWebhookSecretError('generic', secret)).toBeNull();
});

test('leaving with a typed URL asks first', async () => {
  const { goBack } = await renderNewWebhook(GENERIC_URL);

  await goBack();

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('a new secret is saved without the masked URL', async () => {
  const { backend } = await renderSavedWebhook();

  await enterText('Signing secret', 'SEC2 ');
  await pressLabel('Save webhook');

  expect(backend.getRequests('updateChannel')).toEqual([
    { channelId: WEBHOOK.id, secret: 'SEC2' },
  ]);
});

test('a removed secret is saved as null', async () => {
  const { backend } = await renderSavedWebhook();

  await pressLabel('Remove secret');
  await pressLabel('Save webhook');

  expect(backend.getRequests('updateChannel')).toEqual([
    { channelId: WEBHOOK.id, secret: null },
  ]);
});

test('Send test uses the URL and format in the form', async () => {
  const { backend } = await renderSavedWebhook({
    sendTestWebhook: () => ({ delivery: buildDelivery() }),
  });

  await enterText('Webhook URL', SLACK_URL);
  await pressLabel(/^Send test/);

  expect(backend.getRequests('sendTestWebhook')).toMatchObject([
    { channelId: WEBHOOK.id, url: SLACK_URL, format: 'slack' },
  ]);
});

test('Send test sends nothing while the URL in the form is invalid', async () => {
  const { backend } = await renderSavedWebhook();

  await enterText('Webhook URL', 'http://hooks.example.com');
  await pressLabel(/^Send test/);

  expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
  expect(backend.getRequests('sendTestWebhook')).toEqual([]);
});

test('a format that deletes the secret is saved only after confirmation', async () => {
  const { backend } = await renderSavedWebhook();
  await enterText('Webhook URL', SLACK_URL);
  await pressLabel('Save webhook');
  expect(backend.getRequests('updateChannel')).toEqual([]);

  await pressLabel('Delete and save');

  expect(backend.getRequests('updateChannel')).toEqual([
    { channelId: WEBHOOK.id, url: SLACK_URL, format: 'slack' },
  ]);
});

test('a webhook is added with its name and tags', async () => {
  const { backend } = await renderChannels({
    certificates: [buildCertificate({ tags: ['Acme', 'Birch'] })],
  });
  await pressLabel('Add webhook');
  await enterText('Webhook URL', SLACK_URL);

  await enterText('Name', ' #acme ');
  await pressLabel('Acme');
  await pressLabel('Save webhook');

  expect(backend.getRequests('addWebhook')).toMatchObject([
    { name: '#acme', tags: ['Acme'] },
  ]);
});

test('the form offers no tags while none exists', async () => {
  await renderSavedWebhook();

  expect(screen.queryByLabelText('New tag')).toBeNull();
});

test('a tag that no certificate has is explained', async () => {
  await renderChannels({ channels: [{ ...WEBHOOK, tags: ['Acme'] }] });

  await pressLabel(/^DingTalk/);

  expect(screen.getByText(/^No certificate has this tag/)).toBeOnTheScreen();
});

test('the switch turns the channel off at once', async () => {
  await renderSavedWebhook();

  await setSwitch('Send alerts here', false);

  expect(screen.getByText('Turned off')).toBeOnTheScreen();
});

test('the switch goes back and says so when saving fails', async () => {
  await renderSavedWebhook({
    updateChannel: createErrorHandler('serverError'),
  });

  await setSwitch('Send alerts here', false);

  expect(screen.getByLabelText('Send alerts here')).toBeChecked();
  expect(screen.getByText(/cloud had a problem/)).toBeOnTheScreen();
});

test('a channel is removed only after confirmation', async () => {
  const { backend, getCurrentRoute } = await renderSavedWebhook();
  await pressLabel('Remove this webhook');
  expect(backend.getRequests('deleteChannel')).toEqual([]);

  await pressLabel('Remove');

  expect(getCurrentRoute().name).toBe('Channels');
  expect(screen.queryByText('DingTalk')).toBeNull();
});
