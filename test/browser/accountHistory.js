import { subHours } from 'date-fns/subHours';
import {
  ACCOUNTS,
  buyBitcoin,
  createTransfer,
  fundByCard,
  LONG_NAME,
  sendToAccount,
} from './apiSteps';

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
  await fundByCard(user, '500');
  await server.setPayoutOutcome('failed');
  await sendToAccount(user, ACCOUNTS.GH, '250');
  await runJobsAt(502);
  await server.setPayoutOutcome('paid_out');
  await sendToAccount(
    user,
    { ...ACCOUNTS.SN, name: LONG_NAME, accountNumber: '771234568' },
    '9500',
  );
  await runJobsAt(501);

  await runJobsAt(25);
  const [newestNotification] = (await user.get('/notifications')).items;
  await user.post('/notifications/read', { lastNotificationId: newestNotification.id });
  await buyBitcoin(user, '1000');

  await runJobsAt(2);
  const sender = await server.createUser({ legalName: 'Kofi Boateng', balances: { AUD: '200' } });
  await createTransfer(sender, { sendAud: '60', handle: user.handle });
  await runJobsAt(1);
  await sendToAccount(user, ACCOUNTS.KE, '100');
  await runJobsAt(0);
  await sendToAccount(user, ACCOUNTS.SN, '180');
  return user;
}
