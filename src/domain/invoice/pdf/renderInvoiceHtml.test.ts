import { createIssuedInvoice, createLine, createParty } from '../../../../test/sampleInvoices';
import { WORDS_LANGUAGES } from '../../languages/Language';
import { getPageSize } from '../../report/PageSize';
import { renderInvoiceHtml } from './renderInvoiceHtml';

const renderHtml = (invoice) => renderInvoiceHtml(invoice, getPageSize('GB'));

function renderBodyText(invoice) {
  const body = renderHtml(invoice).split('<body>')[1];
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test.each([
  ['a line', {}, 'Oak stool 50 $100.00 15% $5,750.00'],
  ['the totals', {}, 'Subtotal $5,080.00 Tax 15% $762.00 Total (USD) $5,842.00'],
  ['both dates', { dueDate: '2027-02-07' }, 'Issue date 8 January 2027 Due date 7 February 2027'],
  ['labels in the words language', { wordsLanguage: 'de' }, 'Beschreibung Menge Einzelpreis'],
  [
    'a second language',
    { secondWordsLanguage: 'fr' },
    'Cinq mille huit cent quarante-deux dollars',
  ],
  ['that prices include tax', { pricesIncludeTax: true }, '$5,080.00 Prices include tax'],
  [
    'a unit price unrounded',
    { lines: [createLine('Fuel', '10', '1.459', '0')] },
    'Fuel 10 $1.459 $14.59',
  ],
  [
    'a refund with its sign',
    { lines: [createLine('Deposit', '1', '-5', '0')] },
    'Deposit 1 −$5.00 −$5.00',
  ],
  [
    'a discount',
    { lines: [{ ...createLine('Stool'), discountPercent: '20' }] },
    'Stool 1 $10.00 20% 15% $9.20',
  ],
  [
    'the base of each of several rates',
    { lines: [createLine('Book', '1', '20', '5'), createLine('Pen')] },
    'Tax 5% ($20.00) $1.00 Tax 15% ($10.00) $1.50',
  ],
])('prints %s', (_name, changes, expected) => {
  expect(renderBodyText(createIssuedInvoice(changes))).toContain(expected);
});

test('marks a draft as one', () => {
  expect(renderBodyText({ ...createIssuedInvoice(), number: null })).toContain('Invoice Draft');
});

test('prints stored figures and words for a currency that is no longer listed', () => {
  const text = renderBodyText({ ...createIssuedInvoice(), currency: 'DEM' });

  expect(text).toContain('$5,842.00 Amount in words Five thousand eight hundred forty-two dollars');
});

test('escapes markup in every text field', () => {
  const markup = '"</style><script>alert(1)</script>';
  const party = createParty(markup, markup, markup);
  const invoice = createIssuedInvoice({
    seller: party,
    client: party,
    notes: markup,
    lines: [createLine(markup)],
  });

  expect(renderHtml(invoice)).not.toContain('<script');
});

test('refers to no network resource', () => {
  expect(renderHtml(createIssuedInvoice())).not.toMatch(/https?:|src=|href=|url\(|@import/);
});

test('lays out Hebrew from right to left', () => {
  expect(renderHtml(createIssuedInvoice({ wordsLanguage: 'he' }))).toContain(
    '<html lang="he" dir="rtl">',
  );
});

test.each(WORDS_LANGUAGES)('prints the total in ASCII digits in %s', (wordsLanguage) => {
  expect(renderBodyText(createIssuedInvoice({ wordsLanguage }))).toContain('5,842.00');
});
