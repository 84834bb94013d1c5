export const LIMIT_BUY = {
  base: 'BTC',
  side: 'buy',
  type: 'limit',
  price: '95285',
  quoteAmount: '1000',
};
export const LIMIT_SALE = {
  base: 'BTC',
  side: 'sell',
  type: 'limit',
  price: '104685',
  baseAmount: '0.1',
};
export const STOP_LOSS = { ...LIMIT_SALE, type: 'stop', price: '94715' };

export async function placeOrder(user, order = LIMIT_BUY) {
  return (await user.post('/orders', order).expect(201)).body;
}

export async function getOrder(user, order) {
  return (await user.get(`/orders/${order.id}`).expect(200)).body;
}

export function requestOrderCancellation(user, order) {
  return user.post(`/orders/${order.id}/cancel`);
}
