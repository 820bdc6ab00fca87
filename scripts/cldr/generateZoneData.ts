import { rawTimeZones, timeZonesNames, type RawTimeZone } from '@vvo/tzdb';

import type { Language } from '../../src/domain/languages/Language';
import { normalizeLocationName } from '../../src/domain/zones/normalizeLocationName';
import { readDisplayNames } from './generateLanguageNames';
import { readCldrLocaleFile } from './readCldrFile';
import { writeConstant, writeLanguageTables } from './writeGeneratedFiles';
import { COUNTRY_ALIASES, EXTRA_CITIES } from './zoneSearchTerms';

type CldrZoneNode = { [pathSegment: string]: CldrZoneNode | undefined } & { exemplarCity?: string };

/** CLDR keeps the first ID of a zone that IANA has since renamed, and so do some devices. */
const CLDR_ZONE_IDS: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Argentina/Catamarca': 'America/Catamarca',
  'America/Argentina/Cordoba': 'America/Cordoba',
  'America/Argentina/Jujuy': 'America/Jujuy',
  'America/Argentina/Mendoza': 'America/Mendoza',
  'America/Atikokan': 'America/Coral_Harbour',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Kentucky/Louisville': 'America/Louisville',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

const ZONE_IDS: readonly string[] = timeZonesNames;

/** `@vvo/tzdb` groups the zones of a country that follow the same rules today. */
function findZoneGroup(zoneId: string): RawTimeZone {
  const zoneGroup = rawTimeZones.find(({ group }) => group.includes(zoneId));
  if (zoneGroup === undefined) {
    throw new Error(`No group of @vvo/tzdb contains zoneId "${zoneId}"`);
  }
  return zoneGroup;
}

function listCountryCodes(): string[] {
  return [...new Set(ZONE_IDS.map((zoneId) => findZoneGroup(zoneId).countryCode))].sort();
}

/** Returns a name per zone, or undefined where CLDR derives it from the zone ID. */
function readExemplarCities(language: Language): (string | undefined)[] {
  type Content = { dates: { timeZoneNames: { zone: CldrZoneNode } } };
  const { dates } = readCldrLocaleFile<Content>('cldr-dates-full', language, 'timeZoneNames.json');
  return ZONE_IDS.map((zoneId) => {
    let node: CldrZoneNode | undefined = dates.timeZoneNames.zone;
    for (const pathSegment of (CLDR_ZONE_IDS[zoneId] ?? zoneId).split('/')) {
      node = node?.[pathSegment];
    }
    return node?.exemplarCity;
  });
}

function extractCity(zoneId: string): string {
  return zoneId.replace(/.*\//, '').replaceAll('_', ' ');
}

function readEnglishCities(): string[] {
  const exemplarCities = readExemplarCities('en');
  return ZONE_IDS.map((zoneId, index) => exemplarCities[index] ?? extractCity(zoneId));
}

function readCountries(language: Language): (string | undefined)[] {
  const regionNames = readDisplayNames(language, 'territories');
  return listCountryCodes().map((countryCode) => regionNames[countryCode]);
}

function listAliases(zoneId: string): string[] {
  const { name, group } = findZoneGroup(zoneId);
  const knownIds = [...ZONE_IDS, ...Object.values(CLDR_ZONE_IDS)];
  const links = name === zoneId ? group.filter((id) => !knownIds.includes(id)) : [];
  const cldrId = CLDR_ZONE_IDS[zoneId];
  return cldrId === undefined ? links : [cldrId, ...links];
}

function listKeywords(zoneId: string): string[] {
  const { name, abbreviation, dstAbbreviation, alternativeName, countryCode, countryName } =
    findZoneGroup(zoneId);
  if (name !== zoneId) {
    return [];
  }
  const formerCity = extractCity(CLDR_ZONE_IDS[zoneId] ?? '');
  const keywords = [abbreviation, dstAbbreviation ?? '', alternativeName, countryName, formerCity];
  return [...keywords, ...(COUNTRY_ALIASES[countryCode] ?? [])].filter((keyword) =>
    /^\D+$/.test(keyword),
  );
}

/** Omits a city that already names a zone of the group, as "New York City" does. */
function listOtherCities(zoneId: string, englishCities: string[]): string[] {
  const { name, group, mainCities } = findZoneGroup(zoneId);
  const zoneCities = group
    .flatMap((id) => englishCities[ZONE_IDS.indexOf(id)] ?? [])
    .map(normalizeLocationName);
  const isZoneCity = (city: string) =>
    zoneCities.some((zoneCity) => zoneCity.includes(city) || city.includes(zoneCity));
  const cities = new Set([...(name === zoneId ? mainCities : []), ...(EXTRA_CITIES[zoneId] ?? [])]);
  return [...cities].filter((city) => !isZoneCity(normalizeLocationName(city)));
}

/** Joins `names` with "|", leaving a name empty where it equals the English one. */
function joinDifferences(names: (string | undefined)[], englishNames: unknown[]): string {
  return names.map((name, index) => (name === englishNames[index] ? '' : name)).join('|');
}

/** `src/domain/zones/zoneCatalog.ts` reads this output. */
export function generateZoneData(): void {
  const countryCodes = listCountryCodes();
  const englishCities = readEnglishCities();
  const englishCountries = readCountries('en');

  const rows = ZONE_IDS.map((zoneId) => {
    const { countryCode, rawOffsetInMinutes } = findZoneGroup(zoneId);
    const lists = [
      listAliases(zoneId),
      listKeywords(zoneId),
      listOtherCities(zoneId, englishCities),
    ];
    const listFields = lists.map((list) => list.join(';'));
    return [zoneId, countryCodes.indexOf(countryCode), rawOffsetInMinutes, ...listFields].join('|');
  });
  writeConstant('zoneRows', 'string[]', rows);

  writeLanguageTables('ZoneNames', '{ cities: string; countries: string }', (language) =>
    language === 'en'
      ? { cities: englishCities.join('|'), countries: englishCountries.join('|') }
      : {
          cities: joinDifferences(readExemplarCities(language), englishCities),
          countries: joinDifferences(readCountries(language), englishCountries),
        },
  );
}
