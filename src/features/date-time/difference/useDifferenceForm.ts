import { type } from 'arktype';
import { useState } from 'react';

import {
  locationSchema,
  weekendDaysSchema,
  type BetweenInputs,
  type ShiftInputs,
} from '../../../common/history/tools/dateTimeHistory';
import { useNumberField, type NumberField } from '../../../common/number-input/useNumberField';
import { useDeviceLocale } from '../../../common/settings/DeviceLocaleContext';
import { definePreference, usePreference } from '../../../common/settings/usePreference';
import { getRegionWeekendDays } from '../../../domain/date-difference/businessDays';
import { toEpochDay, toIsoDate } from '../../../domain/dates/epochDays';
import { DAYS_PER_WEEK } from '../../../domain/dates/timeUnits';
import { getWallTime } from '../../../domain/zones/resolveWallTime';
import { useDeviceZone } from '../useDeviceZone';

export const DIFFERENCE_MODES = ['between', 'shift'] as const;

/** A choice is absent until the user makes it, so that its default follows the device. */
const choicesSchema = type({
  'location?': locationSchema,
  'weekendDays?': weekendDaysSchema,
  'includesEndDate?': 'boolean',
});

const CHOICES_PREFERENCE = definePreference({
  key: 'date.differenceChoices',
  schema: choicesSchema,
  defaultValue: {},
});

interface DifferenceValues
  extends Omit<BetweenInputs, 'mode'>, Omit<ShiftInputs, 'mode' | 'count'> {
  mode: (typeof DIFFERENCE_MODES)[number];
}

export interface DifferenceForm {
  values: DifferenceValues;
  countField: NumberField;
  updateValues: (changes: Partial<DifferenceValues>) => void;
  /** Like `updateValues`, and remembers the change across launches. */
  updateChoices: (changes: typeof choicesSchema.infer) => void;
  /** Keeps the mode and the remembered choices. */
  resetValues: () => void;
}

function createDefaultDates(today: string) {
  return {
    date: today,
    start: { date: today, time: '00:00' },
    end: { date: toIsoDate(toEpochDay(today) + DAYS_PER_WEEK), time: '00:00' },
  };
}

export function useDifferenceForm(
  restoredInputs: BetweenInputs | ShiftInputs | undefined,
  now: number,
): DifferenceForm {
  const { regionCode } = useDeviceLocale();
  const deviceZone = useDeviceZone();
  const today = getWallTime(now, deviceZone).date;
  const [choices, setChoices] = usePreference(CHOICES_PREFERENCE);
  const [values, setValues] = useState<DifferenceValues>(() => ({
    mode: 'between',
    operation: 'add',
    unit: 'days',
    location: { zone: deviceZone },
    weekendDays: getRegionWeekendDays(regionCode),
    includesEndDate: false,
    ...createDefaultDates(today),
    ...choices,
    ...restoredInputs,
  }));
  const countField = useNumberField(
    restoredInputs?.mode === 'shift' ? String(restoredInputs.count) : null,
    { maxFractionDigits: 0 },
  );

  const updateValues = (changes: Partial<DifferenceValues>) =>
    setValues((previousValues) => ({ ...previousValues, ...changes }));

  return {
    values,
    countField,
    updateValues,
    updateChoices(changes) {
      updateValues(changes);
      setChoices({ ...choices, ...changes });
    },
    resetValues() {
      updateValues(createDefaultDates(today));
      countField.setValue(null);
    },
  };
}
