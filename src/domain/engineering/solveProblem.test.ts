import { solveProblem } from './solveProblem';

/** `path` is "calculator" or "calculator/variant". An input is "value" or "value unitId". */
function solveText(path, targetId, inputs, targetUnitId) {
  const [calculatorId, variantId] = path.split('/');
  const values = {};
  const unitIds = { [targetId]: targetUnitId };
  for (const [quantityId, text] of Object.entries(inputs)) {
    [values[quantityId], unitIds[quantityId]] = text.split(' ');
  }
  return solveProblem({ calculatorId, variantId, targetId, values, unitIds });
}

const PSI = 'pound-force-per-square-inch';
const SHIFT = { plannedTime: '420 minute', idealCycleTime: '1 second', totalCount: '19271' };

// The expected values are from GNU units, rounded to ten digits.
// prettier-ignore
test.each([
  ['metric', 'ohm/voltageResistance', 'current', { voltage: '12 volt', resistance: '4.7 kilohm' }, '2.553191489 milliampere'],
  ['US', 'ohm/resistancePower', 'voltage', { electricPower: '2 horsepower', resistance: '9.6 ohm' }, '119.6554952 volt'],
  ['metric', 'beam/tube', 'stress', { moment: '2 kilonewton-meter', outerDiameter: '60 millimeter', innerDiameter: '50 millimeter' }, '182.1624386 megapascal'],
  ['metric', 'beam/roundBar', 'diameter', { moment: '500 newton-meter', stress: '120 megapascal' }, '34.8815912 millimeter'],
  ['US', 'beam/rectangle', 'stress', { moment: '1200 pound-force-foot', width: '1.5 inch', height: '7.25 inch' }, `1095.838288 ${PSI}`],
  ['US', 'beam/otherSection', 'stress', { moment: '100 kip-foot', secondMoment: '204 pow4-inch', fiberDistance: '6.11 inch' }, '35.94117647 kip-per-square-inch'],
  ['metric', 'pressure', 'pressure', { force: '25 kilonewton', area: '78.5 square-centimeter' }, '31.84713376 bar'],
  ['US', 'pressure', 'force', { pressure: `2500 ${PSI}`, area: '12.566 square-inch' }, '31415 pound-force'],
  ['metric', 'flow/pipe', 'flowRate', { pipeDiameter: '100 millimeter', velocity: '2 meter-per-second' }, '56.54866776 cubic-meter-per-hour'],
  ['US', 'flow/pipe', 'velocity', { pipeDiameter: '3.068 inch', flowRate: '150 gallon-per-minute' }, '6.509837543 foot-per-second'],
  ['metric', 'torque', 'torque', { shaftPower: '7.5 kilowatt', rotationalSpeed: '1450 revolution-per-minute' }, '49.39291337 newton-meter'],
  ['US', 'torque', 'shaftPower', { torque: '300 pound-force-foot', rotationalSpeed: '5000 revolution-per-minute' }, '285.5993321 horsepower'],
  ['metric', 'thermal', 'lengthChange', { coefficient: '23.1 ppm-per-kelvin', length: '6 meter', temperatureChange: '45 celsius' }, '6.237 millimeter'],
  ['US', 'thermal', 'lengthChange', { coefficient: '6.5 ppm-per-fahrenheit', length: '100 foot', temperatureChange: '80 fahrenheit' }, '0.624 inch'],
  ['mixed', 'thermal', 'lengthChange', { coefficient: '12 ppm-per-kelvin', length: '100 foot', temperatureChange: '80 fahrenheit' }, '0.64 inch'],
  ['second', 'oee/shift', 'oee', { ...SHIFT, downtime: '47 minute', goodCount: '18848' }, '74.79365079 percent'],
  ['hour', 'oee/shift', 'oee', { plannedTime: '8 hour', idealCycleTime: '0.5 minute', totalCount: '800', goodCount: '760' }, '79.16666667 percent'],
  ['second', 'takt', 'taktTime', { availableTime: '8 hour', breakTime: '50 minute', demand: '400' }, '64.5 second'],
  ['minute', 'takt', 'taktTime', { availableTime: '40 hour', breakTime: '150 minute', demand: '1300' }, '1.730769231 minute'],
])('matches the worked example in %s units of %s', (_units, path, targetId, inputs, expected) => {
  const [expectedValue, unitId] = expected.split(' ');

  const { values } = solveText(path, targetId, inputs, unitId).value;

  expect(values[targetId].toSignificantDigits(10).toFixed()).toBe(expectedValue);
});

