import { decodeCtc } from './decodeCtc';

const ALPHABET = ['', '1', '7', ' '];
const BLANK = [1, 0, 0, 0];
const ONE = [0, 1, 0, 0];

const decodeSteps = (...steps) => decodeCtc(new Float32Array(steps.flat()), ALPHABET);

test('merges repeated steps into one character at their centre', () => {
  expect(decodeSteps(ONE, ONE, BLANK, BLANK)).toMatchObject([{ text: '1', offset: 0.25 }]);
});

test('keeps a repeated character that a blank separates', () => {
  expect(decodeSteps(ONE, BLANK, ONE)).toMatchObject([{ text: '1' }, { text: '1' }]);
});

test('reports a space that is less probable than the blank', () => {
  expect(decodeSteps(ONE, [0.75, 0, 0, 0.25], ONE)[1].spaceProbability).toBe(0.25);
});

test.each([
  ['a character that is split between two steps', [0.4, 0.6, 0, 0], [0.65, 0.35, 0, 0], 0.95],
  ['a character with a rival', [0, 0.6, 0.4, 0], BLANK, 0.6],
  ['a character that may be absent', [0.4, 0.6, 0, 0], BLANK, 0.6],
])('gives the confidence of %s', (_name, firstStep, secondStep, expected) => {
  expect(decodeSteps(firstStep, secondStep)[0].confidence).toBeCloseTo(expected);
});
