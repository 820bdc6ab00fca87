import { estimateSignalToNoise } from './estimateSignalToNoise';

/** Half a second of a square wave for each amplitude. */
const createSamples = (amplitudes) =>
  Int16Array.from(
    amplitudes.flatMap((amplitude) =>
      Array.from({ length: 8000 }, (_, index) => (index % 2) * amplitude),
    ),
  );

test.each([
  ['a signal with ten times the amplitude of the noise', [100, 1000], 20],
  ['constant noise', [1000, 1000], 0],
  ['digital silence', [0, 0], 0],
  ['an empty recording', [], 0],
])('measures %s', (_name, amplitudes, expectedDecibels) => {
  expect(estimateSignalToNoise(createSamples(amplitudes))).toBeCloseTo(expectedDecibels);
});
