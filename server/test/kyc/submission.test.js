import { describe, expect, it } from 'vitest';
import { queryRow, sql } from '../../src/db/sql.js';
import { buildKycRequest, submitKyc } from '../support/kyc.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createUser } = await startTestServer();

describe('POST /kyc', () => {
  it('sets the user to pending', async () => {
    const user = await createUser();

    await submitKyc(user);

    const { body } = await user.get('/me').expect(200);
    expect(body).toMatchObject({ kycStatus: 'pending', legalName: 'Amina Okello' });
  });

  it('clears the reason when a rejected user resubmits', async () => {
    const user = await createUser({ kycStatus: 'rejected' });

    await submitKyc(user);

    const { body } = await user.get('/me').expect(200);
    expect(body).toMatchObject({ kycStatus: 'pending', kycRejectReason: null });
  });

  it.each(['pending', 'approved'])('refuses a user who is already %s', async (kycStatus) => {
    const user = await createUser({ kycStatus });

    const { body } = await user.post('/kyc', buildKycRequest()).expect(409);

    expect(body.code).toBe('kyc_already_submitted');
  });

  it('accepts one of two concurrent submissions', async () => {
    const user = await createUser();

    const responses = await Promise.all([1, 2].map(() => user.post('/kyc', buildKycRequest())));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('counts age by the date in Sydney', async () => {
    const user = await createUser();
    clock.freezeAt('2026-06-01T14:00:00Z');

    const submission = await submitKyc(user, { dob: '2008-06-02' });

    expect(submission.status).toBe('pending');
  });

  it('accepts a postcode with outer spaces', async () => {
    const address = { ...buildKycRequest().address, postcode: ' 2148 ' };

    const submission = await submitKyc(await createUser(), { address });

    expect(submission.address.postcode).toBe('2148');
  });

  it('stores the document number only in encrypted form', async () => {
    const { id } = await submitKyc(await createUser(), { docNumber: 'PA1234567' });

    const { rowText } = await queryRow(
      context,
      sql`SELECT kyc_submissions::text AS row_text FROM kyc_submissions WHERE id = ${id}`,
    );

    expect(rowText).not.toContain('PA1234567');
    expect(rowText).not.toContain(Buffer.from('PA1234567').toString('hex'));
  });
});

describe('GET /kyc', () => {
  it('has no submission for a new user', async () => {
    const user = await createUser();

    const { body } = await user.get('/kyc').expect(200);

    expect(body).toEqual({ kycStatus: 'none', kycRejectReason: null });
  });

  it('returns the submitted details, with the date of birth as a calendar date', async () => {
    const user = await createUser();
    const { docNumber, ...expectedDetails } = buildKycRequest({ dob: '1990-01-01' });
    await submitKyc(user, expectedDetails);

    const { body } = await user.get('/kyc').expect(200);

    expect(body.submission).toMatchObject(expectedDetails);
  });
});
