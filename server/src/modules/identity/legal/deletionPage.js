import escapeHtml from 'escape-html';
import { renderLanguageLink, renderSections } from '../../../utils/pages.js';

export const DELETION_PAGE_PATH = '/account-deletion';

const TEXT_BY_LANGUAGE = {
  en: {
    title: 'Delete your Boab account',
    sections: {
      'In the app':
        'Open Settings from your initials on Home, then tap Close account. Boab lists anything left to do and helps you take out the rest of your money.',
      'Without the app':
        "Email us from the address of your account and ask us to delete it. We confirm that it's you, return any balance and close the account. Never send your password.",
      'What is deleted':
        'Your sessions and the link to your phone for notifications end at once. No one can sign in to the account or pay it again.',
      'What we must keep':
        'Australian anti-money laundering law requires us to keep your identity, contact and transaction records for 7 years after the account closes.',
    },
    action: 'Request deletion by email',
  },
  fr: {
    title: 'Supprimer votre compte Boab',
    sections: {
      'Dans l’application':
        'Ouvrez les réglages depuis vos initiales sur l’accueil, puis touchez Fermer le compte. Boab indique ce qu’il reste à faire et vous aide à retirer votre argent.',
      'Sans l’application':
        'Écrivez-nous depuis l’adresse de votre compte pour en demander la suppression. Nous vérifions votre identité, restituons votre solde et clôturons le compte. N’envoyez jamais votre mot de passe.',
      'Ce qui est supprimé':
        'Vos sessions et le lien avec votre téléphone pour les notifications prennent fin aussitôt. Plus personne ne peut se connecter au compte ni le payer.',
      'Ce que nous devons conserver':
        'La loi australienne contre le blanchiment nous impose de conserver votre identité, vos coordonnées et vos opérations pendant 7 ans après la clôture.',
    },
    action: 'Demander la suppression par e-mail',
  },
};

export function buildDeletionPage(language, supportEmail) {
  const { title, sections, action } = TEXT_BY_LANGUAGE[language];
  const address = escapeHtml(supportEmail);
  const body = `${renderSections(sections)}
    <a class="button" href="mailto:${address}?subject=${encodeURIComponent(title)}">${action}</a>
    <p class="caption">${address}</p>
    ${renderLanguageLink(language)}`;
  return { language, title, body };
}
