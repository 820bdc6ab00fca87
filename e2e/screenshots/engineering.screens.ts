import { getQuantity } from '../../src/domain/engineering/quantities';
import { getVariantKind } from '../../src/domain/engineering/rearrangementChoices';
import { captureState } from './captureState';

const SHIFT = { plannedTime: '420', downtime: '47', idealCycleTime: '1', totalCount: '19271' };

const STATES = {
  empty: { calculatorId: 'beam', values: {} },
  ohm: { calculatorId: 'ohm', values: { current: '2.5', resistance: '4.8' } },
  beam: { calculatorId: 'beam', values: { moment: '5', width: '50', height: '100' } },
  'beam-tube': {
    calculatorId: 'beam',
    variantId: 'tube',
    targetId: 'innerDiameter',
    values: { stress: '160', moment: '2', outerDiameter: '60' },
  },
  pressure: { calculatorId: 'pressure', values: { force: '5000', area: '0.02' } },
  flow: { calculatorId: 'flow', values: { pipeDiameter: '100', velocity: '2' } },
  torque: { calculatorId: 'torque', values: { torque: '100', rotationalSpeed: '1500' } },
  thermal: {
    calculatorId: 'thermal',
    values: { coefficient: '12', length: '25', temperatureChange: '-40' },
  },
  oee: { calculatorId: 'oee', variantId: 'shift', values: { ...SHIFT, goodCount: '18848' } },
  takt: { calculatorId: 'takt', values: { availableTime: '8', breakTime: '50', demand: '400' } },
  invalid: { calculatorId: 'pressure', values: { force: '5000', area: '0' } },
  longest: {
    calculatorId: 'beam',
    variantId: 'otherSection',
    values: {
      moment: '999999999999999.999',
      secondMoment: '0.000000007',
      fiberDistance: '1234.56789',
    },
  },
};

async function openCalculator(app, t, calculatorId) {
  await app.openTool('eng');
  await app.pressButton(t(`engineering.calculators.${calculatorId}`));
}

captureState('engineering-list', (app) => app.openTool('eng'));

for (const [stateName, { calculatorId, variantId, targetId, values }] of Object.entries(STATES)) {
  captureState(`engineering-${stateName}`, async (app, t) => {
    await openCalculator(app, t, calculatorId);
    if (variantId) {
      await app.pressButton(t(`engineering.${getVariantKind(calculatorId)}`));
      await app.selectOption(t(`engineering.variants.${variantId}`));
    }
    if (targetId) {
      await app.selectOption(t(`engineering.quantities.${targetId}`));
    }
    for (const [quantityId, text] of Object.entries(values)) {
      const name = new RegExp(`\\(${getQuantity(quantityId).symbol}\\)`);
      await app.page.getByRole('textbox', { name }).fill(text);
    }
  });
}

captureState('engineering-materials', async (app, t) => {
  await openCalculator(app, t, 'thermal');
  await app.pressButton(t('engineering.material'));
});

captureState('engineering-units', async (app, t) => {
  await openCalculator(app, t, 'ohm');
  await app.page.getByRole('button', { name: 'Ω' }).click();
});

captureState('engineering-variants', async (app, t) => {
  await openCalculator(app, t, 'ohm');
  await app.pressButton(t('engineering.knownValues'));
});
