import type { UnitTable } from '../UnitDefinition';

/** The base unit is the bit. SI prefixes are powers of 1000 and IEC prefixes powers of 1024. */
export const DATA_UNITS = {
  gigabyte: { symbol: 'GB', definition: '1000 megabyte', isAmbiguous: true },
  megabyte: { symbol: 'MB', definition: '1000 kilobyte', isAmbiguous: true },
  kilobyte: { symbol: 'kB', definition: '1000 byte', isAmbiguous: true },
  terabyte: { symbol: 'TB', definition: '1000 gigabyte', isAmbiguous: true },
  petabyte: { symbol: 'PB', definition: '1000 terabyte', isAmbiguous: true },
  byte: { symbol: 'B', definition: '8 bit' },
  kibibyte: { symbol: 'KiB', definition: '1024 byte', isAmbiguous: true },
  mebibyte: { symbol: 'MiB', definition: '1024 kibibyte', isAmbiguous: true },
  gibibyte: { symbol: 'GiB', definition: '1024 mebibyte', isAmbiguous: true },
  tebibyte: { symbol: 'TiB', definition: '1024 gibibyte', isAmbiguous: true },
  pebibyte: { symbol: 'PiB', definition: '1024 tebibyte', isAmbiguous: true },
  bit: { symbol: 'bit', definition: '1' },
  kilobit: { symbol: 'kbit', definition: '1000 bit' },
  megabit: { symbol: 'Mbit', definition: '1e6 bit' },
  gigabit: { symbol: 'Gbit', definition: '1e9 bit' },
  terabit: { symbol: 'Tbit', definition: '1e12 bit' },
} satisfies UnitTable;
