import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to the database, so that a test can take the database offline. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isOnline = true;

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((clientSocket) => {
    if (!isOnline) return clientSocket.destroy();
    const databaseSocket = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    forwardSocket(clientSocket, databaseSocket);
    forwardSocket(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  function disconnect() {
    isOnline = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    databaseUrl: proxyUrl.href,
    disconnect,
    reconnect() {
      isOnline = true;
    },
    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
