// The exports are in English, the language of the regulator and of the books.

/** By the name of the platform account. */
export const ACCOUNT_LABELS = {
  funding: 'Card processor',
  bank: 'Bank deposits',
  payout: 'Payout provider',
  receivable: 'Customer debts',
  losses: 'Losses and write-offs',
  fees: 'Fees',
  exchange: 'Trades',
  interest: 'Interest',
  forfeiture: 'Small balances given up',
};

export const DOC_TYPE_LABELS = { passport: 'Passport', licence: "Driver's licence" };

export const VERIFICATION_METHOD_LABELS = {
  electronic: 'Electronic check',
  original: 'Original document',
  certified_copy: 'Certified copy',
};

export const METHOD_LABELS = {
  mobile_money: 'Mobile money',
  bank: 'Bank account',
  cash: 'Cash pickup',
};

export const PURPOSE_LABELS = {
  family_support: 'Family support',
  education: 'Education',
  medical: 'Medical costs',
  housing: 'Rent or building',
  savings: 'Own savings',
  goods_and_services: 'Goods or services',
  gift: 'Gift or donation',
};

export const STATUS_LABELS = {
  processing: 'In progress',
  flagged: 'Under review',
  paid_out: 'Paid out',
  refunded: 'Refunded',
};
