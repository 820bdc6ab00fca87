import * as fc from 'fast-check';

import { createPageText } from '../../../test/createPageText';
import { extractNumbers } from './extractNumbers';

const readNumbers = (...rows) => extractNumbers(createPageText(rows)).numbers;

test.each([
  ['comma grouping', '1,250.75', '1250.75'],
  ['dot grouping', '1.250,75', '1250.75'],
  ['space grouping', '1 250,75', '1250.75'],
  ['Swiss grouping', 'CHF 1’250.75', '1250.75'],
  ['Indian grouping', 'Rs.1,23,456.78', '123456.78'],
  ['a trailing zero', 'RM5.90', '5.90'],
  ['groups that resemble a phone number', '1 050 000 000', '1050000000'],
  ['the price of a phone', 'Phone 12999.00', '12999.00'],
  ['an integer', '4800', '4800'],
  ['a long integer', '1234567890', '1234567890'],
  ['a fraction without a zero', 'Gum .99', '0.99'],
  ['a number after leader dots', 'Tea.....50', '50'],
  ['a number after an abbreviation', 'Rs.500', '500'],
  ['a number joined to its label', 'TOTAL4800', '4800'],
  ['a number with a unit', '500ml', '500'],
  ['a negative amount, without its sign', '-20.00', '20.00'],
  ['a full-width comma', '1，250.75', '1250.75'],
  ['a grouping comma misread as a dot', '1.250.75', '1250.75'],
  ['a false space after the decimal mark', 'Tea   934, 81', '934.81'],
  ['a false space after a grouping mark', 'Total   Rs. 10, 275.67', '10275.67'],
  ['an amount that resembles a time', '12.30', '12.30'],
])('reads %s', (_name, text, expected) => {
  expect(readNumbers(text)).toEqual([expected]);
});

test.each([
  ['a list', '1, 120, 45', ['1', '120', '45']],
  ['a quantity and a price', '2 250.00', ['2', '250.00']],
  ['neighbouring columns', '2  250,00', ['2', '250.00']],
  ['a quantity joined to a price', '3X1.20', ['1.20', '3']],
  ['a sum', '1500+25000000', ['1500', '25000000']],
  ['a difference', '1500-250', ['1500', '250']],
])('separates %s', (_name, text, expected) => {
  expect(readNumbers(text).sort()).toEqual(expected);
});

test.each([
  ['a day-first date', '31/03/2026'],
  ['an ISO date', '2026-03-31'],
  ['a dotted date', '31.03.26'],
  ['a spaced date', '2026. 03. 31.'],
  ['a date with an English month', 'March 31, 2026'],
  ['a date with a Spanish month', '31 de marzo de 2026'],
  ['a date with a short month', '31-Mar-26'],
  ['a Chinese date', '2026年3月31日'],
  ['an expiry date', 'Exp 03/29'],
  ['a time', '18:43:22'],
  ['a 12-hour time', '9.12 pm'],
  ['a French time', '14h35'],
  ['a time joined to a date', '09-04-201813:16:21'],
  ['a time after a date and a comma', '27.06.26,17:48'],
  ['a dotted time after a date', '10/10/26, 14.08'],
  ['a labelled phone number', 'Tel:     912 345 678'],
  ['an international phone number', '+41 44 668 18 00'],
  ['a phone number with an area code', '(415) 555-0132'],
  ['a phone number with a trunk prefix', '020 7946 0321'],
  ['a dotted phone number', '01.99.00.45.67'],
  ['a serial number', '000163'],
  ['a reference code', 'INV4821'],
  ['a code with an inner letter', '7824F715'],
  ['an amount whose first digit is misread as a letter', 'S0.00'],
  ['an amount with a letter for a zero', '1O.50'],
  ['two amounts run together', '5.905.905.9'],
])('leaves out %s', (_name, text) => {
  expect(readNumbers(text)).toEqual([]);
});

test.each([
  ['a date', '31/03/2026     12.50'],
  ['a month', 'Rent March 12.50'],
  ['a phone number', 'Tel 020 7946 0321     12.50'],
])('keeps an amount beside %s', (_name, text) => {
  expect(readNumbers(text)).toEqual(['12.50']);
});

test.each([
  ['decimal dots on the page', ['1.250', '5.90'], '1.250'],
  ['decimal commas on the page', ['1.250', '5,90'], '1250'],
  ['a currency without decimals', ['Rp 1.250'], '1250'],
  ['no other number', ['1.250'], '1.250'],
])('resolves "1.250" given %s', (_name, rows, expected) => {
  expect(readNumbers(...rows)).toContain(expected);
});

test.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'pl-PL'])('reads any amount in %s', (locale) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), (cents) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

      expect(readNumbers(text)).toEqual([(cents / 100).toFixed(2)]);
    }),
  );
});

test('returns only decimal strings for any text', () => {
  const rows = fc.array(fc.string({ unit: fc.constantFrom(..."0159 .,'-/:+()$%Ox") }));
  fc.assert(
    fc.property(rows, (texts) => readNumbers(...texts).every((text) => /^\d+(\.\d+)?$/.test(text))),
  );
});

test('separates digits at a narrow space of low probability', () => {
  const page = createPageText(['0.7220']);
  page.lines[0].characters[4].spaceProbability = 0.2;

  expect(extractNumbers(page).numbers).toEqual(['0.72', '20']);
});

test('keeps a number whole when only the position of a digit suggests a space', () => {
  const page = createPageText(['2.0 0']);
  page.lines[0].characters[3].spaceProbability = 0;

  expect(extractNumbers(page).numbers).toEqual(['2.00']);
});

test('joins overlapping lines without repeating their common digit', () => {
  const page = createPageText(['1,25']);
  page.lines.push(...createPageText(['   50.75']).lines);

  expect(extractNumbers(page).numbers).toEqual(['1250.75']);
});

test('drops every number of a page on which most are doubtful', () => {
  const page = createPageText(['5.90', '8', '3', '7']);
  for (const line of page.lines.slice(1)) {
    line.characters[0].confidence = 0.5;
  }

  expect(extractNumbers(page).numbers).toEqual([]);
});

test('drops a number with one doubtful digit', () => {
  const page = createPageText(['1,234,567.89 or 5.90']);
  page.lines[0].characters[2].confidence = 0.5;

  expect(extractNumbers(page).numbers).toEqual(['5.90']);
});

test('lists the total, then other amounts, then integers, each once', () => {
  expect(readNumbers('Table 9', 'Tea   2.50', 'Tea   2.50', 'Total   5.00')).toEqual([
    '5.00',
    '2.50',
    '9',
  ]);
});

test('gives each occurrence a region around its own characters', () => {
  const { regions } = extractNumbers(createPageText(['Green tea 2.50 each', 'Total 2.50 net']));
  const createRegion = (x, y) => ({
    number: '2.50',
    x: expect.closeTo(x, 2),
    y,
    width: expect.closeTo(0.045, 2),
    height: 0.02,
  });

  expect(regions).toEqual([createRegion(0.1, 0), createRegion(0.06, 0.02)]);
});
