import { toSinglePage } from '../../../db/paging.js';
import { getSecondsSince } from '../../../utils/dates.js';
import { selectKycQueueSummary } from '../../identity/kyc/repository.js';
import { selectOtcQueueSummary } from '../../trading/otc/repository.js';
import { selectQueueSummary } from '../../sending/transfers/reviewRepository.js';

export async function listQueues(context) {
  const summariesByName = {
    kyc: await selectKycQueueSummary(context),
    flagged_transfers: await selectQueueSummary(context, 'flagged'),
    stuck_transfers: await selectQueueSummary(context, 'stuck'),
    otc: await selectOtcQueueSummary(context),
  };

  const now = context.clock.now();
  return toSinglePage(
    Object.entries(summariesByName).map(([name, { count, oldestAt }]) => ({
      name,
      count,
      oldestAgeSeconds: oldestAt && getSecondsSince(oldestAt, now),
    })),
  );
}
