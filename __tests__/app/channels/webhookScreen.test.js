import { getWebhookSecretError } from '@certleaf/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createRefusingHandler,
  enterText,
  pressButton,
  renderChannels,
  WEBHOOK,
} from './support/renderChannels.js';

const SLACK_URL = 'https://hooks.slack.com/services/T1/B2/token';
const GENERIC_URL = 'https://hooks.example.com/alerts';

async function renderNewWebhook(url, handlers) {
  const view = await renderChannels({ handlers });
  await pressButton('Add webhook');
  await enterText('Webhook URL', url);
  return view;
}

async function renderSavedWebhook(handlers) {
  const view = await renderChannels({ channels: [WEBHOOK], handlers });
  await pressButton('DingTalk, oapi.dingtalk.com/…k9Qz');
  return view;
}

function turnOffChannel() {
  return act(async () =>
    fireEvent(screen.getByLabelText('Send alerts here'), 'valueChange', false),
  );
}

test('a Slack URL selects its format and is saved', async () => {
  const { backend } = await renderNewWebhook(` ${SLACK_URL} `);

  await pressButton('Save webhook');

  expect(backend.getRequests('addWebhook')).toEqual([
    { id: expect.any(String), url: SLACK_URL, format: 'slack' },
  ]);
  expect(screen.getByLabelText('Send test to Slack')).toBeOnTheScreen();
});

test('a format that the URL does not accept is refused', async () => {
  await renderNewWebhook(SLACK_URL);
  await pressButton('Feishu');

  await pressButton('Save webhook');

  expect(screen.getByText(/only accepts the Slack format/)).toBeOnTheScreen();
});

test('an http URL is explained and not sent', async () => {
  const { backend } = await renderNewWebhook('http://hooks.example.com');

  await pressButton('Save webhook');

  expect(
    screen.getByText('The URL must start with https://'),
  ).toBeOnTheScreen();
  expect(backend.getRequests('addWebhook')).toEqual([]);
});

test('a host that the backend finds private is explained', async () => {
  await renderNewWebhook(GENERIC_URL, {
    addWebhook: createRefusingHandler('notPublic'),
  });

  await pressButton('Save webhook');

  expect(screen.getByText(/Not publicly reachable/)).toBeOnTheScreen();
});

test('a generated secret is a valid Standard Webhooks secret', async () => {
  const { backend } = await renderNewWebhook(GENERIC_URL);

  await pressButton('Generate a secret');
  await pressButton('Save webhook');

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
  await pressButton('Save webhook');

  expect(backend.getRequests('updateChannel')).toEqual([
    { channelId: WEBHOOK.id, secret: 'SEC2' },
  ]);
});

test('a removed secret is saved as null', async () => {
  const { backend } = await renderSavedWebhook();

  await pressButton('Remove secret');
  await pressButton('Save webhook');

  expect(backend.getRequests('updateChannel')).toEqual([
    { channelId: WEBHOOK.id, secret: null },
  ]);
});

test('the switch turns the channel off at once', async () => {
  await renderSavedWebhook();

  await turnOffChannel();

  expect(screen.getByText('Turned off')).toBeOnTheScreen();
});

test('the switch goes back and says so when saving fails', async () => {
  await renderSavedWebhook({
    updateChannel: createRefusingHandler('serverError'),
  });

  await turnOffChannel();

  expect(screen.getByLabelText('Send alerts here')).toBeChecked();
  expect(screen.getByText(/cloud had a problem/)).toBeOnTheScreen();
});

test('a channel is removed only after confirmation', async () => {
  const { backend, getCurrentRoute } = await renderSavedWebhook();
  await pressButton('Remove this webhook');
  expect(backend.getRequests('deleteChannel')).toEqual([]);

  await pressButton('Remove');

  expect(getCurrentRoute().name).toBe('Channels');
  expect(screen.queryByText('DingTalk')).toBeNull();
});
