import { findLocation } from '../zones/findLocation';
import { getWallTime, resolveWallTime } from '../zones/resolveWallTime';
import { createWallTime, OCCURRENCES, type WallTime } from '../zones/WallTime';
import type { ZoneLocation } from '../zones/ZoneLocation';
import { normalizeZone } from '../zones/zoneRules';
import { extractClockTime } from './extractClockTime';
import type { QueryContext } from './QueryContext';
import { listNameCandidates, listSplits } from './queryNames';
import type { Reading } from './QuickAnswer';

type LocationPair = [source: ZoneLocation, target: ZoneLocation];

function findNamedLocation(text: string, { vocabulary, language }: QueryContext) {
  const locations = listNameCandidates(text, vocabulary.location).map((name) =>
    findLocation(name, language),
  );
  return locations.find((location) => location !== null);
}

/** A single location may be the source or the target, with the device's zone as the other. */
function listLocationPairs(text: string, context: QueryContext): LocationPair[] {
  const location = findNamedLocation(text, context);
  if (location !== undefined) {
    const deviceLocation = { zone: normalizeZone(context.deviceZone) };
    const pairs: LocationPair[] = [[location, deviceLocation]];
    return location.zone === deviceLocation.zone ? pairs : [...pairs, [deviceLocation, location]];
  }
  for (const [sourceText, targetText] of listSplits(text, context.vocabulary.location)) {
    const source = findNamedLocation(sourceText, context);
    const target = source && findNamedLocation(targetText, context);
    if (source && target) {
      return [[source, target]];
    }
  }
  return [];
}

function convertWallTime(wallTime: WallTime, [source, target]: LocationPair): Reading[] {
  const { status, timestamp } = resolveWallTime(wallTime, source.zone);
  if (status === 'gap') {
    return [{ status: 'error', tool: 'date', code: 'gap' }];
  }
  if (timestamp === null) {
    return OCCURRENCES.flatMap((occurrence) =>
      convertWallTime({ ...wallTime, occurrence }, [source, target]),
    );
  }
  return [
    {
      status: 'ok',
      tool: 'date',
      inputs: { mode: 'zones', source, wallTime, targets: [target] },
      result: new Date(timestamp).toISOString(),
    },
  ];
}

/** Russian "3 дня" is both 3pm and three days. Few who type "3pm" mean picometers. */
function isQuantity(query: string, { findUnitIds }: QueryContext): boolean {
  return findUnitIds(query.replace(/^\d+/, '')).some((unitId) => unitId !== 'picometer');
}

/** Answers "3pm London in Karachi" for the current date in the source zone. */
export function answerTime(query: string, context: QueryContext): Reading[] {
  const clockTime = extractClockTime(query, context.vocabulary);
  if (clockTime === null) {
    return [];
  }
  const pairs = listLocationPairs(clockTime.remainder, context);
  if (pairs.length === 0 && clockTime.isUnmistakable && !isQuantity(query, context)) {
    return [{ status: 'error', tool: 'date', code: 'missingLocation' }];
  }
  return pairs.flatMap((pair) => {
    const { date } = getWallTime(context.timestamp, pair[0].zone);
    return convertWallTime(createWallTime(date, clockTime.minuteOfDay), pair);
  });
}
