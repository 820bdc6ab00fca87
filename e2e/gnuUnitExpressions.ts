/** Units that GNU units lacks, as the sources in docs/units.md define them. */
const CITED_DEFINITIONS = {
  'mile-scandinavian': '10000 m',
  liang: '1|10 catty',
  marla: '9 (5.5 ft)^2',
  kanal: '1|8 acre',
  'marla-lahore': '9 (5 ft)^2',
  'kanal-lahore': '500 yd^2',
  guntha: '1|40 acre',
  dunam: '1000 m^2',
  feddan: '60 m * 70 m',
  qirat: '60 m * 70 m / 24',
  mu: '1|15 hectare',
  rai: '(40 m)^2',
};

/** GNU units' name for an ID or part of one, where it differs. Longer IDs come first. */
const GNU_NAMES = {
  'revolution-per-minute': 'rpm / revolution',
  'radian-per-second': 'radian / s / revolution',
  'degree-per-second': 'degree / s / revolution',
  'nautical-mile': 'nauticalmile',
  'astronomical-unit': 'au',
  'light-year': 'lightyear',
  point: 'postscriptpoint',
  'ton-imperial': 'longton',
  'ton-refrigeration': 'tonrefrigeration',
  ton: 'shortton',
  'ounce-troy': 'troyounce',
  'maund-pakistan': 'pakistanmaund',
  'jin-taiwan': 'kin',
  jin: 'catty',
  kilocalorie: 'kilocalorie_th',
  'calorie-it': 'calorie_IT',
  calorie: 'calorie_th',
  'british-thermal-unit-it': 'btu_IT',
  'british-thermal-unit': 'btu_th',
  'therm-us': 'UStherm',
  ofhg: 'Hg',
  ofwater: 'water',
  'gallon-imperial': 'brgallon',
  'fluid-ounce-imperial': 'brfloz',
  'fluid-ounce': 'usfloz',
  'pint-imperial': 'brpint',
  'quart-imperial': 'brquart',
  'cup-metric': 'metriccup',
  'tablespoon-metric': 'brtablespoon',
  'teaspoon-metric': 'brteaspoon',
  month: '1|12 julianyear',
  quarter: '1|4 julianyear',
  year: 'julianyear',
  decade: '10 julianyear',
  century: '100 julianyear',
  'horsepower-metric': 'metrichorsepower',
  gradian: 'gon',
  'arc-minute': 'arcminute',
  'arc-second': 'arcsecond',
  'g-force': 'gravity',
};

const RENAMED_PART = new RegExp(`\\b(${Object.keys(GNU_NAMES).join('|')})\\b`, 'g');

/** Spells a unit ID for GNU units, without reading the app's definition of the unit. */
export function getGnuExpression(unitId) {
  const expression = unitId
    .replace(RENAMED_PART, (part) => GNU_NAMES[part])
    .replace(/square-(\w+)/, '($1)^2')
    .replace(/cubic-(\w+)/, '($1)^3')
    .replace('-per-', ' / ')
    .replaceAll('-', ' ');
  return CITED_DEFINITIONS[unitId] ?? expression;
}
