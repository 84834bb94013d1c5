import { screen } from '@testing-library/react-native';
import { buildPage } from '../../support/fixtures';
import { createSendApp } from '../../support/sendApp';
import { buildTransfer } from '../../support/sendFixtures';

it("shows a recipient's total, and a cancelled transfer as cancelled", async () => {
  const app = createSendApp();
  const transfer = buildTransfer({ status: 'failed', isCancelled: true });
  app.api.onGet(/\/total$/).reply(200, { year: 2027, transferCount: 2, sentAud: '350.00' });
  app.api.onGet('/recipients/recipient-1/transfers').reply(200, buildPage([transfer]));

  await app.open('RecipientDetail', { recipientId: 'recipient-1' });

  expect(screen.getByText('$350.00')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});
