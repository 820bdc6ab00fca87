export interface UnitDefinition {
  /** The same in every language, and unique across categories. */
  symbol: string;
  /**
   * The exact size of the unit: a product, optionally divided by another one. Terms are separated
   * by spaces, and each is a decimal string, a unit ID or "pi". A base unit is "1".
   */
  definition: string;
  /** Qualifies the name, which would otherwise be that of another unit too. */
  variant?: 'us' | 'imperial' | 'metric' | 'mechanical' | 'international' | 'thermochemical';
  /** The unit's name has more than one definition in use, so the app shows this one. */
  isAmbiguous?: boolean;
  /** The distance in this unit from absolute zero to the zero of its temperature scale. */
  offset?: string;
  /** A value in this unit equals `definition` divided by the value, not multiplied by it. */
  isReciprocal?: boolean;
}

/** Keyed by unit ID, which is CLDR's where it has one. The order is the display order. */
export type UnitTable = Record<string, UnitDefinition>;
