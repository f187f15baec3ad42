import type { AppSocket } from '../adapters/appAdapters';
import { isTokenRejection, type TokenRejection } from './apiClient';

const HANDSHAKE_RETRY_DELAY_MS = 5000;

/** Returns a function that connects `socket` with a token, or disconnects it when given none. */
export function manageSocketConnection(
  socket: AppSocket,
  onTokenRejected: (rejection: TokenRejection) => void,
): (token: string | undefined) => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('connect_error', (error) => {
    // Socket.IO retries a transport failure by itself, but not a refused handshake.
    if (socket.active) return;
    if (isTokenRejection(error.message)) onTokenRejected(error.message);
    else retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  });

  socket.on('disconnect', (reason) => {
    // The next handshake tells whether the server ended the session.
    if (reason === 'io server disconnect') socket.connect();
  });

  return (token) => {
    clearTimeout(retryTimer);
    socket.disconnect();
    socket.auth = { token };
    if (token) socket.connect();
  };
}
