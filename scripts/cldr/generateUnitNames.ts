import type { Language } from '../../src/domain/languages/Language';
import { listUnitIds, type UnitId } from '../../src/domain/units/units';
import { loadTranslations } from '../../src/i18n/loadTranslations';
import { readCldrLocaleFile } from './readCldrFile';
import { UNIT_NAME_CORRECTIONS } from './unitNameCorrections';
import { writeLanguageTables } from './writeGeneratedFiles';

interface CldrUnits {
  language: Language;
  /** Units by ID, and patterns by CLDR's key, such as "per" and "10p3". */
  entries: Record<string, Record<string, string>>;
  shortEntries: Record<string, Record<string, string>>;
  corrections: Record<string, string>;
}

type NameBuilder = (unitId: string, units: CldrUnits) => string;

// prettier-ignore
const PREFIX_KEYS: Record<string, string> = {
  micro: '10p-6', milli: '10p-3', deka: '10p1', hecto: '10p2', kilo: '10p3', mega: '10p6',
  giga: '10p9', tera: '10p12',
  kibi: '1024p1', mebi: '1024p2', gibi: '1024p3', tebi: '1024p4', pebi: '1024p5',
};

/** The app qualifies a variant itself, so every variant takes the name without its nationality. */
const VARIANT_SUFFIX = /-(imperial|metric|it)\b/;
const NATIONALITY = /амер\. | amerykańs[a-z]+|\bam\. |engelske? | - 米国/;

/** The word for "per" governs the accusative in these languages. */
const ACCUSATIVE_LANGUAGES: Language[] = ['pl', 'uk'];

function readCldrUnits(language: Language): CldrUnits {
  type Content = { units: Record<'long' | 'short', CldrUnits['entries']> };
  const { units } = readCldrLocaleFile<Content>('cldr-units-full', language, 'units.json');
  const readEntries = (width: 'long' | 'short') =>
    Object.fromEntries(
      Object.entries(units[width]).map(([key, entry]) => [key.replace(/^[a-z]+-/, ''), entry]),
    );
  return {
    language,
    entries: readEntries('long'),
    shortEntries: readEntries('short'),
    corrections: UNIT_NAME_CORRECTIONS[language] ?? {},
  };
}

function fillPattern(pattern: string | undefined, ...values: string[]): string {
  if (pattern === undefined) {
    throw new Error(`CLDR has no pattern for values "${values.join('", "')}"`);
  }
  return pattern.replace(/\{(\d)\}/g, (_, index: string) => values[Number(index)] ?? '').trim();
}

/** Derives a name from that of a similar unit, whose other words already agree grammatically. */
function substituteUnit(modelName: string, unitName: string, replacement: string): string {
  const pattern = new RegExp(unitName, 'i');
  if (!pattern.test(modelName)) {
    throw new Error(`modelName "${modelName}" does not contain unitName "${unitName}"`);
  }
  return modelName.replace(pattern, replacement.toLowerCase());
}

function buildPowerName(unitId: string, units: CldrUnits, buildPart: NameBuilder): string {
  const [power, lengthId = ''] = unitId.split('-');
  const modelName = buildPart(`${power}-centimeter`, units);
  return substituteUnit(modelName, buildPart('centimeter', units), buildPart(lengthId, units));
}

function buildDenominatorName(unitId: string, units: CldrUnits): string {
  const entry = units.entries[unitId];
  if (entry === undefined) {
    return buildPowerName(unitId, units, buildDenominatorName);
  }
  const isAccusative = ACCUSATIVE_LANGUAGES.includes(units.language);
  const casePattern = isAccusative ? entry['accusative-count-one'] : undefined;
  return fillPattern(casePattern ?? entry['unitPattern-count-one'] ?? entry.displayName);
}

function buildQuotientName(unitId: string, units: CldrUnits): string {
  const [numeratorId = '', denominatorId = ''] = unitId.split('-per-');
  const numeratorName = buildName(numeratorId, units);
  if (denominatorId === 'square-second') {
    const modelName = buildName('meter-per-square-second', units);
    return substituteUnit(modelName, buildName('meter', units), numeratorName);
  }
  const pattern =
    units.entries[denominatorId]?.perUnitPattern ??
    units.corrections.per ??
    units.entries.per?.compoundUnitPattern;
  return fillPattern(pattern, numeratorName, buildDenominatorName(denominatorId, units));
}

function buildPrefixedName(unitId: string, units: CldrUnits): string {
  const [prefix, key] = Object.entries(PREFIX_KEYS).find(([name]) => unitId.startsWith(name)) ?? [];
  if (prefix === undefined || key === undefined) {
    throw new Error(`CLDR has no name for unitId "${unitId}"; add it to "units.names"`);
  }
  return fillPattern(
    units.corrections[prefix] ?? units.entries[key]?.unitPrefixPattern,
    buildName(unitId.slice(prefix.length), units).toLocaleLowerCase(units.language),
  );
}

function buildName(unitId: string, units: CldrUnits): string {
  const name = units.corrections[unitId]?.split('|')[0] ?? units.entries[unitId]?.displayName;
  if (name !== undefined) {
    return name;
  }
  if (unitId.includes('-per-')) {
    return buildQuotientName(unitId, units);
  }
  const isPower = /^(square|cubic)-/.test(unitId);
  return isPower ? buildPowerName(unitId, units, buildName) : buildPrefixedName(unitId, units);
}

/** Returns the abbreviation in the language's own script, such as "кг", where it has one. */
function listLocalAbbreviations(unitId: UnitId, { shortEntries }: CldrUnits): string[] {
  const abbreviation = fillPattern(shortEntries[unitId]?.['unitPattern-count-other'] ?? '');
  return /(?![\p{Script=Latin}μ])\p{L}/u.test(abbreviation) ? [abbreviation] : [];
}

/** Returns the forms that follow a number. A correction replaces all of CLDR's. */
function listCountForms(unitId: UnitId, units: CldrUnits): string[] {
  const plainUnitId = unitId.replace(VARIANT_SUFFIX, '');
  return (
    units.corrections[plainUnitId]?.split('|') ??
    Object.entries(units.entries[plainUnitId] ?? {})
      .filter(([key]) => key.startsWith('unitPattern-count-'))
      .map(([, pattern]) => fillPattern(pattern).replace(NATIONALITY, ''))
      .concat(listLocalAbbreviations(unitId, units))
  );
}

function capitalizeName(name: string, language: Language): string {
  // The Greek locale drops accents, which is right only for a word in all capitals.
  return name.charAt(0).toLocaleUpperCase(language === 'el' ? 'en' : language) + name.slice(1);
}

/** Returns the name to display, then the other forms that follow a number, separated by "|". */
function buildNameForms(unitId: UnitId, units: CldrUnits): string {
  const name = buildName(unitId.replace(VARIANT_SUFFIX, ''), units).replace(NATIONALITY, '');
  const countForms = listCountForms(unitId, units).filter((form) => form !== name);
  return [capitalizeName(name, units.language), ...new Set(countForms)].join('|');
}

/** Writes the name of every unit that the translations do not name. */
export function generateUnitNames(): void {
  const translatedNames = loadTranslations('en').units.names;
  const unitIds = listUnitIds().filter((unitId) => !(unitId in translatedNames));
  writeLanguageTables('UnitNames', 'Record<string, string>', (language) => {
    const units = readCldrUnits(language);
    return Object.fromEntries(unitIds.map((unitId) => [unitId, buildNameForms(unitId, units)]));
  });
}
