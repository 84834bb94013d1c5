import { formatAmount } from '../../../utils/amounts.js';

export function formatOrder(order) {
  const { id, userId, base, side, type, baseAmount, quoteAmount, status, tradeId } = order;
  return {
    id,
    userId,
    base,
    side,
    type,
    price: order.price.toFixed(),
    baseAmount: baseAmount && formatAmount(baseAmount, base),
    quoteAmount: quoteAmount && formatAmount(quoteAmount, 'AUD'),
    status,
    tradeId,
    expiresAt: order.expiresAt,
    createdAt: order.createdAt,
    updatedAt: order.updatedAt,
  };
}
