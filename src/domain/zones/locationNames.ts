import { loadZoneNames } from '../cldr/loadZoneNames';
import type { Language } from '../languages/Language';
import { findCatalogZone } from './zoneCatalog';
import type { ZoneLocation } from './ZoneLocation';

type NameTables = Record<'cities' | 'countries', string[]>;

const tableCache = new Map<Language, NameTables>();

function loadNameTables(language: Language): NameTables {
  let tables = tableCache.get(language);
  if (tables === undefined) {
    const { cities, countries } = loadZoneNames(language);
    tables = { cities: cities.split('|'), countries: countries.split('|') };
    tableCache.set(language, tables);
  }
  return tables;
}

/** A table has an empty name where it equals the English one. */
function readName(table: keyof NameTables, index: number, language: Language): string | undefined {
  return loadNameTables(language)[table][index] || loadNameTables('en')[table][index];
}

/** Returns the city's name, or the zone ID for a zone that has no city, such as "UTC+5". */
export function getLocationName({ zone, city }: ZoneLocation, language: Language): string {
  const catalogZone = findCatalogZone(zone);
  return city ?? (catalogZone && readName('cities', catalogZone.cityIndex, language)) ?? zone;
}

export function getCountryName(zone: string, language: Language): string | undefined {
  const catalogZone = findCatalogZone(zone);
  return catalogZone && readName('countries', catalogZone.countryIndex, language);
}
