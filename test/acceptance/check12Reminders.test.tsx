import { advanceMinutes, createReminder, openDateTime, queryRow } from '../dateTimeActions';
import { runAccessibilityAction } from '../userActions';

let services;

beforeEach(async () => {
  services = await openDateTime('Schedule');
  await createReminder('Call the bank', '09:43');
});

test('a reminder 2 minutes ahead does not arrive after 1 minute', async () => {
  expect(await advanceMinutes(services, 1)).toEqual([]);
});

test('a reminder 2 minutes ahead arrives after 2 minutes', async () => {
  expect(await advanceMinutes(services, 2)).toEqual(['Call the bank']);
});

test('a second reminder that is deleted never fires', async () => {
  await createReminder('Pay the rent', '09:44');

  await runAccessibilityAction(queryRow('Pay the rent'), 'Delete');

  expect(await advanceMinutes(services, 10)).toEqual(['Call the bank']);
});
