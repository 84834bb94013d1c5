import { convertBpsToPercent } from '../../utils/basisPoints';

const ENTRY_IDS_BY_TOPIC = {
  sending: [
    'cost',
    'speed',
    'limits',
    'countries',
    'payWith',
    'mobileMoney',
    'cash',
    'schedules',
    'rates',
    'tracking',
    'quote',
  ],
  wallet: ['funding', 'bankDeposit', 'withdrawal', 'receive', 'history', 'protection'],
  assets: [
    'spread',
    'orders',
    'recurringBuys',
    'otc',
    'portfolio',
    'ept',
    'custody',
    'interest',
    'vaultRisk',
  ],
  account: ['verification', 'details', 'twoStep', 'scam', 'emails', 'statement', 'closing'],
  help: [
    'mistake',
    'review',
    'refund',
    'fundingProblem',
    'chargeback',
    'lostPhone',
    'frozen',
    'report',
    'complaint',
  ],
};

const IDS_WITH_FIGURES = ['cost', 'limits', 'quote', 'funding', 'spread', 'orders', 'otc'];

export const FAQ_TOPICS = Object.keys(ENTRY_IDS_BY_TOPIC);

/**
 * Returns each entry as `{ id, topic, question, answer, keywords }`. Every fee and limit is in an
 * entry's optional `figures` text, so the rest of the answer needs no server.
 *
 * @param {import('i18next').TFunction} t
 * @param {import('../../services/configApi').Config | null} config Null if it has never loaded.
 */
export function createFaqEntries(t, config) {
  const values = config && getFigures(config);

  function getAnswer(id) {
    const answer = t(`support.faq.${id}.answer`);
    if (!IDS_WITH_FIGURES.includes(id)) return answer;
    return values
      ? `${t(`support.faq.${id}.figures`, values)}\n\n${answer}`
      : `${answer}\n\n${t('support.figuresUnavailable')}`;
  }

  return FAQ_TOPICS.flatMap((topic) =>
    ENTRY_IDS_BY_TOPIC[topic].map((id) => ({
      id,
      topic,
      question: t(`support.faq.${id}.question`),
      answer: getAnswer(id),
      keywords: t(`support.faq.${id}.keywords`),
    })),
  );
}

function getFigures(config) {
  const spreadsBps = Object.values(config.trades.spreadBps);
  return {
    ...config,
    minimumSpreadPct: convertBpsToPercent(Math.min(...spreadsBps)).toFixed(),
    maximumSpreadPct: convertBpsToPercent(Math.max(...spreadsBps)).toFixed(),
    otcQuoteMinutes: config.otc.maximumQuoteTtlSeconds / 60,
  };
}
