import type { Calculator } from './Calculator';
import { BEAM_CALCULATOR } from './calculators/beamCalculator';
import { FLOW_CALCULATOR } from './calculators/flowCalculator';
import { OEE_CALCULATOR } from './calculators/oeeCalculator';
import { OHM_CALCULATOR } from './calculators/ohmCalculator';
import { PRESSURE_CALCULATOR } from './calculators/pressureCalculator';
import { TAKT_CALCULATOR } from './calculators/taktCalculator';
import { THERMAL_CALCULATOR } from './calculators/thermalCalculator';
import { TORQUE_CALCULATOR } from './calculators/torqueCalculator';
import type { CalculatorId } from './EngineeringProblem';

export const CALCULATOR_TABLE: Record<CalculatorId, Calculator> = {
  ohm: OHM_CALCULATOR,
  beam: BEAM_CALCULATOR,
  pressure: PRESSURE_CALCULATOR,
  flow: FLOW_CALCULATOR,
  torque: TORQUE_CALCULATOR,
  thermal: THERMAL_CALCULATOR,
  oee: OEE_CALCULATOR,
  takt: TAKT_CALCULATOR,
};
