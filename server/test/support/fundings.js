export async function createFunding(user, amountAud = '200') {
  const { body } = await user.post('/fundings', { amountAud }).expect(201);
  return body;
}

export async function getFunding(user, fundingId) {
  const { body } = await user.get(`/fundings/${fundingId}`).expect(200);
  return body;
}

/** Creates a customer with a pending funding of AUD 200. */
export async function startCheckout({ createUser }) {
  const user = await createUser();
  const { id, processorRef } = await createFunding(user, '200');
  return { user, id, processorRef };
}
