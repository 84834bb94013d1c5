import { Router } from 'express';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createJsonRequester } from '../../src/gateways/http.js';
import { startMockServer } from './mocks/mockServer.js';

const NOW = new Date('2026-03-02T04:30:00Z');

/** Starts a provider that responds to its first request with a 429 and `headers`. */
async function startLimitingProvider(headers) {
  vi.useFakeTimers({ toFake: ['Date'], now: NOW });
  const handleRequest = vi
    .fn((_request, response) => response.json({}))
    .mockImplementationOnce((_request, response) => response.status(429).set(headers).send('Slow'));
  const server = await startMockServer(Router().get('/', handleRequest));
  onTestFinished(server.close);

  const requestJson = createJsonRequester({ timeoutMs: 50_000 });
  return { handleRequest, sendRequest: () => requestJson('Read', server.url) };
}

afterEach(() => vi.useRealTimers());

describe('a 429 from a provider', () => {
  it.each([
    [{ 'Retry-After': '60' }, 60_000],
    [{ 'Retry-After': 'Mon, 02 Mar 2026 04:32:00 GMT' }, 120_000],
    [{ 'Retry-After': '999999999' }, 3_600_000],
    [{}, 1000],
  ])('with %j has a retryAfterMs of %i', async (headers, retryAfterMs) => {
    const { sendRequest } = await startLimitingProvider(headers);

    await expect(sendRequest()).rejects.toMatchObject({ retryAfterMs });
  });

  it('pauses every request until Retry-After has passed', async () => {
    const { handleRequest, sendRequest } = await startLimitingProvider({ 'Retry-After': '60' });
    await expect(sendRequest()).rejects.toThrow('HTTP 429');

    vi.advanceTimersByTime(59_000);
    await expect(sendRequest()).rejects.toMatchObject({ isUnsent: true, retryAfterMs: 1000 });
    expect(handleRequest).toHaveBeenCalledTimes(1);

    vi.advanceTimersByTime(1000);
    expect(await sendRequest()).toMatchObject({ status: 200 });
  });
});

describe('a failed request', () => {
  const requestJson = createJsonRequester({ timeoutMs: 50_000 });

  it('is unsent when the connection is refused', async () => {
    const server = await startMockServer(Router());
    await server.close();

    await expect(requestJson('Read', server.url)).rejects.toMatchObject({ isUnsent: true });
  });

  it('is not unsent when only the response is lost', async () => {
    const server = await startMockServer(
      Router().get('/', (_request, response) => response.json({})),
    );
    onTestFinished(server.close);
    server.injectFault('lost_response');

    await expect(requestJson('Read', server.url)).rejects.toMatchObject({ isUnsent: false });
  });
});
