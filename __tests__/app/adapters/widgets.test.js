import { DAY_MS, DEFAULT_SETTINGS } from '@certleaf/domain';
import { AppRegistry } from 'react-native';

import {
  createWidgets,
  registerWidgetTask,
} from '../../../src/adapters/widgets.js';
import { buildWidgetSummary } from '../../../src/domain/widgets/widgetSummary.js';
import { DARK_THEME, LIGHT_THEME } from '../../../src/theme.js';
import { buildCertificate } from '../support/records.js';

const NOW_MS = new Date(2027, 0, 9, 6, 0).getTime();
const EXPIRES_AT = new Date(2027, 0, 14, 12, 0).getTime();
const SHOP = buildCertificate({
  host: 'shop.example.com',
  expiresAt: EXPIRES_AT,
  notAfter: EXPIRES_AT,
});

let mockStoredJson;
let mockWidth;
let mockDrawnWidgets;

// Only the two native modules are replaced, so the library builds the real view trees.
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    loadSummary: async () => mockStoredJson,
    async storeSummary(json) {
      mockStoredJson = json;
    },
  }),
}));
jest.mock('react-native-android-widget', () => {
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    getWidgetInfo: async widgetName => [{ widgetName, width: mockWidth }],
    drawWidgetById(trees, widgetName) {
      mockDrawnWidgets[widgetName] = trees;
    },
  };
  return jest.requireActual('react-native-android-widget');
});

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  mockStoredJson = null;
  mockWidth = 340;
  mockDrawnWidgets = {};
});

function publishCertificates(certificates) {
  const state = {
    certificates,
    settings: DEFAULT_SETTINGS,
    lastSyncedAt: NOW_MS,
  };
  return createWidgets().publishSummary(buildWidgetSummary(state, NOW_MS));
}

function runWidgetTask(widgetName) {
  const registerSpy = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  registerWidgetTask();
  const [, getTask] = registerSpy.mock.lastCall;
  return getTask()({
    widgetName,
    widgetAction: 'WIDGET_UPDATE',
    width: mockWidth,
  });
}

function getAllProps({ props, children }) {
  return [props, ...children.flatMap(getAllProps)];
}

/** Returns the texts that a widget shows, without the icon glyphs. */
function getTexts(widgetName) {
  return getAllProps(mockDrawnWidgets[widgetName].light)
    .filter(({ text, fontFamily }) => text && !fontFamily)
    .map(({ text }) => text);
}

function getLinks(widgetName) {
  return getAllProps(mockDrawnWidgets[widgetName].light)
    .filter(({ clickAction }) => clickAction === 'OPEN_URI')
    .map(props => [props.accessibilityLabel, props.clickActionData.uri]);
}

test('HealthWidget shows the counts and the sync time', async () => {
  await publishCertificates([SHOP, buildCertificate(), buildCertificate()]);

  expect(getTexts('HealthWidget').join(' ')).toBe(
    'Certleaf OK 2 Warning 1 Error 0 Synced 06:00',
  );
});

test('HealthWidget is one labeled link to the list', async () => {
  await publishCertificates([SHOP]);

  expect(getLinks('HealthWidget')).toEqual([
    [
      'Certleaf, OK: 0, Warning: 1, Error: 0, Synced 06:00',
      'certleaf://certificates',
    ],
  ]);
});

test('a narrow ExpiryWidget keeps the host count of a shared certificate', async () => {
  mockWidth = 250;

  await publishCertificates([SHOP, { ...SHOP, port: 8443 }]);

  expect(getTexts('ExpiryWidget')).toContain('2 hosts');
});

test('ExpiryWidget shows the next expiry and how many have expired', async () => {
  await publishCertificates([SHOP, buildCertificate({ daysLeft: -5 })]);

  expect(getTexts('ExpiryWidget')).toEqual([
    'Next to expire',
    '1 expired',
    'Synced 06:00',
    'shop.example.com',
    'Jan 14',
    '5 days',
  ]);
});

test('each ExpiryWidget row is a labeled link to its certificate', async () => {
  await publishCertificates([SHOP]);

  expect(getLinks('ExpiryWidget')).toContainEqual([
    'shop.example.com, expires Jan 14, 5 days left',
    `certleaf://certificates/${SHOP.id}`,
  ]);
});

test('a narrow ExpiryWidget omits the dates', async () => {
  mockWidth = 250;

  await publishCertificates([SHOP]);

  expect(getTexts('ExpiryWidget').slice(-2)).toEqual([
    'shop.example.com',
    '5 days',
  ]);
});

test('the periodic task counts down from the stored summary', async () => {
  await publishCertificates([SHOP]);
  jest.setSystemTime(NOW_MS + 2 * DAY_MS);

  await runWidgetTask('ExpiryWidget');

  expect(getTexts('ExpiryWidget')).toContain('3 days');
});

describe.each(['HealthWidget', 'ExpiryWidget'])('%s', widgetName => {
  test('shows the empty state before the first launch', async () => {
    await runWidgetTask(widgetName);

    expect(getTexts(widgetName)).toContain('Add your first domain');
  });

  test('is drawn in both themes', async () => {
    await publishCertificates([SHOP]);

    expect(mockDrawnWidgets[widgetName]).toMatchObject({
      light: { props: { backgroundColor: LIGHT_THEME.colors.surface } },
      dark: { props: { backgroundColor: DARK_THEME.colors.surface } },
    });
  });
});
