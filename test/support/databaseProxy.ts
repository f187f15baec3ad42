import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnPort } from '@wayfinch/backend/src/startServer.ts';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  url: string;
  /** Cuts every connection and refuses new ones, as a stopped PostgreSQL does. */
  startOutage: () => void;
  endOutage: () => void;
  stop: () => void;
}

/** Starts a loopback TCP proxy in front of the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const serverSocket = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname).setNoDelay();
    clientSockets.add(clientSocket);
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnPort(server, 0, '127.0.0.1')}`;

  return {
    url: proxyUrl.href,
    startOutage: () => {
      isAvailable = false;
      for (const clientSocket of clientSockets) clientSocket.destroy();
    },
    endOutage: () => {
      isAvailable = true;
    },
    stop: () => void server.close(),
  };
}
