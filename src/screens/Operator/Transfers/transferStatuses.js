/** The StatusBadge props of each transfer status. */
export const TRANSFER_STATUS_BADGES = {
  created: { tone: 'warning' },
  flagged: { tone: 'warning', icon: 'flag' },
  processing: { tone: 'warning' },
  paid_out: { tone: 'positive' },
  failed: { tone: 'negative' },
  refunded: { tone: 'negative', icon: 'arrow-undo' },
};

export const isOpenStatus = (status) => status === 'flagged' || status === 'processing';
