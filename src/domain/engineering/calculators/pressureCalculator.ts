import { defineRearrangement, type Calculator } from '../Calculator';
import { defineProduct, defineQuotient } from '../commonFormulas';

export const PRESSURE_CALCULATOR: Calculator = {
  rearrangements: [
    defineRearrangement(defineQuotient('pressure', 'force', 'area')),
    defineRearrangement(defineProduct('force', 'pressure', 'area')),
    defineRearrangement(defineQuotient('area', 'force', 'pressure')),
  ],
};
