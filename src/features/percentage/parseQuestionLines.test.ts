import { LANGUAGES } from '../../domain/languages/Language';
import { createI18n } from '../../i18n/createI18n';
import { parseQuestionLines } from './parseQuestionLines';

test('splits a line around its placeholder', () => {
  expect(parseQuestionLines('with {{percent}} off?', ['percent'])).toEqual([
    { leadingText: 'with', fieldId: 'percent', trailingText: 'off?' },
  ]);
});

test('keeps a line without a placeholder whole', () => {
  expect(parseQuestionLines('What percent', ['part'])).toEqual([
    { leadingText: 'What percent', trailingText: '' },
  ]);
});

test.each(LANGUAGES)('no question in %s has two placeholders on one line', (language) => {
  const questions = createI18n(language).getResource(
    language,
    'translation',
    'percentage.questions',
  );

  expect(Object.values(questions).join('\n')).not.toMatch(/}}.*{{/);
});
