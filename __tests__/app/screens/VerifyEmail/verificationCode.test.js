import { parseCodeInput } from '../../../../src/screens/VerifyEmail/verificationCode.js';

test.each([
  [' 481 902\n', '', '481902'],
  ['481902 is your Certleaf code', '', '481902'],
  ['４８１９０２', '', '481902'],
  ['48190', '481902', '48190'],
  ['4819027', '481902', '7'],
  ['481902123456', '481902', '123456'],
  ['48123456', '48', '123456'],
])(
  'parseCodeInput turns %j after %j into %j',
  (text, previousCode, expected) => {
    expect(parseCodeInput(text, previousCode)).toBe(expected);
  },
);
