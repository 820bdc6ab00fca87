import { createPageText } from '../../../test/createPageText';
import { findLikelyTotal } from './findLikelyTotal';
import { groupIntoRows } from './groupIntoRows';
import { readPrintedNumbers } from './readPrintedNumbers';

const findTotal = (lines) => findLikelyTotal(readPrintedNumbers(groupIntoRows(lines)));

test.each([
  ['the cash tendered', ['Total 8.60', 'Cash 50.00']],
  ['a larger subtotal', ['Subtotal 9.00', 'Total 8.60']],
  ['a total quantity', ['Total 8.60', 'Total qty 12.00']],
  ['total savings', ['Total 8.60', 'Total savings 11.20']],
  ['the change due', ['Total 8.60', 'Change due 41.40']],
  ['the total before rounding', ['Total 8.62', 'Rounding -0.02', 'Total 8.60']],
  ['the total before a discount', ['Total 10.00', 'Discount 1.40', 'Total 8.60']],
  ['a net total', ['Net total 7.82', 'VAT 0.78', 'Total 8.60']],
  ['the total before a part payment', ['Total 20.00', 'Paid 11.40', 'Balance due 8.60']],
  ['a tax summary', ['Total incl. tax 8.60', 'Net 8.11', 'Total 8.11   0.49']],
  ['an order number', ['Order 48213', 'Tea 8.60']],
])('prefers the amount to pay to %s', (_name, rows) => {
  expect(findTotal(createPageText(rows).lines)).toBe('8.60');
});

test.each(['T0TAL', 'Summe', 'Net à payer', 'Te betalen', 'Yhteensä', 'TOPLAM', '合计', 'ИTOrO'])(
  'recognizes the label "%s"',
  (label) => {
    expect(findTotal(createPageText([`${label}   8,60`, 'Xxxx   50,00']).lines)).toBe('8.60');
  },
);

test('takes a label from the row above', () => {
  const { lines } = createPageText(['Credit limit $500.00', 'Amount due', '$8.60']);

  expect(findTotal(lines)).toBe('8.60');
});

test('finds the total from cash and change when no label is legible', () => {
  const { lines } = createPageText(['xxxx 8.60', 'xxxx 50.00', 'xxxx 41.40']);

  expect(findTotal(lines)).toBe('8.60');
});

test('pairs a label with its amount along a sloping row', () => {
  const rows = ['Total of this visit'.padEnd(50) + '8.60', 'Cash'.padEnd(50) + '50.00'];
  const slopingLines = createPageText(rows).lines.map((line) => ({
    ...line,
    quad: line.quad.map(({ x, y }) => ({ x, y: y - 0.045 * x })),
  }));

  expect(findTotal(slopingLines)).toBe('8.60');
});
