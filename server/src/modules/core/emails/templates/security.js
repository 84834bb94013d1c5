const TAKEOVER_ADVICE = {
  en: "If this wasn't you, reset your password in the app and call Boab support straight away.",
  fr: 'Si ce n’était pas vous, réinitialisez votre mot de passe dans l’application et appelez sans attendre l’assistance Boab.',
};

export const SECURITY_TEMPLATES = {
  email_confirmation: {
    isSecurity: true,
    en: {
      subject: 'Confirm your email address',
      message: 'Enter this code in the Boab app within 24 hours.',
      advice: "If you don't use Boab, someone mistyped their address. You can ignore this email.",
    },
    fr: {
      subject: 'Confirmez votre adresse e-mail',
      message: 'Saisissez ce code dans l’application Boab dans les 24 heures.',
      advice:
        'Si vous n’utilisez pas Boab, quelqu’un s’est trompé d’adresse. Vous pouvez ignorer cet e-mail.',
    },
  },
  email_changed: {
    isSecurity: true,
    en: {
      subject: 'Your email address was changed',
      message:
        "Your Boab account now uses another email address, and we won't write to this one again.",
      advice:
        "If you have a Boab account and didn't ask for this, call Boab support straight away.",
    },
    fr: {
      subject: 'Votre adresse e-mail a changé',
      message:
        'Votre compte Boab utilise désormais une autre adresse, et nous n’écrirons plus à celle-ci.',
      advice:
        'Si vous avez un compte Boab et n’avez rien demandé, appelez sans attendre l’assistance Boab.',
    },
  },
  new_device: {
    isSecurity: true,
    details: ['deviceModel', 'time'],
    en: {
      subject: 'New sign-in to Boab',
      message: "A device that we haven't seen before just signed in to your account.",
      advice: TAKEOVER_ADVICE.en,
    },
    fr: {
      subject: 'Nouvelle connexion à Boab',
      message: 'Un appareil que nous ne connaissions pas s’est connecté à votre compte.',
      advice: TAKEOVER_ADVICE.fr,
    },
  },
  signed_out_by_staff: {
    isSecurity: true,
    details: ['time'],
    en: {
      subject: 'We signed you out on all devices',
      message: 'Boab support has signed your account out everywhere. Sign in again to continue.',
      advice: "If you didn't ask for this, call Boab support straight away.",
    },
    fr: {
      subject: 'Nous avons déconnecté tous vos appareils',
      message:
        'L’assistance Boab a déconnecté votre compte partout. Reconnectez-vous pour continuer.',
      advice: 'Si vous n’avez rien demandé, appelez sans attendre l’assistance Boab.',
    },
  },
  password_changed: {
    isSecurity: true,
    details: ['deviceModel', 'time'],
    en: {
      subject: 'Your password was changed',
      message: 'Your Boab account has a new password, and your other devices are signed out.',
      advice: TAKEOVER_ADVICE.en,
    },
    fr: {
      subject: 'Votre mot de passe a changé',
      message:
        'Votre compte Boab a un nouveau mot de passe, et vos autres appareils sont déconnectés.',
      advice: TAKEOVER_ADVICE.fr,
    },
  },
  second_factor_enabled: {
    isSecurity: true,
    details: ['time'],
    en: {
      subject: 'Two-step sign-in is set up',
      message:
        'Signing in to Boab now needs a code from the authenticator app that was just added.',
      advice: TAKEOVER_ADVICE.en,
    },
    fr: {
      subject: 'La connexion en deux étapes est configurée',
      message:
        'La connexion à Boab demande désormais un code de l’application d’authentification qui vient d’être ajoutée.',
      advice: TAKEOVER_ADVICE.fr,
    },
  },
  second_factor_disabled: {
    isSecurity: true,
    details: ['time'],
    en: {
      subject: 'Two-step sign-in is off',
      message:
        'Signing in to Boab now needs only your password. You can set it up again in Settings.',
      advice: TAKEOVER_ADVICE.en,
    },
    fr: {
      subject: 'La connexion en deux étapes est désactivée',
      message:
        'La connexion à Boab ne demande plus que votre mot de passe. Vous pouvez la réactiver dans les réglages.',
      advice: TAKEOVER_ADVICE.fr,
    },
  },
  recovery_codes_replaced: {
    isSecurity: true,
    details: ['time'],
    en: {
      subject: 'You have new recovery codes',
      message: 'Your earlier recovery codes no longer work.',
      advice: TAKEOVER_ADVICE.en,
    },
    fr: {
      subject: 'Vous avez de nouveaux codes de secours',
      message: 'Vos anciens codes de secours ne fonctionnent plus.',
      advice: TAKEOVER_ADVICE.fr,
    },
  },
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
