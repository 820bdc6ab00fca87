import type { Step } from '../expression/evaluateSteps';
import type { ExpressionErrorCode } from '../expression/ExpressionError';
import type { FractionProblem } from '../fractions/FractionProblem';
import type { OperandError } from '../fractions/readOperand';
import type { WordsLanguage } from '../languages/Language';
import type { RoundedQuotient } from '../numbers/roundQuotient';
import type { PercentageQuestion } from '../percentage/PercentageQuestion';
import type { UnitErrorCode } from '../units/convertUnit';
import type { UnitPair } from '../units/UnitPair';
import type { WallTime } from '../zones/WallTime';
import type { ZoneLocation } from '../zones/ZoneLocation';

type ToolAnswer =
  | { tool: 'calc'; inputs: Step & { mode: 'basic' | 'scientific'; answerSteps: Step[] } }
  | { tool: 'unit'; inputs: UnitPair & { value: string } }
  | { tool: 'percent'; inputs: PercentageQuestion }
  | { tool: 'fraction'; inputs: FractionProblem; decimal: RoundedQuotient }
  | { tool: 'roman'; inputs: { source: string } }
  | {
      tool: 'words';
      inputs: { value: string; language: WordsLanguage; currency: string | null; style: 'lower' };
    }
  | {
      tool: 'date';
      inputs: { mode: 'zones'; source: ZoneLocation; wallTime: WallTime; targets: [ZoneLocation] };
    };

/** `inputs` and `result` have the shape of the tool's history entry. */
export type QuickAnswer = ToolAnswer & {
  status: 'ok';
  result: string;
  /** Set on an answer that the query did not ask for by name, such as a further unit. */
  isSecondary?: boolean;
};

/** The reason why a recognised query has no answer. */
export type QueryError = { status: 'error' } & (
  | { tool: 'calc'; code: ExpressionErrorCode }
  | { tool: 'unit'; code: UnitErrorCode | 'incompatibleUnits' }
  | { tool: 'fraction'; code: OperandError['code'] }
  | { tool: 'date'; code: 'gap' | 'missingLocation' }
  | { tool: 'roman'; code: 'outOfRange' }
  | {
      tool: 'words' | 'percent';
      code: 'tooLarge' | 'notInteger' | 'tooManyDecimals';
      maxFractionDigits: number;
    }
);

/** One interpretation of a query. */
export type Reading = QuickAnswer | QueryError;
