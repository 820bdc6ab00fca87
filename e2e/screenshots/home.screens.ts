import { captureState } from './captureState';

captureState('home-empty', (app) => app.open());

for (const scenario of ['database-failure', 'read-failure']) {
  captureState(`home-${scenario}`, (app) => app.open(scenario));
}
