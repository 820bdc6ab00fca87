import type { VariantId } from './EngineeringProblem';
import type { Formula, QuantityError, SiValues } from './Formula';
import { QUANTITY_IDS, type QuantityId } from './quantities';

/** One way to solve a calculator: for one target, from one set of inputs. */
export interface Rearrangement {
  variantId?: VariantId;
  /** Intermediate results that `target` uses. */
  before: Formula[];
  /** The formula whose output the user asked for. */
  target: Formula;
  /** Further results. */
  after: Formula[];
  /** All of the above, in order of evaluation. */
  formulas: Formula[];
  inputIds: QuantityId[];
  outputIds: QuantityId[];
}

/** A condition between quantities. It is checked once all of them have a value. */
export interface Constraint {
  /** The error appears at the first of these that is an input. */
  quantityIds: QuantityId[];
  isSatisfied: (values: SiValues) => boolean;
  code: QuantityError['code'];
}

export interface Calculator {
  /** The first one is the default. */
  rearrangements: [Rearrangement, ...Rearrangement[]];
  constraints?: Constraint[];
}

type RearrangementOptions = Partial<Pick<Rearrangement, 'variantId' | 'before' | 'after'>>;

export function defineRearrangement(
  target: Formula,
  { variantId, before = [], after = [] }: RearrangementOptions = {},
): Rearrangement {
  const formulas = [...before, target, ...after];
  const operandIds = formulas.flatMap((formula) => formula.operandIds);
  const outputIds = formulas.map((formula) => formula.outputId);
  const inputIds = QUANTITY_IDS.filter((id) => operandIds.includes(id) && !outputIds.includes(id));
  return { variantId, before, target, after, formulas, inputIds, outputIds };
}
