import { useEffect, useRef, useState } from 'react';

import { locationSchema, type ZonesInputs } from '../../../common/history/tools/dateTimeHistory';
import { definePreference, usePreference } from '../../../common/settings/usePreference';
import { getWallTime, resolveWallTime } from '../../../domain/zones/resolveWallTime';
import type { WallTime } from '../../../domain/zones/WallTime';
import { getLocationKey, type ZoneLocation } from '../../../domain/zones/ZoneLocation';
import { useDeviceZone } from '../useDeviceZone';

const DEFAULT_TARGETS = ['America/New_York', 'Europe/London', 'Asia/Dubai', 'Asia/Tokyo'].map(
  (zone) => ({ zone }),
);

const TARGETS_PREFERENCE = definePreference({
  key: 'date.targets',
  schema: locationSchema.array().or('null'),
  defaultValue: null,
});

export interface ZonesForm {
  inputs: ZonesInputs;
  /** Null while the wall time does not name one instant. */
  timestamp: number | null;
  isFollowingClock: boolean;
  setSource: (source: ZoneLocation) => void;
  /** Null returns to the current time. */
  setWallTime: (wallTime: WallTime | null) => void;
  setTargets: (targets: ZoneLocation[]) => void;
  /** Does nothing when `target` is already listed. */
  insertTarget: (target: ZoneLocation, index: number) => void;
}

/** The targets of `restoredInputs` are edited apart, and leave the remembered list as it is. */
export function useZonesForm(restoredInputs: ZonesInputs | undefined, now: number): ZonesForm {
  const deviceZone = useDeviceZone();
  const [selectedSource, setSource] = useState(restoredInputs?.source);
  const [selectedWallTime, setWallTime] = useState(restoredInputs?.wallTime ?? null);
  const [restoredTargets, setRestoredTargets] = useState(restoredInputs?.targets);
  const [rememberedTargets, setRememberedTargets] = usePreference(TARGETS_PREFERENCE);

  const source = selectedSource ?? { zone: deviceZone };
  const wallTime = selectedWallTime ?? getWallTime(now, source.zone);
  const targets =
    restoredTargets ??
    rememberedTargets ??
    DEFAULT_TARGETS.filter(({ zone }) => zone !== deviceZone);

  // An Undo action calls the `insertTarget` of an earlier render.
  const latestTargets = useRef(targets);
  useEffect(() => {
    latestTargets.current = targets;
  });
  const setTargets = restoredTargets ? setRestoredTargets : setRememberedTargets;

  function insertTarget(target: ZoneLocation, index: number) {
    const currentTargets = latestTargets.current;
    if (!currentTargets.map(getLocationKey).includes(getLocationKey(target))) {
      setTargets([...currentTargets.slice(0, index), target, ...currentTargets.slice(index)]);
    }
  }

  return {
    inputs: { mode: 'zones', source, wallTime, targets },
    timestamp: resolveWallTime(wallTime, source.zone).timestamp,
    isFollowingClock: selectedWallTime === null,
    setSource,
    setWallTime,
    setTargets,
    insertTarget,
  };
}
