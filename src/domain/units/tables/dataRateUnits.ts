import type { UnitTable } from '../UnitDefinition';

/** The base unit is the bit per second. */
export const DATA_RATE_UNITS = {
  'megabit-per-second': { symbol: 'Mbit/s', definition: 'megabit / second' },
  'megabyte-per-second': { symbol: 'MB/s', definition: 'megabyte / second' },
  'gigabit-per-second': { symbol: 'Gbit/s', definition: 'gigabit / second' },
  'kilobit-per-second': { symbol: 'kbit/s', definition: 'kilobit / second' },
  'bit-per-second': { symbol: 'bit/s', definition: '1' },
  'byte-per-second': { symbol: 'B/s', definition: 'byte / second' },
  'kilobyte-per-second': { symbol: 'kB/s', definition: 'kilobyte / second' },
  'gigabyte-per-second': { symbol: 'GB/s', definition: 'gigabyte / second' },
  'kibibyte-per-second': { symbol: 'KiB/s', definition: 'kibibyte / second' },
  'mebibyte-per-second': { symbol: 'MiB/s', definition: 'mebibyte / second' },
  'gigabyte-per-hour': { symbol: 'GB/h', definition: 'gigabyte / hour' },
} satisfies UnitTable;
