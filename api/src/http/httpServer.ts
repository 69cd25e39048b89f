import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

// The app allows 15 s per 512 KiB, which is 26 minutes for the largest commit.
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;
// Longer than a reverse proxy's usual 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startHttpServer(app: RequestListener, port: number, host?: string) {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,

    /** Stops listening and gives active requests `timeoutMs` to finish. */
    async close(timeoutMs: number) {
      // server.close() leaves a keep-alive connection open when it becomes idle later.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
