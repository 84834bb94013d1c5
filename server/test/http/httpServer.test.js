import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { startHttpServer, stopHttpServer } from '../../src/httpServer.js';

describe('stopHttpServer', () => {
  it('lets a request in progress finish', async () => {
    const server = await startHttpServer(undefined, { port: 0, host: '127.0.0.1' });
    const pendingResponse = fetch(`http://127.0.0.1:${server.address().port}`);
    const [, response] = await once(server, 'request');

    const shutdown = stopHttpServer(server);
    response.end('finished');

    expect(await (await pendingResponse).text()).toBe('finished');
    await shutdown;
  });
});
