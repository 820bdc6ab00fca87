import * as fc from 'fast-check';

import { US_DEVICE_LOCALE } from '../../../test/fakes/FakeLocalization';
import { createIssuedInvoice } from '../../../test/sampleInvoices';
import { createDefaultSettings } from '../settings/createDefaultSettings';
import { serializeBackup } from './Backup';
import { parseBackup } from './parseBackup';

const BACKUP = {
  settings: createDefaultSettings(US_DEVICE_LOCALE),
  preferences: [],
  history: [],
  invoices: [createIssuedInvoice()],
  reminders: [],
};
const TEXT = serializeBackup(BACKUP);

test.each([
  ['as exported', TEXT],
  ['with a byte order mark', `\ufeff${TEXT}`],
  [
    'indented, with Windows line ends',
    JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n'),
  ],
])('reads a backup %s', (_name, text) => {
  expect(parseBackup(text)).toEqual({ status: 'ok', value: BACKUP });
});

test('reads an invoice in a withdrawn currency', () => {
  expect(parseBackup(TEXT.replaceAll('"USD"', '"BGN"')).status).toBe('ok');
});

test.each([
  ['an empty file', 'foreign', ''],
  ['a PDF', 'foreign', '%PDF-1.7'],
  ['the JSON of another app', 'foreign', '{"version":1,"data":{}}'],
  ['a later version', 'newer', TEXT.replace('"version":1', '"version":2')],
  ['a truncated file', 'damaged', TEXT.slice(0, 300)],
  ['an amount stored as a number', 'damaged', TEXT.replace('"unitPrice":"100"', '"unitPrice":100')],
  ['a total that does not add up', 'damaged', TEXT.replace('"5842.00"', '"5843.00"')],
  ['a date that does not exist', 'damaged', TEXT.replace('2027-01-08', '2027-02-30')],
  ['an issued invoice without a number', 'damaged', TEXT.replace('"INV-2027-0002"', 'null')],
  [
    'a key that names a model’s internals',
    'damaged',
    TEXT.replace('"status"', '"_raw":{},"status"'),
  ],
  [
    'a repeated record',
    'damaged',
    serializeBackup({ ...BACKUP, invoices: [...BACKUP.invoices, ...BACKUP.invoices] }),
  ],
])('refuses %s as %s', (_name, code, text) => {
  expect(parseBackup(text)).toEqual({ status: 'error', code });
});

test('never throws for a file with one character replaced', () => {
  fc.assert(
    fc.property(fc.nat(TEXT.length - 1), fc.string({ maxLength: 1 }), (index, character) => {
      expect(() =>
        parseBackup(TEXT.slice(0, index) + character + TEXT.slice(index + 1)),
      ).not.toThrow();
    }),
  );
});
