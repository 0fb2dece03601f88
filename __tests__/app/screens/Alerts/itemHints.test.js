import { omitRedundantHints } from '../../../../src/screens/Alerts/itemHints.js';

const ITEM = { name: 'a.example.com', hint: 'Reload.', leftCount: 1 };

test.each([
  ['the same name', {}, ['Reload.', null]],
  ['another name', { name: 'b.example.com' }, ['Reload.', 'Reload.']],
  ['no host left', { leftCount: 0 }, [null, 'Reload.']],
])('the hints of an item and a newer one with %s', (_, fields, expected) => {
  const items = omitRedundantHints([{ ...ITEM, ...fields }, ITEM]);

  expect(items.map(({ hint }) => hint)).toEqual(expected);
});
