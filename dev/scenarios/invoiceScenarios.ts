import type { Scenario } from './Scenario';

export const INVOICE_SCENARIOS: Record<string, Scenario> = {};
