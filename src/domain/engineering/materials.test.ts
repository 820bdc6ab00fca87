import { findMaterialId, getMaterialCoefficient, MATERIAL_IDS } from './materials';

test('converts a coefficient to the smaller Fahrenheit degree', () => {
  expect(getMaterialCoefficient('steel', 'ppm-per-fahrenheit')).toBe('6.666666667');
});

test.each(MATERIAL_IDS)('recognises %s by its rounded coefficient', (materialId) => {
  const coefficient = getMaterialCoefficient(materialId, 'per-fahrenheit');

  expect(findMaterialId(coefficient, 'per-fahrenheit')).toBe(materialId);
});

test('finds no material for another coefficient', () => {
  expect(findMaterialId('12.1', 'ppm-per-kelvin')).toBeUndefined();
});
