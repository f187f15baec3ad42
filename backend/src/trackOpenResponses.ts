import type { Server, ServerResponse } from 'node:http';

/**
 * Returns a function that makes each connection close after its current response. `close()` alone
 * ends only idle connections, so a busy keep-alive client would delay the shutdown indefinitely.
 */
export function trackOpenResponses(httpServer: Server): () => void {
  const openResponses = new Set<ServerResponse>();

  function disableKeepAlive(response: ServerResponse): void {
    if (!response.headersSent) response.setHeader('Connection', 'close');
  }

  httpServer.prependListener('request', (_request, response) => {
    if (!httpServer.listening) disableKeepAlive(response);
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
  });
  return () => openResponses.forEach(disableKeepAlive);
}
