export const jobsEn = {
  jobs: {
    subtitle: "Local staff at embassies and consulates",
    title: "Job offer",
    searchHint: "Role, city or country",
    showExpired: "Show expired offers",
    count_one: "{{total}} offer",
    count_other: "{{total}} offers",
    none: "No offers match",
    noneHint: "Try other words, or show the expired offers.",
    noneOpen: "No open offers",
    noneOpenHint:
      "Each mission publishes its own, and not every mission is covered here. Check its website too.",
    statuses: {
      open: "Open",
      closed: "Closed",
    },
    deadline: "Deadline",
    noDeadline: "See the source",
    text: "Full text",
    open: "Open source",
  },
};

export const jobsEs: typeof jobsEn = {
  jobs: {
    subtitle: "Personal local en embajadas y consulados",
    title: "Oferta de empleo",
    searchHint: "Puesto, ciudad o país",
    showExpired: "Mostrar ofertas vencidas",
    count_one: "{{total}} oferta",
    count_other: "{{total}} ofertas",
    none: "Ninguna oferta coincide",
    noneHint: "Prueba con otras palabras, o muestra las ofertas vencidas.",
    noneOpen: "No hay ofertas abiertas",
    noneOpenHint: "Cada misión publica las suyas y aquí no están todas. Consulta también su web.",
    statuses: {
      open: "Abierta",
      closed: "Cerrada",
    },
    deadline: "Fecha límite",
    noDeadline: "Consulta la fuente",
    text: "Texto completo",
    open: "Abrir la fuente",
  },
};
