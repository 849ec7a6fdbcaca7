/** A `PushService` whose `deliverMessage(message)` calls the app's handlers. */
export function createFakePushService() {
  const handlers = new Set();
  return {
    platform: 'ios',
    register: jest.fn(async () => 'push-token-1'),
    unregister: jest.fn(async () => {}),
    hasPermission: jest.fn(async () => true),
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    deliverMessage: (message) => handlers.forEach((handler) => handler(message)),
  };
}
