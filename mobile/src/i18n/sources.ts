export const sourcesEn = {
  sources: {
    loadingTitle: "Data is loading",
    loading: "The server is reading the official sources. This list fills in by itself.",
    failedTitle: "A source could not be reached",
    failed: "The server could not read {{names}}. It will try again.",
    emptyTitle: "No data yet",
    empty: "The server has not loaded any from the official sources.",
    and: " and ",
    names: {
      gazette: "the state gazette (BOE)",
      staffing: "the ministries' staffing lists",
      jobs: "the missions' pages",
    },
    title: "Data sources",
    statement:
      "Postings, calls, resolutions and offers come from public official sources: the state gazette, the ministries' staffing lists and the missions' own pages. Pay comes from the finance ministry's table, or is worked out from the year before's where it is labelled provisional.",
    boeCredit: "Basado en datos de la Agencia Estatal Boletín Oficial del Estado",
    updated: "Gazette last read on {{date}}.",
    cities:
      "City figures: {{names}}. Destinos has rebased the price indices, and their publishers are not responsible for that.",
    cityLicences:
      "Eurostat's figures are reused under its copyright notice, which allows commercial use only of those on the EU, EFTA and the EU's candidates. The World Bank's are under CC BY 4.0, and the UNDP's under CC BY 3.0 IGO.",
    notAffiliated:
      "Destinos is not affiliated with the state gazette or any ministry. Only their own publications are official.",
  },
};

export const sourcesEs: typeof sourcesEn = {
  sources: {
    loadingTitle: "Se están cargando los datos",
    loading: "El servidor está leyendo las fuentes oficiales. La lista se completará sola.",
    failedTitle: "No se ha podido consultar una fuente",
    failed: "El servidor no ha podido leer {{names}}. Volverá a intentarlo.",
    emptyTitle: "Aún no hay datos",
    empty: "El servidor todavía no ha cargado ninguno de las fuentes oficiales.",
    and: " ni ",
    names: {
      gazette: "el Boletín Oficial del Estado",
      staffing: "las relaciones de puestos de trabajo de los ministerios",
      jobs: "las páginas de las misiones",
    },
    title: "Fuentes de los datos",
    statement:
      "Los puestos, convocatorias, resoluciones y ofertas proceden de fuentes oficiales públicas: el BOE, las relaciones de puestos de trabajo de los ministerios y las páginas de las misiones. Las retribuciones proceden de la tabla del Ministerio de Hacienda, o se calculan con la del año anterior cuando se indica que son provisionales.",
    boeCredit: "Basado en datos de la Agencia Estatal Boletín Oficial del Estado",
    updated: "Última lectura del BOE: {{date}}.",
    cities:
      "Datos de ciudades: {{names}}. Destinos ha cambiado la base de los índices de precios, y quienes los publican no responden de ello.",
    cityLicences:
      "Los datos de Eurostat se reutilizan conforme a su aviso legal, que solo permite el uso comercial de los de la UE, la AELC y los países candidatos. Los del Banco Mundial tienen licencia CC BY 4.0, y los del PNUD, CC BY 3.0 IGO.",
    notAffiliated:
      "Destinos no tiene relación con el BOE ni con ningún ministerio. Solo son oficiales sus propias publicaciones.",
  },
};
