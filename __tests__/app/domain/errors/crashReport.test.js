import {
  scrubCrashReport,
  scrubText,
} from '../../../../src/domain/errors/crashReport.js';
import { RECOVERY_CODE } from '../../support/transfer.js';

test.each([
  ['a host', 'shop.example.com'],
  ['a host and port', 'shop.example.com:8443'],
  ['a single-label host and port', 'intranet:8443'],
  ['a wildcard name', '*.example.com'],
  ['an internationalized host', '例え.テスト'],
  ['an IPv4 address', '203.0.113.10'],
  ['an IPv6 address', '[2001:db8::1]:443'],
  ['an email address', 'ops+tls@example.com'],
  ['an email address with an apostrophe', "o'brien@example.com"],
  ['a webhook URL', 'https://hooks.example.com/send?key=a,b;c(d)'],
  ['a JWT', 'eyJhbGciOiJub25lIn0.eyJzdWIiOiIxIn0.c2ln'],
  ['a signing secret', `whsec_${'Ab3/'.repeat(8)}`],
  ['a uid', 'Zx81kQp0LmN3vB7cR2tY9uWe4sDa'],
  ['a verification code', '482913'],
])('scrubText redacts %s', (_, value) => {
  expect(scrubText(`Cannot use ${value} here`)).toBe(
    'Cannot use [redacted] here',
  );
});

test('scrubText redacts values inside JSON', () => {
  expect(scrubText('{"host":"example.com","paused":true}')).toBe(
    '{"host":"[redacted]","paused":true}',
  );
});

test.each([
  "Cannot read property 'status' of undefined",
  'Request failed with status code 500.',
  'JSON Parse error: Unexpected end of input',
])('scrubText keeps "%s"', message => {
  expect(scrubText(message)).toBe(message);
});

test.each([
  ['breadcrumbs', [{ data: { url: 'https://example.com' } }]],
  ['exception', { values: [{ value: 'Failed' }, { value: 'No example.com' }] }],
  ['extra', { __serialized__: { host: 'example.com' } }],
  ['logentry', { params: ['example.com'] }],
  ['message', 'Checking example.com'],
  ['request', { url: 'https://example.com' }],
  ['user', { email: 'ops@example.com' }],
])('scrubCrashReport leaves no host in %s', (fieldName, value) => {
  const report = scrubCrashReport({ [fieldName]: value });

  expect(JSON.stringify(report)).not.toContain('example');
});

test('scrubCrashReport keeps the release, the error type and the stack', () => {
  const stacktrace = {
    frames: [{ filename: 'app:///main.jsbundle', colno: 9 }],
  };
  const event = {
    release: 'com.certleaf.app@1.0.0',
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  };

  expect(scrubCrashReport(event)).toEqual(event);
});

test.each(['-', ' ', ''])(
  'scrubText redacts a recovery code with the separator "%s"',
  separator => {
    const code = RECOVERY_CODE.replaceAll('-', separator);

    expect(scrubText(`Cannot use "${code}"`)).toBe('Cannot use "[redacted]"');
  },
);
