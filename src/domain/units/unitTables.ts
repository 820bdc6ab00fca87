import { ACCELERATION_UNITS } from './tables/accelerationUnits';
import { ANGLE_UNITS } from './tables/angleUnits';
import { AREA_UNITS } from './tables/areaUnits';
import { DATA_UNITS } from './tables/dataUnits';
import { DATA_RATE_UNITS } from './tables/dataRateUnits';
import { DENSITY_UNITS } from './tables/densityUnits';
import { ENERGY_UNITS } from './tables/energyUnits';
import { FLOW_RATE_UNITS } from './tables/flowRateUnits';
import { FORCE_UNITS } from './tables/forceUnits';
import { FREQUENCY_UNITS } from './tables/frequencyUnits';
import { FUEL_ECONOMY_UNITS } from './tables/fuelEconomyUnits';
import { LENGTH_UNITS } from './tables/lengthUnits';
import { POWER_UNITS } from './tables/powerUnits';
import { PRESSURE_UNITS } from './tables/pressureUnits';
import { SPEED_UNITS } from './tables/speedUnits';
import { TEMPERATURE_UNITS } from './tables/temperatureUnits';
import { TIME_UNITS } from './tables/timeUnits';
import { TORQUE_UNITS } from './tables/torqueUnits';
import { VOLUME_UNITS } from './tables/volumeUnits';
import { WEIGHT_UNITS } from './tables/weightUnits';

/** In display order. Category and unit IDs are stored, so they must not change. */
export const UNIT_TABLES = {
  length: LENGTH_UNITS,
  weight: WEIGHT_UNITS,
  energy: ENERGY_UNITS,
  pressure: PRESSURE_UNITS,
  area: AREA_UNITS,
  volume: VOLUME_UNITS,
  temperature: TEMPERATURE_UNITS,
  speed: SPEED_UNITS,
  time: TIME_UNITS,
  data: DATA_UNITS,
  force: FORCE_UNITS,
  torque: TORQUE_UNITS,
  power: POWER_UNITS,
  flowRate: FLOW_RATE_UNITS,
  density: DENSITY_UNITS,
  angle: ANGLE_UNITS,
  frequency: FREQUENCY_UNITS,
  acceleration: ACCELERATION_UNITS,
  dataRate: DATA_RATE_UNITS,
  fuelEconomy: FUEL_ECONOMY_UNITS,
};
