import { once } from 'node:events';
import express from 'express';

const SLOW_RESPONSE_MS = 500;

const FAULT_HANDLERS = {
  /** The request takes effect, and the connection closes before the response. */
  lost_response(request, response, next) {
    response.json = () => request.socket.destroy();
    next();
  },
  server_error: (_request, response) => response.status(503).json({ message: 'Unavailable' }),
  invalid_json: (_request, response) => response.type('html').send('<h1>Maintenance</h1>'),
  unauthorised_html: (_request, response) => response.status(401).send('<h1>Unauthorised</h1>'),
  missing_fields: (_request, response) => response.json({}),
  no_response() {},
  slow_response: (_request, _response, next) => setTimeout(next, SLOW_RESPONSE_MS),
};

/** The faults that fail a request at once, before it takes effect. */
export const REPLY_FAULTS = ['server_error', 'invalid_json', 'missing_fields'];

/** Serves `router` on a free loopback port, with fault injection. */
export async function startMockServer(router) {
  let selectFault = () => null;

  const app = express();
  app.use(express.json(), express.urlencoded());
  app.use((request, response, next) => {
    const fault = selectFault(request);
    return fault ? FAULT_HANDLERS[fault](request, response, next) : next();
  });
  app.use(router);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    /** `selector(request)` returns a key of FAULT_HANDLERS, or null for a normal response. */
    setFaultSelector(selector) {
      selectFault = selector;
    },

    /** Applies `fault` once, to the next request whose "METHOD /path" matches `pattern`. */
    injectFault(fault, pattern = /./) {
      selectFault = (request) => {
        if (!pattern.test(`${request.method} ${request.path}`)) return null;
        selectFault = () => null;
        return fault;
      };
    },

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
