/** 20 ms at 16 kHz. */
const SAMPLES_PER_FRAME = 320;
const NOISE_QUANTILE = 0.05;
const SPEECH_QUANTILE = 0.95;

/** Differences between samples leave out hum and rumble, which the decoder ignores too. */
function getEnergy(frame: Int16Array): number {
  return frame.reduce(
    (sum, sample, index) => sum + (sample - (frame[index - 1] ?? sample)) ** 2,
    0,
  );
}

/** Returns how many decibels the loudest frames are above the quietest: about 0 without speech. */
export function estimateSignalToNoise(samples: Int16Array): number {
  const frameCount = Math.floor(samples.length / SAMPLES_PER_FRAME);
  const energies = Array.from({ length: frameCount }, (_, index) =>
    getEnergy(samples.subarray(index * SAMPLES_PER_FRAME, (index + 1) * SAMPLES_PER_FRAME)),
  ).sort((first, second) => first - second);
  const getQuantile = (quantile: number) =>
    Math.max(1, energies[Math.floor(quantile * frameCount)] ?? 0);
  return 10 * Math.log10(getQuantile(SPEECH_QUANTILE) / getQuantile(NOISE_QUANTILE));
}
