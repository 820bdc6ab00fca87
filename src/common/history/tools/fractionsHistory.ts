import { type } from 'arktype';

import { formatProblem } from '../../../domain/fractions/formatEquation';
import type { FractionProblem } from '../../../domain/fractions/FractionProblem';
import { formatNumber } from '../../../domain/numbers/formatNumber';
import { defineToolHistory } from '../ToolHistory';

const INTEGER = /^-?\d{1,15}$/;
const partsSchema = type({ 'whole?': INTEGER, 'numerator?': INTEGER, 'denominator?': INTEGER });

export const fractionsHistory = defineToolHistory<FractionProblem>({
  inputsSchema: type.or(
    { operation: "'simplify'", first: partsSchema },
    {
      operation: "'add' | 'subtract' | 'multiply' | 'divide'",
      first: partsSchema,
      second: partsSchema,
    },
  ),
  /** `result` is the output of `formatPlainRatio`. */
  createSummary(problem, result, { formatMath, numberFormat }) {
    const resultParts = result.split('/').map((part) => formatNumber(part, numberFormat));
    return {
      title: formatMath(resultParts.join('/')),
      subtitle: formatMath(formatProblem(problem, numberFormat)),
    };
  },
});
