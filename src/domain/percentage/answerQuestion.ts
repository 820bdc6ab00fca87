import { Decimal } from '../numbers/Decimal';
import type { Result } from '../Result';
import type { PercentageAnswer, PercentageStep, Term } from './PercentageAnswer';
import {
  applyPercent,
  calculateDiscount,
  calculatePercentChange,
  calculatePercentOf,
  calculateWhatPercent,
  type Difference,
} from './percentageFormulas';
import type { PercentageQuestion, PercentOperation } from './PercentageQuestion';

type AnswerResult = Result<PercentageAnswer, 'zeroBase' | 'discountTooHigh'>;

const PART_TEMPLATE = '{0} × {1} ÷ 100';

function createStep(result: Term, template: string, first: Term, second: Term): PercentageStep {
  return { result, template, operands: [first, second], isExact: true };
}

/** Splits `base` into `part` and the rest, or a larger `part` into `base` and the excess. */
function splitBase(part: string, base: string): [Term, Term] {
  const rest = new Decimal(base).minus(part);
  const exceedsBase = rest.lessThan(0) && !base.startsWith('-');
  return [
    exceedsBase ? ['base', base] : ['part', part],
    exceedsBase ? ['excess', rest.negated().toFixed()] : ['rest', rest.toFixed()],
  ];
}

/** Splits the larger of `base` and `newValue` into the smaller one and their difference. */
function splitLargerValue(base: string, newValue: string, difference: Difference): [Term, Term] {
  return [
    difference.direction === 'decrease' ? ['newValue', newValue] : ['base', base],
    [difference.direction, difference.magnitude],
  ];
}

function answerPercentOf(percent: string, base: string): AnswerResult {
  const part = calculatePercentOf(percent, base);
  const result: Term = ['part', part];
  const steps = [createStep(result, PART_TEMPLATE, ['base', base], ['percent', percent])];
  const breakdown = splitBase(part, base);
  return { status: 'ok', value: { result, isExact: true, breakdown, steps } };
}

function answerWhatPercent(part: string, base: string): AnswerResult {
  const percent = calculateWhatPercent(part, base);
  if (percent.status === 'error') {
    return percent;
  }
  const { value, isExact } = percent.value;
  const result: Term = ['percent', value];
  const step = createStep(result, '{0} ÷ {1} × 100', ['part', part], ['base', base]);
  const breakdown = splitBase(part, base);
  return { status: 'ok', value: { result, isExact, breakdown, steps: [{ ...step, isExact }] } };
}

function answerChange(base: string, newValue: string): AnswerResult {
  const change = calculatePercentChange(base, newValue);
  if (change.status === 'error') {
    return change;
  }
  const { value, isExact } = change.value.percent;
  const { direction } = change.value.difference;
  const result: Term = ['percent', value];
  const template = '({0} − {1}) ÷ {1} × 100';
  const step = createStep(result, template, ['newValue', newValue], ['base', base]);
  const steps = [{ ...step, isExact }];
  const breakdown = splitLargerValue(base, newValue, change.value.difference);
  return { status: 'ok', value: { result, isExact, direction, breakdown, steps } };
}

function answerDiscount(price: string, percent: string, currency: string): AnswerResult {
  const discount = calculateDiscount(price, percent, currency);
  if (discount.status === 'error') {
    return discount;
  }
  const result: Term = ['finalPrice', discount.value.finalPrice];
  const savings: Term = ['savings', discount.value.savings];
  const steps = [
    {
      ...createStep(savings, PART_TEMPLATE, ['price', price], ['percent', percent]),
      isExact: new Decimal(discount.value.savings).equals(calculatePercentOf(percent, price)),
    },
    createStep(result, '{0} − {1}', ['price', price], savings),
  ];
  return { status: 'ok', value: { result, isExact: true, breakdown: [result, savings], steps } };
}

function answerAddSubtract(
  base: string,
  percent: string,
  operation: PercentOperation,
): AnswerResult {
  const { newValue, difference } = applyPercent(base, percent, operation);
  const result: Term = ['newValue', newValue];
  const part: Term = ['part', calculatePercentOf(percent, base)];
  const steps = [
    createStep(part, PART_TEMPLATE, ['base', base], ['percent', percent]),
    createStep(result, operation === 'add' ? '{0} + {1}' : '{0} − {1}', ['base', base], part),
  ];
  const breakdown = splitLargerValue(base, newValue, difference);
  return { status: 'ok', value: { result, isExact: true, breakdown, steps } };
}

/** Returns the answer with the breakdown and steps that explain it. */
export function answerQuestion(question: PercentageQuestion): AnswerResult {
  switch (question.mode) {
    case 'percentOf':
      return answerPercentOf(question.percent, question.base);
    case 'whatPercent':
      return answerWhatPercent(question.part, question.base);
    case 'change':
      return answerChange(question.base, question.newValue);
    case 'discount':
      return answerDiscount(question.price, question.percent, question.currency);
    case 'addSubtract':
      return answerAddSubtract(question.base, question.percent, question.operation);
  }
}
