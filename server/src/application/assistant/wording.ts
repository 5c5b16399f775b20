import {
  formatDay,
  formatEuros,
  formatNumber,
  type City,
  type GazetteItem,
  type Holder,
  type Language,
  type Posting,
} from "@destinos/core";

const WORDS = {
  es: {
    noData: "No hay datos sobre eso en la plataforma",
    found: { postings: ["puesto", "puestos"], gazette: ["publicación del BOE", "publicaciones del BOE"] },
    lead: (count: number, noun: string, shown: number) =>
      `He encontrado ${count} ${noun}${shown < count ? ` (muestro ${shown})` : ""}:`,
    gated: "Los titulares y los datos de cada ciudad forman parte de GO.",
    group: "grupo",
    level: "nivel",
    allowance: "complemento específico",
    month: "al mes",
    unknown: "no publicado",
    asOf: "datos del",
    holder: "Titular",
    since: "publicado el",
    former: "Antes",
    until: "hasta el",
    noHolder: "No consta titular, lo que no significa que esté vacante.",
    noCity: "no hay datos de coste de vida",
    withoutHousing: "sin vivienda",
    metrics: {
      colIndex: "coste de vida (Madrid = 100)",
      housingIndex: "vivienda",
      groceriesIndex: "alimentación",
      qualityOfLife: "calidad de vida (0 a 100)",
    },
    kinds: { call: "Convocatoria", resolution: "Resolución" },
    unread: "Su texto aún no se ha leído.",
  },
  en: {
    noData: "No data on that in the platform",
    found: { postings: ["posting", "postings"], gazette: ["gazette item", "gazette items"] },
    lead: (count: number, noun: string, shown: number) =>
      `I found ${count} ${noun}${shown < count ? ` (showing ${shown})` : ""}:`,
    gated: "Holders and city data are part of GO.",
    group: "group",
    level: "level",
    allowance: "specific allowance",
    month: "a month",
    unknown: "not published",
    asOf: "figures of",
    holder: "Holder",
    since: "published on",
    former: "Before",
    until: "until",
    noHolder: "No holder is on record, which does not mean it is vacant.",
    noCity: "no cost-of-living data",
    withoutHousing: "without housing",
    metrics: {
      colIndex: "cost of living (Madrid = 100)",
      housingIndex: "housing",
      groceriesIndex: "groceries",
      qualityOfLife: "quality of life (0 to 100)",
    },
    kinds: { call: "Call", resolution: "Resolution" },
    unread: "Its text has not been read yet.",
  },
};

/** Puts the platform's rows into sentences. */
export class Wording {
  private readonly words;

  constructor(private readonly language: Language) {
    this.words = WORDS[language];
  }

  get noData(): string {
    return this.words.noData;
  }

  get gated(): string {
    return this.words.gated;
  }

  lead(what: "postings" | "gazette", count: number, shown: number): string {
    return this.words.lead(count, this.words.found[what][count === 1 ? 0 : 1] ?? "", shown);
  }

  private day(day: string): string {
    return formatDay(day, this.language);
  }

  posting({
    postName,
    missionName,
    city,
    groups,
    level,
    specificAllowanceEur,
    figuresDate,
  }: Posting): string {
    const { words } = this;
    const allowance =
      specificAllowanceEur === null
        ? words.unknown
        : `${formatEuros(specificAllowanceEur, this.language)} ${words.month}`;
    const place = missionName.endsWith(city) ? missionName : `${missionName}, ${city}`;
    return `${postName} (${place}): ${words.group} ${groups.join("/") || words.unknown}, ${words.level} ${level ?? words.unknown}, ${words.allowance} ${allowance} (${words.asOf} ${this.day(figuresDate)}).`;
  }

  holders(holders: Holder[]): string {
    const { words } = this;
    const current = holders.find((holder) => holder.toDate === null);
    const former = holders
      .flatMap(({ displayName, toDate }) =>
        toDate ? `${displayName} (${words.until} ${this.day(toDate)})` : [],
      )
      .slice(0, 3);
    const now = current
      ? `${words.holder}: ${current.displayName}${current.fromDate ? ` (${words.since} ${this.day(current.fromDate)})` : ""}.`
      : words.noHolder;
    return former.length > 0 ? `${now} ${words.former}: ${former.join(", ")}.` : now;
  }

  city({ name, figures }: City): string {
    const parts = figures.map(
      ({ metric, value, source, year, excludesHousing }) =>
        `${this.words.metrics[metric]} ${formatNumber(value, this.language, 1)} (${[excludesHousing && this.words.withoutHousing, source, year].filter(Boolean).join(", ")})`,
    );
    return `${name}: ${parts.join("; ") || this.words.noCity}.`;
  }

  /** Built from the summary and never the title, because a decree's title names the holder. */
  item({ kind, gazetteRef, publishedOn, summary }: GazetteItem): string {
    return `${this.words.kinds[kind]} ${gazetteRef}, ${this.day(publishedOn)}. ${summary.replaceAll("\n", " ") || this.words.unread}`;
  }
}
