import { DATE_TIME_SCENARIOS } from './dateTimeScenarios';
import { FAILURE_SCENARIOS } from './failureScenarios';
import { HISTORY_SCENARIOS } from './historyScenarios';
import { INVOICE_SCENARIOS } from './invoiceScenarios';
import { NUMBER_WORDS_SCENARIOS } from './numberWordsScenarios';
import { ONLINE_SCENARIOS } from './onlineScenarios';
import type { Scenario } from './Scenario';

/** The values of the preview's `?scenario=` parameter. */
export const SCENARIOS: Record<string, Scenario> = {
  ...DATE_TIME_SCENARIOS,
  ...FAILURE_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...INVOICE_SCENARIOS,
  ...NUMBER_WORDS_SCENARIOS,
  ...ONLINE_SCENARIOS,
};
