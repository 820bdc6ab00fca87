import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../../test/renderApp';
import { enterText, pickOption, pressButton, selectOption } from '../../../test/userActions';

const CALCULATORS = [
  ['Ohm’s law and power', { 'Current (I)': '2.5', 'Resistance (R)': '4.8' }, '12 V'],
  ['Beam bending stress', { 'Moment (M)': '5', 'Width (b)': '50', 'Height (h)': '100' }, '60 MPa'],
  ['Pressure, force, area', { 'Force (F)': '5000', 'Area (A)': '0.02' }, '250 kPa'],
  ['Flow rate', { 'Inner diameter (d)': '100', 'Velocity (v)': '2' }, '15.708 L/s'],
  ['Torque and power', { 'Torque (T)': '100', 'Rotational speed (n)': '3000' }, '31.4159 kW'],
  [
    'Thermal expansion',
    { 'Coefficient (α)': '12', 'Original length (L)': '25', 'Temperature change (ΔT)': '-40' },
    '−12 mm',
  ],
  ['OEE', { 'Availability (A)': '90', 'Performance (P)': '95', 'Quality (Q)': '99' }, '84.645%'],
  ['Takt time', { 'Available time (A)': '8', 'Breaks (B)': '50', 'Demand (D)': '400' }, '64.5 s'],
];

let services;

async function enterTexts(texts) {
  for (const [label, text] of Object.entries(texts)) {
    await enterText(label, text);
  }
}

/** Opens a calculator and fills in its row of `CALCULATORS`. */
async function fillCalculator(name) {
  await pressButton(name);
  await enterTexts(CALCULATORS.find(([rowName]) => rowName === name)[1]);
}

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await selectOption(optionName);
}

async function reopenFromHistory(rowName) {
  await restartApp(services);
  await pressButton(rowName);
}

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Engineering');
});

test.each(CALCULATORS)(
  '%s reopens from history with its result',
  async (name, _texts, expected) => {
    await fillCalculator(name);
    await pressButton('Save');

    await reopenFromHistory(/ = /);

    expect(screen.getByText(expected)).toBeVisible();
  },
);

test('history restores the section and the target', async () => {
  await pressButton('Beam bending stress');
  await chooseOption('Cross-section', 'Round bar');
  await selectOption('Diameter');
  await enterTexts({ 'Stress (σ)': '120', 'Moment (M)': '0.5' });
  await pressButton('Save');

  await reopenFromHistory('d = 34.8815912 mm, Beam bending stress · σ = 120 MPa · M = 0.5 kN·m');

  expect(screen.getByText('34.8816 mm')).toBeVisible();
});

test('history restores the saved units, not the latest ones', async () => {
  await fillCalculator('Ohm’s law and power');
  await pressButton('Save');
  await chooseOption('Current, A', 'mA');

  await reopenFromHistory(/^V = 12/);

  expect(screen.getByText('12 V')).toBeVisible();
});

test('remembers a chosen unit', async () => {
  await pressButton('Pressure, force, area');
  await pickOption('Area, Square meters', 'Square inches');

  await restartApp(services);
  await pressButton('Engineering');
  await pressButton('Pressure, force, area');

  expect(screen.getByRole('button', { name: 'Area, Square inches' })).toBeVisible();
});

test('converts the result to a chosen unit', async () => {
  await fillCalculator('Ohm’s law and power');

  await chooseOption('Voltage, V', 'mV');

  expect(screen.getByText('12,000 mV')).toBeVisible();
});

test('Ohm’s law gives the second unknown too', async () => {
  await fillCalculator('Ohm’s law and power');

  expect(screen.getByLabelText('Power (P)')).toHaveAccessibilityValue({ text: '30' });
});

test('a result becomes an input when the target changes', async () => {
  await fillCalculator('Ohm’s law and power');

  await selectOption('Current');

  expect(screen.getByLabelText('Voltage (V)')).toHaveDisplayValue('12');
});

test('fills the formula with the values and their units', async () => {
  await fillCalculator('Beam bending stress');

  expect(screen.getByText('50 mm × (100 mm)³ ÷ 12 ≈ 416.6666667 cm⁴')).toBeVisible();
});

test('fills the formula with revolutions when the speed is in radians', async () => {
  await fillCalculator('Torque and power');

  await pickOption('Rotational speed, Revolutions per minute', 'Radians per second');

  expect(screen.getByText('2π × 28,647.88976 rpm × 100 N·m = 300 kW')).toBeVisible();
});

test('copies ten digits', async () => {
  await fillCalculator('Torque and power');

  await pressButton('Copy');

  expect(services.clipboard.text).toBe('31.41592654');
});

test('prints the assumptions in the PDF', async () => {
  await fillCalculator('Torque and power');

  await pressButton('PDF');

  expect(services.pdfPrinter.jobs[0].html).toContain('Steady rotation.');
});

test('a material keeps its coefficient when the unit changes', async () => {
  await pressButton('Thermal expansion');
  await chooseOption('Material', 'Window glass');

  await chooseOption('Coefficient, ppm/K', 'ppm/°F');

  expect(screen.getByLabelText('Coefficient (α)')).toHaveDisplayValue('5');
});

test('OEE shows each loss', async () => {
  await fillCalculator('OEE');

  expect(screen.getByLabelText('Performance loss')).toHaveAccessibilityValue({ text: '4.5%' });
});

test('explains an impossible input at its field', async () => {
  await pressButton('OEE');
  await chooseOption('Given', 'Shift data');

  await enterTexts({ 'Total count (N)': '10', 'Good count (G)': '11' });

  expect(screen.getByHintText('Can’t be more than the total count')).toHaveDisplayValue('11');
});

test('does not read unreadable breaks as no breaks', async () => {
  await fillCalculator('Takt time');

  await enterText('Breaks (B)', '5x');

  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});
