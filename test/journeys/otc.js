import { expect, test } from '../browser/fixtures';

test('a client requests a quote, an operator prices it and the client accepts', async ({
  app,
  server,
}) => {
  await server.setClock(Date.now());
  await server.runJobs();
  const client = await server.createUser({ balances: { AUD: '70000' } });

  await app.openAs(client, '/otc');
  await app.pressButton('New request');
  await app.typeText('Trade size', '60,060');
  await app.pressButton('Request a quote');
  await expect(app.getText('Our desk is pricing it')).toBeVisible();

  await app.openAs(await server.createOperator(), '/operator/otc');
  await app.getText('Buy Bitcoin').click();
  await app.typeText('Your price per BTC', '100,100');
  await app.pressButton('Review quote');
  await app.pressButton('Send quote');
  await expect(app.getText(/Quoted at \$100,100.00/)).toBeVisible();

  await app.openAs(client, '/otc');
  await app.getText('Quote ready').click();
  await app.pressButton('Accept');
  await app.authenticate();
  await expect(app.getText('You bought Bitcoin')).toBeVisible();
  await expect(app.getText('0.6 BTC')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('$9,940.00')).toBeVisible();
});
