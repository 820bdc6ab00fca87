import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../../test/renderApp';
import {
  enterText,
  pickOption,
  pressButton,
  pressElement,
  selectOption,
} from '../../../test/userActions';

async function openCategory(categoryName, settings) {
  const services = await renderApp({ settings });
  await pressButton('Unit Converter');
  await selectOption(categoryName);
  return services;
}

async function pressKeys(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

test('shows the ten-digit value beneath the result', async () => {
  await openCategory('Pressure');

  expect(screen.getByText('14.50377377')).toBeVisible();
});

test('copies the ten-digit value in the number format', async () => {
  const { clipboard } = await openCategory('Pressure', { numberFormat: 'comma' });

  await pressButton('Use this result');
  await pressButton('Copy');

  expect(clipboard.text).toBe('14,50377377');
});

test('lists the result of typed arithmetic in the other units', async () => {
  await openCategory('Pressure');

  await pressKeys('2', 'Plus', '3', 'Multiply', '4');

  expect(screen.getByRole('button', { name: 'Kilopascals' })).toHaveAccessibilityValue({
    text: '1,400',
  });
});

test('swaps the units and keeps the value', async () => {
  await openCategory('Length');

  await pressButton('Swap units');

  expect(screen.getByText('0.3048')).toBeVisible();
});

test('shows pounds and ounces as a pair', async () => {
  await openCategory('Weight');

  expect(screen.getByText('2 lb 3.27 oz')).toBeVisible();
});

test('shows the definition of a unit chosen from the list', async () => {
  await openCategory('Time');

  await pressButton('Years');

  expect(screen.getByText('1 yr = 365.25 d')).toBeVisible();
});

test('shows the formula with the value filled in', async () => {
  await openCategory('Temperature');
  await pressKeys('Change sign', '4');

  await pressButton('Formula');

  expect(screen.getByText('−4 × 1.8 + 32 = 24.8 °F')).toBeVisible();
});

test('marks a rounded result in the formula', async () => {
  await openCategory('Length');

  await pressButton('Formula');

  expect(screen.getByText('1 ÷ 0.3048 ≈ 3.280839895 ft')).toBeVisible();
});

test.each([
  ['That is below absolute zero', 'Temperature', ['Minus', '2', '7', '4']],
  ['Zero has no equivalent in this unit', 'Fuel economy', ['0']],
  ['Can’t divide by zero', 'Length', ['Divide', '0']],
  ['Enter a value', 'Length', ['All clear']],
])('says "%s" in place of a result', async (message, categoryName, keys) => {
  await openCategory(categoryName);

  await pressKeys(...keys);

  expect(screen.getByText(message)).toBeVisible();
});

test('a unit found in another category changes the category', async () => {
  await openCategory('Length');

  await pickOption(/^Convert from/, 'Tola');

  expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
});

test('lists a favorite unit first', async () => {
  await openCategory('Temperature');
  await pressButton(/^Convert to/);

  await pressElement(screen.getByRole('checkbox', { name: 'Favorite: Degrees Rankine' }));
  await pressButton('Close');
  await pressButton(/^Convert to/);

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Favorite: Degrees Rankine');
});

test('pastes a value with its unit', async () => {
  const { clipboard } = await openCategory('Length');
  clipboard.text = '98.6 °F';

  await pressButton('Paste');

  expect(screen.getByText('37')).toBeVisible();
});

test('says how it read an ambiguous paste', async () => {
  const { clipboard } = await openCategory('Length');
  clipboard.text = '1,234 gallons';

  await pressButton('Paste');

  expect(screen.getByText('Read as 1234 US gal')).toBeOnTheScreen();
});

test('says when the clipboard holds no number', async () => {
  const { clipboard } = await openCategory('Length');
  clipboard.text = '12abc34';

  await pressButton('Paste');

  expect(screen.getByText('Copy a number first, then paste it here.')).toBeOnTheScreen();
});

test('remembers the units after a restart', async () => {
  const services = await openCategory('Time');
  await pressButton('Seconds');

  await restartApp(services);
  await pressButton('Unit Converter');

  expect(screen.getByRole('button', { name: 'Convert to, Seconds' })).toBeVisible();
});

test('reopens a saved conversion with its arithmetic', async () => {
  await openCategory('Time');
  await pressKeys('3', 'Divide', '4');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(/45 min/);

  expect(screen.getByLabelText('Value')).toHaveAccessibilityValue({ text: '3 ÷ 4' });
});

test('fills the value from another tool', async () => {
  await renderApp();
  await pressButton('Roman Numerals');
  await enterText('Number or numeral', 'MCMXCIV');

  await pressButton('Send to');
  await pressButton('Unit Converter');

  expect(screen.getByLabelText('Value')).toHaveAccessibilityValue({ text: '1,994' });
});

test('opens the category chosen in the search', async () => {
  await renderApp();
  await enterText('Calculate or search', 'density');

  await pressButton('Density, Unit Converter');

  expect(screen.getByRole('radio', { name: 'Density' })).toBeChecked();
});
