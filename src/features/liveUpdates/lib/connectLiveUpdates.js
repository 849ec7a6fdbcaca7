import { io } from 'socket.io-client';
import { invalidateTopics } from '../../../api/queryClient';

const RECONNECT_DELAY_MS = 1000;

/** Refetches what the server reports as changed. Returns the function that disconnects. */
export function connectLiveUpdates({ apiUrl, queryClient, getAccessToken }) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (sendAuth) => sendAuth({ accessToken: getAccessToken() }),
  });
  let reconnectTimeoutId;

  // Socket.IO reconnects by itself, except after a refusal: an expired access token or a changed membership.
  // Refetching the profile refreshes the token and applies the change.
  function recoverFromRefusal() {
    if (socket.active) return;
    invalidateTopics(queryClient, ['profile'], { cancelRefetch: false });
    reconnectTimeoutId = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  socket.on('change', ({ topics }) => invalidateTopics(queryClient, topics));
  // Events are not replayed, so anything can have changed while the socket was closed.
  socket.on('connect', () => queryClient.invalidateQueries(undefined, { cancelRefetch: false }));
  socket.on('disconnect', recoverFromRefusal);
  socket.on('connect_error', recoverFromRefusal);

  return () => {
    clearTimeout(reconnectTimeoutId);
    socket.removeAllListeners();
    socket.disconnect();
  };
}
