import { createFormatters } from '../../src/common/formatting/createFormatters';
import { createHistoryEntry } from '../../src/common/history/createHistoryEntry';
import type { Calculation } from '../../src/common/history/loadToolHistory';
import { createHistoryRecord } from '../../src/database/history/historyOperations';
import { writeAtomically } from '../../src/database/writeAtomically';
import { HOUR_MS } from '../../src/domain/dates/timeUnits';
import { createI18n } from '../../src/i18n/createI18n';
import type { Scenario } from './Scenario';

const ENTRY_INTERVAL_MS = 7 * HOUR_MS;

const SAMPLE_CALCULATIONS: Calculation[] = [
  {
    tool: 'unit',
    inputs: { value: '1', fromUnitId: 'bar', toUnitId: 'pound-force-per-square-inch' },
    result: '14.5038',
  },
  {
    tool: 'price',
    inputs: {
      mode: 'margin',
      unitCost: '76',
      extraCosts: '200',
      quantity: '50',
      profitPercent: '20',
      taxPercent: '15',
      currency: 'USD',
    },
    result: '100.00',
  },
  { tool: 'roman', inputs: { source: '1994' }, result: 'MCMXCIV' },
  {
    tool: 'calc',
    inputs: { expression: '1250×sin(30)÷3', angleMode: 'deg', mode: 'scientific', answerSteps: [] },
    result: '208.333333333333',
  },
  {
    tool: 'words',
    inputs: { value: '1234.56', language: 'en', currency: 'USD', style: 'lower' },
    result: 'one thousand two hundred thirty-four dollars and fifty-six cents',
  },
  {
    tool: 'finance',
    inputs: {
      section: 'loan',
      mode: 'interest',
      principal: '427500',
      annualRatePercent: '3.875',
      monthCount: '360',
      currency: 'USD',
    },
    result: '2010.26',
  },
  { tool: 'percent', inputs: { mode: 'percentOf', percent: '15', base: '80' }, result: '12' },
  {
    tool: 'fraction',
    inputs: {
      operation: 'add',
      first: { numerator: '1', denominator: '2' },
      second: { numerator: '1', denominator: '3' },
    },
    result: '5/6',
  },
];

/** Returns a scenario that stores the sample calculations `repeatCount` times. */
function createHistoryScenario(repeatCount: number): Scenario {
  return ({ fakes: { clock, database, localization } }) => {
    const context = {
      ...createFormatters('en', 'dot', localization.getDeviceLocale()),
      t: createI18n('en').t,
    };
    const entries = SAMPLE_CALCULATIONS.map((calculation) =>
      createHistoryEntry(calculation, clock.getTimestamp(), context),
    );
    return writeAtomically(database, (batch) =>
      Array.from({ length: repeatCount }, () => entries)
        .flat()
        .forEach((entry, index) =>
          createHistoryRecord(batch, {
            ...entry,
            createdAt: entry.createdAt - index * ENTRY_INTERVAL_MS,
          }),
        ),
    );
  };
}

export const HISTORY_SCENARIOS: Record<string, Scenario> = {
  history: createHistoryScenario(1),
  'history-long': createHistoryScenario(125),
};
