export const HELP_TEMPLATES = {
  problem_report_received: {
    details: ['caseNumber', 'reference'],
    en: {
      subject: "We've received your report",
      message: 'Our team will look into it and reply in the app.',
      advice: 'To follow it or add to it, open Boab, then Support and Your cases.',
    },
    fr: {
      subject: 'Nous avons reçu votre signalement',
      message: 'Notre équipe l’examine et vous répondra dans l’application.',
      advice: 'Pour le suivre ou le compléter, ouvrez Boab, puis l’assistance et vos dossiers.',
    },
  },
  complaint_received: {
    details: ['caseNumber', 'dueAt'],
    en: {
      subject: "We've received your complaint",
      message: "We're sorry that something went wrong. We'll answer within 30 days.",
      advice:
        "If we don't, or you aren't satisfied, you can go to the Australian Financial Complaints Authority at afca.org.au, free of charge.",
    },
    fr: {
      subject: 'Nous avons reçu votre réclamation',
      message: 'Nous sommes désolés de ce désagrément. Nous vous répondrons sous 30 jours.',
      advice:
        'À défaut, ou si la réponse ne vous satisfait pas, vous pouvez saisir gratuitement l’Australian Financial Complaints Authority sur afca.org.au.',
    },
  },
  recall_opened: {
    details: ['caseNumber', 'reference'],
    en: {
      subject: "We're recalling your transfer",
      message:
        "It had already left, so we're asking for it back. That can depend on the person who received it, and we can't promise the result.",
      advice: 'To follow it or add to it, open Boab, then Support and Your cases.',
    },
    fr: {
      subject: 'Nous rappelons votre transfert',
      message:
        'Il était déjà parti, et nous en demandons le retour. Cela peut dépendre de la personne qui l’a reçu, et nous ne pouvons pas garantir le résultat.',
      advice: 'Pour le suivre ou le compléter, ouvrez Boab, puis l’assistance et vos dossiers.',
    },
  },
  case_replied: {
    details: ['caseNumber', 'reply'],
    en: {
      subject: "We've replied to your case",
      message: 'Our team has written to you.',
      advice: 'To answer, open Boab, then Support and Your cases.',
    },
    fr: {
      subject: 'Nous avons répondu à votre dossier',
      message: 'Notre équipe vous a écrit.',
      advice: 'Pour répondre, ouvrez Boab, puis l’assistance et vos dossiers.',
    },
  },
  case_closed: {
    details: ['caseNumber'],
    en: {
      subject: 'Your case is closed',
      message: 'You can still read our answer in the app.',
      advice:
        "If you aren't satisfied, you can make a complaint in Support. After a complaint, you can go to the Australian Financial Complaints Authority at afca.org.au, free of charge.",
    },
    fr: {
      subject: 'Votre dossier est clos',
      message: 'Notre réponse reste disponible dans l’application.',
      advice:
        'Si elle ne vous satisfait pas, vous pouvez déposer une réclamation depuis l’assistance, puis saisir gratuitement l’Australian Financial Complaints Authority sur afca.org.au.',
    },
  },
  account_self_frozen: {
    isSecurity: true,
    en: {
      subject: 'Your account is frozen',
      message: 'It was frozen from the Boab app, and no money can be sent, traded or withdrawn.',
      advice: 'Call us to unfreeze it. If someone else knows your password, change it now.',
    },
    fr: {
      subject: 'Votre compte est gelé',
      message:
        'Il a été gelé depuis l’application Boab. Aucun envoi, ordre ou retrait n’est possible.',
      advice:
        'Appelez-nous pour le réactiver. Si quelqu’un connaît votre mot de passe, changez-le dès maintenant.',
    },
  },
};
