const WRITE_OFF_MESSAGE = {
  en: { title: 'Nothing left to repay', body: "We've cancelled the amount that you owed." },
  fr: { title: 'Plus rien à régler', body: 'Nous avons annulé le montant que vous deviez.' },
};

// A push shows on the lock screen, so no message contains an amount or a name.
const MESSAGES = {
  transfer_paid_out: {
    en: { title: 'Transfer paid out', body: 'Your money has arrived.' },
    fr: { title: 'Transfert versé', body: 'Votre argent est bien arrivé.' },
  },
  transfer_refunded: {
    en: { title: 'Transfer refunded', body: 'The full amount is back in your wallet.' },
    fr: { title: 'Transfert remboursé', body: 'La totalité est revenue dans votre portefeuille.' },
  },
  transfer_failed: {
    en: { title: 'Transfer not sent', body: "Your card payment didn't go through." },
    fr: { title: 'Transfert non envoyé', body: 'Votre paiement par carte n’a pas abouti.' },
  },
  transfer_payment_late: {
    en: {
      title: 'Card payment is in your wallet',
      body: "It arrived after its transfer had ended, so that transfer wasn't sent.",
    },
    fr: {
      title: 'Paiement versé dans votre portefeuille',
      body: 'Il est arrivé trop tard : le transfert n’a pas été envoyé.',
    },
  },
  transfer_received: {
    en: { title: 'Money received', body: "It's in your wallet, ready to use." },
    fr: { title: 'Argent reçu', body: 'Il est disponible dans votre portefeuille.' },
  },
  withdrawal_paid_out: {
    en: { title: 'Withdrawal paid', body: "We've paid it to your bank account." },
    fr: { title: 'Retrait versé', body: 'Nous l’avons versé sur votre compte bancaire.' },
  },
  withdrawal_refunded: {
    en: { title: 'Withdrawal refunded', body: 'The full amount is back in your wallet.' },
    fr: { title: 'Retrait remboursé', body: 'La totalité est revenue dans votre portefeuille.' },
  },
  cash_ready: {
    en: { title: 'Cash ready to collect', body: 'Open the transfer to share its collection code.' },
    fr: {
      title: 'Espèces prêtes à retirer',
      body: 'Ouvrez le transfert pour partager son code de retrait.',
    },
  },
  funding_credited: {
    en: { title: 'Top-up credited', body: "Your card payment went through. It's in your wallet." },
    fr: { title: 'Recharge créditée', body: 'Votre paiement par carte a abouti.' },
  },
  funding_failed: {
    en: { title: "Top-up didn't go through", body: 'See what happened to your card payment.' },
    fr: { title: 'Échec de la recharge', body: 'Votre paiement par carte n’a pas abouti.' },
  },
  chargeback_opened: {
    en: {
      title: 'Card payment disputed',
      body: 'Your bank took back a top-up. See what to do next.',
    },
    fr: { title: 'Paiement contesté', body: 'Votre banque a repris une recharge. Voyez la suite.' },
  },
  chargeback_reversed: {
    en: { title: 'Dispute ended', body: 'The disputed top-up counts again.' },
    fr: { title: 'Contestation terminée', body: 'La recharge contestée est rétablie.' },
  },
  deposit_credited: {
    en: { title: 'Bank deposit received', body: "It's in your wallet, ready to use." },
    fr: { title: 'Virement reçu', body: 'Il est disponible dans votre portefeuille.' },
  },
  deposit_reversed: {
    en: {
      title: 'Bank deposit reversed',
      body: 'The bank took it back, so we took it off your account.',
    },
    fr: {
      title: 'Virement annulé',
      body: 'La banque l’a repris. Nous l’avons déduit de votre compte.',
    },
  },
  correction_debited: {
    en: { title: 'We corrected your wallet', body: 'It had received too much. See why.' },
    fr: {
      title: 'Portefeuille corrigé',
      body: 'Il avait reçu un montant en trop. Voyez pourquoi.',
    },
  },
  correction_credited: {
    en: { title: 'We corrected your wallet', body: "We've given you an amount back. See why." },
    fr: {
      title: 'Portefeuille corrigé',
      body: 'Nous vous avons rendu un montant. Voyez pourquoi.',
    },
  },
  chargeback_written_off: WRITE_OFF_MESSAGE,
  correction_written_off: WRITE_OFF_MESSAGE,
  card_refund_failed: {
    en: { title: 'Card refund declined', body: 'The money is back in your wallet.' },
    fr: { title: 'Remboursement refusé', body: 'L’argent est revenu dans votre portefeuille.' },
  },
  kyc_approved: {
    en: { title: "You're verified", body: 'You can now send, trade and earn interest.' },
    fr: {
      title: 'Identité vérifiée',
      body: 'Les transferts, les ordres et le coffre sont débloqués.',
    },
  },
  kyc_rejected: {
    en: { title: "We couldn't verify you", body: 'See what to fix, then resubmit your details.' },
    fr: {
      title: 'Vérification refusée',
      body: 'Consultez le motif, puis renvoyez vos informations.',
    },
  },
  name_change_approved: {
    en: { title: 'Name updated', body: 'Your account now has your new name.' },
    fr: { title: 'Nom mis à jour', body: 'Votre compte porte votre nouveau nom.' },
  },
  name_change_rejected: {
    en: { title: "We couldn't change your name", body: 'See why in Your details.' },
    fr: { title: 'Changement de nom refusé', body: 'Consultez le motif dans vos informations.' },
  },
  case_replied: {
    en: { title: 'Boab replied', body: 'Open your case to read our answer.' },
    fr: { title: 'Boab vous a répondu', body: 'Ouvrez votre dossier pour lire notre réponse.' },
  },
  recall_opened: {
    en: { title: "We're recalling your transfer", body: 'Follow the case for updates.' },
    fr: { title: 'Nous rappelons votre transfert', body: 'Suivez le dossier pour en savoir plus.' },
  },
  case_closed: {
    en: { title: 'Your case is closed', body: 'Open it to see our answer.' },
    fr: { title: 'Votre dossier est clos', body: 'Ouvrez-le pour revoir notre réponse.' },
  },
  otc_quoted: {
    en: { title: 'Your OTC quote is ready', body: 'Review it before it expires.' },
    fr: { title: 'Votre offre OTC est prête', body: 'Consultez-la avant son expiration.' },
  },
  otc_declined: {
    en: { title: 'OTC request declined', body: "The desk couldn't price it. Nothing was traded." },
    fr: {
      title: 'Demande OTC refusée',
      body: 'Le bureau n’a pas fait d’offre. Rien n’a été échangé.',
    },
  },
  otc_expired: {
    en: { title: 'OTC request expired', body: 'Nothing was traded. You can send a new request.' },
    fr: {
      title: 'Demande OTC expirée',
      body: 'Rien n’a été échangé. Vous pouvez refaire une demande.',
    },
  },
  order_filled: {
    en: { title: 'Your order filled', body: 'The trade has settled in your wallet.' },
    fr: { title: 'Votre ordre est exécuté', body: 'Votre portefeuille est à jour.' },
  },
  order_expired: {
    en: { title: 'Your order expired', body: 'What it held is back in your wallet.' },
    fr: { title: 'Votre ordre a expiré', body: 'Les fonds réservés sont de nouveau disponibles.' },
  },
  rate_alert_fired: {
    en: { title: 'Your rate alert was reached', body: 'Open it to see the rate and send.' },
    fr: {
      title: 'Votre alerte de taux est atteinte',
      body: 'Ouvrez-la pour voir le taux et envoyer.',
    },
  },
  price_alert_fired: {
    en: { title: 'Your price alert was reached', body: 'Open it to see the price.' },
    fr: { title: 'Votre alerte de prix est atteinte', body: 'Ouvrez-la pour voir le prix.' },
  },
  recurring_buy_completed: {
    en: { title: 'Recurring buy completed', body: "It's in your wallet." },
    fr: { title: 'Achat récurrent effectué', body: 'Votre portefeuille est à jour.' },
  },
  schedule_balance_low: {
    en: {
      title: 'Your wallet is short',
      body: 'A scheduled payment is due within a day. Add money, or it will be skipped.',
    },
    fr: {
      title: 'Votre solde est insuffisant',
      body: 'Un paiement programmé est prévu d’ici un jour. Rechargez, sinon il sera ignoré.',
    },
  },
  schedule_paused: {
    en: {
      title: 'Schedule paused',
      body: "The recipient's account changed. Check it, then resume.",
    },
    fr: {
      title: 'Programmation suspendue',
      body: 'Le compte du bénéficiaire a changé. Vérifiez-le, puis reprenez.',
    },
  },
  schedule_skipped_balance: {
    en: { title: 'Scheduled payment skipped', body: "There wasn't enough in your wallet." },
    fr: {
      title: 'Paiement programmé ignoré',
      body: 'Le solde de votre portefeuille était insuffisant.',
    },
  },
  schedule_skipped_limit: {
    en: { title: 'Scheduled payment skipped', body: 'The amount was outside your limits.' },
    fr: { title: 'Paiement programmé ignoré', body: 'Le montant était hors de vos limites.' },
  },
  schedule_skipped_account: {
    en: {
      title: 'Scheduled payment skipped',
      body: "Your account can't make payments right now. Contact support.",
    },
    fr: {
      title: 'Paiement programmé ignoré',
      body: 'Votre compte ne peut pas payer pour le moment. Contactez l’assistance.',
    },
  },
  schedule_skipped_recipient: {
    en: {
      title: 'Scheduled payment skipped',
      body: "The recipient can't receive money on Boab any more.",
    },
    fr: {
      title: 'Paiement programmé ignoré',
      body: 'Le bénéficiaire ne peut plus recevoir d’argent sur Boab.',
    },
  },
  schedule_skipped_rate: {
    en: { title: 'Scheduled payment skipped', body: "We didn't have a current exchange rate." },
    fr: { title: 'Paiement programmé ignoré', body: 'Nous n’avions pas de taux de change à jour.' },
  },
  schedule_skipped_late: {
    en: {
      title: 'Scheduled payment skipped',
      body: "We couldn't make it within 24 hours of its time.",
    },
    fr: {
      title: 'Paiement programmé ignoré',
      body: 'Nous n’avons pas pu l’effectuer dans les 24\u00A0heures.',
    },
  },
  interest_paid: {
    en: { title: 'Interest paid', body: "It's been added to your vault." },
    fr: { title: 'Intérêts versés', body: 'Ils ont été ajoutés à votre coffre.' },
  },
};

/** Returns the `{ title, body }` of a notification type. */
export function getMessage(type, language) {
  return MESSAGES[type][language];
}
