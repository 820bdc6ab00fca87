import { captureState } from './captureState';

async function pressSettingsRow(app, scenario, labelKey) {
  await app.open(scenario);
  await app.pressTab(app.t('tabs.settings'));
  await app.pressButton(app.t(labelKey));
}

for (const stateName of ['valid', 'damaged', 'foreign', 'newer', 'too-large', 'file-failure']) {
  captureState(`backup-${stateName}`, (app) =>
    pressSettingsRow(app, `backup-${stateName}`, 'backup.restore'),
  );
}

captureState('backup-conflicts', (app) =>
  pressSettingsRow(app, 'invoices,backup-valid', 'backup.restore'),
);
captureState('backup-export-failure', (app) =>
  pressSettingsRow(app, 'backup-file-failure', 'backup.export'),
);
captureState('settings-nextNumber', (app) =>
  pressSettingsRow(app, 'invoices', 'invoices.nextNumber'),
);
