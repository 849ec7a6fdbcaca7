import { createAdapter } from '@socket.io/postgres-adapter';
import { ApiError } from '../../lib/errors.js';
import { resolveAuthSession } from '../auth/resolveAuthSession.js';
import { listRooms } from './rooms.js';

/** Serves `context.socketServer` on `httpServer`. PostgreSQL relays events between server processes. */
export function attachSocketServer(context, httpServer) {
  const { socketServer, pool, logger, config } = context;

  socketServer.adapter(
    createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket adapter query failed'),
    }),
  );

  socketServer.use(async (socket, next) => {
    try {
      socket.data.rooms = listRooms(await resolveAuthSession(context, socket.handshake.auth.accessToken));
      next();
    } catch (error) {
      if (!(error instanceof ApiError)) logger.error({ err: error }, 'Socket authentication failed');
      next(new Error('unauthenticated'));
    }
  });
  socketServer.on('connection', (socket) => socket.join(socket.data.rooms));

  socketServer.attach(httpServer, { transports: ['websocket'], cors: { origin: config.corsOrigins } });
}
