import {
  addReminderDay,
  describeReminders,
} from '../../../../src/domain/certificates/reminders.js';

test.each(['', '0', '366', '-1', '1.5', '1e2', 'ten'])(
  'addReminderDay rejects "%s"',
  text => {
    expect(addReminderDay([30], text)).toEqual({
      error: 'Enter a whole number from 1 to 365.',
    });
  },
);

test('addReminderDay rejects a day that is already set', () => {
  expect(addReminderDay([30], '030').error).toMatch(/already/);
});

test.each([
  [[], false, 'No reminders'],
  [[], true, 'Only on the expiry day'],
  [[1], false, '1 day before'],
  [[30, 14, 7], true, '30, 14 and 7 days before · Expiry day'],
])(
  'describeReminders(%j, %s) is "%s"',
  (reminderDays, expiryDayAlert, expected) => {
    expect(describeReminders({ reminderDays, expiryDayAlert })).toBe(expected);
  },
);
