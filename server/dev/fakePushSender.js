/**
 * A `PushSender` with no vendor. It delivers to the apps that dev/fakePush.js connects to `socketServer`, and
 * records their `registeredTokens` and the `sentMessages`.
 */
export function createFakePushSender(socketServer) {
  const namespace = socketServer.of('/fake-push');
  const registeredTokens = new Set();
  const sentMessages = [];

  namespace.on('connection', (socket) => {
    const { pushToken } = socket.handshake.auth;
    registeredTokens.add(pushToken);
    socket.join(pushToken);
  });

  function deliverMessage({ pushToken, title, body, data }) {
    namespace.to(pushToken).emit('message', { title, body, data });
    return 'sent';
  }

  return {
    registeredTokens,
    sentMessages,
    async sendMessages(messages) {
      sentMessages.push(...messages);
      return messages.map(deliverMessage);
    },
  };
}
