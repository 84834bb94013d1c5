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
  phone_changed: {
    isSecurity: true,
    en: {
      subject: 'Your phone number has changed',
      message: 'The phone number of your Boab account was updated.',
      advice: "If you didn't ask for this, freeze your account in Settings and call us.",
    },
    fr: {
      subject: 'Votre numéro de téléphone a changé',
      message: 'Le numéro de téléphone de votre compte Boab a été mis à jour.',
      advice:
        'Si vous n’êtes pas à l’origine de ce changement, gelez votre compte dans les réglages et appelez-nous.',
    },
  },
  address_changed: {
    isSecurity: true,
    en: {
      subject: 'Your home address has changed',
      message: 'The home address of your Boab account was updated.',
      advice: "If you didn't ask for this, freeze your account in Settings and call us.",
    },
    fr: {
      subject: 'Votre adresse postale a changé',
      message: 'L’adresse du domicile liée à votre compte Boab a été mise à jour.',
      advice:
        'Si vous n’êtes pas à l’origine de ce changement, gelez votre compte dans les réglages et appelez-nous.',
    },
  },
  name_change_approved: {
    isSecurity: true,
    en: {
      subject: 'Your name has changed',
      message: "We've checked your document, and your Boab account now has your new name.",
      advice: "If you didn't ask for this, freeze your account in Settings and call us.",
    },
    fr: {
      subject: 'Votre nom a changé',
      message: 'Nous avons vérifié votre pièce, et votre compte Boab porte votre nouveau nom.',
      advice:
        'Si vous n’êtes pas à l’origine de ce changement, gelez votre compte dans les réglages et appelez-nous.',
    },
  },
  name_change_rejected: {
    details: ['reason'],
    en: {
      subject: "We couldn't change your name",
      message: 'Your account keeps its current name.',
      advice: 'You can send a new request from Your details, in Settings.',
    },
    fr: {
      subject: 'Nous n’avons pas pu changer votre nom',
      message: 'Votre compte garde son nom actuel.',
      advice: 'Vous pouvez refaire une demande depuis vos informations, dans les réglages.',
    },
  },
};
