import type { Scenario } from './Scenario';

export const ONLINE_SCENARIOS: Record<string, Scenario> = {};
