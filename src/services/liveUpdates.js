const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * Listens to the server's WebSocket, and calls `onChange` when data may have changed. The app works
 * without it, so a failure only schedules a reconnection.
 */
export const createLiveUpdates = ({ openSocket, getToken, onChange, onUnauthorized }) => {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const disconnect = () => {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
    socket = null;
  };

  const connect = () => {
    disconnect();
    const token = getToken();
    const newSocket = openSocket('/events');
    socket = newSocket;

    // In a message, since a URL would put the token in proxy logs.
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token }));

    newSocket.onmessage = ({ data }) => {
      const hasMissedEvents = failureCount > 0;
      failureCount = 0;
      if (JSON.parse(data).type === 'changed' || hasMissedEvents) onChange();
    };

    newSocket.onclose = ({ code }) => {
      const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
      failureCount += 1;
      // The jitter spreads the reconnections that follow a server restart.
      reconnectTimer = setTimeout(connect, delay * (0.5 + Math.random() / 2));
      if (code === UNAUTHENTICATED_CLOSE_CODE) onUnauthorized();
    };
  };

  return { connect, disconnect };
};
