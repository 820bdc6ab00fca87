import { insertSoftHyphens, SOFT_HYPHEN } from './insertSoftHyphens';

test.each([
  ['German', 'de', 'eintausend|zweihundert|vierunddreißig'],
  ['German capitals', 'de', 'EINHUNDERT|ZWEI'],
  ['a German word that ends in "hundert"', 'de', 'eintausend|einhundert Euro'],
  ['Finnish', 'fi', 'kaksituhatta|kaksisataa|kolmekymmentä|neljä'],
  ['Hungarian groups', 'hu', 'hétszáz|hetvenhétezer-hétszáz'],
  ['Hungarian hundredths', 'hu', 'egy egész öt század'],
  ['Italian', 'it', 'mille|duecento|quaranta|quattro'],
  ['an Italian shared vowel', 'it', 'duemila|centotto'],
  ['Dutch', 'nl', 'tweehonderd|vierendertigduizend'],
  ['Slovak', 'sk', 'dvesto|tridsaťštyri'],
  ['Slovak hundredths', 'sk', 'päť stotín'],
  ['Swedish', 'sv', 'tvåhundra|trettiofyra'],
  ['a language without compounds', 'en', 'two hundred one'],
])('marks the parts of %s', (_name, language, expected) => {
  const displayText = insertSoftHyphens(expected.replaceAll('|', ''), language);

  expect(displayText.replaceAll(SOFT_HYPHEN, '|')).toBe(expected);
});
