import { toMoneyString } from '../money/roundMoney';
import { Decimal } from '../numbers/Decimal';
import type { Result } from '../Result';
import {
  calculateMetalValue,
  getHeldQuantity,
  getNisabQuantity,
  listHeldMetals,
  PURE_KARATS,
} from './metalQuantities';
import { METALS, type Metal, type ZakatInputs } from './ZakatInputs';

export const ZAKAT_PERCENT = '2.5';

interface NisabThreshold {
  metal: Metal;
  amount: string;
}

export interface ZakatAssessment {
  metalValues: Record<Metal, string>;
  totalAssets: string;
  /** Negative when the debts exceed the assets. */
  netAssets: string;
  /** One threshold for each metal that has a price. */
  thresholds: NisabThreshold[];
  /** The threshold that applied. */
  nisab: NisabThreshold;
  isNisabMet: boolean;
  /** The absolute difference between `netAssets` and the nisab. */
  nisabDifference: string;
  zakatDue: string;
}

export type ZakatErrorCode = 'karatsOutOfRange' | 'priceMissing' | `${Metal}PriceMissing`;

function hasPrice(metal: Metal, { prices }: ZakatInputs): boolean {
  return new Decimal(prices[metal]).greaterThan(0);
}

function requiresPrice(metal: Metal, inputs: ZakatInputs): boolean {
  return inputs.nisabRule === metal || listHeldMetals(inputs).includes(metal);
}

function listThresholds(inputs: ZakatInputs): NisabThreshold[] {
  return METALS.filter((metal) => hasPrice(metal, inputs)).map((metal) => ({
    metal,
    amount: calculateMetalValue(getNisabQuantity(metal), inputs),
  }));
}

/** Each item and the nisab are rounded first, so that the statement adds up as printed. */
export function calculateZakat(inputs: ZakatInputs): Result<ZakatAssessment, ZakatErrorCode> {
  const { cash, goldKarats, tradeGoods, receivables, debts, nisabRule, currency } = inputs;
  if (new Decimal(goldKarats).lessThan(1) || new Decimal(goldKarats).greaterThan(PURE_KARATS)) {
    return { status: 'error', code: 'karatsOutOfRange' };
  }
  const unpricedMetal = METALS.find(
    (metal) => requiresPrice(metal, inputs) && !hasPrice(metal, inputs),
  );
  if (unpricedMetal !== undefined) {
    return { status: 'error', code: `${unpricedMetal}PriceMissing` };
  }
  const thresholds = listThresholds(inputs);
  const [nisab] = thresholds
    .filter(({ metal }) => nisabRule === 'lower' || nisabRule === metal)
    .sort((first, second) => new Decimal(first.amount).comparedTo(second.amount));
  if (nisab === undefined) {
    return { status: 'error', code: 'priceMissing' };
  }

  const gold = calculateMetalValue(getHeldQuantity('gold', inputs), inputs);
  const silver = calculateMetalValue(getHeldQuantity('silver', inputs), inputs);
  const totalAssets = Decimal.sum(cash, gold, silver, tradeGoods, receivables);
  const netAssets = totalAssets.minus(debts);
  const isNisabMet = netAssets.greaterThanOrEqualTo(nisab.amount);
  const zakatDue = isNisabMet ? netAssets.times(ZAKAT_PERCENT).dividedBy(100) : '0';
  return {
    status: 'ok',
    value: {
      metalValues: { gold, silver },
      totalAssets: toMoneyString(totalAssets, currency),
      netAssets: toMoneyString(netAssets, currency),
      thresholds,
      nisab,
      isNisabMet,
      nisabDifference: toMoneyString(netAssets.minus(nisab.amount).abs(), currency),
      zakatDue: toMoneyString(zakatDue, currency),
    },
  };
}
