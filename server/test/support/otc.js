export const OTC_ORDER = { base: 'BTC', side: 'buy', amount: '60060' };

export async function createOtcRequest(user, fields) {
  return (await user.post('/otc', { ...OTC_ORDER, ...fields }).expect(201)).body;
}

export function sendOtcQuote(operator, request, fields) {
  return operator.post(`/operator/otc/${request.id}/quote`, { quotedPrice: '100100', ...fields });
}

export async function quoteOtcRequest(operator, request, fields) {
  return (await sendOtcQuote(operator, request, fields).expect(200)).body;
}

export async function getOtcRequest(user, request) {
  return (await user.get(`/otc/${request.id}`).expect(200)).body;
}
