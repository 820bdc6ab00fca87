import { captureState } from './captureState';

/** Registers a state of one sub-tab, on Tuesday 12 January 2027 at 14:00 in London. */
function captureSection(name, { section, scenario }, reachState = async () => {}) {
  captureState(`date-${name}`, async (app, t) => {
    await app.page.clock.setSystemTime('2027-01-12T14:00:00Z');
    await app.openTool('date', scenario);
    await app.pressTab(t(`dateTime.sections.${section}`));
    await reachState(app, t);
  });
}

function pressButtonStartingWith(app, name) {
  return app.page.getByRole('button', { name }).first().click();
}

async function pickValue(app, label, value) {
  await app.pressButton(label);
  await app.enterText(label, value);
  await app.pressButton(app.t('common.done'));
}

async function addZone(app, query) {
  await app.pressButton(app.t('zones.add'));
  await app.enterText(app.t('common.search'), query);
  await app.page.getByRole('radio').first().click();
}

const ZONES = { section: 'zones' };
const DIFFERENCE = { section: 'difference' };
const SCHEDULE = { section: 'schedule' };

captureSection('zones', ZONES, (app) => addZone(app, 'Sydney'));

captureSection('zones-longest', { ...ZONES, scenario: '12-hour-clock' }, async (app, t) => {
  await addZone(app, 'Marquesas');
  await addZone(app, 'New Salem');
  await pickValue(app, t('dateTime.time'), '10:45');
  await pressButtonStartingWith(app, `${t('dateTime.zone')},`);
  await app.enterText(t('common.search'), 'Dumont');
  await app.page.getByRole('radio').first().click();
});

captureSection('zones-empty', ZONES, async (app, t) => {
  await app.pressButton(t('zones.editList'));
  for (let index = 0; index < 3; index += 1) {
    await pressButtonStartingWith(app, `${t('common.delete')},`);
  }
});

captureSection('zones-edit', ZONES, (app, t) => app.pressButton(t('zones.editList')));

captureSection('picker', ZONES, (app, t) => app.pressButton(t('dateTime.date')));

for (const [name, query] of Object.entries({ start: '', matches: 'san', none: 'qqq' })) {
  captureSection(`zone-search-${name}`, ZONES, async (app, t) => {
    await app.pressButton(t('zones.add'));
    await app.enterText(t('common.search'), query);
  });
}

for (const [name, date] of Object.entries({ gap: '2027-03-28', overlap: '2027-10-31' })) {
  captureSection(`zones-${name}`, ZONES, async (app, t) => {
    await pickValue(app, t('dateTime.date'), date);
    await pickValue(app, t('dateTime.time'), '01:30');
  });
}

captureSection('difference', DIFFERENCE);

captureSection(
  'difference-longest',
  { ...DIFFERENCE, scenario: '12-hour-clock' },
  async (app, t) => {
    await pickValue(app, t('dateDifference.endDate'), '1920-02-23');
    await pickValue(app, t('dateDifference.endTime'), '10:22');
  },
);

captureSection('difference-gap', DIFFERENCE, async (app, t) => {
  await pickValue(app, t('dateDifference.endDate'), '2027-03-28');
  await pickValue(app, t('dateDifference.endTime'), '01:30');
});

captureSection('difference-send-to', DIFFERENCE, (app, t) =>
  app.pressButton(t('resultActions.sendTo')),
);

captureSection('weekend', DIFFERENCE, (app, t) => app.pressButton(t('dateDifference.weekend')));

for (const [name, amount] of Object.entries({ empty: '', filled: '45', invalid: '9999999' })) {
  captureSection(`shift-${name}`, DIFFERENCE, async (app, t) => {
    await app.pressTab(t('dateDifference.modes.shift'));
    await app.pressButton(t('dateDifference.unit'));
    await app.selectOption(t('dateDifference.units.businessDays'));
    await app.enterText(t('dateDifference.amount'), amount);
  });
}

const SCHEDULE_SCENARIOS = {
  empty: undefined,
  filled: 'reminders',
  longest: 'reminders-long',
  denied: 'reminders,notifications-denied',
  failed: 'reminders,notification-failure',
  'exact-alarms': 'reminders,exact-alarms',
  'read-failure': 'read-failure',
};

for (const [name, scenario] of Object.entries(SCHEDULE_SCENARIOS)) {
  captureSection(`schedule-${name}`, { ...SCHEDULE, scenario });
}

captureSection('schedule-past', { ...SCHEDULE, scenario: 'reminders' }, (app, t) =>
  app.pressButton(t('reminders.past')),
);

captureSection('reminder-edit', { ...SCHEDULE, scenario: 'reminders' }, (app) =>
  pressButtonStartingWith(app, 'Call the supplier'),
);

captureSection('reminder-invalid', SCHEDULE, async (app, t) => {
  await app.pressButton(t('reminders.new'));
  await pickValue(app, t('dateTime.time'), '09:00');
  await app.pressButton(t('common.save'));
});

captureSection('reminder-discard', SCHEDULE, async (app, t) => {
  await app.pressButton(t('reminders.new'));
  await app.enterText(t('reminders.title'), 'Call the bank');
  await app.pressButton(t('common.close'));
});
