import { sendRequest } from '@/services/backup/httpRequest';

const KIBIBYTE = 1024;
const waitForever = () => new Promise(() => {});

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function startRequest(fetch, options = {}, url = 'https://backup.invalid') {
  const outcome = { failure: undefined };
  sendRequest({ url, fetch }, { method: 'PUT', path: '/backups', ...options }).catch((error) => {
    outcome.failure = error.failure;
  });
  return async (durationMs = 0) => {
    await jest.advanceTimersByTimeAsync(durationMs);
    return outcome.failure;
  };
}

// Like expo/fetch on Android, the body ignores the abort signal.
function createStalledResponse(byteCount: number) {
  return {
    ok: true,
    headers: new Headers({ 'Content-Length': `${byteCount}` }),
    arrayBuffer: waitForever,
  };
}

it.each([
  [0, 15_000],
  [512 * KIBIBYTE, 15_000],
  [512 * KIBIBYTE + 1, 30_000],
])('times out an upload of %i bytes after %i ms', async (byteCount, timeoutMs) => {
  const getFailureAfter = startRequest(waitForever, { body: new Uint8Array(byteCount) });

  expect(await getFailureAfter(timeoutMs - 1)).toBeUndefined();
  expect(await getFailureAfter(1)).toBe('timeout');
});

it('times out a stalled download by its Content-Length', async () => {
  const getFailureAfter = startRequest(async () => createStalledResponse(1500 * KIBIBYTE));

  expect(await getFailureAfter(44_999)).toBeUndefined();
  expect(await getFailureAfter(1)).toBe('timeout');
});

it('cancels a stalled download at once and aborts its request', async () => {
  const controller = new AbortController();
  const fetch = jest.fn().mockResolvedValue(createStalledResponse(100));
  const getFailureAfter = startRequest(fetch, { signal: controller.signal });
  await getFailureAfter(100);

  controller.abort();

  expect(await getFailureAfter()).toBe('canceled');
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

it.each([
  [404, 'notFound'],
  [409, 'conflict'],
  [413, 'tooLarge'],
  [422, 'filesMissing'],
  [429, 'tooManyAttempts'],
  [503, 'serverError'],
])('maps status %i to %s', async (status, expectedFailure) => {
  const getFailureAfter = startRequest(async () => new Response(null, { status }));

  expect(await getFailureAfter()).toBe(expectedFailure);
});

it('fails with notConfigured when url is null', async () => {
  expect(await startRequest(waitForever, {}, null)()).toBe('notConfigured');
});
