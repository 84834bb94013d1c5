/** The colour pairs of Notice, StatusBadge and IconCircle. */
export const TONES = {
  neutral: { className: 'bg-surfaceMuted', color: 'text' },
  positive: { className: 'bg-positiveBackground', color: 'positive' },
  warning: { className: 'bg-warningBackground', color: 'warning' },
  negative: { className: 'bg-negativeBackground', color: 'negative' },
};
