import { FixedOffsetZone, IANAZone, type Zone } from 'luxon';

import { DAY_MS, MINUTE_MS } from '../dates/timeUnits';
import { findCatalogZone } from './zoneCatalog';

const zoneCache = new Map<string, Zone | undefined>();

/** Luxon reads each offset through `Intl`, which is slow on Hermes. */
const dayStartOffsetCache = new Map<string, number>();

/** Devices disagree on renamed zones: one knows only Asia/Kolkata, another only Asia/Calcutta. */
function createIanaZone(zoneId: string): Zone | undefined {
  const catalogZone = findCatalogZone(zoneId);
  const ids = catalogZone ? [zoneId, catalogZone.id, ...catalogZone.aliases] : [zoneId];
  const supportedId = ids.find((id) => IANAZone.create(id).isValid);
  return supportedId === undefined ? undefined : IANAZone.create(supportedId);
}

function findLuxonZone(zoneId: string): Zone | undefined {
  if (!zoneCache.has(zoneId)) {
    zoneCache.set(zoneId, FixedOffsetZone.parseSpecifier(zoneId) ?? createIanaZone(zoneId));
  }
  return zoneCache.get(zoneId);
}

/** An old device lacks the newest zones. Check an ID that comes from storage before using it. */
export function isZoneSupported(zoneId: string): boolean {
  return findLuxonZone(zoneId) !== undefined;
}

/** Returns the current ID of `zoneId`, or "UTC" when the device has no rules for that zone. */
export function normalizeZone(zoneId: string): string {
  return isZoneSupported(zoneId) ? (findCatalogZone(zoneId)?.id ?? zoneId) : 'UTC';
}

export function getLuxonZone(zoneId: string): Zone {
  const zone = findLuxonZone(zoneId);
  if (zone === undefined) {
    throw new Error(`The device has no rules for zoneId "${zoneId}"`);
  }
  return zone;
}

function readOffsetMs(timestamp: number, zoneId: string): number {
  return Math.round(getLuxonZone(zoneId).offset(timestamp) * MINUTE_MS);
}

function getDayStartOffsetMs(epochDay: number, zoneId: string): number {
  const cacheKey = `${zoneId} ${epochDay}`;
  const offsetMs = dayStartOffsetCache.get(cacheKey) ?? readOffsetMs(epochDay * DAY_MS, zoneId);
  dayStartOffsetCache.set(cacheKey, offsetMs);
  return offsetMs;
}

/** Returns how far the zone's clocks are ahead of UTC at `timestamp`. */
export function getOffsetMs(timestamp: number, zoneId: string): number {
  const epochDay = Math.floor(timestamp / DAY_MS);
  const offsetMs = getDayStartOffsetMs(epochDay, zoneId);
  const hasTransition = offsetMs !== getDayStartOffsetMs(epochDay + 1, zoneId);
  return hasTransition ? readOffsetMs(timestamp, zoneId) : offsetMs;
}
