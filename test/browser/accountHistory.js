import { subHours } from 'date-fns/subHours';

const LONG_NAME = 'Marie-Christelle Adjoua N’Guessan Kouamé-Traoré Ouattara Bah';
const ACCOUNTS = {
  kenya: { countryCode: 'KE', providerCode: 'safaricom', accountNumber: '0712345678' },
  senegal: { countryCode: 'SN', providerCode: 'wave', accountNumber: '771234567' },
  ghana: { countryCode: 'GH', providerCode: 'mtn', accountNumber: '0241234567' },
};

async function sendMoney(user, { sendAud, handle, account }) {
  const recipient =
    account && (await user.post('/recipients', { ...account, method: 'mobile_money' }));
  const quote = await user.post('/quotes', { sendAud, handle, recipientId: recipient?.id });
  await user.post('/transfers', { quoteId: quote.id });
}

/** Creates a customer with six weeks of events of every type. */
export async function createUserWithHistory(server) {
  async function runJobsAt(hoursAgo) {
    await server.setClock(subHours(Date.now(), hoursAgo));
    await server.runJobs();
  }

  await runJobsAt(1000);
  const user = await server.createUser({ balances: { AUD: '12000', ETH: '1.2', XRP: '0.001' } });
  await user.post('/me/forfeitures');
  await user.post('/vault/deposits', { asset: 'ETH', amount: '0.88' });

  await runJobsAt(503);
  const { checkoutUrl } = await user.post('/fundings', { amountAud: '500' });
  await fetch(checkoutUrl, { method: 'POST', redirect: 'manual' });
  await server.setPayoutOutcome('failed');
  await sendMoney(user, { sendAud: '250', account: { ...ACCOUNTS.ghana, name: 'Kwame Mensah' } });
  await runJobsAt(502);
  await server.setPayoutOutcome('paid_out');
  await sendMoney(user, { sendAud: '9500', account: { ...ACCOUNTS.senegal, name: LONG_NAME } });
  await runJobsAt(501);

  await runJobsAt(25);
  const [newestNotification] = (await user.get('/notifications')).items;
  await user.post('/notifications/read', { lastNotificationId: newestNotification.id });
  const order = { base: 'BTC', quote: 'AUD', side: 'buy', quoteAmount: '1000' };
  await user.post('/trades', { quoteId: (await user.post('/trades/quotes', order)).id });

  await runJobsAt(2);
  const friend = await server.createUser({ legalName: 'Kofi Boateng', balances: { AUD: '200' } });
  await sendMoney(friend, { sendAud: '60', handle: user.handle });
  await runJobsAt(1);
  await sendMoney(user, { sendAud: '100', account: { ...ACCOUNTS.kenya, name: 'Grace Wanjiru' } });
  await runJobsAt(0);
  await sendMoney(user, {
    sendAud: '180',
    account: { ...ACCOUNTS.senegal, accountNumber: '771234568', name: 'Moussa Diop' },
  });
  return user;
}
