import { validateReminder } from './validateReminder';

const NOW = 1_000_000;
const FIELDS = { title: 'Call', scheduledAt: NOW + 1, zone: 'UTC' };

test('trims the title', () => {
  expect(validateReminder({ ...FIELDS, title: ' Call ' }, NOW).content).toEqual(FIELDS);
});

test.each([
  ['a blank title', { title: '  ' }, { titleErrorCode: 'emptyTitle' }],
  ['a title of 201 characters', { title: 'x'.repeat(201) }, { titleErrorCode: 'titleTooLong' }],
  ['the current instant', { scheduledAt: NOW }, { isInPast: true }],
  ['an unresolved time', { scheduledAt: null }, { isInPast: false }],
])('rejects %s', (_name, changes, expected) => {
  expect(validateReminder({ ...FIELDS, ...changes }, NOW)).toMatchObject({
    content: null,
    ...expected,
  });
});
