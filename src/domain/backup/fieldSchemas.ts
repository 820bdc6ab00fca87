import { type } from 'arktype';

import { NUMBER_FORMATS } from '../numbers/NumberFormat';

const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

export const recordIdSchema = type(/^[\w.-]{1,100}$/);
export const timestampSchema = type('number.integer >= 0').atMost(MAX_TIMESTAMP);
export const numberFormatSchema = type.enumerated(...NUMBER_FORMATS);

/** Allows a currency that has been withdrawn since the backup was made. */
export const currencyCodeSchema = type(/^[A-Z]{3}$/);

export const isoDateSchema = type(/^\d{4}-\d\d-\d\d$/).narrow(
  (isoDate) => new Date(isoDate).toJSON() === `${isoDate}T00:00:00.000Z`,
);
