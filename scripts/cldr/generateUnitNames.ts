import type { Language } from '../../src/domain/languages/Language';
import { isUnitId, listUnitIds, type UnitId } from '../../src/domain/units/units';
import { readCldrLocaleFile } from './readCldrFile';
import { UNIT_NAME_CORRECTIONS } from './unitNameCorrections';
import { writeLanguageTables } from './writeGeneratedFiles';

type CldrEntry = Record<string, string>;

interface CldrUnits {
  language: Language;
  /** Units by ID, and patterns by CLDR's key: "per", "times", "10p3". */
  entries: Map<string, CldrEntry>;
}

// prettier-ignore
const PREFIX_KEYS = {
  micro: '10p-6', milli: '10p-3', deka: '10p1', hecto: '10p2', kilo: '10p3', mega: '10p6',
  giga: '10p9', tera: '10p12',
  kibi: '1024p1', mebi: '1024p2', gibi: '1024p3', tebi: '1024p4', pebi: '1024p5',
};

/** The app qualifies a variant itself, so every variant takes the unqualified name. */
const VARIANT_SUFFIX = /-(imperial|metric|it)\b/;
const NATIONALITY = /амер\. | amerykańsk[a-z]+|\bam\. |engelske | - 米国/;

/** The word for "per" governs the accusative in these languages. */
const ACCUSATIVE_LANGUAGES: Language[] = ['pl', 'uk'];

function readCldrUnits(language: Language): CldrUnits {
  type Content = { units: { long: Record<string, CldrEntry> } };
  const { units } = readCldrLocaleFile<Content>('cldr-units-full', language, 'units.json');
  const entries = Object.entries(units.long).map(
    ([key, entry]) => [key.replace(/^[a-z]+-/, ''), entry] as const,
  );
  return { language, entries: new Map(entries) };
}

/** Returns undefined when `pattern` or one of `values` is. */
function fillPattern(pattern: string | undefined, ...values: (string | undefined)[]) {
  return values.includes(undefined)
    ? undefined
    : pattern?.replace(/\{(\d)\}/g, (_, index: number) => values[index] ?? '').trim();
}

function buildSingularName(unitId: string, units: CldrUnits): string | undefined {
  const entry = units.entries.get(unitId);
  const accusativePattern = ACCUSATIVE_LANGUAGES.includes(units.language)
    ? entry?.['accusative-count-one']
    : undefined;
  const pattern = accusativePattern ?? entry?.['unitPattern-count-one'];
  return (
    fillPattern(pattern, '') ??
    entry?.displayName ??
    buildPowerName(unitId, units, buildSingularName)
  );
}

type NameBuilder = (unitId: string, units: CldrUnits) => string | undefined;

function replaceWord(text?: string, word?: string, replacement?: string): string | undefined {
  const wordIndex =
    word === undefined ? -1 : (text?.toLowerCase().indexOf(word.toLowerCase()) ?? -1);
  if (!text || !word || !replacement || wordIndex < 0) {
    return undefined;
  }
  return text.slice(0, wordIndex) + replacement.toLowerCase() + text.slice(wordIndex + word.length);
}

/** Follows "square centimeters", whose adjective already agrees in gender and number. */
function buildPowerName(unitId: string, units: CldrUnits, build: NameBuilder = buildName) {
  const [, power, lengthId] = /^(square|cubic)-(\w+meter)$/.exec(unitId) ?? [];
  return lengthId === undefined
    ? undefined
    : replaceWord(
        build(`${power}-centimeter`, units),
        build('centimeter', units),
        build(lengthId, units),
      );
}

function buildQuotientName(unitId: string, units: CldrUnits): string | undefined {
  const [numeratorId = '', denominatorId = ''] = unitId.split('-per-');
  const numeratorName = buildName(numeratorId, units);
  if (denominatorId === 'square-second') {
    const modelName = buildName('meter-per-square-second', units);
    return replaceWord(modelName, buildName('meter', units), numeratorName);
  }
  return (
    fillPattern(units.entries.get(denominatorId)?.perUnitPattern, numeratorName) ??
    fillPattern(
      units.entries.get('per')?.compoundUnitPattern,
      numeratorName,
      buildSingularName(denominatorId, units),
    )
  );
}

function buildProductName(unitId: string, units: CldrUnits): string | undefined {
  const [, firstId = '', secondId] = /^(\w+(?:-force)?)-(\w+(?:-force)?)$/.exec(unitId) ?? [];
  if (secondId === 'hour') {
    return (
      replaceWord(
        buildName('kilowatt-hour', units),
        buildName('kilowatt', units),
        buildName(firstId, units),
      ) ??
      replaceWord(
        buildName('kilowatt-hour', units),
        buildSingularName('kilowatt', units),
        buildSingularName(firstId, units),
      )
    );
  }
  return secondId === undefined
    ? undefined
    : fillPattern(
        units.entries.get('times')?.compoundUnitPattern,
        buildSingularName(firstId, units),
        buildName(secondId, units),
      );
}

function buildPrefixedName(unitId: string, units: CldrUnits): string | undefined {
  const [prefix, key] = Object.entries(PREFIX_KEYS).find(([name]) => unitId.startsWith(name)) ?? [];
  return prefix === undefined || key === undefined
    ? undefined
    : fillPattern(
        units.entries.get(key)?.unitPrefixPattern,
        buildName(unitId.slice(prefix.length), units)?.toLocaleLowerCase(units.language),
      );
}

function buildName(unitId: string, units: CldrUnits): string | undefined {
  const correctedName = isUnitId(unitId)
    ? UNIT_NAME_CORRECTIONS[units.language]?.[unitId]
    : undefined;
  const givenName = correctedName ?? units.entries.get(unitId)?.displayName;
  if (givenName !== undefined) {
    return givenName;
  }
  if (unitId.includes('-per-')) {
    return buildQuotientName(unitId, units);
  }
  return unitId.includes('-')
    ? (buildPowerName(unitId, units) ?? buildProductName(unitId, units))
    : buildPrefixedName(unitId, units);
}

/** Returns the name to display, then the other forms that follow a number, separated by "|". */
function buildNameForms(unitId: UnitId, units: CldrUnits): string | undefined {
  const plainUnitId = unitId.replace(VARIANT_SUFFIX, '');
  const name = buildName(plainUnitId, units)?.replace(NATIONALITY, '');
  if (name === undefined) {
    return undefined;
  }
  const countForms = Object.entries(units.entries.get(plainUnitId) ?? {})
    .filter(([key]) => key.startsWith('unitPattern-count-'))
    .map(([, pattern]) => fillPattern(pattern, '')?.replace(NATIONALITY, ''))
    .filter((form) => form !== name);
  const capitalizedName = name.charAt(0).toLocaleUpperCase(units.language) + name.slice(1);
  return [capitalizedName, ...new Set(countForms)].join('|');
}

export function generateUnitNames(): void {
  writeLanguageTables('UnitNames', 'Record<string, string>', (language) => {
    const units = readCldrUnits(language);
    return Object.fromEntries(listUnitIds().map((id) => [id, buildNameForms(id, units)]));
  });
}
