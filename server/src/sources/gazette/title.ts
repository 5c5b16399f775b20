import { phraseOf, type GazetteKind } from "@destinos/core";
import { spelledDays } from "../../domain/calendar.ts";
import type { TitleFacts } from "../../domain/itemFacts.ts";

export interface ReadTitle extends TitleFacts {
  /** The person that a decree names, as written. */
  person: string | null;
}

const NOT_TAKEN =
  /\b(procesos? selectivos?|pruebas selectivas|personal laboral|estabilizacion|instituto cervantes|consorcio|mision especial|se asciende|ascensos?|personal directivo)\b/;
const PROVISION = /\b(libre designacion|concurso|provision de puestos? de trabajo)\b/;
const HEAD_OF_MISSION =
  /^(embajadora?|encargad[oa] de negocios|representante permanente|delegad[oa] permanente)\b/;
const DECREES = [
  {
    nature: "appointment",
    pattern:
      /\b(?:designa|nombra) (?:como )?(?<office>.{5,300}?),? a (?:don|doña|D\.ª?) (?<person>[^,]{3,120}?)(?:\.?$|,)/i,
  },
  {
    nature: "appointment",
    pattern:
      /\b(?:designa|nombra) a (?:don|doña|D\.ª?) (?<person>[^,]{3,120}?),? (?:como )?(?<office>(?:Embajador|Encargad|Representante).{5,300}?)\.?$/i,
  },
  {
    nature: "dismissal",
    pattern:
      /\bcese(?:,[^,]{0,60},)? de (?:don|doña|D\.ª?) (?<person>[^,]{3,120}?)(?:, [^,]{3,60}?)?,? como (?<office>.{5,300}?)\.?$/i,
  },
] as const;

function decreeIn(title: string): Pick<ReadTitle, "nature" | "office" | "person"> | null {
  for (const { nature, pattern } of DECREES) {
    const { office, person } = pattern.exec(title)?.groups ?? {};
    if (office && person && HEAD_OF_MISSION.test(phraseOf(office)) && / (en|ante) /i.test(office))
      return { nature, office, person };
  }
  return null;
}

function provisionIn(phrase: string): TitleFacts["nature"] | null {
  if (!PROVISION.test(phrase)) return null;
  const alsoAwards = /\bresuelve\b.* y (se )?declara|\by se (resuelve|adjudica)/.test(phrase);
  if (/\bdesiert[oa]s?\b/.test(phrase) && !alsoAwards) return "unfilled";
  if (/\b(resuelven?|adjudican?)\b/.test(phrase)) return "award";
  return /\b(convocan?|anuncia|convocatoria)\b/.test(phrase) ? "call" : null;
}

/** Classifies an item by its title. Null for what this product does not take. */
export function readTitle(title: string, publishedOn: string): ReadTitle | null {
  const phrase = phraseOf(title);
  if (NOT_TAKEN.test(phrase) || /\b(composicion|comision de valoracion)\b/.test(phrase)) return null;
  const decree = decreeIn(title);
  const base = decree?.nature ?? provisionIn(phrase);
  if (!base) return null;

  // A correction or annulment repeats the words of the item that it is about.
  const baseKind: GazetteKind = base === "call" ? "call" : "resolution";
  const annuls = /\b(anulan?|dejan? sin efecto|revocan?)\b/.test(phrase);
  const corrects = /\b(correccion|corrigen?|rectifican?|modifican?|amplia)\b/.test(phrase);
  const days = spelledDays(title, publishedOn);
  const unsigned = phrase.startsWith("correccion");
  return {
    kind: annuls ? "resolution" : baseKind,
    nature: annuls ? "annulment" : corrects ? "correction" : base,
    signedOn: unsigned ? null : (days[0] ?? null),
    citedOn: annuls || corrects ? (days[unsigned ? 0 : 1] ?? null) : null,
    citedKind: annuls || corrects ? baseKind : null,
    office: decree?.office ?? null,
    person: decree?.person ?? null,
  };
}
