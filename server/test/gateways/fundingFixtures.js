import { randomUUID } from 'node:crypto';

export const FUNDING = {
  fundingId: randomUUID(),
  amountAud: '100.10',
  returnUrl: 'http://api.boab.test/fundings/return',
};

export async function createPayment(gateway) {
  const { processorRef } = await gateway.create(FUNDING);
  return { processorRef, amountAud: FUNDING.amountAud };
}

export async function createApprovedPayment(gateway, processor) {
  const payment = await createPayment(gateway);
  processor.approvePayment(payment.processorRef);
  return payment;
}

export async function buildFullRefund(gateway, processor) {
  return { ...(await createApprovedPayment(gateway, processor)), refundId: randomUUID() };
}
