import { once } from 'node:events';
import { createServer } from 'node:http';

// Longer than the 60-second idle timeout of common proxies, so the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Serves `app` on `port`, on all interfaces unless `host` is given. Port 0 picks a free one. */
export async function startHttpServer(app, { port, host }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, host), 'listening');
  return server;
}

/** Refuses new connections, and resolves once the requests in progress have their responses. */
export async function stopHttpServer(server) {
  // `close` ends only the connections that are idle when it is called.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}
