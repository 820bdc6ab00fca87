import { type } from 'arktype';

import { decimalSchema } from '../domain/schemas';
import type { RecognitionService } from '../services/RecognitionService';
import { sendBackendRequest } from './sendBackendRequest';

const regionSchema = type({
  number: decimalSchema,
  x: 'number',
  y: 'number',
  width: 'number >= 0',
  height: 'number >= 0',
});
const ocrReplySchema = type({ numbers: decimalSchema.array(), 'regions?': regionSchema.array() });
const transcriptionReplySchema = type({ text: 'string' });

export function createHttpRecognitionService(backendUrl: string | undefined): RecognitionService {
  return {
    extractNumbers: (imageBase64, signal) =>
      sendBackendRequest(backendUrl, {
        path: '/ocr',
        content: { type: 'application/json', body: JSON.stringify({ image: imageBase64 }) },
        replySchema: ocrReplySchema,
        signal,
      }),
    transcribe: (audio, language, signal) =>
      sendBackendRequest(backendUrl, {
        path: `/transcribe?language=${language}`,
        content: { type: 'audio/mp4', body: audio },
        replySchema: transcriptionReplySchema,
        signal,
      }),
  };
}
