import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { createLegalSamplesRouter } from './legalSamples/router.js';

/** Serves the API behind CORS, for the browser preview, the fake gateways' pages and `routers`. */
export function createDevApp(context, routers = []) {
  const app = express();
  app.disable('x-powered-by');
  app.use(
    cors({ exposedHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 3600 }),
    context.gateways.funding.checkoutRouter,
    context.gateways.bank.bankRouter,
    context.gateways.mail.inboxRouter,
    createLegalSamplesRouter(),
    ...routers,
    createApp(context),
  );
  return app;
}
