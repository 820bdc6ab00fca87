import { defineFormula, type Formula } from './Formula';
import type { QuantityId } from './quantities';

export function defineProduct(
  outputId: QuantityId,
  firstId: QuantityId,
  secondId: QuantityId,
): Formula {
  return defineFormula(outputId, `{${firstId}} × {${secondId}}`, (values) =>
    values[firstId].times(values[secondId]),
  );
}

export function defineQuotient(
  outputId: QuantityId,
  dividendId: QuantityId,
  divisorId: QuantityId,
): Formula {
  return defineFormula(outputId, `{${dividendId}} ÷ {${divisorId}}`, (values) =>
    values[dividendId].div(values[divisorId]),
  );
}
