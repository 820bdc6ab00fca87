export interface CatalogZone {
  /** The current IANA ID. */
  id: string;
  /** Indexes into the tables of `loadZoneNames`. */
  cityIndex: number;
  countryIndex: number;
  /** Narrows a search by offset. Times are calculated from the device's own zone data. */
  standardOffsetMinutes: number;
  /** Older IDs, which a device may report or require. */
  aliases: string[];
  /** Abbreviations and other English names of the zone and its country. */
  keywords: string[];
  otherCities: string[];
}

let catalog: { zones: CatalogZone[]; zonesById: Map<string, CatalogZone> } | undefined;

function parseList(field: string | undefined): string[] {
  return field ? field.split(';') : [];
}

function parseRow(row: string, cityIndex: number): CatalogZone {
  const [id = '', countryIndex, standardOffset, aliases, keywords, otherCities] = row.split('|');
  return {
    id,
    cityIndex,
    countryIndex: Number(countryIndex),
    standardOffsetMinutes: Number(standardOffset),
    aliases: parseList(aliases),
    keywords: parseList(keywords),
    otherCities: parseList(otherCities),
  };
}

function loadCatalog() {
  if (catalog === undefined) {
    const rows: string[] = require('../cldr/zoneRows').ZONE_ROWS;
    const zones = rows.map(parseRow);
    const entries = zones.flatMap((zone) =>
      [zone.id, ...zone.aliases].map((id) => [id, zone] as const),
    );
    catalog = { zones, zonesById: new Map(entries) };
  }
  return catalog;
}

export function listCatalogZones(): CatalogZone[] {
  return loadCatalog().zones;
}

/** Finds a zone by its current ID or by an alias. */
export function findCatalogZone(zoneId: string): CatalogZone | undefined {
  return loadCatalog().zonesById.get(zoneId);
}
