import fc from 'fast-check';

import { US_DEVICE_LOCALE } from '../../../../test/fakes/FakeLocalization';
import { createFormatters } from '../../../common/formatting/createFormatters';
import { loadToolHistory } from '../../../common/history/loadToolHistory';
import { LANGUAGES } from '../../../domain/languages/Language';
import { createDefaultSettings } from '../../../domain/settings/createDefaultSettings';
import { createI18n } from '../../../i18n/createI18n';
import { createQueryRunner } from './createQueryRunner';
import { listExamples } from './listExamples';

const TIMESTAMP = Date.parse('2027-01-08T14:41:00Z');

function createRunner(settings = {}, i18n = createI18n(settings.uiLanguage ?? 'en')) {
  const allSettings = { ...createDefaultSettings(US_DEVICE_LOCALE), ...settings };
  const runQuery = createQueryRunner(allSettings, US_DEVICE_LOCALE, i18n.t);
  return (query) => runQuery(query, TIMESTAMP);
}

const runQuery = createRunner();

describe('the search', () => {
  test.each([
    ['zakat', 'finance', 'zakat'],
    ['VAT', 'finance', 'tax'],
    ['EMI', 'finance', 'loan'],
    ['cheque', 'words', undefined],
    ['OEE', 'eng', 'oee'],
    ['remind', 'date', 'schedule'],
    ['temperature', 'unit', 'temperature'],
    ['psi', 'unit', 'pressure'],
    ['mortgage for my house', 'finance', 'loan'],
  ])('ranks the best match of "%s" first', (query, tool, sectionId) => {
    expect(runQuery(query).destinations[0]).toMatchObject({ tool, sectionId });
  });

  test('also runs for a word that is a Roman numeral', () => {
    expect(runQuery('mix')).toMatchObject({
      primaryAnswers: [{ title: '1009' }],
      destinations: [{ name: 'Fractions' }],
    });
  });

  test.each([
    ['a translated keyword', '消費税'],
    ['a part of a keyword in a script without spaces', '税'],
    ['an English keyword', 'vat'],
  ])('matches %s in another language', (_name, query) => {
    const i18n = createI18n('en');
    i18n.addResource('ja', 'translation', 'quickAnswers.keywords.finance.tax', '内税、消費税');
    void i18n.changeLanguage('ja');

    const { destinations } = createRunner({ uiLanguage: 'ja' }, i18n)(query);

    expect(destinations).toMatchObject([{ sectionId: 'tax' }]);
  });
});

test.each(LANGUAGES)('answers every example in %s', (language) => {
  const i18n = createI18n(language);
  const formatters = createFormatters(language, 'comma', US_DEVICE_LOCALE);
  const runLocalQuery = createRunner({ uiLanguage: language, numberFormat: 'comma' }, i18n);

  const calculations = listExamples({ ...formatters, t: i18n.t }).map(
    ({ query }) => runLocalQuery(query).primaryAnswers[0]?.calculation ?? query,
  );

  expect(calculations).toMatchObject([
    { tool: 'percent', result: '12' },
    { tool: 'unit', result: '11.02311311', isSecondary: false },
    { tool: 'words', inputs: { value: '1250.75', currency: 'USD' } },
    { tool: 'date', inputs: { source: { zone: 'Europe/London' }, wallTime: { time: '15:00' } } },
    { tool: 'calc', result: '53' },
    { tool: 'fraction', result: '5/6' },
    { tool: 'roman', result: '1994' },
  ]);
});

describe('arbitrary text', () => {
  // prettier-ignore
  const fragment = fc.oneof(
    fc.nat(4000).map(String),
    fc.constantFrom('0', '1', '3', '1,234', '0.125', '999999999999999', '1e99', '٣', '½', '15:30'),
    fc.constantFrom(...'+-*/^%!().,:\'"$€=→ '),
    fc.constantFrom(
      ' in ', ' to ', '% of ', 'kg', 'ft', 'mpg', 'c', 'gal', 'pm', 'h', ' London ', 'utc+5', 'usd',
      'jpy', 'kwd', 'XIV', 'sin', 'roman', 'words', 'constructor',
    ),
  );
  const plausibleQuery = fc.array(fragment, { maxLength: 6 }).map((parts) => parts.join(''));

  test('never throws', () => {
    const query = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), plausibleQuery);

    fc.assert(
      fc.property(query, (text) => {
        expect(() => runQuery(text)).not.toThrow();
      }),
      { numRuns: 2000 },
    );
  });

  test('yields only inputs that the tool accepts', () => {
    fc.assert(
      fc.property(plausibleQuery, (text) => {
        const { primaryAnswers, secondaryAnswers } = runQuery(text);
        return [...primaryAnswers, ...secondaryAnswers].every(({ calculation: { tool, inputs } }) =>
          loadToolHistory(tool).inputsSchema.allows(inputs),
        );
      }),
      { numRuns: 2000 },
    );
  });
});
