import express from 'express';
import helmet from 'helmet';
import { createContext } from './context.js';
import { createGuards } from './middleware/access.js';
import { createAvailabilityCheck } from './middleware/availability.js';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createRouter } from './modules/routes.js';

/** Creates the API as an Express application. */
export function createApp({ pool, clock, gateways, config, logger }) {
  const context = createContext({ pool, clock, gateways, config, logger });

  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLogger(logger), helmet(), disableCaching, createAvailabilityCheck(context));
  app.use(createRouter(context, createGuards(context)));
  app.use(handleUnknownRoute, handleError);
  return app;
}

function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
