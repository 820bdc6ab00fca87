/** Start frame, acoustic score, language score and token, then the next segment's start frame. */
const SEGMENT = /(\d+) (-?\d+) -?\d+ ([a-z_']+)(?:\(\d+\))? (?=(\d+))/g;

/** A frame is 10 ms. Anything shorter is a click, not a word. */
const MIN_FRAME_COUNT = 10;

/**
 * An acoustic score is relative to the best-matching sound of English in each frame. Calculator
 * words cost about 33,000 a frame, and other speech forced into them about 59,000.
 */
const MAX_COST_PER_FRAME = 46_000;

/** The mean cost of a short utterance varies more, so each one has this fixed allowance. */
const COST_ALLOWANCE = 800_000;

/** Returns the words of the decoder's `-hypseg` line, or "" when they match the audio poorly. */
export function readTranscript(segmentation: string): string {
  const phrases = [];
  let frameCount = 0;
  let cost = 0;
  for (const [, startFrame, score, token = '', endFrame] of segmentation.matchAll(SEGMENT)) {
    phrases.push(token.replaceAll('_', ' '));
    frameCount += Number(endFrame) - Number(startFrame);
    cost -= Number(score);
  }
  const maxCost = MAX_COST_PER_FRAME * frameCount + COST_ALLOWANCE;
  return frameCount >= MIN_FRAME_COUNT && cost <= maxCost ? phrases.join(' ') : '';
}
