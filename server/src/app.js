import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { handleError, handleUnknownRoute } from './middleware/errorHandlers.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createRouter } from './router.js';

export function createApp(context) {
  const app = express();
  app.locals.context = context;
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(cors({ origin: context.config.corsOrigins, exposedHeaders: ['Content-Disposition'], maxAge: 600 }));
  app.use(compression());
  app.use(express.json({ limit: '1mb' }));
  app.use(createRouter(context));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
