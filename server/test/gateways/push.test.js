import { describe, expect, it } from 'vitest';
import { createFakePushGateway } from '../../dev/gateways/fakePushGateway.js';
import { REPLY_FAULTS } from './mocks/mockServer.js';
import { SHORT_TIMEOUT, startAdapters } from './setup.js';

const MESSAGE = {
  to: 'ExponentPushToken[first]',
  title: 'Transfer paid out',
  body: 'Your transfer has arrived.',
  data: { type: 'transfer' },
};

function setUpFake() {
  const gateway = createFakePushGateway();
  return { gateway, service: gateway };
}

async function setUpExpo(options) {
  const { gateways, mocks } = await startAdapters(options);
  return { gateway: gateways.push, service: mocks.expoPush };
}

describe.each([
  ['fake', setUpFake],
  ['Expo', setUpExpo],
])('PushGateway contract: %s', (_name, setUp) => {
  it('delivers a message unchanged', async () => {
    const { gateway, service } = await setUp();

    await gateway.send([MESSAGE]);

    expect(service.listMessages()).toEqual([MESSAGE]);
  });

  it('reports an unregistered token in its ticket', async () => {
    const { gateway, service } = await setUp();
    const removedToken = 'ExponentPushToken[removed]';
    service.unregisterToken(removedToken);

    expect(await gateway.send([{ ...MESSAGE, to: removedToken }, MESSAGE])).toEqual([
      { to: removedToken, status: 'unregistered', ticketId: null },
      { to: MESSAGE.to, status: 'ok', ticketId: expect.any(String) },
    ]);
  });

  it('reports a token that was unregistered after sending in its receipt', async () => {
    const { gateway, service } = await setUp();
    const [{ ticketId }] = await gateway.send([MESSAGE]);

    service.unregisterToken(MESSAGE.to);

    expect(await gateway.getReceipts([ticketId])).toEqual([{ ticketId, status: 'unregistered' }]);
  });

  it('omits a receipt that is not available', async () => {
    const { gateway } = await setUp();
    const [{ ticketId }] = await gateway.send([MESSAGE]);

    expect(await gateway.getReceipts([ticketId, 'unknown'])).toEqual([{ ticketId, status: 'ok' }]);
  });

  it('returns tickets in order for more messages than one request allows', async () => {
    const { gateway } = await setUp();
    const tokens = Array.from({ length: 250 }, (_, index) => `ExponentPushToken[${index}]`);

    const tickets = await gateway.send(tokens.map((to) => ({ ...MESSAGE, to })));

    expect(tickets).toMatchObject(tokens.map((to) => ({ to, status: 'ok' })));
  });
});

describe('Expo push adapter', () => {
  it('sends nothing until EXPO_PUSH_URL is set', async () => {
    const { gateway } = await setUpExpo({ environment: { EXPO_PUSH_URL: undefined } });

    expect(await gateway.send([MESSAGE])).toEqual([]);
  });

  it('reports any other delivery error as failed', async () => {
    const { gateway, service } = await setUpExpo();
    service.setTokenError(MESSAGE.to, 'MessageRateExceeded');

    expect(await gateway.send([MESSAGE])).toMatchObject([{ status: 'failed' }]);
  });

  it('delivers the rest of a batch that has a token of another project', async () => {
    const { gateway, service } = await setUpExpo();
    const foreignToken = 'ExponentPushToken[foreign]';
    service.setTokenProject(foreignToken, '@other/app');

    const tickets = await gateway.send([{ ...MESSAGE, to: foreignToken }, MESSAGE]);

    expect(service.listMessages()).toEqual([MESSAGE]);
    expect(tickets).toMatchObject([
      { to: foreignToken, status: 'failed' },
      { to: MESSAGE.to, status: 'ok' },
    ]);
  });

  it.each([...REPLY_FAULTS, 'lost_response'])('throws on %s', async (fault) => {
    const { gateway, service } = await setUpExpo();
    service.injectFault(fault);

    await expect(gateway.send([MESSAGE])).rejects.toThrow();
  });

  it('times out without a response', async () => {
    const { gateway, service } = await setUpExpo(SHORT_TIMEOUT);
    service.injectFault('no_response');

    await expect(gateway.send([MESSAGE])).rejects.toMatchObject({
      cause: { code: expect.stringContaining('TIMEOUT') },
    });
  });
});
