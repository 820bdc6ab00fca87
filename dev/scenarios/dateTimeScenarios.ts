import type { Scenario } from './Scenario';

export const DATE_TIME_SCENARIOS: Record<string, Scenario> = {};
