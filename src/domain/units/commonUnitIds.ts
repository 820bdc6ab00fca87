import type { UnitCategory, UnitId } from './units';

/** The units that most people ask for. The first two of a category are its default conversion. */
// prettier-ignore
export const COMMON_UNIT_IDS: {
  [Category in UnitCategory]: readonly [UnitId<Category>, UnitId<Category>, ...UnitId<Category>[]];
} = {
  length: ['meter', 'foot', 'centimeter', 'inch', 'kilometer', 'mile', 'millimeter', 'yard'],
  weight: ['kilogram', 'pound', 'gram', 'ounce', 'stone', 'tonne'],
  energy: ['kilocalorie', 'kilojoule', 'joule', 'kilowatt-hour', 'british-thermal-unit-it'],
  pressure: ['bar', 'pound-force-per-square-inch', 'kilopascal', 'atmosphere', 'millimeter-ofhg'],
  area: ['square-meter', 'square-foot', 'acre', 'hectare', 'square-kilometer', 'square-mile'],
  volume: ['liter', 'gallon', 'milliliter', 'fluid-ounce', 'gallon-imperial', 'cup', 'pint'],
  temperature: ['celsius', 'fahrenheit', 'kelvin'],
  speed: ['kilometer-per-hour', 'mile-per-hour', 'meter-per-second', 'knot'],
  time: ['hour', 'minute', 'second', 'day', 'week', 'year'],
  data: ['gigabyte', 'megabyte', 'kilobyte', 'terabyte', 'gibibyte', 'mebibyte'],
  force: ['newton', 'pound-force', 'kilonewton', 'kilogram-force'],
  torque: ['newton-meter', 'pound-force-foot', 'pound-force-inch', 'kilogram-force-meter'],
  power: ['kilowatt', 'horsepower', 'watt', 'horsepower-metric'],
  flowRate: ['liter-per-minute', 'gallon-per-minute', 'cubic-meter-per-hour', 'liter-per-second'],
  density: ['kilogram-per-cubic-meter', 'pound-per-cubic-foot', 'gram-per-cubic-centimeter'],
  angle: ['degree', 'radian', 'gradian', 'revolution'],
  frequency: ['hertz', 'revolution-per-minute', 'radian-per-second', 'kilohertz', 'megahertz'],
  acceleration: ['meter-per-square-second', 'g-force', 'foot-per-square-second'],
  dataRate: ['megabit-per-second', 'megabyte-per-second', 'gigabit-per-second'],
  fuelEconomy: [
    'mile-per-gallon', 'liter-per-100-kilometer', 'kilometer-per-liter', 'mile-per-gallon-imperial',
  ],
};
