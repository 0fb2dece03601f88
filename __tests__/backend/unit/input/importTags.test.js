import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseImportText } from '@certleaf/domain';

function parseRow(header, row) {
  return parseImportText(`${header}\n${row}`)[1];
}

for (const title of [
  'Tag',
  'TAGS',
  'Group',
  'Client',
  'Client name',
  'Customer',
  'Project (optional)',
  'Kunde',
]) {
  test(`the column "${title}" fills the tags`, () => {
    assert.deepEqual(parseRow(`Host,${title}`, 'a.test,Acme').tags, ['Acme']);
  });
}

for (const [description, header, row, expectedTags] of [
  ['a list with commas', 'Host\tTags', 'a.test\tAcme, EU', ['Acme', 'EU']],
  ['a list with semicolons', 'Host,Tags', 'a.test,Acme; EU;', ['Acme', 'EU']],
  ['a list with pipes', 'Host,Tags', 'a.test,Acme|EU', ['Acme', 'EU']],
  ['a client with a comma', 'Host;Client', 'a.test;Acme, Inc.', ['Acme, Inc.']],
  [
    'several columns',
    'Tag,Project,Host,Client',
    'EU,Shop,a.test,Acme',
    ['Acme', 'Shop', 'EU'],
  ],
  ['numbered columns', 'Host,Tag 1,Tag 2', 'a.test,Acme,EU', ['Acme', 'EU']],
  ['a repeated tag', 'Host,Client,Tag', 'a.test,Acme,ACME', ['Acme']],
  ['redundant spaces', 'Host,Tag', 'a.test, Birch   Dental ', ['Birch Dental']],
  ['an empty cell', 'Host,Port,Tag', 'a.test,443,', undefined],
]) {
  test(`parseImportText reads the tags of ${description}`, () => {
    assert.deepEqual(parseRow(header, row).tags, expectedTags);
  });
}

test('a tag list without quotes is an error, since it shifts the later cells', () => {
  const entry = parseRow('Host,Tags,Port', 'a.test,Acme,EU,993');

  assert.equal(entry.error, 'tooManyCells');
});

for (const [line, expectedPort] of [
  ['mail.example.com, 993, Mail', 993],
  ['a.example.com, b.example.com, c.example.com', 443],
]) {
  test(`"${line}" is read on its own below a Tag column`, () => {
    assert.equal(parseRow('Domain,Tag', line).port, expectedPort);
  });
}

test('a long client name is shortened before the end that distinguishes it', () => {
  const { tags } = parseRow(
    'Host,Client',
    'a.test,City of Springfield Department of Water',
  );

  assert.deepEqual(tags, ['City of Springfield…t of Water']);
});

test('tags beyond the limit are reported', () => {
  const { tags, omittedTags } = parseRow('Host,Tags', 'a.test,a;b;c;d;e;f;g');

  assert.deepEqual(tags, ['a', 'b', 'c', 'd', 'e']);
  assert.deepEqual(omittedTags, ['f', 'g']);
});
