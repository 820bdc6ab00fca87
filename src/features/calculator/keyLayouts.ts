import type { ParseKeys } from 'i18next';
import Delete from 'lucide-react-native/icons/delete';

import type { CalculatorKey } from '../../domain/calculator/applyCalculatorInput';
import type { Translations } from '../../i18n/loadTranslations';
import type { KeyProps } from '../../ui/keypad/Key';

export interface KeyDefinition extends Partial<Pick<KeyProps, 'content' | 'variant' | 'fontSize'>> {
  key: CalculatorKey;
  /** A digit has none: its name is the digit. */
  labelKey?: ParseKeys;
  /** The key that replaces this one while "2nd" is on. */
  shifted?: KeyDefinition;
}

export const BASIC_ROWS: KeyDefinition[][] = [
  [
    { key: 'clear', content: 'AC', labelKey: 'keys.clear', variant: 'muted', fontSize: 22 },
    {
      key: '()',
      content: '( )',
      labelKey: 'calculator.keys.parentheses',
      variant: 'muted',
      fontSize: 22,
    },
    { key: '%', labelKey: 'calculator.keys.percent', variant: 'muted', fontSize: 22 },
    { key: '÷', labelKey: 'keys.divide', variant: 'secondary' },
  ],
  [
    { key: '7' },
    { key: '8' },
    { key: '9' },
    { key: '×', labelKey: 'keys.multiply', variant: 'secondary' },
  ],
  [
    { key: '4' },
    { key: '5' },
    { key: '6' },
    { key: '−', labelKey: 'keys.subtract', variant: 'secondary' },
  ],
  [
    { key: '1' },
    { key: '2' },
    { key: '3' },
    { key: '+', labelKey: 'keys.add', variant: 'secondary' },
  ],
  [
    { key: '0' },
    { key: '.', labelKey: 'keys.decimalPoint' },
    { key: 'backspace', content: Delete, labelKey: 'keys.backspace' },
    { key: '=', labelKey: 'calculator.keys.equals', variant: 'accent' },
  ],
];

type FunctionKeyName = keyof Translations['calculator']['keys'];

function defineKey(
  key: CalculatorKey,
  content: string,
  name: FunctionKeyName,
  shifted?: KeyDefinition,
): KeyDefinition {
  return { key, content, labelKey: `calculator.keys.${name}`, variant: 'function', shifted };
}

export const TRIGONOMETRY_KEYS = [
  defineKey('sin(', 'sin', 'sine', defineKey('asin(', 'sin⁻¹', 'arcsine')),
  defineKey('cos(', 'cos', 'cosine', defineKey('acos(', 'cos⁻¹', 'arccosine')),
  defineKey('tan(', 'tan', 'tangent', defineKey('atan(', 'tan⁻¹', 'arctangent')),
];

export const OTHER_FUNCTION_KEYS = [
  defineKey('ln(', 'ln', 'naturalLog', defineKey('ℯ^(', 'eˣ', 'exponential')),
  defineKey('log(', 'log', 'commonLog', defineKey('10^(', '10ˣ', 'powerOfTen')),
  defineKey('√(', '√', 'squareRoot', defineKey('^2', 'x²', 'square')),
  defineKey('^', 'xʸ', 'power', defineKey('E', 'EE', 'exponent')),
  defineKey('!', '!', 'factorial'),
  defineKey('π', 'π', 'pi'),
  defineKey('ℯ', 'e', 'euler'),
  defineKey('(', '(', 'openParenthesis'),
  defineKey(')', ')', 'closeParenthesis'),
  defineKey('Ans', 'Ans', 'answer'),
];
