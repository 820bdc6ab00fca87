import type { UnitTable } from '../UnitDefinition';

/** The base unit is the square meter. */
export const AREA_UNITS = {
  'square-meter': { symbol: 'm²', definition: '1' },
  'square-foot': { symbol: 'ft²', definition: 'foot foot' },
  acre: { symbol: 'ac', definition: '43560 square-foot' },
  hectare: { symbol: 'ha', definition: '10000 square-meter' },
  'square-kilometer': { symbol: 'km²', definition: 'kilometer kilometer' },
  'square-mile': { symbol: 'mi²', definition: 'mile mile' },
  'square-yard': { symbol: 'yd²', definition: 'yard yard' },
  'square-inch': { symbol: 'in²', definition: 'inch inch' },
  'square-decimeter': { symbol: 'dm²', definition: 'decimeter decimeter' },
  'square-centimeter': { symbol: 'cm²', definition: 'centimeter centimeter' },
  'square-millimeter': { symbol: 'mm²', definition: 'millimeter millimeter' },
  are: { symbol: 'a', definition: '100 square-meter' },
  marla: { symbol: 'marla', definition: '272.25 square-foot', isAmbiguous: true },
  kanal: { symbol: 'kanal', definition: '5445 square-foot', isAmbiguous: true },
  'marla-lahore': { symbol: 'marla (Lahore)', definition: '225 square-foot', isAmbiguous: true },
  'kanal-lahore': { symbol: 'kanal (Lahore)', definition: '4500 square-foot', isAmbiguous: true },
  guntha: { symbol: 'guntha', definition: '1089 square-foot', isAmbiguous: true },
  dunam: { symbol: 'dunam', definition: '1000 square-meter', isAmbiguous: true },
  feddan: { symbol: 'feddan', definition: '4200 square-meter', isAmbiguous: true },
  qirat: { symbol: 'qirat', definition: '175 square-meter', isAmbiguous: true },
  tsubo: { symbol: 'tsubo', definition: '400 square-meter / 121', isAmbiguous: true },
  mu: { symbol: 'mu', definition: 'hectare / 15', isAmbiguous: true },
  rai: { symbol: 'rai', definition: '1600 square-meter', isAmbiguous: true },
} satisfies UnitTable;
