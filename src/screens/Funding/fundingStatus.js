export const STATUS_TONES = { pending: 'warning', succeeded: 'positive', failed: 'negative' };
