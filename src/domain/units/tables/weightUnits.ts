import type { UnitTable } from '../UnitDefinition';

/** The base unit is the kilogram. The pound is that of the 1959 international agreement. */
export const WEIGHT_UNITS = {
  kilogram: { symbol: 'kg', definition: '1' },
  pound: { symbol: 'lb', definition: '0.45359237 kilogram' },
  gram: { symbol: 'g', definition: '0.001 kilogram' },
  ounce: { symbol: 'oz', definition: 'pound / 16' },
  tonne: { symbol: 't', definition: '1000 kilogram' },
  stone: { symbol: 'st', definition: '14 pound' },
  milligram: { symbol: 'mg', definition: '0.001 gram' },
  microgram: { symbol: 'μg', definition: '1e-6 gram' },
  dekagram: { symbol: 'dag', definition: '10 gram' },
  hectogram: { symbol: 'hg', definition: '100 gram' },
  quintal: { symbol: 'q', definition: '100 kilogram', isAmbiguous: true },
  ton: { symbol: 'US ton', definition: '2000 pound', isAmbiguous: true },
  'ton-imperial': { symbol: 'imp ton', definition: '2240 pound', isAmbiguous: true },
  'ounce-troy': { symbol: 'oz t', definition: '480 grain' },
  carat: { symbol: 'ct', definition: '200 milligram' },
  grain: { symbol: 'gr', definition: 'pound / 7000' },
  tola: { symbol: 'tola', definition: '11.6638038 gram', isAmbiguous: true },
  seer: { symbol: 'seer', definition: '80 tola', isAmbiguous: true },
  maund: { symbol: 'maund', definition: '37.32417216 kilogram', isAmbiguous: true },
  'maund-pakistan': { symbol: 'maund (PK)', definition: '40 kilogram', isAmbiguous: true },
  jin: { symbol: 'jin', definition: '500 gram', isAmbiguous: true },
  'jin-taiwan': { symbol: 'jin (TW)', definition: '600 gram', isAmbiguous: true },
  liang: { symbol: 'liang', definition: '50 gram', isAmbiguous: true },
} satisfies UnitTable;
