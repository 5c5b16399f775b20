export const planEn = {
  plan: {
    names: {
      free: "Free",
      go: "GO",
    },
    yours: "Your plan",
    statuses: {
      free: "Browse everything, save favourites and ask {{limit}} questions a day.",
      renews: "Renews on {{date}}",
      ends: "Ends on {{date}}",
      expired: "GO has expired. Your favourites are kept.",
      payment_problem: "Payment problem. Update your payment method in the store.",
    },
    periods: {
      monthly: "Monthly plan",
      yearly: "Yearly plan",
    },
    onHold: "GO, on hold",
    renewalUnconfirmed:
      "Could not confirm your renewal. If the store has renewed it, GO returns as soon as we can check. Do not buy again.",
    trial_one: "Free trial, {{count}} day left",
    trial_other: "Free trial, {{count}} days left",
    firstCharge: "First charge on {{date}}",
    get: "Get GO",
    manage: "Manage subscription",
    restore: "Restore purchases",
    transferTitle: "Move the subscription here?",
    transferMessage:
      "This subscription belongs to another Destinos account. If you move it, that account loses GO.",
    transferConfirm: "Move it",
    outcomes: {
      active: "GO is active.",
      pending: "Your purchase is pending, waiting for approval. GO starts once the store confirms it.",
      failed: "The purchase did not go through. Your plan has not changed.",
      unconfirmed:
        "We could not confirm your purchase yet. Do not buy again: we keep trying, and you can also restore it.",
      refused: "The store's receipt was not accepted. Try restoring your purchases.",
      nothingToRestore: "This store account has no active subscription.",
      unavailable: "Purchases are not available in this build.",
      restoreFailed: "Your purchases could not be restored. Check your connection and try again.",
      keptElsewhere: "The subscription stays with the other account.",
    },
  },
  paywall: {
    title: "Destinos GO",
    general: "Know more before you move",
    needs: {
      alerts: "Alerts are part of GO",
      unlimitedQuestions: "Unlimited questions are part of GO",
      holders: "Holder history is part of GO",
      city: "Cost and quality of life are part of GO",
      advancedFilters: "Advanced filters are part of GO",
      support: "Priority support is part of GO",
    },
    features: {
      browse: "Postings, gazette, jobs and calculator",
      alerts: "Alerts for favourites and saved searches",
      unlimitedQuestions: "Unlimited questions",
      holders: "Holder history",
      city: "Cost and quality of life",
      advancedFilters: "Filters by group, level and post",
      support: "Priority support",
    },
    included: "Included",
    notIncluded: "Not included",
    perDay: "{{limit}}/day",
    plans: {
      monthly: "Monthly",
      yearly: "Yearly",
    },
    prices: {
      monthly: "{{price}} a month",
      yearly: "{{price}} a year",
    },
    trial: "{{days}}-day free trial",
    trialTerms:
      "Free for {{days}} days. The first charge of {{price}} is on {{date}}. Cancel at least 24 hours before then to pay nothing.",
    renewal:
      "It renews automatically at {{price}} until you cancel in the store. The app stays free to use without GO.",
    buy: "Buy",
    restore: "Restore",
    alertsNote:
      "Alerts tell you of a call, its closing date and its result, by e-mail and on your phone. E-mail comes first.",
    boughtElsewhere: "If your account already has GO, it works here too.",
    offline: "Buying needs a connection.",
  },
};

export const planEs: typeof planEn = {
  plan: {
    names: {
      free: "Gratis",
      go: "GO",
    },
    yours: "Tu plan",
    statuses: {
      free: "Consúltalo todo, guarda favoritos y haz {{limit}} preguntas al día.",
      renews: "Se renueva el {{date}}",
      ends: "Termina el {{date}}",
      expired: "GO ha caducado. Tus favoritos se conservan.",
      payment_problem: "Problema con el pago. Actualiza tu método de pago en la tienda.",
    },
    periods: {
      monthly: "Plan mensual",
      yearly: "Plan anual",
    },
    onHold: "GO, en espera",
    renewalUnconfirmed:
      "No se ha podido confirmar tu renovación. Si la tienda la ha cobrado, GO volverá en cuanto podamos comprobarlo. No vuelvas a comprar.",
    trial_one: "Prueba gratuita, queda {{count}} día",
    trial_other: "Prueba gratuita, quedan {{count}} días",
    firstCharge: "Primer cobro el {{date}}",
    get: "Conseguir GO",
    manage: "Gestionar suscripción",
    restore: "Restaurar compras",
    transferTitle: "¿Trasladar aquí la suscripción?",
    transferMessage:
      "Esta suscripción pertenece a otra cuenta de Destinos. Si la trasladas, esa cuenta perderá GO.",
    transferConfirm: "Trasladar",
    outcomes: {
      active: "GO está activo.",
      pending: "La compra está pendiente de aprobación. GO empezará cuando la tienda la confirme.",
      failed: "La compra no se ha completado. Tu plan no ha cambiado.",
      unconfirmed:
        "Aún no hemos podido confirmar tu compra. No vuelvas a comprar: seguimos intentándolo y también puedes restaurarla.",
      refused: "No se ha aceptado el recibo de la tienda. Prueba a restaurar tus compras.",
      nothingToRestore: "Esta cuenta de la tienda no tiene ninguna suscripción activa.",
      unavailable: "Las compras no están disponibles en esta versión.",
      restoreFailed: "No se han podido restaurar tus compras. Comprueba tu conexión y vuelve a intentarlo.",
      keptElsewhere: "La suscripción sigue en la otra cuenta.",
    },
  },
  paywall: {
    title: "Destinos GO",
    general: "Decide tu destino con más datos",
    needs: {
      alerts: "Los avisos forman parte de GO",
      unlimitedQuestions: "Las preguntas ilimitadas forman parte de GO",
      holders: "El historial de titulares forma parte de GO",
      city: "El coste y la calidad de vida forman parte de GO",
      advancedFilters: "Los filtros avanzados forman parte de GO",
      support: "El soporte prioritario forma parte de GO",
    },
    features: {
      browse: "Puestos, BOE, empleo y calculadora",
      alerts: "Avisos de favoritos y búsquedas guardadas",
      unlimitedQuestions: "Preguntas ilimitadas",
      holders: "Historial de titulares",
      city: "Coste y calidad de vida",
      advancedFilters: "Filtros por grupo, nivel y puesto",
      support: "Soporte prioritario",
    },
    included: "Incluido",
    notIncluded: "No incluido",
    perDay: "{{limit}}/día",
    plans: {
      monthly: "Mensual",
      yearly: "Anual",
    },
    prices: {
      monthly: "{{price}} al mes",
      yearly: "{{price}} al año",
    },
    trial: "{{days}} días de prueba gratis",
    trialTerms:
      "Gratis durante {{days}} días. El primer cobro, de {{price}}, será el {{date}}. Cancela al menos 24 horas antes para no pagar nada.",
    renewal:
      "Se renueva automáticamente por {{price}} hasta que la canceles en la tienda. Sin GO puedes seguir usando la aplicación gratis.",
    buy: "Comprar",
    restore: "Restaurar",
    alertsNote:
      "Los avisos te informan de la convocatoria, del fin del plazo y de la resolución, por correo y en el teléfono. El correo llega antes.",
    boughtElsewhere: "Si tu cuenta ya tiene GO, también funciona aquí.",
    offline: "Para comprar necesitas conexión.",
  },
};
