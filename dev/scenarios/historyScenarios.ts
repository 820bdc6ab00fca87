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

const SAMPLE_ZONES = [
  ...['Cairo', 'Lagos', 'Nairobi'].map((city) => `Africa/${city}`),
  ...['Bogota', 'Chicago', 'Denver', 'Lima', 'New_York'].map((city) => `America/${city}`),
  ...['Dhaka', 'Dubai', 'Karachi', 'Seoul', 'Tehran', 'Tokyo'].map((city) => `Asia/${city}`),
  ...['Athens', 'Berlin', 'Lisbon', 'Madrid', 'Paris', 'Rome'].map((city) => `Europe/${city}`),
];

function createZoneConversion(zoneCount: number): Calculation {
  return {
    tool: 'date',
    inputs: {
      mode: 'zones',
      source: { zone: 'Europe/London' },
      wallTime: { date: '2027-01-12', time: '14:00' },
      targets: SAMPLE_ZONES.slice(0, zoneCount).map((zone) => ({ zone })),
    },
    result: '2027-01-12T14:00:00.000Z',
  };
}

/** Returns a scenario that stores `calculations` `repeatCount` times. */
function createHistoryScenario(calculations: Calculation[], repeatCount = 1): Scenario {
  return ({ fakes: { clock, database, localization } }) => {
    const context = {
      ...createFormatters('en', 'dot', localization.getDeviceLocale()),
      t: createI18n('en').t,
    };
    const entries = calculations.map((calculation) =>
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
  history: createHistoryScenario(SAMPLE_CALCULATIONS),
  'history-long': createHistoryScenario(SAMPLE_CALCULATIONS, 125),
  'history-2-zones': createHistoryScenario([createZoneConversion(2)]),
  'history-20-zones': createHistoryScenario([createZoneConversion(20)]),
};
