export interface ZoneLocation {
  /** An IANA zone ID, "UTC", or a fixed offset such as "UTC+5:30". */
  zone: string;
  /** Set for a city other than the one that names the zone, such as Mumbai in Asia/Kolkata. */
  city?: string;
}

export function getLocationKey({ zone, city }: ZoneLocation): string {
  return city === undefined ? zone : `${zone}|${city}`;
}

/** Reverses `getLocationKey`. */
export function parseLocationKey(key: string): ZoneLocation {
  const [zone = key, city] = key.split('|');
  return city === undefined ? { zone } : { zone, city };
}
