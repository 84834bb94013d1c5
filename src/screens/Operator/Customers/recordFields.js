const buildCorrectionFields = ({ subject: correction }, { formatAud }) => ({
  reference: correction.reference,
  total: formatAud(correction.amountAud),
});

/** Each builder returns the fields of one type of record, by their key in `customer.fields`. */
const FIELD_BUILDERS = {
  trade: ({ subject: trade }, { formatAmount, formatPrice }) => ({
    reference: trade.reference,
    quantity: formatAmount(trade.baseAmount, trade.base),
    price: formatPrice(trade.price, trade.quote),
    referencePrice: formatPrice(trade.referencePrice, trade.quote),
    spread: formatAmount(trade.feeQuote, trade.quote),
    total: formatAmount(trade.quoteAmount, trade.quote),
  }),
  bank_deposit: ({ subject: deposit }, { formatDateTime }) => ({
    reference: deposit.reference,
    payerName: deposit.payerName,
    reversedAt: deposit.reversedAt && formatDateTime(deposit.reversedAt),
  }),
  correction: buildCorrectionFields,
  order: ({ event: { order } }, { formatDateTime, formatPrice }) => ({
    price: formatPrice(order.price),
    expiresAt: order.status === 'open' && formatDateTime(order.expiresAt),
    endedAt: order.status !== 'open' && formatDateTime(order.updatedAt),
  }),
  signIn: ({ event: { signIn } }) => ({
    deviceModel: signIn.deviceModel,
    ipAddress: signIn.ipAddress,
  }),
};

const buildActivityFields = ({ event: { activity } }, { formatAmount, formatAud }) => ({
  quantity: formatAmount(activity.amount, activity.currency),
  valueAud: formatAud(activity.valueAud),
});

/** Returns `[name, value]` for each field of a timeline `record` that has a value. */
export function listRecordFields(record, formatters) {
  const { event, subjectType } = record;
  const buildFields = FIELD_BUILDERS[subjectType ?? event.type] ?? buildActivityFields;
  const createdAt = formatters.formatDateTime(event[event.type].createdAt);
  return Object.entries({ createdAt, ...buildFields(record, formatters) }).filter(
    ([, value]) => value,
  );
}
