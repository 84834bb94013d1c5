export const TERMS = {
  en: {
    title: 'Terms of use',
    sections: {
      'Who can use Boab':
        'You must be 18 or over, live in Australia and verify your identity. Keep your details correct and your password to yourself.',
      Transfers:
        "You see the fee, the rate and the amount to be received before you confirm. Check your recipient's details, because a transfer that has been paid out cannot be reversed. A transfer that fails is refunded in full.",
      'Trading and the vault':
        'Digital assets are held in custody and cannot be moved on-chain. Their prices can fall, and Boab sets the price of EPT. Vault rates can change. Nothing in the app is financial advice.',
      'Your money':
        "Boab is not a bank, and the Australian Government's deposit guarantee does not apply. If a card payment is charged back, you owe us its amount.",
      'Reviews and freezes':
        'We may review a transfer or freeze an account to prevent fraud or to meet the law, and cannot always tell you why.',
      'Complaints and closing':
        'We answer a complaint within 30 days. You can then go to the Australian Financial Complaints Authority, free of charge. You can close your account at any time in Settings.',
    },
  },
  fr: {
    title: 'Conditions d’utilisation',
    sections: {
      'Qui peut utiliser Boab':
        'Vous devez avoir 18 ans ou plus, vivre en Australie et faire vérifier votre identité. Tenez vos informations à jour et gardez votre mot de passe secret.',
      Transferts:
        'Vous voyez les frais, le taux et le montant reçu avant de confirmer. Vérifiez les coordonnées du bénéficiaire, car un transfert versé est définitif. Un transfert qui échoue est remboursé en totalité.',
      'Investissement et coffre':
        'Les actifs numériques sont conservés par un dépositaire et ne circulent pas sur la blockchain. Leur cours peut baisser, et Boab fixe celui de l’EPT. Les taux du coffre peuvent changer. L’application ne donne aucun conseil financier.',
      'Votre argent':
        'Boab n’est pas une banque, et la garantie des dépôts de l’État australien ne s’applique pas. Si un paiement par carte est contesté, vous nous en devez le montant.',
      'Contrôles et gels':
        'Nous pouvons examiner un transfert ou geler un compte pour prévenir la fraude ou respecter la loi, sans toujours pouvoir en donner la raison.',
      'Réclamations et clôture':
        'Nous répondons à une réclamation sous 30 jours. Vous pouvez ensuite saisir gratuitement l’Australian Financial Complaints Authority. Vous pouvez clôturer votre compte à tout moment dans les réglages.',
    },
  },
};
