import type { Clock } from '../../src/services/Clock';

export class FakeClock implements Clock {
  /** 09:41 in New York, the zone of `US_DEVICE_LOCALE`. */
  timestamp = Date.parse('2027-01-08T14:41:00Z');

  getTimestamp = () => this.timestamp;
}
