import { getSmallerAmount, roundHalfUp, ZERO } from '../../../utils/amounts.js';
import { ASSETS } from '../../../utils/currencies.js';
import { selectAcquisitions } from './eventRepository.js';

// A parcel is the part of a disposal that came from one acquisition. Number an asset's units in the
// order of acquisition: an acquisition ends at its `acquiredAmount`, and a disposal runs from its
// `previousMatchedAmount` to its `matchedAmount`. Their overlaps are the parcels.

/**
 * Returns `{ disposal, acquisition, amount, costAud, proceedsAud }` for each parcel of the disposals
 * among `events`. Units beyond the recorded acquisitions have no `acquisition` and no cost.
 */
export async function listParcels(context, { userId, events }) {
  const parcelsByAsset = [];
  for (const asset of ASSETS) {
    const disposals = events.filter((event) => event.asset === asset && event.amount.lt(ZERO));
    if (disposals.length === 0) continue;

    const acquisitions = await selectAcquisitions(context, {
      userId,
      asset,
      startAmount: disposals[0].previousMatchedAmount,
      endAmount: disposals.at(-1).matchedAmount,
    });
    parcelsByAsset.push([...matchDisposals(disposals, acquisitions)]);
  }
  return parcelsByAsset
    .flat()
    .sort((first, second) => first.disposal.sequence - second.disposal.sequence);
}

function* matchDisposals(disposals, acquisitions) {
  let acquisitionIndex = 0;
  for (const disposal of disposals) {
    let offset = disposal.previousMatchedAmount;
    while (offset.lt(disposal.matchedAmount)) {
      while (acquisitions[acquisitionIndex].acquiredAmount.lte(offset)) acquisitionIndex += 1;

      const parcel = createParcel(disposal, acquisitions[acquisitionIndex], offset);
      offset = offset.plus(parcel.amount);
      yield parcel;
    }

    const soldAmount = offset.minus(disposal.previousMatchedAmount);
    const amount = disposal.amount.abs().minus(soldAmount);
    if (amount.gt(ZERO)) {
      const proceedsAud = apportionValue(disposal, soldAmount, amount);
      yield { disposal, amount, costAud: ZERO, proceedsAud };
    }
  }
}

/** Returns the overlap of `disposal` and `acquisition` that starts at the unit `offset`. */
function createParcel(disposal, acquisition, offset) {
  const { acquiredAmount } = acquisition;
  const end = getSmallerAmount(acquiredAmount, disposal.matchedAmount);
  const amount = end.minus(offset);
  return {
    disposal,
    acquisition,
    amount,
    costAud: apportionValue(
      acquisition,
      offset.minus(acquiredAmount).plus(acquisition.amount),
      amount,
    ),
    proceedsAud: apportionValue(disposal, offset.minus(disposal.previousMatchedAmount), amount),
  };
}

/** Returns the value of the `amount` units of `event` after its first `offset`. No cent is lost. */
function apportionValue(event, offset, amount) {
  const getValueUpTo = (units) =>
    roundHalfUp(event.valueAud.times(units).div(event.amount.abs()), 'AUD');
  return getValueUpTo(offset.plus(amount)).minus(getValueUpTo(offset));
}
