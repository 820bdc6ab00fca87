import { readCldrFile } from './readCldrFile';
import { writeConstant } from './writeGeneratedFiles';

type WeekData = Record<'weekendStart' | 'weekendEnd', Record<string, string>>;

const CLDR_WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WORLD_REGION = '001';

/** Writes the ISO weekdays of each region whose weekend is not Saturday and Sunday. */
export function generateWeekendDays(): void {
  const { weekendStart, weekendEnd } = readCldrFile<{ supplemental: { weekData: WeekData } }>(
    'cldr-core/supplemental/weekData.json',
  ).supplemental.weekData;

  const entries = Object.keys({ ...weekendStart, ...weekendEnd })
    .filter((region) => region !== WORLD_REGION)
    .map((region) => {
      const firstDay = CLDR_WEEKDAYS.indexOf(weekendStart[region] ?? 'sat') + 1;
      const lastDay = CLDR_WEEKDAYS.indexOf(weekendEnd[region] ?? 'sun') + 1;
      const dayCount = lastDay - firstDay + 1;
      return [region, Array.from({ length: dayCount }, (_, index) => firstDay + index)];
    });
  writeConstant('weekendDays', 'Record<string, number[]>', Object.fromEntries(entries));
}
