export const ACCOUNT_TEMPLATES = {
  kyc_approved: {
    en: {
      subject: "You're verified",
      message: 'Your identity check is complete. Open Boab to send money, trade and earn interest.',
    },
    fr: {
      subject: 'Votre identité est vérifiée',
      message:
        'La vérification est terminée. Ouvrez Boab pour envoyer de l’argent, investir et percevoir des intérêts.',
    },
  },
  kyc_rejected: {
    details: ['reason'],
    en: {
      subject: "We couldn't verify you",
      message: 'Something in your details needs another look.',
      advice: 'Open Boab, correct your details and send them again.',
    },
    fr: {
      subject: 'Nous n’avons pas pu vérifier votre identité',
      message: 'Une de vos informations est à revoir.',
      advice: 'Ouvrez Boab, corrigez vos informations et renvoyez-les.',
    },
  },
};
