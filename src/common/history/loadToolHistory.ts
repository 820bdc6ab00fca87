import type { ToolId } from '../../domain/history/HistoryEntry';
import type { ToolHistory } from './ToolHistory';
import type { calculatorHistory } from './tools/calculatorHistory';
import type { dateTimeHistory } from './tools/dateTimeHistory';
import type { engineeringHistory } from './tools/engineeringHistory';
import type { financeHistory } from './tools/financeHistory';
import type { fractionsHistory } from './tools/fractionsHistory';
import type { numberWordsHistory } from './tools/numberWordsHistory';
import type { percentageHistory } from './tools/percentageHistory';
import type { priceHistory } from './tools/priceHistory';
import type { romanHistory } from './tools/romanHistory';
import type { unitsHistory } from './tools/unitsHistory';

const LOADERS = {
  words: (): typeof numberWordsHistory => require('./tools/numberWordsHistory').numberWordsHistory,
  calc: (): typeof calculatorHistory => require('./tools/calculatorHistory').calculatorHistory,
  price: (): typeof priceHistory => require('./tools/priceHistory').priceHistory,
  finance: (): typeof financeHistory => require('./tools/financeHistory').financeHistory,
  unit: (): typeof unitsHistory => require('./tools/unitsHistory').unitsHistory,
  eng: (): typeof engineeringHistory => require('./tools/engineeringHistory').engineeringHistory,
  percent: (): typeof percentageHistory => require('./tools/percentageHistory').percentageHistory,
  fraction: (): typeof fractionsHistory => require('./tools/fractionsHistory').fractionsHistory,
  date: (): typeof dateTimeHistory => require('./tools/dateTimeHistory').dateTimeHistory,
  roman: (): typeof romanHistory => require('./tools/romanHistory').romanHistory,
};

export type ToolInputs<Tool extends ToolId> = ReturnType<
  (typeof LOADERS)[Tool]
>['inputsSchema']['infer'];

/** A calculation that can be saved: `inputs` has the type of its `tool`. */
export type Calculation = {
  [Tool in ToolId]: { tool: Tool; inputs: ToolInputs<Tool>; result: string };
}[ToolId];

/** Evaluates the history module of `tool`, and the tables that it imports, on first use. */
export function loadToolHistory(tool: ToolId): ToolHistory<unknown> {
  return LOADERS[tool]() as ToolHistory<unknown>;
}
