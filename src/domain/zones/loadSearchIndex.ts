import type { Language } from '../languages/Language';
import { getCountryName, getLocationName } from './locationNames';
import { MAJOR_ZONES } from './majorZones';
import { normalizeLocationName } from './normalizeLocationName';
import { listCatalogZones, type CatalogZone } from './zoneCatalog';
import type { ZoneLocation } from './ZoneLocation';

/** Every string is folded by `normalizeLocationName`. */
export interface SearchEntry {
  location: ZoneLocation;
  /** The city in the user's language and in English. */
  names: string[];
  /** The country, abbreviations and ID. Only the city that names a zone has them. */
  keywords: string[];
  /** The words that a partial query matches. Each one follows a space. */
  text: string;
  /** Narrows a query whose first word matches `text`, as in "hyderabad india". */
  countryText: string;
}

const UTC_ENTRY = createEntry({ zone: 'UTC' }, ['utc', 'gmt'], ['coordinated universal time'], []);

const indexCache = new Map<Language, SearchEntry[]>();

function createEntry(
  location: ZoneLocation,
  names: string[],
  keywords: string[],
  countries: string[],
): SearchEntry {
  const text = ` ${names.join(' ')} ${keywords.join(' ')}`;
  return { location, names, keywords, text, countryText: countries.join(' ') };
}

function normalizeNames(names: string[]): string[] {
  return Array.from(new Set(names), normalizeLocationName);
}

function createZoneEntries(catalogZone: CatalogZone, language: Language): SearchEntry[] {
  const zone = catalogZone.id;
  const languages: Language[] = [language, 'en'];
  const names = normalizeNames(languages.map((tag) => getLocationName({ zone }, tag)));
  const countries = normalizeNames(languages.map((tag) => getCountryName(zone, tag) ?? ''));
  const keywords = [...countries, ...normalizeNames([...catalogZone.keywords, zone])];
  return [
    createEntry({ zone }, names, keywords, countries),
    ...catalogZone.otherCities.map((city) =>
      createEntry({ zone, city }, [normalizeLocationName(city)], [], countries),
    ),
  ];
}

/** Returns an entry per city, with the cities of major zones first. */
export function loadSearchIndex(language: Language): SearchEntry[] {
  let index = indexCache.get(language);
  if (index === undefined) {
    const zones = listCatalogZones();
    const rankedZones = [
      ...zones.filter(({ id }) => MAJOR_ZONES.includes(id)),
      ...zones.filter(({ id }) => !MAJOR_ZONES.includes(id)),
    ];
    index = [UTC_ENTRY, ...rankedZones.flatMap((zone) => createZoneEntries(zone, language))];
    indexCache.set(language, index);
  }
  return index;
}
