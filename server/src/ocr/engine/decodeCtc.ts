import type { RecognizedCharacter } from '../PageText';
import { getSum } from '../statistics';

const getBlankProbability = (step: Float32Array) => step[0] ?? 0;
const getSpaceProbability = (step: Float32Array) => step.at(-1) ?? 0;

/** Consecutive steps with the same most probable class. `endStep` is exclusive. */
interface Run {
  classIndex: number;
  startStep: number;
  endStep: number;
}

function findMostProbableClass(probabilities: Float32Array): number {
  let classIndex = 0;
  let maxProbability = 0;
  for (let index = 0; index < probabilities.length; index += 1) {
    const probability = probabilities[index] ?? 0;
    if (probability > maxProbability) {
      classIndex = index;
      maxProbability = probability;
    }
  }
  return classIndex;
}

function findRuns(steps: Float32Array[]): Run[] {
  const runs: Run[] = [];
  for (const [step, classIndex] of steps.map(findMostProbableClass).entries()) {
    const run = runs.at(-1);
    if (run?.classIndex === classIndex) {
      run.endStep = step + 1;
    } else {
      runs.push({ classIndex, startStep: step, endStep: step + 1 });
    }
  }
  return runs;
}

/**
 * A clear character that falls between two steps has half its probability in each. So confidence is
 * the lesser of its probability summed with the adjacent steps, and its share among visible rivals.
 */
function getConfidence({ classIndex, startStep, endStep }: Run, steps: Float32Array[]): number {
  const getOwnProbability = (step: Float32Array) => step[classIndex] ?? 0;
  const getVisibleProbability = (step: Float32Array) =>
    1 - getBlankProbability(step) - getSpaceProbability(step);

  const ownSteps = steps.slice(startStep, endStep);
  const nearbySteps = steps.slice(Math.max(0, startStep - 1), endStep + 1);
  return Math.min(
    getSum(nearbySteps.map(getOwnProbability)),
    getSum(ownSteps.map(getOwnProbability)) / getSum(ownSteps.map(getVisibleProbability)),
  );
}

/**
 * Greedy CTC decoding. For each step along the line, `probabilities` holds one value per entry of
 * `alphabet`, which starts with the blank and ends with the space.
 */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): RecognizedCharacter[] {
  const steps = Array.from({ length: probabilities.length / alphabet.length }, (_, step) =>
    probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length),
  );
  const visibleRuns = findRuns(steps).filter(({ classIndex }) => alphabet[classIndex]?.trim());
  return visibleRuns.map((run, index) => {
    const precedingSteps = steps.slice(visibleRuns[index - 1]?.startStep, run.startStep);
    return {
      text: (alphabet[run.classIndex] ?? '').charAt(0),
      confidence: getConfidence(run, steps),
      offset: (run.startStep + run.endStep) / 2 / steps.length,
      spaceProbability: getSum(precedingSteps.map(getSpaceProbability)),
    };
  });
}