// prettier-ignore
test.each([
  ['a zero area', 'pressure', 'pressure', { area: '0' }, 'area', 'notPositive'],
  ['a zero divisor', 'ohm/voltageResistance', 'current', { voltage: '5', resistance: '0' }, 'resistance', 'zeroUnsolvable'],
  ['a zero that leaves no area', 'pressure', 'area', { force: '0', pressure: '5' }, 'force', 'zeroUnsolvable'],
  ['a bore as wide as its tube', 'beam/tube', 'stress', { outerDiameter: '25.4 millimeter', innerDiameter: '1 inch' }, 'innerDiameter', 'boreTooLarge'],
  ['a tube that no bore makes strong enough', 'beam/tube', 'innerDiameter', { stress: '10', moment: '2', outerDiameter: '60' }, 'outerDiameter', 'sectionTooWeak'],
  ['growth on cooling', 'thermal', 'length', { lengthChange: '1', coefficient: '12', temperatureChange: '-5' }, 'lengthChange', 'signMismatch'],
  ['shrinkage beyond the length', 'thermal', 'lengthChange', { coefficient: '12 per-kelvin', length: '1', temperatureChange: '-5' }, 'coefficient', 'lengthVanishes'],
  ['a percentage above 100', 'oee/percentages', 'oee', { quality: '101' }, 'quality', 'above100Percent'],
  ['an OEE above its factors', 'oee/percentages', 'quality', { oee: '85', availability: '90', performance: '90' }, 'oee', 'oeeUnreachable'],
  ['more good parts than parts', 'oee/shift', 'oee', { totalCount: '10', goodCount: '11' }, 'goodCount', 'tooManyGoodParts'],
  ['downtime for the whole shift', 'oee/shift', 'oee', { ...SHIFT, downtime: '7 hour' }, 'downtime', 'downtimeTooLong'],
  ['more parts than the run time allows', 'oee/shift', 'oee', { ...SHIFT, downtime: '2 hour', goodCount: '1' }, 'idealCycleTime', 'cycleTimeTooLong'],
  ['breaks that fill the shift', 'takt', 'taktTime', { availableTime: '1 hour', breakTime: '60 minute' }, 'breakTime', 'breaksTooLong'],
  ['a demand that leaves no time', 'takt', 'breakTime', { availableTime: '1 hour', taktTime: '60 second', demand: '61' }, 'availableTime', 'notEnoughTime'],
])('rejects %s', (_name, path, targetId, inputs, quantityId, code) => {
  expect(solveText(path, targetId, inputs)).toEqual({ status: 'error', quantityId, code });
});

test('names the first missing input', () => {
  const result = solveText('pressure', 'pressure', { force: '5' });

  expect(result).toEqual({ status: 'incomplete', quantityId: 'area' });
});

test('counts blank breaks as 0', () => {
  const { values } = solveText('takt', 'taktTime', { availableTime: '1 hour', demand: '60' }).value;

  expect(values.taktTime.toFixed()).toBe('60');
});

test('cancels π exactly for a speed in radians per second', () => {
  const inputs = { torque: '7 newton-meter', rotationalSpeed: '3 radian-per-second' };

  const { values } = solveText('torque', 'shaftPower', inputs, 'watt').value;

  expect(values.shaftPower.toFixed()).toBe('21');
});
