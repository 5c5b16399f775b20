export const accountEn = {
  profile: {
    guest: "Guest",
    signedIn: "Signed in",
    tools: "Your postings",
    language: "Language",
    languages: {
      system: "System",
      es: "Español",
      en: "English",
    },
    theme: "Theme",
    themes: {
      system: "System",
      light: "Light",
      dark: "Dark",
    },
    settings: "Settings",
    subscription: "Subscription",
    account: "Account",
    signOut: "Sign out",
    unsentTitle: "Some changes are not saved",
    unsent: "Changes to your favourites have not reached your account. Signing out now loses them.",
    delete: "Delete account",
    deleteTitle: "Delete your account?",
    deleteMessage:
      "This removes your account, favourites, saved searches, alerts, assistant messages and support tickets for good. It does not cancel a store subscription.",
    deleteConfirm: "Delete",
    deleteUnconfirmed:
      "With no connection, we could not confirm the deletion. If it went through, the app will say so when it reconnects. Otherwise, try again.",
    deletedTitle: "Your account is deleted",
    deleted:
      "A subscription must still be cancelled in the store. Until you cancel it there, the store keeps charging you.",
    deletedApple:
      "If your Apple account's settings still list Destinos under Sign in with Apple, you can remove it there.",
  },
  signIn: {
    title: "Sign in",
    reasons: {
      general: "Keep your favourites in your account, on every phone that you use.",
      purchase:
        "GO belongs to your account, so that its alerts can reach you. Sign in, and you will carry straight on.",
      ended: "Your session has ended. Sign in to carry on where you were.",
    },
    providers: {
      apple: "Continue with Apple",
      google: "Continue with Google",
    },
    none: "This server has no sign-in provider set up.",
    failed: "Sign-in did not work. Try again.",
  },
  support: {
    title: "Priority support",
    intro: "We answer by e-mail, at {{email}}.",
    noEmail: "Your account has no verified e-mail address. Say in the message how we can reach you.",
    subject: "Subject",
    message: "Message",
    required: "Fill this in.",
    tooLong: "Use at most {{max}} characters.",
    send: "Send",
    sent: "Your message is sent.",
    offline: "Support needs a connection. Your text stays here.",
    unconfirmed: "The connection failed before we could confirm it. Send it again: it will not arrive twice.",
    discardTitle: "Discard your message?",
    discardMessage: "It has not been sent.",
    discard: "Discard",
  },
};

export const accountEs: typeof accountEn = {
  profile: {
    guest: "Sin sesión iniciada",
    signedIn: "Sesión iniciada",
    tools: "Tus puestos",
    language: "Idioma",
    languages: {
      system: "Sistema",
      es: "Español",
      en: "English",
    },
    theme: "Tema",
    themes: {
      system: "Sistema",
      light: "Claro",
      dark: "Oscuro",
    },
    settings: "Ajustes",
    subscription: "Suscripción",
    account: "Cuenta",
    signOut: "Cerrar sesión",
    unsentTitle: "Hay cambios sin guardar",
    unsent:
      "Algunos cambios en tus favoritos no han llegado a tu cuenta. Si cierras sesión ahora se perderán.",
    delete: "Eliminar cuenta",
    deleteTitle: "¿Eliminar tu cuenta?",
    deleteMessage:
      "Se borrarán para siempre tu cuenta, tus favoritos, tus búsquedas guardadas, tus avisos, tus mensajes al asistente y tus consultas de soporte. No cancela la suscripción de la tienda.",
    deleteConfirm: "Eliminar",
    deleteUnconfirmed:
      "Sin conexión no hemos podido confirmar la eliminación. Si se ha completado, la aplicación te lo dirá al reconectar. Si no, vuelve a intentarlo.",
    deletedTitle: "Tu cuenta se ha eliminado",
    deleted:
      "Si tienes una suscripción, debes cancelarla en la tienda. Hasta que lo hagas, la tienda seguirá cobrándote.",
    deletedApple:
      "Si Destinos sigue apareciendo en «Iniciar sesión con Apple», en los ajustes de tu cuenta de Apple, puedes quitarlo allí.",
  },
  signIn: {
    title: "Iniciar sesión",
    reasons: {
      general: "Guarda tus favoritos en tu cuenta, en todos los teléfonos que uses.",
      purchase:
        "GO va ligado a tu cuenta para poder enviarte los avisos. Inicia sesión y seguirás donde estabas.",
      ended: "Tu sesión ha caducado. Inicia sesión para seguir donde estabas.",
    },
    providers: {
      apple: "Continuar con Apple",
      google: "Continuar con Google",
    },
    none: "Este servidor no tiene configurado ningún proveedor de acceso.",
    failed: "No se ha podido iniciar sesión. Vuelve a intentarlo.",
  },
  support: {
    title: "Soporte prioritario",
    intro: "Respondemos por correo, a {{email}}.",
    noEmail: "Tu cuenta no tiene un correo verificado. Indica en el mensaje cómo podemos contactarte.",
    subject: "Asunto",
    message: "Mensaje",
    required: "Rellena este campo.",
    tooLong: "Usa como máximo {{max}} caracteres.",
    send: "Enviar",
    sent: "Tu mensaje se ha enviado.",
    offline: "El soporte necesita conexión. Tu texto se conserva aquí.",
    unconfirmed: "La conexión falló antes de poder confirmarlo. Vuelve a enviarlo: no llegará dos veces.",
    discardTitle: "¿Descartar tu mensaje?",
    discardMessage: "Aún no se ha enviado.",
    discard: "Descartar",
  },
};
