/** The tracking page's text, by language. `{sender}` and `{recipient}` stand for first names. */
export const TEXT_BY_LANGUAGE = {
  en: {
    parties: 'From {sender} to {recipient}',
    steps: ['Transfer created', 'On its way', 'Arrived'],
    refresh: 'Check again',
    warning: 'Boab never asks you for a fee, a PIN or a code to release money.',
    unknown: {
      heading: "We can't find this transfer",
      message: 'Check that you have the whole link, or ask the sender to share it again.',
    },
    preparing: {
      heading: 'Being prepared',
      message: "It hasn't been sent yet. There's nothing you need to do.",
    },
    sending: { heading: 'On its way', message: "There's nothing you need to do." },
    collectable: {
      heading: 'Ready to collect',
      message: 'Ask {sender} for the collection code and where to go, and bring photo ID.',
    },
    arrived: { heading: 'It has arrived', message: 'The money was paid to {recipient}.' },
    stopped: {
      heading: "This transfer didn't go through",
      message: 'No money is on its way. Ask {sender} for details.',
    },
  },
  fr: {
    parties: '{sender} envoie à {recipient}',
    steps: ['Transfert créé', 'En route', 'Arrivé'],
    refresh: 'Actualiser',
    warning: 'Boab ne vous demande jamais de frais ni de code pour débloquer de l’argent.',
    unknown: {
      heading: 'Transfert introuvable',
      message: 'Vérifiez que le lien est complet, ou demandez à l’expéditeur de le renvoyer.',
    },
    preparing: {
      heading: 'En préparation',
      message: 'Il n’est pas encore parti. Vous n’avez rien à faire.',
    },
    sending: { heading: 'En route', message: 'Vous n’avez rien à faire.' },
    collectable: {
      heading: 'Prêt à retirer',
      message: 'Demandez à {sender} le code et le lieu de retrait, et prenez une pièce d’identité.',
    },
    arrived: { heading: 'C’est arrivé', message: 'L’argent a été versé à {recipient}.' },
    stopped: {
      heading: 'Ce transfert n’a pas abouti',
      message: 'Aucun argent n’est en route. Renseignez-vous auprès de {sender}.',
    },
  },
};
