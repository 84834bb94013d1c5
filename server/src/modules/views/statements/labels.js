/** The statement's columns, in order. */
export const COLUMN_LABELS = {
  date: { en: 'Date', fr: 'Date' },
  time: { en: 'Time (Sydney)', fr: 'Heure (Sydney)' },
  type: { en: 'Type', fr: 'Type' },
  status: { en: 'Status', fr: 'Statut' },
  amountIn: { en: 'Amount in', fr: 'Montant crédité' },
  currencyIn: { en: 'Currency in', fr: 'Devise créditée' },
  amountOut: { en: 'Amount out', fr: 'Montant débité' },
  currencyOut: { en: 'Currency out', fr: 'Devise débitée' },
  valueAud: { en: 'Value (AUD)', fr: 'Valeur (AUD)' },
  feeAud: { en: 'Transfer fee included (AUD)', fr: 'Frais de transfert inclus (AUD)' },
  reference: { en: 'Reference', fr: 'Référence' },
  counterpartyName: { en: 'To or from', fr: 'Bénéficiaire ou expéditeur' },
  paidOutAmount: { en: 'Amount paid out', fr: 'Montant versé' },
  paidOutCurrency: { en: 'Currency paid out', fr: 'Devise versée' },
};

/** By event subtype, or else type, and direction. */
export const TYPE_LABELS = {
  transfer: {
    in: { en: 'Transfer received', fr: 'Transfert reçu' },
    out: { en: 'Transfer sent', fr: 'Transfert envoyé' },
  },
  refund: { in: { en: 'Transfer refund', fr: 'Remboursement de transfert' } },
  funding: {
    in: { en: 'Card top-up', fr: 'Recharge par carte' },
    out: { en: 'Card refund', fr: 'Remboursement sur carte' },
  },
  transfer_payment: {
    in: { en: 'Card payment for a transfer', fr: 'Paiement d’un transfert par carte' },
  },
  bank_deposit: {
    in: { en: 'Bank deposit', fr: 'Dépôt par virement' },
    out: { en: 'Bank deposit reversed', fr: 'Dépôt par virement annulé' },
  },
  withdrawal: { out: { en: 'Withdrawal', fr: 'Retrait' } },
  chargeback: {
    in: { en: 'Chargeback cancelled', fr: 'Contestation annulée' },
    out: { en: 'Card chargeback', fr: 'Paiement contesté' },
  },
  repayment: { out: { en: 'Chargeback repayment', fr: 'Règlement du montant dû' } },
  correction: {
    in: { en: 'Correction', fr: 'Correction' },
    out: { en: 'Correction', fr: 'Correction' },
  },
  correction_repayment: { out: { en: 'Repayment', fr: 'Règlement du montant dû' } },
  trade: { in: { en: 'Buy', fr: 'Achat' }, out: { en: 'Sell', fr: 'Vente' } },
  vault: {
    in: { en: 'Vault deposit', fr: 'Dépôt au coffre' },
    out: { en: 'Vault withdrawal', fr: 'Retrait du coffre' },
  },
  interest: { in: { en: 'Interest', fr: 'Intérêts' } },
  forfeiture: { out: { en: 'Small balance given up', fr: 'Reliquat abandonné' } },
};

export const STATUS_LABELS = {
  created: { en: 'Awaiting payment', fr: 'Paiement attendu' },
  cancelled: { en: 'Cancelled', fr: 'Annulé' },
  processing: { en: 'On its way', fr: 'En route' },
  flagged: { en: 'Under review', fr: 'En vérification' },
  paid_out: { en: 'Paid out', fr: 'Versé' },
  refunded: { en: 'Refunded', fr: 'Remboursé' },
  pending: { en: 'Pending', fr: 'En attente' },
  failed: { en: 'Failed', fr: 'Échec' },
  succeeded: { en: 'Completed', fr: 'Effectué' },
  completed: { en: 'Completed', fr: 'Effectué' },
};
