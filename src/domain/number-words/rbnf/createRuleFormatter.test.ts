import { createRuleFormatter } from './createRuleFormatter';

const RULES = {
  main: {
    0: 'zero',
    1: 'one',
    2: 'two',
    3: '=%other=',
    10: '<< $(cardinal,one{ten}other{tens})$[ and >>]',
    '40/20': '<< scores[ and >%other>]',
  },
  other: { 1: 'a few' },
};

test.each([
  ['applies the rule with the highest base value that fits', 2n, 'two'],
  ['passes the value to another rule set', 7n, 'a few'],
  ['substitutes the quotient and the remainder', 12n, 'one ten and two'],
  ['omits optional text when the remainder is 0', 10n, 'one ten'],
  ['selects a plural form by the quotient', 20n, 'two tens'],
  ['divides by a power of the radix', 51n, 'two scores and a few'],
])('%s', (_name, value, expected) => {
  expect(createRuleFormatter([RULES])(value, 'main')).toBe(expected);
});

test('a later layer replaces a rule', () => {
  const formatInteger = createRuleFormatter([RULES, { main: { 2: 'a pair' } }]);

  expect(formatInteger(12n, 'main')).toBe('one ten and a pair');
});

test('a null body removes a rule', () => {
  const formatInteger = createRuleFormatter([RULES, { main: { 2: null } }]);

  expect(formatInteger(2n, 'main')).toBe('one');
});

test('throws for an unknown rule set', () => {
  expect(() => createRuleFormatter([RULES])(1n, 'missing')).toThrow('Rule set "missing"');
});
