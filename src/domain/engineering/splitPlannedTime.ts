import { Decimal } from '../numbers/Decimal';

const FRACTION_DIGITS = 2;

interface PlannedTimeParts {
  productive: string;
  qualityLoss: string;
  performanceLoss: string;
  availabilityLoss: string;
}

/**
 * Splits the planned time into OEE and its three losses. Arguments and parts are percentages. The
 * boundaries are rounded instead of the parts, so that the parts add up to exactly 100.
 */
export function splitPlannedTime({
  availability,
  performance,
  oee,
}: Record<'availability' | 'performance' | 'oee', Decimal>): PlannedTimeParts {
  const runTime = availability.toDecimalPlaces(FRACTION_DIGITS);
  const productiveTime = oee.toDecimalPlaces(FRACTION_DIGITS);
  const netRunTime = Decimal.max(
    availability.times(performance).dividedBy(100).toDecimalPlaces(FRACTION_DIGITS),
    productiveTime,
  );
  return {
    productive: productiveTime.toFixed(),
    qualityLoss: netRunTime.minus(productiveTime).toFixed(),
    performanceLoss: runTime.minus(netRunTime).toFixed(),
    availabilityLoss: new Decimal(100).minus(runTime).toFixed(),
  };
}
