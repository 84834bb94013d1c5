import { countDaysAsBestRate } from '../../src/utils/rateTrend';
import { buildRates } from '../support/scheduleFixtures';

it.each([
  [['85', '82', '83', '84'], 3],
  [['81', '82', '83', '84'], 3],
  [['81', '84', '83', '84'], 2],
  [['84', '84', '84', '84'], 1],
])('counts the last of %j as the best rate in %i days', (rates, expectedCount) => {
  expect(countDaysAsBestRate(buildRates(rates).history)).toBe(expectedCount);
});
