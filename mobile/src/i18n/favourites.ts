export const favouritesEn = {
  favourites: {
    title: "Favourites",
    add: "Add to favourites: {{name}}",
    remove: "Remove from favourites: {{name}}",
    notSaved: "Not saved",
    notSavedYet: "Not saved yet",
    removed: "Removed: {{name}}",
    undo: "Undo",
    count: "{{total}} of {{max}} saved",
    none: "No favourites yet",
    noneHint: "Tap a posting's star to keep it here.",
    fullTitle: "Your favourites are full",
    full: "You can keep {{max}}. Remove one to add another.",
    guest: "These are kept on this device until you sign in.",
    overflow_one:
      "{{count}} favourite did not fit in your account, which holds {{max}}. It stays on this device, marked in Favourites, and is added when you make room.",
    overflow_other:
      "{{count}} favourites did not fit in your account, which holds {{max}}. They stay on this device, marked in Favourites, and are added when you make room.",
    bells: {
      deviceOnly: "Only on this device, with no alerts",
      locked: "Get alerts with GO",
      on: "Alerts on",
      off: "Alerts are off in Profile",
      denied: "Enable notifications in settings",
    },
  },
};

export const favouritesEs: typeof favouritesEn = {
  favourites: {
    title: "Favoritos",
    add: "Añadir a favoritos: {{name}}",
    remove: "Quitar de favoritos: {{name}}",
    notSaved: "Sin guardar",
    notSavedYet: "Sin guardar todavía",
    removed: "Quitado: {{name}}",
    undo: "Deshacer",
    count: "{{total}} de {{max}} guardados",
    none: "Aún no tienes favoritos",
    noneHint: "Toca la estrella de un puesto para guardarlo aquí.",
    fullTitle: "Has llegado al máximo de favoritos",
    full: "Puedes guardar {{max}}. Quita uno para añadir otro.",
    guest: "Se guardan en este dispositivo hasta que inicies sesión.",
    overflow_one:
      "{{count}} favorito no cabe en tu cuenta, que admite {{max}}. Sigue en este dispositivo, marcado en Favoritos, y se añadirá cuando hagas sitio.",
    overflow_other:
      "{{count}} favoritos no caben en tu cuenta, que admite {{max}}. Siguen en este dispositivo, marcados en Favoritos, y se añadirán cuando hagas sitio.",
    bells: {
      deviceOnly: "Solo en este dispositivo, sin avisos",
      locked: "Recibe avisos con GO",
      on: "Avisos activados",
      off: "Avisos desactivados en Perfil",
      denied: "Activa las notificaciones en los ajustes",
    },
  },
};
