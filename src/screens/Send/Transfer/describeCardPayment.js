import Big from 'big.js';
import { describeFunding } from '../../../utils/describeFunding';
import { getFirstName } from '../../../utils/names';

/** Returns `{ title, message, declineReason }` of a transfer that is `created` or `failed`. */
export function describeCardPayment(transfer, t) {
  return transfer.status === 'failed' ? describeFailure(transfer, t) : describeWait(transfer, t);
}

function describeWait({ funding, cardAud, recipient }, t) {
  // The transfer's status follows that of an ended payment within moments.
  const stage = funding ? (funding.stage ?? 'ended') : 'awaiting_payment';
  const getText = (name) =>
    t([`send.cardPayment.${stage}.${name}`, `send.cardPayment.ended.${name}`], {
      cardAud,
      name: getFirstName(recipient.name),
    });
  return { title: getText('title'), message: getText('message') };
}

function describeFailure({ funding, sendAud, cardAud }, t) {
  const { message, declineReason } =
    funding?.status === 'failed' ? describeFunding(t, funding) : {};
  const walletAud = new Big(sendAud).minus(cardAud);
  const sentences = [
    funding?.status === 'succeeded' ? t('send.cardPayment.failed.credited', funding) : message,
    walletAud.gt(0) && t('send.cardPayment.failed.released', { walletAud: walletAud.toFixed() }),
  ];
  return {
    title: t('send.cardPayment.failed.title'),
    message: sentences.filter(Boolean).join(' '),
    declineReason,
  };
}
