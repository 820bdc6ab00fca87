import { type } from 'arktype';
import { useState } from 'react';

import { UNIT_AMOUNT_RULES } from '../../../common/money/moneyFieldRules';
import type { NumberField } from '../../../common/number-input/useNumberField';
import { useObservedNumberField } from '../../../common/number-input/useObservedNumberField';
import { usePreference } from '../../../common/settings/usePreference';
import { currencySchema, decimalSchema } from '../../../domain/schemas';
import { WEIGHT_UNITS, type Metal, type ZakatInputs } from '../../../domain/zakat/ZakatInputs';
import { useServices } from '../../../services/ServicesContext';

const storedPriceSchema = type({
  price: decimalSchema,
  currency: currencySchema,
  priceUnit: type.enumerated(...WEIGHT_UNITS),
  enteredAt: 'number.epoch',
}).or('null');

/** What a price is quoted in. A remembered price is offered only on the basis that it had. */
export type PriceBasis = Pick<ZakatInputs, 'currency' | 'priceUnit'>;

export interface MetalPriceField extends NumberField {
  /** When the price in the field was typed, if that was on an earlier visit to the screen. */
  enteredAt: number | undefined;
  /** A price typed on this visit takes `basis` as a correction. An older price does not. */
  changeBasis: (basis: PriceBasis) => void;
}

export function useMetalPriceField(
  metal: Metal,
  restoredPrice: string | undefined,
  basis: PriceBasis,
): MetalPriceField {
  const { clock } = useServices();
  const [isEdited, setIsEdited] = useState(false);
  const [storedPrice, setStoredPrice] = usePreference({
    key: `zakat.${metal}Price`,
    schema: storedPriceSchema,
    defaultValue: null,
  });

  function findStoredPrice({ currency, priceUnit }: PriceBasis) {
    const isSameBasis = storedPrice?.currency === currency && storedPrice.priceUnit === priceUnit;
    return isSameBasis ? storedPrice.price : null;
  }

  function storePrice(price: string | null, priceBasis: PriceBasis) {
    setStoredPrice(
      price === null ? null : { price, ...priceBasis, enteredAt: clock.getTimestamp() },
    );
  }

  const initialPrice = restoredPrice ?? findStoredPrice(basis);
  const field = useObservedNumberField(
    initialPrice === '0' ? null : initialPrice,
    UNIT_AMOUNT_RULES,
    (price) => {
      setIsEdited(true);
      storePrice(price, basis);
    },
  );
  const showsStoredPrice = !isEdited && !field.isEmpty && field.value === findStoredPrice(basis);

  return {
    ...field,
    enteredAt: showsStoredPrice ? storedPrice?.enteredAt : undefined,
    changeBasis: (nextBasis) =>
      isEdited ? storePrice(field.value, nextBasis) : field.setValue(findStoredPrice(nextBasis)),
  };
}
