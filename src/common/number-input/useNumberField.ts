import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Decimal } from '../../domain/numbers/Decimal';
import { formatPlainNumber } from '../../domain/numbers/formatNumber';
import { getDecimalSeparator, type NumberFormat } from '../../domain/numbers/NumberFormat';
import { isAmbiguousGrouping } from '../../domain/numbers/parseNumberInput';
import {
  DEFAULT_MAX_FRACTION_DIGITS,
  validateNumberInput,
  type NumberRules,
} from '../../domain/numbers/validateNumberInput';
import type { Formatters } from '../formatting/createFormatters';
import { useFormatters } from '../formatting/useFormatters';
import { formatRoundingHint } from './formatRoundingHint';

const LEADING_MINUS = /^\s*[-−]/;

export interface NumberField {
  /** The text as typed. */
  text: string;
  /** The decimal string, or null while the field is empty or invalid. */
  value: string | null;
  isEmpty: boolean;
  errorMessage: string | undefined;
  /** Says how an ambiguous entry was read, or that a value was rounded to fit. */
  hint: string | undefined;
  rules: NumberRules;
  setText: (text: string) => void;
  /** Fills the field from a decimal string, or empties it. */
  setValue: (value: string | null) => void;
  toggleSign: () => void;
}

interface FieldContent {
  text: string;
  unroundedValue?: string;
}

function createContent(
  value: string | null | undefined,
  { maxFractionDigits = DEFAULT_MAX_FRACTION_DIGITS }: NumberRules,
  numberFormat: NumberFormat,
): FieldContent {
  if (!value) {
    return { text: '' };
  }
  const decimal = new Decimal(value);
  if (decimal.decimalPlaces() > maxFractionDigits) {
    return {
      text: formatPlainNumber(decimal.toDecimalPlaces(maxFractionDigits).toFixed(), numberFormat),
      unroundedValue: value,
    };
  }
  return { text: formatPlainNumber(/e/i.test(value) ? decimal.toFixed() : value, numberFormat) };
}

function createField(
  { text, unroundedValue }: FieldContent,
  setContent: (content: FieldContent) => void,
  rules: NumberRules,
  context: Formatters & { t: TFunction },
): NumberField {
  const { t, numberFormat, formatMath } = context;
  const { maxFractionDigits = DEFAULT_MAX_FRACTION_DIGITS } = rules;
  const decimalSeparator = getDecimalSeparator(numberFormat);
  const result = validateNumberInput(text, decimalSeparator, rules);
  const errorCode = result.status === 'error' ? result.code : undefined;

  function getErrorMessage() {
    if (errorCode === undefined || errorCode === 'empty') {
      return undefined;
    }
    return errorCode === 'tooManyDecimals'
      ? t('numberInput.errors.tooManyDecimals', { count: maxFractionDigits })
      : t(`numberInput.errors.${errorCode}`);
  }

  function getHint() {
    if (unroundedValue !== undefined) {
      return formatRoundingHint(unroundedValue, context);
    }
    if (result.status === 'ok' && isAmbiguousGrouping(text, decimalSeparator)) {
      return t('numberInput.readAs', { value: formatMath(result.value) });
    }
    return undefined;
  }

  return {
    text,
    value: result.status === 'ok' ? result.value : null,
    isEmpty: errorCode === 'empty',
    errorMessage: getErrorMessage(),
    hint: getHint(),
    rules,
    setText: (nextText) => setContent({ text: nextText }),
    setValue: (value) => setContent(createContent(value, rules, numberFormat)),
    toggleSign: () =>
      setContent({ text: LEADING_MINUS.test(text) ? text.replace(LEADING_MINUS, '') : `-${text}` }),
  };
}

/** Like `useNumberField`, for a form whose fields come from a table. */
export function useNumberFields<Id extends string>(
  initialValues: Partial<Record<Id, string | null>> = {},
): (id: Id, rules: NumberRules) => NumberField {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [contents, setContents] = useState<Partial<Record<Id, FieldContent>>>({});
  return (id, rules) =>
    createField(
      contents[id] ?? createContent(initialValues[id], rules, formatters.numberFormat),
      (content) => setContents((previous) => ({ ...previous, [id]: content })),
      rules,
      { ...formatters, t },
    );
}

/** Holds the text of one number input, and parses and validates it against `rules`. */
export function useNumberField(initialValue?: string | null, rules: NumberRules = {}): NumberField {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [content, setContent] = useState(() =>
    createContent(initialValue, rules, formatters.numberFormat),
  );
  return createField(content, setContent, rules, { ...formatters, t });
}
