import { estimateTextWidth } from '../../ui/fitFontSize';
import { fitWordsFontSize } from './fitWordsFontSize';

const availableWidth = 288;

test.each([
  ['short words at full size', 'one thousand two hundred thirty-four', 'en', 23],
  ['Thai without spaces at full size', 'เจ็ดแสนเจ็ดหมื่นเจ็ดพันเจ็ดร้อยเจ็ดสิบเจ็ด', 'th', 23],
  [
    'a compound that must wrap at the reduced size',
    'eintausendzweihundertvierunddreißig',
    'de',
    19,
  ],
  ['over 100 characters at the reduced size', 'seven '.repeat(17), 'en', 19],
])('sets %s', (_name, words, language, expected) => {
  expect(fitWordsFontSize(words, language, { availableWidth, fontScale: 1 })).toBe(expected);
});

test.each([
  ['a compound that is slightly too wide', 'zweihundertvierunddreißig', 1],
  ['a part at 200% font scale', 'siebenundsiebzigtausend', 2],
])('fits %s on one line', (_name, word, fontScale) => {
  const fontSize = fitWordsFontSize(word, 'de', { availableWidth, fontScale });

  expect(estimateTextWidth(word, fontSize)).toBeLessThanOrEqual(availableWidth);
});
