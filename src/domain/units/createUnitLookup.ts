import { normalizeSearchText } from '../text/normalizeSearchText';
import { COMMON_UNIT_IDS } from './commonUnitIds';
import { UNIT_ALIASES } from './unitAliases';
import { getUnit, listUnitIds, type UnitId } from './units';

export interface UnitLookup {
  /**
   * Returns every unit whose symbol, alias or name is the whole of `text`. A match in the typed
   * case comes first ("mW" before "MW"), then the common units.
   */
  findUnitIds: (text: string) => UnitId[];
  /** Returns the matches of `findUnitIds`, then the units that contain every word of `query`. */
  searchUnitIds: (query: string) => UnitId[];
}

interface UnitEntry {
  unitId: UnitId;
  /** The symbol and aliases, in their own case. */
  abbreviations: readonly string[];
  /** Starts with a space, so that every word in it follows one. */
  searchText: string;
}

interface UnitIndex {
  entries: UnitEntry[];
  entriesByKey: Map<string, UnitEntry[]>;
}

/** Typed before or after a name, as in "uk pints" and "gal us". */
const VARIANT_WORDS: Record<string, readonly string[]> = {
  us: ['us'],
  imperial: ['imperial', 'imp', 'uk'],
  metric: ['metric'],
};

/** Also folds the degree sign before a scale, the micro sign and British spellings. */
function normalizeTerms(text: string): string {
  return normalizeSearchText(text.replace(/º/g, '°'))
    .replace(/° ?(?=[cfkr])/g, '')
    .replace(/μ/g, 'u')
    .replace(/(met|lit)re/g, '$1er');
}

/** Drops punctuation, and the plural "s" of words that are too long to be a symbol such as "mbps". */
function createKey(term: string): string {
  return term.replace(/([a-z]{4})s\b/g, '$1').replace(/[ .·⋅*^()–-]/g, '');
}

/** Returns the keys of `terms`, also without a name's parenthesis and with each variant word. */
function listKeys(terms: string[], variantWords: readonly string[]): Set<string> {
  const unqualifiedTerms = terms.map((term) => term.split(' (')[0]);
  const keys = createKey([...new Set([...terms, ...unqualifiedTerms])].join('|')).split('|');
  const variantKeys = variantWords.flatMap((word) =>
    keys.flatMap((key) => [word + key, key + word]),
  );
  return new Set([...keys, ...variantKeys]);
}

function buildIndex(listNames: (unitId: UnitId) => readonly string[]): UnitIndex {
  const index: UnitIndex = { entries: [], entriesByKey: new Map() };
  for (const unitId of new Set([...Object.values(COMMON_UNIT_IDS).flat(), ...listUnitIds()])) {
    const { symbol, variant } = getUnit(unitId);
    const abbreviations = [symbol, ...(UNIT_ALIASES[unitId] ?? [])];
    // One pass over the joined terms is faster on Hermes than one pass a term.
    const terms = normalizeTerms([...abbreviations, ...listNames(unitId)].join('|')).split('|');
    const variantWords = VARIANT_WORDS[variant ?? ''] ?? [];
    const entry = {
      unitId,
      abbreviations,
      searchText: ` ${[...terms, ...variantWords].join(' ')}`,
    };
    index.entries.push(entry);
    for (const key of listKeys(terms, variantWords)) {
      index.entriesByKey.set(key, [...(index.entriesByKey.get(key) ?? []), entry]);
    }
  }
  return index;
}

function mergeEntries(...rankedGroups: UnitEntry[][]): UnitId[] {
  return [...new Set(rankedGroups.flat())].map(({ unitId }) => unitId);
}

/**
 * Creates a lookup that builds its index on first use. `listNames` returns the names that a unit
 * should be found by, in any languages and grammatical forms.
 */
export function createUnitLookup(listNames: (unitId: UnitId) => readonly string[]): UnitLookup {
  let index: UnitIndex | undefined;
  const getIndex = () => (index ??= buildIndex(listNames));

  function findEntries(text: string): UnitEntry[] {
    const matches = getIndex().entriesByKey.get(createKey(normalizeTerms(text))) ?? [];
    const caseMatches = matches.filter(({ abbreviations }) => abbreviations.includes(text.trim()));
    return [...caseMatches, ...matches];
  }

  function searchUnitIds(query: string): UnitId[] {
    const words = normalizeTerms(query).split(' ');
    const matches = getIndex().entries.filter(({ searchText }) =>
      words.every((word) => searchText.includes(word)),
    );
    const wordStartMatches = matches.filter(({ searchText }) =>
      searchText.includes(` ${words[0]}`),
    );
    return mergeEntries(findEntries(query), wordStartMatches, matches);
  }

  return { findUnitIds: (text) => mergeEntries(findEntries(text)), searchUnitIds };
}
