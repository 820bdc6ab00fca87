import { HOUR_MS, MINUTE_MS } from '../dates/timeUnits';
import type { Language } from '../languages/Language';
import { loadSearchIndex, type SearchEntry } from './loadSearchIndex';
import { normalizeLocationName } from './normalizeLocationName';
import { formatUtcOffset, parseUtcOffset } from './utcOffsets';
import { findCatalogZone } from './zoneCatalog';
import type { ZoneLocation } from './ZoneLocation';
import { getOffsetMs, isZoneSupported } from './zoneRules';

/** The first use of a zone's rules is slow on Hermes, so a search touches few zones. */
const MAX_NAME_MATCH_COUNT = 40;

/** A lower rank is a better match. */
function rankMatch({ names, keywords, text }: SearchEntry, query: string): number {
  const criteria = [
    names.includes(query),
    keywords.includes(query),
    names.some((name) => name.startsWith(query)),
    text.includes(` ${query}`),
  ];
  return criteria.includes(true) ? criteria.indexOf(true) : criteria.length;
}

function searchByName(index: SearchEntry[], query: string): ZoneLocation[] {
  const [firstTerm = '', ...otherTerms] = query.split(' ');
  const isMatch = ({ text, countryText }: SearchEntry) =>
    text.includes(firstTerm) &&
    otherTerms.every((term) => text.includes(term) || countryText.includes(term));
  return index
    .filter(isMatch)
    .map((entry, order) => ({ location: entry.location, rank: rankMatch(entry, query), order }))
    .sort((first, second) => first.rank - second.rank || first.order - second.order)
    .slice(0, MAX_NAME_MATCH_COUNT)
    .map(({ location }) => location)
    .filter(({ zone }) => isZoneSupported(zone));
}

function hasOffset(zone: string, offsetMs: number, timestamp: number): boolean {
  const catalogZone = findCatalogZone(zone);
  const isCandidate =
    catalogZone !== undefined &&
    Math.abs(catalogZone.standardOffsetMinutes * MINUTE_MS - offsetMs) <= HOUR_MS;
  return isCandidate && isZoneSupported(zone) && getOffsetMs(timestamp, zone) === offsetMs;
}

function searchByOffset(index: SearchEntry[], offsetMs: number, timestamp: number): ZoneLocation[] {
  const locations = index
    .map(({ location }) => location)
    .filter(({ zone, city }) => city === undefined && hasOffset(zone, offsetMs, timestamp));
  return [{ zone: formatUtcOffset(offsetMs) }, ...locations];
}

/**
 * Searches by city, country, abbreviation or UTC offset, and returns the best matches first. Names
 * match in `language` and in English. An offset matches the zones that have it at `timestamp`.
 */
export function searchLocations(
  query: string,
  language: Language,
  timestamp: number,
): ZoneLocation[] {
  const index = loadSearchIndex(language);
  const offsetMs = parseUtcOffset(query);
  return offsetMs === null
    ? searchByName(index, normalizeLocationName(query))
    : searchByOffset(index, offsetMs, timestamp);
}
