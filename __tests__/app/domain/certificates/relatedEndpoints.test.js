import {
  getRelatedEndpoint,
  isWwwCounterpartNamed,
} from '../../../../src/domain/certificates/relatedEndpoints.js';
import { buildCertificate } from '../../support/records.js';

test('a related endpoint has the port and connectHost of the certificate', () => {
  const server = { port: 8443, connectHost: 'origin.example.org' };

  expect(
    getRelatedEndpoint('API.example.org', buildCertificate(server)),
  ).toEqual({
    host: 'api.example.org',
    ...server,
  });
});

test.each(['*.example.org', 'kubernetes', 'localhost', '10.0.0.5'])(
  'the name %s cannot be watched',
  name => {
    expect(getRelatedEndpoint(name, buildCertificate())).toBeNull();
  },
);

test.each([
  ['example.org', 'WWW.example.org', true],
  ['www.example.org', 'example.org', true],
  ['example.org', '*.example.org', false],
  ['www.example.org', 'shop.example.org', false],
  ['8.8.8.8', 'www.example.org', false],
])(
  'isWwwCounterpartNamed of %s with the name %s is %s',
  (host, san, expected) => {
    expect(
      isWwwCounterpartNamed(buildCertificate({ host }), { sans: [host, san] }),
    ).toBe(expected);
  },
);
