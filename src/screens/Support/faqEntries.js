import { convertBpsToPercent } from '../../utils/basisPoints';

const ENTRY_IDS_BY_TOPIC = {
  sending: [
    'cost',
    'speed',
    'limits',
    'countries',
    'review',
    'refund',
    'mistake',
    'mobileMoney',
    'cash',
    'quote',
  ],
  wallet: ['funding', 'fundingProblem', 'receive', 'withdrawal', 'protection'],
  assets: ['spread', 'orders', 'otc', 'custody', 'interest'],
  account: ['verification', 'scam', 'lostPhone', 'frozen', 'statement', 'complaint', 'closing'],
};

export const FAQ_TOPICS = Object.keys(ENTRY_IDS_BY_TOPIC);

/**
 * Returns each entry as `{ id, topic, question, answer, keywords }`.
 *
 * @param {import('i18next').TFunction} t
 * @param {import('../../services/configApi').Config} config Supplies every fee and limit.
 */
export function createFaqEntries(t, config) {
  const spreadsBps = Object.values(config.trades.spreadBps);
  const values = {
    ...config,
    minimumSpreadPct: convertBpsToPercent(Math.min(...spreadsBps)).toFixed(),
    maximumSpreadPct: convertBpsToPercent(Math.max(...spreadsBps)).toFixed(),
    otcQuoteMinutes: config.otc.maximumQuoteTtlSeconds / 60,
  };

  return FAQ_TOPICS.flatMap((topic) =>
    ENTRY_IDS_BY_TOPIC[topic].map((id) => ({
      id,
      topic,
      question: t(`support.faq.${id}.question`),
      answer: t(`support.faq.${id}.answer`, values),
      keywords: t(`support.faq.${id}.keywords`),
    })),
  );
}
