import { addSeconds } from 'date-fns/addSeconds';
import { withTransaction } from '../../../db/transaction.js';
import { Big, isWithinPercent } from '../../../utils/amounts.js';
import { selectUnconfirmedPrices, upsertUnconfirmedPrice } from './guardRepository.js';
import { lockPrices } from './repository.js';
import { CONFIRMATION_RULES, EXCHANGE_ASSETS, REFRESH_INTERVAL_SECONDS } from './rules.js';
import { publishPrices } from './service.js';

export async function refreshExchangePrices(context) {
  // The time is read first, so that a slow response counts towards the age of its prices.
  const fetchedAt = context.clock.now();
  const readings = await context.gateways.rate.getAssetPrices();

  await withTransaction(context, async (transaction) => {
    const acceptedPrices = await lockPrices(transaction, EXCHANGE_ASSETS);
    const unconfirmedPrices = await selectUnconfirmedPrices(transaction);

    const newPrices = [];
    for (const asset of EXCHANGE_ASSETS) {
      const [reading, accepted, unconfirmed] = [readings, acceptedPrices, unconfirmedPrices].map(
        (prices) => prices.find((price) => price.asset === asset),
      );
      const price = reading && { asset, aud: new Big(reading.aud), fetchedAt };
      if (await confirmPrice(transaction, price, { accepted, unconfirmed })) newPrices.push(price);
    }
    await publishPrices(transaction, newPrices);
  });
}

/** Returns whether `price` can be published, and otherwise records it as unconfirmed. */
async function confirmPrice(transaction, price, { accepted, unconfirmed }) {
  if (!price) {
    if (unconfirmed) await upsertUnconfirmedPrice(transaction, { ...unconfirmed, readingCount: 0 });
    return false;
  }
  // Every worker reads the exchange, so only one reading in each refresh interval counts.
  if (unconfirmed && price.fetchedAt < unconfirmed.nextReadingAt) return false;

  const { maximumMovePct, agreementPct } = CONFIRMATION_RULES;
  if (!accepted || isWithinPercent(price.aud, accepted.aud, maximumMovePct)) return true;

  const isAgreeing = unconfirmed && isWithinPercent(price.aud, unconfirmed.aud, agreementPct);
  const readingCount = isAgreeing ? unconfirmed.readingCount + 1 : 1;
  if (readingCount >= CONFIRMATION_RULES.readingCount) return true;

  const nextReadingAt = addSeconds(price.fetchedAt, REFRESH_INTERVAL_SECONDS);
  await upsertUnconfirmedPrice(transaction, { ...price, readingCount, nextReadingAt });
  return false;
}
