import { findLatestSubmission } from '../../identity/kyc/service.js';
import { describeList, openOutdatedListCase } from '../../identity/sanctions/listService.js';
import { confirmMatch, decideMatch, findMatch } from '../../identity/sanctions/reviewService.js';

export const sanctionsCaseTypes = {
  sanctions_match: {
    queue: 'sanctions',
    loadSubject: loadMatch,
    showsIdentity: true,
    outcomes: { cleared: decideMatch, confirmed: confirmMatch },
  },
  // The next list that loads closes this case.
  sanctions_list: {
    queue: 'sanctions',
    loadSubject: describeList,
    openDueCases: openOutdatedListCase,
  },
  frozen_assets: {
    queue: 'frozen_assets',
    loadSubject: loadMatch,
    showsIdentity: true,
    outcomes: { lifted: decideMatch },
  },
};

/** Only a customer's own date of birth is known. */
async function loadMatch(context, matchId) {
  const match = await findMatch(context, matchId);
  const isCustomer = match.party === 'customer';
  const submission = isCustomer ? await findLatestSubmission(context, match.customerId) : null;
  return { ...match, dob: submission?.dob ?? null };
}
