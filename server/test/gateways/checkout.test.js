import { randomUUID } from 'node:crypto';
import express from 'express';
import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFakeFundingGateway } from '../../dev/gateways/fakeFundingGateway.js';

const RETURN_URL = 'http://api.boab.test/fundings/return';

describe('fake checkout page', () => {
  let gateway;
  let client;
  let payment;
  let checkoutPath;

  beforeEach(async () => {
    gateway = createFakeFundingGateway();
    client = request(express().use(gateway.checkoutRouter));
    const funding = { fundingId: randomUUID(), amountAud: '1250.50', returnUrl: RETURN_URL };
    payment = { ...funding, ...(await gateway.create(funding)) };
    checkoutPath = new URL(payment.checkoutUrl).pathname;
  });

  it('shows the amount', async () => {
    expect((await client.get(checkoutPath)).text).toContain('Pay $1,250.50');
  });

  it('approves the payment and redirects to returnUrl', async () => {
    await client
      .post(checkoutPath)
      .expect(303)
      .expect('Location', `${RETURN_URL}?payment_id=${payment.processorRef}`);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'succeeded' });
  });

  it('declines the payment with the chosen reason', async () => {
    await client.post(checkoutPath).type('form').send({ declineCode: 'expired_card' });

    expect(await gateway.getStatus(payment)).toMatchObject({
      status: 'declined',
      failureReason: 'Card expired',
    });
  });

  it('does not pay a cancelled checkout', async () => {
    await gateway.cancel(payment);

    await client.post(checkoutPath);

    expect(await gateway.getStatus(payment)).toMatchObject({ status: 'cancelled' });
  });

  it('responds with 404 for an unknown payment', async () => {
    expect((await client.get('/dev/checkout/unknown')).status).toBe(404);
  });
});
