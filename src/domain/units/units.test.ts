import { getUnitSymbol, listUnitIds } from './units';

test('has at least 250 units', () => {
  expect(listUnitIds().length).toBeGreaterThanOrEqual(250);
});

test('no two units share a symbol', () => {
  const symbols = listUnitIds().map(getUnitSymbol);

  expect(symbols.filter((symbol, index) => symbols.indexOf(symbol) !== index)).toEqual([]);
});
