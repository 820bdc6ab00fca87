const BYTES_PER_MIB = 1024 * 1024;

export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MIB;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_AUDIO_BYTES = BYTES_PER_MIB;

/** The app records for 15 s at most, and a recorder can stop late. */
export const MAX_AUDIO_SECONDS = 16;
