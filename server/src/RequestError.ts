const RESPONSES = {
  invalidBody: [400, 'The body must be JSON with a base64 string in "image".'],
  invalidImage: [400, '"image" must be a JPEG, PNG or WebP file in base64.'],
  invalidAudio: [400, 'The body must be an MP4 file with an audio track.'],
  unsupportedLanguage: [400, '"language" must be one of "speech_languages" in GET /flags.'],
  imageTooLarge: [413, 'The image exceeds 10 MiB.'],
  tooManyPixels: [413, 'The image exceeds 50 megapixels.'],
  audioTooLarge: [413, 'The recording exceeds 1 MiB.'],
  audioTooLong: [413, 'The recording must be shorter than 16 seconds.'],
  tooMuchText: [422, 'The image holds too much text. Send a smaller part of the page.'],
  rateLimited: [429, 'The client exceeded its requests per minute.'],
  disabled: [503, 'The feature flag of this endpoint is off.'],
  overloaded: [503, 'The queue is full.'],
  timeout: [503, 'Recognition timed out.'],
  engineUnavailable: [503, 'The recognition engine is unavailable.'],
} as const;

export type RequestErrorCode = keyof typeof RESPONSES;

/** A failure with a fixed response. `cause` is logged, so it must not hold a user's content. */
export class RequestError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: RequestErrorCode,
    cause?: unknown,
  ) {
    const [statusCode, message] = RESPONSES[code];
    super(message, { cause });
    this.statusCode = statusCode;
  }
}
