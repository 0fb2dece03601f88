import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { createPushGateway } from '../../../src/adapters/pushGateway.js';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

function runHeadlessTask(event) {
  const [headlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return headlessTask(event);
}

test.each([
  ['ios', 0],
  ['android', 1],
])(
  'with background refresh denied on %s, register configures %i times',
  async (platform, expectedCount) => {
    Platform.OS = platform;
    BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

    await createPushGateway().register();

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a fetch finishes only after the message listener has settled', async () => {
  const steps = [];
  const pushGateway = createPushGateway();
  pushGateway.onMessage(async () => {
    await new Promise(resolve => setImmediate(resolve));
    steps.push('listener');
  });
  BackgroundFetch.finish.mockImplementationOnce(taskId => steps.push(taskId));
  await pushGateway.register();
  const [, onFetch] = BackgroundFetch.configure.mock.lastCall;

  await onFetch('task-1');

  expect(steps).toEqual(['listener', 'task-1']);
});

test('the headless task finishes when the listener rejects', async () => {
  createPushGateway().onMessage(() => Promise.reject(new Error('Sync failed')));

  const task = runHeadlessTask({ taskId: 'task-1', timeout: false });

  await expect(task).rejects.toThrow('Sync failed');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a headless timeout finishes the task without a message', async () => {
  const listener = jest.fn();
  createPushGateway().onMessage(listener);

  await runHeadlessTask({ taskId: 'task-1', timeout: true });

  expect(listener).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
