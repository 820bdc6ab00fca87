const BYTES_PER_MIB = 1024 * 1024;

export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MIB;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_AUDIO_BYTES = BYTES_PER_MIB;

/** From the end of the upload to the response, queueing included. The app gives up after 15 s. */
export const RECOGNITION_TIMEOUT_MS = 12_000;
