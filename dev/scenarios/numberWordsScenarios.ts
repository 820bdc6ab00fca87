import type { Scenario } from './Scenario';

export const NUMBER_WORDS_SCENARIOS: Record<string, Scenario> = {};
