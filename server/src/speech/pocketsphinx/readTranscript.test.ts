import { readTranscript } from './readTranscript';

// prettier-ignore
test.each([
  ['words, without silences and variant numbers', '10 -900000 -9 one(2) 40 -90 -9 <sil> 50 -1800000 -9 divided_by 110 -900000 -9 two 140', 'one divided by two'],
  ['nothing for silence', '10', ''],
  ['nothing for a click', '10 -90000 -9 oh 13', ''],
  ['nothing for words that match the audio poorly', '10 -3600000 -9 nine 70 -3600000 -9 lakh 130', ''],
])('returns %s', (_name, segments, expected) => {
  const segmentation = `recording S 0 T -9 A -9 L -9 0 -9000 0 <s> ${segments} -9000 -9 </s> 200\n`;

  expect(readTranscript(segmentation)).toBe(expected);
});
