export const assistantEn = {
  assistant: {
    subtitle: "Answers only from the platform's data",
    left: "{{remaining}} of {{limit}} left today",
    leftOne: "{{remaining}} of {{limit}} left today",
    unlimited: "Unlimited questions",
    input: "Your question",
    send: "Send",
    thinking: "Looking it up…",
    intro: "Ask about postings, calls, pay and job offers. For example:",
    examples: {
      postings: "What posts are there in Rabat?",
      calls: "What are the latest calls?",
      pay: "Which C1 posts pay the most?",
    },
    limit: "You have used today's {{limit}} questions. You get more on {{date}} at {{time}}.",
    upgrade: "Upgrade to GO",
    unanswered: "No reply came to “{{question}}”. Trying again does not count it twice.",
    links: {
      list: "See all",
      calls: "See all calls",
      resolutions: "See all resolutions",
      calculator: "Open in the calculator",
      go: "See GO",
    },
    offline: "The assistant needs a connection.",
  },
};

export const assistantEs: typeof assistantEn = {
  assistant: {
    subtitle: "Responde solo con los datos de la plataforma",
    left: "Te quedan {{remaining}} de {{limit}} hoy",
    leftOne: "Te queda {{remaining}} de {{limit}} hoy",
    unlimited: "Preguntas ilimitadas",
    input: "Tu pregunta",
    send: "Enviar",
    thinking: "Buscando…",
    intro: "Pregunta por puestos, convocatorias, sueldos y ofertas de empleo. Por ejemplo:",
    examples: {
      postings: "¿Qué puestos hay en Rabat?",
      calls: "¿Cuáles son las últimas convocatorias?",
      pay: "¿Qué puestos C1 pagan más?",
    },
    limit: "Has usado las {{limit}} preguntas de hoy. Tendrás más el {{date}} a las {{time}}.",
    upgrade: "Pasar a GO",
    unanswered: "No llegó la respuesta a «{{question}}». Reintentar no la cuenta dos veces.",
    links: {
      list: "Ver todo",
      calls: "Ver las convocatorias",
      resolutions: "Ver las resoluciones",
      calculator: "Abrir en la calculadora",
      go: "Ver GO",
    },
    offline: "El asistente necesita conexión.",
  },
};
