import { expect, it } from 'vitest';
import { findIdentity } from '../../src/modules/identity/kyc/service.js';
import { requestCaseResolution } from '../support/cases.js';
import { NAME_CHANGE } from '../support/kyc.js';
import { LISTED_NAME, listCasesOfType } from '../support/sanctions.js';
import { startTestServer } from '../support/testServer.js';

const { context, createApprovedUser, createOperator } = await startTestServer();
const operator = await createOperator();

const getDetails = async (user) => (await user.get('/me/details').expect(200)).body;

async function requestNameChange(fields) {
  const user = await createApprovedUser({ legalName: 'Amina Okello' });
  await user.post('/me/name-changes', { ...NAME_CHANGE, ...fields }).expect(201);
  const [staffCase] = await listCasesOfType(operator, user, 'name_change');
  return { user, staffCase };
}

it('keeps the current name while staff review the document', async () => {
  const { user, staffCase } = await requestNameChange();

  expect(await getDetails(user)).toMatchObject({
    identity: { legalName: 'Amina Okello' },
    nameChange: { legalName: 'Amina Mwangi', status: 'pending' },
  });
  const { body } = await operator.get(`/operator/cases/${staffCase.id}`).expect(200);
  expect(body.subject).toMatchObject({ ...NAME_CHANGE, previousName: 'Amina Okello' });
});

it('audits the view of the document once while the console polls the case', async () => {
  const { user, staffCase } = await requestNameChange();

  await operator.get(`/operator/cases/${staffCase.id}`).expect(200);
  await operator.get(`/operator/cases/${staffCase.id}`).expect(200);

  const { body } = await operator.get('/operator/audit-log').query({ customerId: user.id });
  expect(body.items).toMatchObject([{ action: 'kyc_viewed', operatorId: operator.id }]);
});

it('gives the account and its payouts the new name once approved', async () => {
  const { user, staffCase } = await requestNameChange();

  await requestCaseResolution(operator, staffCase, 'name_approved').expect(200);

  expect((await user.get('/me')).body.legalName).toBe('Amina Mwangi');
  expect((await findIdentity(context, user.id)).legalName).toBe('Amina Mwangi');
});

it('shows the reason of a rejection, and accepts a new request', async () => {
  const { user, staffCase } = await requestNameChange();

  await requestCaseResolution(operator, staffCase, 'name_rejected').expect(200);

  expect(await getDetails(user)).toMatchObject({
    identity: { legalName: 'Amina Okello' },
    nameChange: { status: 'rejected', rejectReason: 'Confirmed by phone' },
  });
  await user.post('/me/name-changes', NAME_CHANGE).expect(201);
});

it('refuses a second request during the review', async () => {
  const { user } = await requestNameChange();

  expect((await user.post('/me/name-changes', NAME_CHANGE)).body.code).toBe('name_change_pending');
});

it('screens the new name for sanctions', async () => {
  const { user } = await requestNameChange({ legalName: LISTED_NAME });

  expect(await listCasesOfType(operator, user)).toMatchObject([
    { details: { screenedName: LISTED_NAME } },
  ]);
});
