import { roundMoney, toMoneyString } from '../money/roundMoney';
import { Decimal } from '../numbers/Decimal';
import type { TaxInputs } from './TaxInputs';

export interface TaxBreakdown {
  net: string;
  tax: string;
  gross: string;
}

/** The tax is the difference of the rounded gross and net, so that the three always add up. */
export function calculateTax({ mode, amount, ratePercent, currency }: TaxInputs): TaxBreakdown {
  const grossRatio = new Decimal(ratePercent).dividedBy(100).plus(1);
  const knownAmount = roundMoney(amount, currency);
  const [net, gross] =
    mode === 'add'
      ? [knownAmount, roundMoney(knownAmount.times(grossRatio), currency)]
      : [roundMoney(knownAmount.dividedBy(grossRatio), currency), knownAmount];
  return {
    net: toMoneyString(net, currency),
    tax: toMoneyString(gross.minus(net), currency),
    gross: toMoneyString(gross, currency),
  };
}
