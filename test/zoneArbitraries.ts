import fc from 'fast-check';

import { listCatalogZones } from '../src/domain/zones/zoneCatalog';
import { isZoneSupported } from '../src/domain/zones/zoneRules';

const MINUTE_MS = 60_000;

/** From the IANA database: one-hour, 30-minute, midnight and whole-day changes. */
const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/Los_Angeles', '2027-11-07T09:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['America/Sao_Paulo', '2018-11-04T03:00Z'],
  ['America/Sao_Paulo', '2019-02-17T02:00Z'],
  ['Pacific/Apia', '2011-12-30T10:00Z'],
];

export const anyZone = fc
  .constantFrom(...listCatalogZones().map(({ id }) => id))
  .filter(isZoneSupported);

/** A whole minute from 1973 to 2084. */
const anyTimestamp = fc
  .integer({ min: 2_000_000, max: 60_000_000 })
  .map((minute) => minute * MINUTE_MS);

const instantNearClockChange = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -120, max: 120 }))
  .map(([[zone, isoText], minutes]) => ({
    zone,
    timestamp: Date.parse(isoText) + minutes * MINUTE_MS,
  }));

/** `{ zone, timestamp }`. Half of the values are within two hours of a clock change. */
export const anyZonedInstant = fc.oneof(
  instantNearClockChange,
  fc.record({ zone: anyZone, timestamp: anyTimestamp }),
);
