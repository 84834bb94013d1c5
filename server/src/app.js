import express from 'express';
import helmet from 'helmet';
import { createContext } from './context.js';
import { createAccessGuards } from './middleware/access.js';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createValidators } from './middleware/validation.js';
import { routes } from './modules/routes.js';

/** Creates the API as an Express application. */
export function createApp({ pool, clock, gateways, config, logger }) {
  const context = createContext({ pool, clock, gateways, config, logger });
  const accessGuards = createAccessGuards(context);
  const validators = createValidators(config);

  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLogger(logger), helmet());

  for (const route of routes) {
    const guards = accessGuards[route.access];
    app[route.method](route.path, guards, validators, createRouteHandler(context, route));
  }

  app.use(handleUnknownRoute, handleError);
  return app;
}

/** Sends the result of `handle` as JSON, or 204 for no result, unless it has responded itself. */
function createRouteHandler(context, { handle, status = 200 }) {
  return async (request, response) => {
    response.status(status).setHeader('Cache-Control', 'no-store');
    const body = await handle(context, request, response);
    if (response.headersSent) return;
    if (body === undefined) response.status(204).end();
    else response.json(body);
  };
}
