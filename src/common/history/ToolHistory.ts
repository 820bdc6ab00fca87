import type { TFunction } from 'i18next';

import type { Formatters } from '../formatting/createFormatters';

export interface HistorySummary {
  /** The result. */
  title: string;
  /** The inputs. */
  subtitle: string;
}

export type SummaryContext = Formatters & { t: TFunction };

/** What the history needs to know about one tool. */
export interface ToolHistory<Inputs> {
  /** An arktype type. Inputs are stored, so a released schema may only gain optional fields. */
  inputsSchema: { infer: Inputs; allows: (value: unknown) => boolean };
  createSummary: (
    inputs: NoInfer<Inputs>,
    result: string,
    context: SummaryContext,
  ) => HistorySummary;
}

/** Infers the input type of a tool from its schema. */
export function defineToolHistory<Inputs>(toolHistory: ToolHistory<Inputs>): ToolHistory<Inputs> {
  return toolHistory;
}
