export const MONEY_TEMPLATES = {
  transfer_paid_out: {
    details: [
      'payout',
      'recipientName',
      'providerName',
      'sendAud',
      'feeAud',
      'rate',
      'reference',
      'time',
    ],
    en: {
      subject: 'Your transfer receipt',
      message: 'Your money has arrived.',
      advice: 'Something not right? Contact support from the app.',
    },
    fr: {
      subject: 'Votre reçu de transfert',
      message: 'Votre argent est bien arrivé.',
      advice: 'Un problème\u00A0? Contactez l’assistance depuis l’application.',
    },
  },
  transfer_refunded: {
    details: ['refundAud', 'recipientName', 'reference', 'time'],
    en: {
      subject: 'Your transfer was refunded',
      message:
        "The transfer wasn't paid out. The full amount, fee included, is back in your wallet.",
      advice: 'Open the transfer in the app to see what to do next.',
    },
    fr: {
      subject: 'Votre transfert est remboursé',
      message:
        'Le transfert n’a pas été versé. La totalité, frais compris, est revenue dans votre portefeuille.',
      advice: 'Ouvrez le transfert dans l’application pour connaître la suite.',
    },
  },
  chargeback_opened: {
    details: [],
    en: {
      subject: 'A card payment was disputed',
      message:
        'Your bank took back a top-up, so we have taken it off your account and frozen the account.',
      advice: 'Open Activity in the app to see the amount and what to do next.',
    },
    fr: {
      subject: 'Un paiement par carte est contesté',
      message:
        'Votre banque a repris une recharge. Nous l’avons déduite de votre compte, qui est gelé.',
      advice: 'Ouvrez Activité dans l’application pour voir le montant et la suite.',
    },
  },
  deposit_credited: {
    details: ['creditAud', 'payerName', 'reference', 'time'],
    en: { subject: 'Your bank deposit has arrived', message: "It's in your wallet, ready to use." },
    fr: {
      subject: 'Votre virement est arrivé',
      message: 'Il est disponible dans votre portefeuille.',
    },
  },
  deposit_reversed: {
    details: ['debitAud', 'owedAud', 'payerName', 'reference', 'time'],
    en: {
      subject: 'Your bank deposit was reversed',
      message: 'The bank took this deposit back, so we took it off your account.',
      advice: "Didn't expect this? Ask your bank why, or contact support from the app.",
    },
    fr: {
      subject: 'Votre virement a été annulé',
      message: 'La banque a repris ce virement. Nous l’avons donc déduit de votre compte.',
      advice: 'Pour en connaître la raison, contactez votre banque ou notre assistance.',
    },
  },
  correction_debited: {
    details: ['correctionAud', 'reference', 'time'],
    en: {
      subject: 'We corrected your wallet',
      message:
        "Your wallet had received too much, so we took it off your account. We're sorry for the mistake.",
      advice: 'Open Activity in the app to see why, and whether anything is left to repay.',
    },
    fr: {
      subject: 'Nous avons corrigé votre portefeuille',
      message:
        'Votre portefeuille avait reçu un montant en trop, que nous avons déduit de votre compte. Veuillez nous en excuser.',
      advice: 'Ouvrez Activité dans l’application pour en voir la raison et ce qui reste à régler.',
    },
  },
  correction_credited: {
    details: ['correctionAud', 'reference', 'time'],
    en: {
      subject: 'We corrected your wallet',
      message:
        "We owed you this amount, and have put it back on your account. We're sorry for the mistake.",
      advice: 'Open Activity in the app to see why.',
    },
    fr: {
      subject: 'Nous avons corrigé votre portefeuille',
      message:
        'Nous vous devions ce montant, et l’avons remis sur votre compte. Veuillez nous en excuser.',
      advice: 'Ouvrez Activité dans l’application pour en voir la raison.',
    },
  },
  withdrawal_paid_out: {
    details: ['payout', 'bankAccount', 'reference', 'time'],
    en: {
      subject: 'Your withdrawal receipt',
      message: "We've paid your withdrawal to your bank account.",
      advice: 'Something not right? Contact support from the app.',
    },
    fr: {
      subject: 'Votre reçu de retrait',
      message: 'Nous avons versé votre retrait sur votre compte bancaire.',
      advice: 'Un problème\u00A0? Contactez l’assistance depuis l’application.',
    },
  },
  withdrawal_refunded: {
    details: ['refundAud', 'bankAccount', 'reference', 'time'],
    en: {
      subject: 'Your withdrawal is back in your wallet',
      message: "The withdrawal didn't reach your bank account, so we've returned the full amount.",
      advice: 'Open the withdrawal in the app to see what to do next.',
    },
    fr: {
      subject: 'Votre retrait est revenu dans votre portefeuille',
      message:
        'Le retrait n’est pas arrivé sur votre compte bancaire. La totalité vous est rendue.',
      advice: 'Ouvrez le retrait dans l’application pour connaître la suite.',
    },
  },
  withdrawal_to_new_account: {
    isSecurity: true,
    details: ['debitAud', 'bankAccount', 'reference', 'time'],
    en: {
      subject: 'A withdrawal to a new bank account',
      message: "You asked to withdraw to a new account. We check that it's yours before we pay it.",
      advice: "Wasn't you? Change your password and contact support from the app now.",
    },
    fr: {
      subject: 'Un retrait vers un nouveau compte bancaire',
      message:
        'Vous avez demandé un retrait vers un nouveau compte. Nous vérifions qu’il est à votre nom avant de le verser.',
      advice:
        'Ce n’était pas vous\u00A0? Changez votre mot de passe et contactez l’assistance sans attendre.',
    },
  },
  funding_credited: {
    details: ['creditAud', 'reference', 'time'],
    en: {
      subject: 'Your top-up receipt',
      message: 'Your card payment went through.',
      advice: "Didn't make this payment? Contact support from the app.",
    },
    fr: {
      subject: 'Votre reçu de recharge',
      message: 'Votre paiement par carte a abouti.',
      advice:
        'Ce paiement ne vient pas de vous\u00A0? Contactez l’assistance depuis l’application.',
    },
  },
};
