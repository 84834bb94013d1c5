import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Starts a loopback TCP proxy to `databaseUrl`, whose own `databaseUrl` goes through it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const address = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const hungSockets = new WeakSet();

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => hungSockets.has(source) || destination.write(chunk));
    // An error is followed by 'close'.
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      if (!hungSockets.has(source)) destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ ...address, noDelay: true });
    forwardSocket(client, upstream);
    forwardSocket(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(`postgres://127.0.0.1:${server.address().port}/${database}`);
  Object.assign(proxyUrl, { username: user, password: password ?? '' });
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    databaseUrl: proxyUrl.href,
    dropConnections,
    /** Silences the open connections for good, as a failover does. New connections work. */
    hangConnections: () => sockets.forEach((socket) => hungSockets.add(socket)),
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
