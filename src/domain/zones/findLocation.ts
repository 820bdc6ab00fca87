import type { Language } from '../languages/Language';
import { loadSearchIndex } from './loadSearchIndex';
import { MAJOR_ZONES } from './majorZones';
import { normalizeLocationName } from './normalizeLocationName';
import { formatUtcOffset, parseUtcOffset } from './utcOffsets';
import { findCatalogZone } from './zoneCatalog';
import type { ZoneLocation } from './ZoneLocation';
import { isZoneSupported } from './zoneRules';

const OFFSET_PREFIX = /^\s*(utc|gmt)/i;

function listExactMatches(name: string, language: Language): ZoneLocation[] {
  const index = loadSearchIndex(language);
  const cityMatches = index.filter(({ names }) => names.includes(name));
  const matches =
    cityMatches.length > 0 ? cityMatches : index.filter(({ keywords }) => keywords.includes(name));
  return matches.map(({ location }) => location);
}

/**
 * Returns the location that `text` names in full: a city, a country, an abbreviation or "UTC+5".
 * A major zone wins over others of that name. Returns null when the name leaves the offset open.
 */
export function findLocation(text: string, language: Language): ZoneLocation | null {
  const offsetMs = OFFSET_PREFIX.test(text) ? parseUtcOffset(text) : null;
  if (offsetMs !== null) {
    return { zone: formatUtcOffset(offsetMs) };
  }
  const matches = listExactMatches(normalizeLocationName(text), language);
  const majorMatches = matches.filter(({ zone }) => MAJOR_ZONES.includes(zone));
  const candidates = majorMatches.length > 0 ? majorMatches : matches;
  const offsets = candidates.map(({ zone }) => findCatalogZone(zone)?.standardOffsetMinutes);
  if (new Set(offsets).size !== 1) {
    return null;
  }
  return candidates.find(({ zone }) => isZoneSupported(zone)) ?? null;
}
