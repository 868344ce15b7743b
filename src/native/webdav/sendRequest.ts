import { RemoteStoreError } from '../../services/RemoteStore';
import { DEFAULT_TIMEOUT_MS } from './protocol';

const NOT_FOUND = 404;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

interface WebDavRequest {
  method: 'GET' | 'PUT' | 'DELETE' | 'PROPFIND';
  url: string;
  headers?: Record<string, string>;
  body?: Uint8Array;
  timeoutMs?: number;
}

function createStatusError(method: string, status: number): RemoteStoreError {
  const isRefusal =
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status);
  return new RemoteStoreError(
    isRefusal ? 'refused' : 'unreachable',
    `method=${method}, status=${status}`,
  );
}

/**
 * Resolves the result of `readBody`, or null when the resource is missing. The
 * timeout includes reading the body. Rejects only with `RemoteStoreError`.
 */
export async function sendRequest<Body>(
  { method, url, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS }: WebDavRequest,
  readBody: (response: Response) => Promise<Body>,
): Promise<Body | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: { 'Cache-Control': 'no-cache, no-store', ...headers },
      body: body as Uint8Array<ArrayBuffer> | undefined,
      credentials: 'omit',
      signal: controller.signal,
    });
    if (response.status === NOT_FOUND && method !== 'PUT') {
      return null;
    }
    if (!response.ok) {
      throw createStatusError(method, response.status);
    }
    return await readBody(response);
  } catch (error) {
    if (error instanceof RemoteStoreError) {
      throw error;
    }
    const cause = controller.signal.aborted
      ? `timeoutMs=${timeoutMs}`
      : `cause=${String(error)}`;
    throw new RemoteStoreError('unreachable', `method=${method}, ${cause}`);
  } finally {
    clearTimeout(timer);
  }
}
