import { Server as SocketServer } from 'socket.io';
import { createDatabase, createPool } from './db/connection.js';
import { importSigningKey } from './modules/auth/accessTokens.js';

/** Creates the dependencies that every service function receives as its first argument. */
export async function createContext({ config, logger, pushSender, getCurrentTime = () => new Date() }) {
  const pool = createPool(config.databaseUrl, logger);
  return {
    config,
    logger,
    pushSender,
    getCurrentTime,
    pool,
    db: createDatabase(pool),
    // An array inside `runTransaction`.
    commitCallbacks: null,
    signingKey: await importSigningKey(config.jwtSecret),
    socketServer: new SocketServer({ serveClient: false }),
  };
}
