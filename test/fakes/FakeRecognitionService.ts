import type { Language } from '../../src/domain/languages/Language';
import type { Result } from '../../src/domain/Result';
import type {
  BackendErrorCode,
  ExtractedNumbers,
  RecognitionService,
  Recording,
} from '../../src/services/RecognitionService';

interface RecordedRequest {
  content: string | Recording;
  language?: Language;
  signal?: AbortSignal;
}

/** Replies even after its request is aborted, as a reply that is already in transit would. */
export class FakeRecognitionService implements RecognitionService {
  extractedNumbers: ExtractedNumbers = { numbers: ['1250.75'] };
  text = 'twelve times four';
  errorCode: BackendErrorCode | null = null;
  delayMs = 0;
  requests: RecordedRequest[] = [];

  extractNumbers = (imageBase64: string, signal?: AbortSignal) =>
    this.sendReply({ content: imageBase64, signal }, this.extractedNumbers);

  transcribe = (audio: Recording, language: Language, signal?: AbortSignal) =>
    this.sendReply({ content: audio, language, signal }, { text: this.text });

  private async sendReply<Value>(
    request: RecordedRequest,
    value: Value,
  ): Promise<Result<Value, BackendErrorCode>> {
    this.requests.push(request);
    await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    return this.errorCode ? { status: 'error', code: this.errorCode } : { status: 'ok', value };
  }
}
