export const CASE_ICONS = {
  problem_report: 'chatbubble-ellipses-outline',
  recall: 'arrow-undo-outline',
  complaint: 'megaphone-outline',
};

export const STATUS_TONES = { open: 'warning', answered: 'positive', closed: 'neutral' };
