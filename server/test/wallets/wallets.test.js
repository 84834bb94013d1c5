import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { createUser } = await startTestServer();

describe('GET /wallets', () => {
  it('lists AUD and every asset as plain decimals', async () => {
    const user = await createUser({ balances: { AUD: '200', BTC: '0.00000009' } });

    const { body } = await user.get('/wallets').expect(200);

    expect(body.items.map(({ currency, available }) => [currency, available])).toEqual([
      ['AUD', '200.00'],
      ['BTC', '0.00000009'],
      ['ETH', '0.00000000'],
      ['XRP', '0.00000000'],
      ['BCH', '0.00000000'],
      ['USDT', '0.00000000'],
      ['EPT', '0.00000000'],
    ]);
  });
});
