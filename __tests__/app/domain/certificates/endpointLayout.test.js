import {
  formatWrappableHost,
  formatWrappableText,
} from '../../../../src/domain/certificates/endpointLayout.js';

const LINE_LENGTH = 24;

/** Shows a break opportunity as "|", and a hyphen that allows none as "=". */
function showLineBreaks(text, formatText = formatWrappableHost) {
  return formatText(text, LINE_LENGTH)
    .replaceAll('\u200b', '|')
    .replaceAll('-\u2060', '=');
}

test.each([
  ['a-b.example.org', 'a-b.example.org'],
  ['pay-api.eu-west.example.com', 'pay=api|.eu=west|.example.com'],
  [
    'a-label-that-is-longer-than-a-line.com',
    'a-label-that-is-longer-than-a-line|.com',
  ],
  ['2606:4700::1111', '[2606:|4700::|1111]'],
])('%s wraps as %s', (host, expected) => {
  expect(showLineBreaks(host)).toBe(expected);
});

test.each([
  ['Checked example.org:8443.', 'Checked example.org:8443.'],
  [
    'Checked pay-api.eu.example.com:8443.',
    'Checked pay-api|.eu|.example.com:8443.',
  ],
  ['pay-api.eu.example.com', 'pay=api|.eu|.example.com'],
  ['At 06:00, 2001:db8:85a3::7:1', 'At 06:00, 2001:|db8:|85a3::|7:|1'],
  ['Expires Mar 28', 'Expires Mar\u00a028'],
])('the text "%s" wraps as "%s"', (text, expected) => {
  expect(showLineBreaks(text, formatWrappableText)).toBe(expected);
});

test('a host of 253 characters keeps its start and its end', () => {
  const host = `start${'.middle'.repeat(34)}.end.test`;

  expect(showLineBreaks(host).replaceAll('|', '')).toMatch(
    /^start.{38}….{27}\.end\.test$/,
  );
});
