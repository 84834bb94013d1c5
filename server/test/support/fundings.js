export async function createFunding(user, amountAud = '200') {
  const { body } = await user.post('/fundings', { amountAud }).expect(201);
  return body;
}

export async function getFunding(user, fundingId) {
  const { body } = await user.get(`/fundings/${fundingId}`).expect(200);
  return body;
}
