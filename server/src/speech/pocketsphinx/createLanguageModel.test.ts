import { parseSpokenExpression } from '../../../../src/domain/speech/parseSpokenExpression';
import { createLanguageModel, PHRASES } from './createLanguageModel';

test('reserves one percent after a phrase of two classes for unlisted successors', () => {
  const probabilities = [...createLanguageModel().matchAll(/^(\S+) minus [a-z]/gm)].map(
    ([, logarithm]) => 10 ** Number(logarithm),
  );

  expect(probabilities.reduce((sum, probability) => sum + probability)).toBeCloseTo(0.99, 3);
});

test("holds only phrases that the app's parser knows", () => {
  const isUnknown = (text) => parseSpokenExpression(text).code === 'unknownWord';
  const spokenPhrases = PHRASES.filter((phrase) => !phrase.startsWith('<'));

  const unknownPhrases = spokenPhrases.filter(
    (phrase) => isUnknown(`two ${phrase}`) && isUnknown(`${phrase} million`),
  );

  expect(unknownPhrases).toEqual([]);
});
