import type { BackupFailure } from '@/types/backup';

import type { Bytes } from '../files/fileStorage';
import { assertNotCanceled, BackupError } from './backupError';
import type { BackupServer } from './backupServer';

const TIMEOUT_STEP_MS = 15_000;
const TIMEOUT_STEP_BYTES = 512 * 1024;

const FAILURES_BY_STATUS: Record<number, BackupFailure> = {
  404: 'notFound',
  409: 'conflict',
  413: 'tooLarge',
  422: 'filesMissing',
  429: 'tooManyAttempts',
};

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  verifier?: string;
  /** A string is sent as JSON and must be ASCII, so that its length is its size. */
  body?: string | Bytes;
  signal?: AbortSignal;
}

function calculateTimeoutMs(byteCount: number): number {
  return Math.max(1, Math.ceil(byteCount / TIMEOUT_STEP_BYTES)) * TIMEOUT_STEP_MS;
}

function createHeaders({ verifier, body }: HttpRequest): Record<string, string> {
  const contentType = typeof body === 'string' ? 'application/json' : 'application/octet-stream';
  return {
    ...(verifier !== undefined && { Authorization: `Bearer ${verifier}` }),
    ...(body !== undefined && { 'Content-Type': contentType }),
  };
}

/** Returns the body of a successful response. Every rejection is a `BackupError`. */
export async function sendRequest(
  server: BackupServer,
  request: HttpRequest,
): Promise<ArrayBuffer> {
  const { method, path, body, signal } = request;
  if (server.url === null) throw new BackupError('notConfigured', 'BackupServer.url is null');
  assertNotCanceled(signal);

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, calculateTimeoutMs(body?.length ?? 0));

  async function fetchResponseBody(): Promise<ArrayBuffer> {
    const response = await server.fetch(`${server.url}${path}`, {
      method,
      body,
      headers: createHeaders(request),
      signal: controller.signal,
    });
    assertNotCanceled(controller.signal);
    clearTimeout(timer);
    timer = setTimeout(
      abortRequest,
      calculateTimeoutMs(Number(response.headers.get('Content-Length'))),
    );
    const responseBody = await response.arrayBuffer();
    if (response.ok) return responseBody;
    const failure = FAILURES_BY_STATUS[response.status] ?? 'serverError';
    throw new BackupError(failure, `${method} returned status ${response.status}`);
  }

  try {
    // On Android, expo/fetch never settles arrayBuffer() once the body is interrupted.
    return await new Promise((resolve, reject) => {
      controller.signal.addEventListener('abort', reject);
      fetchResponseBody().then(resolve, reject);
    });
  } catch (error) {
    assertNotCanceled(signal);
    if (controller.signal.aborted) throw new BackupError('timeout', `${method} timed out`);
    throw error instanceof BackupError ? error : new BackupError('unreachable', `${method} failed`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
