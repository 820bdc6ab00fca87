interface ArabicNounForms {
  gender: 'masculine' | 'feminine';
  /** Null for a loanword that does not inflect. */
  dual: string | null;
  plural: string;
  accusative: string;
}

const BROKEN_PLURALS: Record<string, string> = {
  درهم: 'دراهم',
  دينار: 'دنانير',
  شيكل: 'شواكل',
  فلس: 'فلوس',
  قرش: 'قروش',
};

const FEMININE_ENDING = /ة$/;
const VOWEL_ENDING = /[اويى]$/;
const ADJECTIVE = /([^ا]ي|ية|جديد)$/;

/** The dual without its final nun, which is the form before a genitive. */
function toConstructDual(word: string): string {
  return `${word.replace(FEMININE_ENDING, 'ت')}ا`;
}

function toAccusative(word: string): string {
  return FEMININE_ENDING.test(word) ? word : `${word}اً`;
}

function toFeminine(word: string): string {
  return FEMININE_ENDING.test(word) ? word : `${word}ة`;
}

/** Inflects a noun that is followed by adjectives, which agree, or by a genitive, which does not. */
function deriveForms(singular: string): ArabicNounForms {
  const words = singular.split(' ');
  const [head = '', ...modifiers] = words;
  const gender = FEMININE_ENDING.test(head) ? 'feminine' : 'masculine';
  if (VOWEL_ENDING.test(head)) {
    return { gender, dual: null, plural: singular, accusative: singular };
  }
  const pluralHead = BROKEN_PLURALS[head] ?? `${head.replace(FEMININE_ENDING, '')}ات`;
  if (!modifiers.every((word) => ADJECTIVE.test(word))) {
    return {
      gender,
      dual: [toConstructDual(head), ...modifiers].join(' '),
      plural: [pluralHead, ...modifiers].join(' '),
      accusative: singular,
    };
  }
  return {
    gender,
    dual: words.map((word) => `${toConstructDual(word)}ن`).join(' '),
    // The adjective of a non-human plural is feminine singular.
    plural: [pluralHead, ...modifiers.map(toFeminine)].join(' '),
    accusative: words.map(toAccusative).join(' '),
  };
}

const formsBySingular = new Map<string, ArabicNounForms>();

export function inflectArabicNoun(singular: string): ArabicNounForms {
  const forms = formsBySingular.get(singular) ?? deriveForms(singular);
  formsBySingular.set(singular, forms);
  return forms;
}
