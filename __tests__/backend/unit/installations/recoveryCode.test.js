import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeRecoveryCode } from '@certleaf/domain';

const CODE = '7KQ2-M9XD-4HTB-W6RC-P3VN-8FJ5-ZA1E-Y0GS';

for (const [description, text] of [
  ['lower case', CODE.toLowerCase()],
  ['no separators', CODE.replaceAll('-', '')],
  ['spaces and line breaks', ` ${CODE.replaceAll('-', '\u00a0\n')}\t`],
  ['the dashes of smart punctuation', CODE.replaceAll('-', '–')],
  ['O and l for 0 and 1', CODE.replace('0', 'O').replace('1', 'l')],
  ['full-width characters', CODE.replace('7KQ2', '７ＫＱ２')],
  ['a note around it', `Certleaf recovery code:\n${CODE}\nKeep it safe.`],
]) {
  test(`normalizeRecoveryCode accepts ${description}`, () => {
    assert.equal(
      normalizeRecoveryCode(text),
      '7KQ2M9XD4HTBW6RCP3VN8FJ5ZA1EY0GS',
    );
  });
}
