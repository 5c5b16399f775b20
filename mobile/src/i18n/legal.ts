export const legalEn = {
  legal: {
    terms: {
      title: "Terms",
      text: "Destinos gathers public information for reference. It is not an official service, and only the official publications have legal effect.\n\nPay figures are estimates, and the data may be incomplete or out of date. Check the official text before you apply or decide.\n\nGO is a subscription billed by your app store, monthly or yearly. It renews automatically until you cancel it in the store, and lasts to the end of the period paid for. The store decides who may have a free trial, and handles refunds.\n\nHolders' names come from the state gazette. Use them only to learn about a post.",
    },
    privacy: {
      title: "Privacy",
      text: "Without an account, your favourites and calculator settings stay on this device. The server keeps a scrambled device id to count daily questions, a scrambled network address for a week, and your questions with no link to you.\n\nWith an account, it also keeps your provider's id for you, your verified e-mail address, language, favourites, alert settings, push token, questions, support messages and the state of your subscription. It never sees your payment details.\n\nThere is no advertising and no analytics. Questions are answered on the service's own servers.\n\n“Delete account”, in Profile, removes all that is kept about your account.\n\nA person named as a holder can ask the service's operator to erase their name.",
    },
  },
};

export const legalEs: typeof legalEn = {
  legal: {
    terms: {
      title: "Condiciones",
      text: "Destinos reúne información pública con fines de consulta. No es un servicio oficial y solo las publicaciones oficiales tienen validez legal.\n\nLas retribuciones son estimaciones y los datos pueden estar incompletos o desactualizados. Consulta el texto oficial antes de solicitar un puesto o decidir.\n\nGO es una suscripción mensual o anual que cobra tu tienda de aplicaciones. Se renueva automáticamente hasta que la canceles en la tienda y dura hasta el final del periodo pagado. La tienda decide quién puede disfrutar de la prueba gratuita y gestiona los reembolsos.\n\nLos nombres de los titulares proceden del BOE. Úsalos solo para informarte sobre un puesto.",
    },
    privacy: {
      title: "Privacidad",
      text: "Sin cuenta, tus favoritos y los datos de la calculadora se quedan en este dispositivo. El servidor guarda un identificador ofuscado del dispositivo para contar las preguntas diarias, una dirección de red ofuscada durante una semana y tus preguntas, sin vincularlas a ti.\n\nCon cuenta, guarda además el identificador que te asigna tu proveedor, tu correo verificado, idioma, favoritos, ajustes de avisos, token push, preguntas, mensajes de soporte y el estado de tu suscripción. Nunca ve tus datos de pago.\n\nNo hay publicidad ni analítica. Las preguntas se responden en los servidores del propio servicio.\n\n«Eliminar cuenta», en Perfil, borra todo lo que se guarda sobre tu cuenta.\n\nQuien figure como titular puede pedir al responsable del servicio que suprima su nombre.",
    },
  },
};
