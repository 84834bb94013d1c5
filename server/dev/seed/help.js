import { CUSTOMERS } from './customers.js';

export const helpSteps = [{ minutesAgo: 40, run: makeComplaint }];

async function makeComplaint({ signIn }) {
  const customer = await signIn(CUSTOMERS.kofi);
  await customer.put('/me/phone', { phone: '0491 570 156' });
  await customer.post('/cases', {
    type: 'complaint',
    text: 'I was promised a call back yesterday, and no one rang. Please call me today.',
  });
}
