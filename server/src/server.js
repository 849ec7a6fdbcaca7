import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { attachSocketServer } from './modules/liveUpdates/socketServer.js';

/** Serves the API and the socket. `stopServer` resolves once the requests in progress have finished. */
export async function startServer(context) {
  const httpServer = createServer(createApp(context));
  attachSocketServer(context, httpServer);
  httpServer.listen(context.config.port, context.config.host);
  await once(httpServer, 'listening');

  // Socket.IO closes the HTTP server that it is attached to.
  return { port: httpServer.address().port, stopServer: () => context.socketServer.close() };
}
