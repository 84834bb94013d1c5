export const SECURITY_TEMPLATES = {
  password_reset: {
    isSecurity: true,
    en: {
      subject: 'Your Boab password reset code',
      message:
        'Enter this code in the app within 15 minutes to choose a new password. It works once.',
      advice:
        "If you didn't ask to reset your password, ignore this email. Your password hasn't changed.",
      backupCodeLabel: 'If the code is refused, this backup code works for an hour',
    },
    fr: {
      subject: 'Votre code de réinitialisation Boab',
      message:
        'Saisissez ce code dans l’application dans les 15 minutes pour choisir un nouveau mot de passe. Il ne sert qu’une fois.',
      advice:
        'Si vous n’êtes pas à l’origine de cette demande, ignorez cet e-mail. Votre mot de passe n’a pas changé.',
      backupCodeLabel: 'Si le code est refusé, ce code long reste valable une heure',
    },
  },
};
