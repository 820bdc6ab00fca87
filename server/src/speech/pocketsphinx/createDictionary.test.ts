import { createDictionary } from './createDictionary';

test('gives a phrase every combination of the pronunciations of its words', () => {
  const dictionary = createDictionary('is IH Z\nwhat W AH T\nwhat(2) HH W AH T\n');

  expect(dictionary).toContain('\nwhat_is W AH T IH Z\nwhat_is(2) HH W AH T IH Z\n');
});

test('leaves out words that the grammar does not use', () => {
  expect(createDictionary('banana B AH N AE N AH\n')).not.toContain('banana');
});
