const VERIFICATION_STATES = {
  none: 'open',
  pending: 'waiting',
  rejected: 'failed',
  approved: 'completed',
};

function describeVerification(t, { kycStatus }) {
  const state = VERIFICATION_STATES[kycStatus];
  return {
    state,
    title: t(`home.verification.${kycStatus}.title`),
    caption: state === 'completed' ? null : t(`home.verification.${kycStatus}.message`),
    route: ['Verification'],
  };
}

function describeRecipient(t, { isVerified, recipient }) {
  const pendingState = isVerified ? 'open' : 'upcoming';
  return {
    state: recipient ? 'completed' : pendingState,
    title: t(recipient ? 'home.steps.recipient.completed' : 'home.steps.recipient.title'),
    caption: t('home.steps.recipient.message'),
    route: ['RecipientForm'],
  };
}

function describeTransfer(t, { isVerified, recipient }) {
  return {
    state: isVerified && recipient ? 'open' : 'upcoming',
    title: t('home.steps.transfer.title'),
    caption: t('home.steps.transfer.message'),
    route: ['SendQuote', { recipientId: recipient?.id }],
  };
}

/**
 * Lists the steps to a first transfer, as `{ state, title, caption, route }`. A state is `completed`,
 * `open`, `waiting`, `failed`, or `upcoming` until an earlier step is completed.
 */
export function listFirstSteps(t, { kycStatus, recipient }) {
  const progress = { kycStatus, recipient, isVerified: kycStatus === 'approved' };
  return [describeVerification, describeRecipient, describeTransfer].map((describeStep) =>
    describeStep(t, progress),
  );
}
