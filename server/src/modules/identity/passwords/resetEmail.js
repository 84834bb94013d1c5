const TEMPLATES = {
  en: ({ code, ttlMinutes }) => ({
    subject: 'Your Boab password reset code',
    paragraphs: [
      `Your Boab code is ${code}.`,
      `Enter it in the app within ${ttlMinutes} minutes to choose a new password. It works once.`,
      'Never share this code. Boab staff will never ask for it.',
      "If you didn't ask to reset your password, ignore this email. Your password hasn't changed.",
    ],
  }),
  fr: ({ code, ttlMinutes }) => ({
    subject: 'Votre code de réinitialisation Boab',
    paragraphs: [
      `Votre code Boab est ${code}.`,
      `Saisissez-le dans l’application dans les ${ttlMinutes} minutes pour choisir un nouveau mot de passe. Il ne sert qu’une fois.`,
      'Ne communiquez ce code à personne. L’équipe Boab ne vous le demandera jamais.',
      'Si vous n’êtes pas à l’origine de cette demande, ignorez cet e-mail. Votre mot de passe n’a pas changé.',
    ],
  }),
};

/** Returns the message for `MailGateway.send`, in the language of `user`. */
export function renderResetEmail(user, { code, ttlMinutes }) {
  const { subject, paragraphs } = TEMPLATES[user.language]({ code, ttlMinutes });
  return { to: user.email, subject, text: paragraphs.join('\n\n') };
}
