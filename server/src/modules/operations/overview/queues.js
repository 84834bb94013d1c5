import { toSinglePage } from '../../../db/paging.js';
import { getSecondsSince } from '../../../utils/dates.js';
import { summarizeKycQueue } from '../../identity/kyc/reviewService.js';
import { summarizeTransferQueue } from '../../sending/transfers/reviewService.js';
import { summarizeOtcQueue } from '../../trading/otc/deskService.js';

export async function listQueues(context) {
  const summariesByName = {
    kyc: await summarizeKycQueue(context),
    flagged_transfers: await summarizeTransferQueue(context, 'flagged'),
    stuck_transfers: await summarizeTransferQueue(context, 'stuck'),
    otc: await summarizeOtcQueue(context),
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
