import { captureState } from './captureState';

async function openHistory(app, scenario) {
  await app.open(scenario);
  await app.pressButton(app.t('history.seeAll'));
}

const getNumeralRow = (app) => app.page.getByRole('button', { name: 'MCMXCIV' });

captureState('home-empty', (app) => app.open());

for (const scenario of ['history', 'database-failure', 'read-failure', 'render-failure']) {
  captureState(`home-${scenario}`, (app) => app.open(scenario));
}

captureState('history-empty', (app) => openHistory(app));

captureState('history-swiped', async (app) => {
  await openHistory(app, 'history');
  await app.swipeRow(getNumeralRow(app));
});

captureState('history-no-matches', async (app, t) => {
  await openHistory(app, 'history');
  await app.enterText(t('history.search'), 'qqq');
});

captureState('history-menu', async (app) => {
  await openHistory(app, 'history');
  await getNumeralRow(app).click({ delay: 1000 });
});

captureState('history-deleted', async (app, t) => {
  await openHistory(app, 'history');
  await getNumeralRow(app).click({ delay: 1000 });
  await app.pressButton(t('common.delete'));
});
