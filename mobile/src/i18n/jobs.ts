export const jobsEn = {
  jobs: {
    subtitle: "Local staff at embassies and consulates",
    title: "Job offer",
    showExpired: "Show expired offers",
    count_one: "{{total}} offer",
    count_other: "{{total}} offers",
    none: "No open offers",
    noneHint: "Each mission publishes its own, and not every mission is covered here. Check its website too.",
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
    showExpired: "Mostrar ofertas vencidas",
    count_one: "{{total}} oferta",
    count_other: "{{total}} ofertas",
    none: "No hay ofertas abiertas",
    noneHint: "Cada misión publica las suyas y aquí no están todas. Consulta también su web.",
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
