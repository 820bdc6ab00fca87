import { PHRASE_CLASSES, type PhraseClass, SUCCESSORS } from './calculatorGrammar';

const PHRASE_CLASS_NAMES = Object.keys(PHRASE_CLASSES) as PhraseClass[];

/** The probability that the grammar leaves for the successors that it does not list. */
const BACKOFF_PROBABILITY = 0.01;

export const PHRASES = [...new Set(Object.values(PHRASE_CLASSES).flat())];

/** The decoder treats a phrase as one word. */
export function convertToToken(phrase: string): string {
  return phrase.replaceAll(' ', '_');
}

function getSuccessorProbabilities(phrase: string): [successor: string, probability: number][] {
  const ownClasses = PHRASE_CLASS_NAMES.filter((name) => PHRASE_CLASSES[name].includes(phrase));
  const weights = new Map<string, number>();
  let totalWeight = 0;
  for (const ownClass of ownClasses) {
    for (const successorClass of PHRASE_CLASS_NAMES) {
      const successors = PHRASE_CLASSES[successorClass];
      const classWeight = SUCCESSORS[ownClass][successorClass] ?? 0;
      totalWeight += classWeight;
      for (const successor of successors) {
        weights.set(successor, (weights.get(successor) ?? 0) + classWeight / successors.length);
      }
    }
  }
  return [...weights]
    .filter(([, weight]) => weight > 0)
    .map(([successor, weight]) => [successor, ((1 - BACKOFF_PROBABILITY) * weight) / totalWeight]);
}

function formatProbability(probability: number): string {
  return Math.log10(probability).toFixed(4);
}

/** Returns the calculator grammar as a bigram model in the ARPA format. */
export function createLanguageModel(): string {
  const unigrams = PHRASES.map((phrase) =>
    [
      formatProbability(1 / PHRASES.length),
      convertToToken(phrase),
      formatProbability(BACKOFF_PROBABILITY),
    ].join(' '),
  );
  const bigrams = PHRASES.flatMap((phrase) =>
    getSuccessorProbabilities(phrase).map(([successor, probability]) =>
      [formatProbability(probability), convertToToken(phrase), convertToToken(successor)].join(' '),
    ),
  );
  return [
    `\\data\\\nngram 1=${unigrams.length}\nngram 2=${bigrams.length}`,
    `\\1-grams:\n${unigrams.join('\n')}`,
    `\\2-grams:\n${bigrams.join('\n')}`,
    '\\end\\\n',
  ].join('\n\n');
}
