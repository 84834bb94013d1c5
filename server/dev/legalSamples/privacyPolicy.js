export const PRIVACY_POLICY = {
  en: {
    title: 'Privacy policy',
    sections: {
      'What we collect':
        "Your name, date of birth, address, identity document, email address and phone number; your recipients' details; your transactions and messages to us; and the devices that you sign in on. We never see your card number.",
      'Why we collect it':
        'To run your account, deliver your transfers, answer you, prevent fraud and meet Australian anti-money laundering and sanctions law. We do not sell it.',
      'Who receives it':
        "Our card processor, our custodian and the payout provider in your recipient's country, which gets your name, date of birth and address. We report to AUSTRAC and other authorities when the law requires it.",
      'How we protect it':
        'Passwords are hashed and document numbers are encrypted. Staff decisions about your account are recorded.',
      'How long we keep it': 'For 7 years after your account closes, as the law requires.',
      'Your choices':
        'See and correct your details in Settings, where you can also close your account. To complain, use Support in the app. You can then go to the Office of the Australian Information Commissioner.',
    },
  },
  fr: {
    title: 'Politique de confidentialité',
    sections: {
      'Ce que nous recueillons':
        'Vos nom, date de naissance, adresse, pièce d’identité, e-mail et téléphone, les coordonnées de vos bénéficiaires, vos opérations, vos messages et les appareils connectés. Nous ne voyons jamais votre numéro de carte.',
      Pourquoi:
        'Pour gérer votre compte, verser vos transferts, vous répondre, prévenir la fraude et respecter les lois australiennes sur le blanchiment et les sanctions. Nous ne vendons pas vos données.',
      'Qui les reçoit':
        'Notre prestataire de paiement, notre dépositaire et l’opérateur du pays de votre bénéficiaire, qui reçoit vos nom, date de naissance et adresse. Nous informons l’AUSTRAC et d’autres autorités lorsque la loi l’exige.',
      'Comment nous les protégeons':
        'Les mots de passe sont hachés et les numéros de pièce chiffrés. Les décisions de notre équipe sur votre compte sont consignées.',
      'Durée de conservation': 'Pendant 7 ans après la clôture du compte, comme la loi l’impose.',
      'Vos choix':
        'Consultez et corrigez vos informations dans les réglages, où vous pouvez aussi clôturer le compte. Pour une réclamation, passez par l’assistance, puis par l’Office of the Australian Information Commissioner.',
    },
  },
};
