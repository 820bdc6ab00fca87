import type { Result } from '../domain/Result';
import type { BackendErrorCode, Recording } from '../services/RecognitionService';

const TIMEOUT_MS = 15_000;

/** Any other failure status, such as 401, 429 or 503, means that the service is unavailable. */
const UNREADABLE_INPUT_STATUSES = [400, 413, 415, 422];

interface BackendRequest<Reply> {
  path: string;
  /** An arktype type. */
  replySchema: { allows: (reply: unknown) => reply is Reply };
  /** Makes the request a POST. */
  content?: { type: string; body: string | Recording };
  signal?: AbortSignal;
}

/** Resolves to the validated reply, and never rejects. Without `backendUrl` it sends nothing. */
export async function sendBackendRequest<Reply>(
  backendUrl: string | undefined,
  { path, replySchema, content, signal }: BackendRequest<Reply>,
): Promise<Result<Reply, BackendErrorCode>> {
  if (!backendUrl || signal?.aborted) {
    return { status: 'error', code: 'unavailable' };
  }
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeout = setTimeout(abortRequest, TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(backendUrl.replace(/\/$/, '') + path, {
      signal: controller.signal,
      ...(content && {
        method: 'POST',
        headers: { 'Content-Type': content.type },
        body: content.body,
      }),
    });
    if (!response.ok) {
      const isUnreadable = UNREADABLE_INPUT_STATUSES.includes(response.status);
      return { status: 'error', code: isUnreadable ? 'unreadable' : 'unavailable' };
    }
    const reply: unknown = await response.json();
    return replySchema.allows(reply)
      ? { status: 'ok', value: reply }
      : { status: 'error', code: 'unavailable' };
  } catch {
    return { status: 'error', code: controller.signal.aborted ? 'timeout' : 'unavailable' };
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', abortRequest);
  }
}
