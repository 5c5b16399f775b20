export const legalEn = {
  legal: {
    operator: "Who runs this service",
    noContact: "The operator has not published a contact.",
    terms: {
      title: "Terms",
      sections: {
        service: {
          title: "The information",
          text: "Destinos gathers public information for reference. It is not an official service, and only the official publications have legal effect.\n\nPay figures are estimates, closing dates are worked out from each call's text, and the data may be incomplete or out of date. Check the official text before you apply or decide.\n\nHolders' names come from the state gazette. Use them only to learn about a post.",
        },
        go: {
          title: "GO",
          text: "GO is a subscription billed by your app store, monthly or yearly. It renews automatically until you cancel it in the store, and lasts to the end of the period paid for. The store decides who may have a free trial, and handles refunds.\n\nIt belongs to one Destinos account, and works wherever you sign in. When it ends, your favourites and saved searches are kept, with no alerts.",
        },
        alerts: {
          title: "Alerts",
          text: "GO tells you of a call that covers a favourite or a saved search, reminds you before it closes, and tells you of its result. E-mail is the prompt channel: your phone collects notifications when you open the app, and otherwise when its system allows.\n\nAn alert can be late or missing, for example when a call cannot be read. It does not replace the gazette, and extends no deadline.",
        },
      },
    },
    privacy: {
      title: "Privacy",
      sections: {
        device: {
          title: "On this device",
          text: "Your situation (group, triennia, scheme and children) and the figures that you type in the calculator stay on this device. So do your favourites, until you sign in.",
        },
        everyone: {
          title: "Without an account",
          text: "The server keeps a scrambled device id to count daily questions, a scrambled network address for a week, and your questions with no link to you.\n\nThere is no advertising and no analytics. Questions are answered on the service's own servers.",
        },
        account: {
          title: "With an account",
          text: "The server also keeps your provider's id for you, your verified e-mail address, language, favourites, saved searches, alert settings, the alerts sent to you, questions, support messages and the state of your subscription. With Sign in with Apple it keeps a token, only to revoke access when you delete the account.\n\nEach of your phones collects its notifications from a mailbox on the service's own server, named by a random token, with no third party in between.\n\nThe App Store is given your account's random id with a purchase. The server never sees your payment details.",
        },
        rights: {
          title: "Deleting your data",
          text: "“Delete account”, in Profile, removes all that is kept about your account. The store's record of a subscription stays with no link to you, so that you can restore it.\n\nFor a copy or a correction of your data, write to the operator. A person named as a holder can ask them to erase their name.",
        },
      },
    },
  },
};

export const legalEs: typeof legalEn = {
  legal: {
    operator: "Responsable del servicio",
    noContact: "El responsable no ha publicado un contacto.",
    terms: {
      title: "Condiciones",
      sections: {
        service: {
          title: "La información",
          text: "Destinos reúne información pública con fines de consulta. No es un servicio oficial y solo las publicaciones oficiales tienen validez legal.\n\nLas retribuciones son estimaciones, los plazos se calculan a partir del texto de cada convocatoria y los datos pueden estar incompletos o desactualizados. Consulta el texto oficial antes de solicitar un puesto o decidir.\n\nLos nombres de los titulares proceden del BOE. Úsalos solo para informarte sobre un puesto.",
        },
        go: {
          title: "GO",
          text: "GO es una suscripción mensual o anual que cobra tu tienda de aplicaciones. Se renueva automáticamente hasta que la canceles en la tienda y dura hasta el final del periodo pagado. La tienda decide quién puede disfrutar de la prueba gratuita y gestiona los reembolsos.\n\nPertenece a una sola cuenta de Destinos y funciona allí donde inicies sesión. Cuando termina, tus favoritos y búsquedas guardadas se conservan, sin avisos.",
        },
        alerts: {
          title: "Avisos",
          text: "GO te avisa de las convocatorias que incluyen un favorito o una búsqueda guardada, te lo recuerda antes de que acabe el plazo y te comunica su resolución. El correo es la vía más rápida: el teléfono recoge las notificaciones al abrir la aplicación y, si no, cuando su sistema lo permite.\n\nUn aviso puede retrasarse o no llegar, por ejemplo si no se puede leer una convocatoria. No sustituye al BOE ni amplía ningún plazo.",
        },
      },
    },
    privacy: {
      title: "Privacidad",
      sections: {
        device: {
          title: "En este dispositivo",
          text: "Tu situación (grupo, trienios, régimen e hijos) y las cifras que escribes en la calculadora se quedan en este dispositivo. También tus favoritos, hasta que inicias sesión.",
        },
        everyone: {
          title: "Sin cuenta",
          text: "El servidor guarda un identificador ofuscado del dispositivo para contar las preguntas diarias, una dirección de red ofuscada durante una semana y tus preguntas, sin vincularlas a ti.\n\nNo hay publicidad ni analítica. Las preguntas se responden en los servidores del propio servicio.",
        },
        account: {
          title: "Con cuenta",
          text: "El servidor guarda además el identificador que te asigna tu proveedor, tu correo verificado, idioma, favoritos, búsquedas guardadas, ajustes de avisos, los avisos que te ha enviado, preguntas, mensajes de soporte y el estado de tu suscripción. Si accedes con Apple, guarda un token solo para revocar el acceso cuando elimines la cuenta.\n\nCada uno de tus teléfonos recoge sus notificaciones de un buzón en el servidor del propio servicio, identificado por un token aleatorio, sin terceros de por medio.\n\nAl comprar, el App Store recibe el identificador aleatorio de tu cuenta. El servidor nunca ve tus datos de pago.",
        },
        rights: {
          title: "Borrar tus datos",
          text: "«Eliminar cuenta», en Perfil, borra todo lo que se guarda sobre tu cuenta. El registro de una suscripción de la tienda se conserva sin vincularlo a ti, para que puedas restaurarla.\n\nPara pedir una copia o una corrección de tus datos, escribe al responsable. Quien figure como titular puede pedirle que suprima su nombre.",
        },
      },
    },
  },
};
