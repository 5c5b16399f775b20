import { phraseOf, type GazetteKind } from "@destinos/core";
import { spelledDays } from "../../domain/calendar.ts";
import { CONCURSO_TYPES, type TitleFacts } from "../../domain/itemFacts.ts";

export interface ReadTitle extends TitleFacts {
  /** The person that a decree names, as written. */
  person: string | null;
}

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(${patterns.join("|")})\\b`);
}

const NOT_TAKEN = anyOf(
  // Entrance exams and promotions
  "(proceso|procedimiento)s? selectivos?|pruebas selectivas|concurso oposicion|concursos? (de|para el) acceso",
  "estabilizacion|se asciende|ascensos?",
  // Contracts, and ambassadors at large
  "personal (laboral|directivo)|instituto cervantes|consorcio|mision especial",
  // Steps of a call that offer and award nothing
  "composicion|comision de valoracion|resuelve provisionalmente|plazo (de|para la) resolucion|plazo para resolver",
  // Teachers, soldiers, police, court staff and local officials, whose posts are outside the staffing lists
  "docentes?|profesor(es|ado)|asesor(es|as) (as )?tecnic[oa]s",
  "personal militar|militares de|cuerpo de la guardia civil|cuerpo nacional de policia|policia nacional",
  "carrera (judicial|fiscal)|ministerio fiscal|notarias|registros de la propiedad",
  "cuerpos? .{0,160}administracion de justicia|habilitacion de caracter nacional",
);
/** They publish in section II too, but none of their posts is in the State's staffing lists. */
const OTHER_EMPLOYERS =
  /^(administracion local|universidades|comuni(dad|tat)|ciudad|consejo general del poder judicial|ministerio fiscal)\b/;
const ABROAD = anyOf(
  "en el (exterior|extranjero)",
  "oficinas? (economicas? y )?comercial(es)?|oficinas? espanolas? de turismo",
  "en las? (consejerias?|agregadurias?|embajadas?)",
  "mision(es)? diplomaticas?|representacion(es)? permanentes?",
);
/** "Ciudadanía Española en el Exterior" and the like are the names of offices in Madrid. */
const OFFICE_IN_SPAIN = /\b(ciudadania( espanola)?|espanoles|accion( educativa)?) en el exterior\b/g;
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

function procedureIn(phrase: string): Pick<TitleFacts, "procedure" | "concursoType"> {
  if (phrase.includes("libre designacion")) return { procedure: "libre_designacion", concursoType: null };
  const concursoType = CONCURSO_TYPES.find((type) => phrase.includes(`concurso ${type}`)) ?? null;
  return { procedure: phrase.includes("concurso") ? "concurso" : null, concursoType };
}

/** Classifies an item by its title. Null for what this product does not take. */
export function readTitle(title: string, publishedOn: string): ReadTitle | null {
  const phrase = phraseOf(title);
  if (NOT_TAKEN.test(phrase)) return null;
  const decree = decreeIn(title);
  const base = decree?.nature ?? provisionIn(phrase);
  if (!base) return null;

  // A correction or annulment repeats the words of the item that it is about.
  const baseKind: GazetteKind = base === "call" ? "call" : "resolution";
  const annuls = /\b(anulan?|dejan? sin efecto|revocan?)\b/.test(phrase);
  const corrects = /\b(correccion|corrigen?|rectifican?|modifican?|amplia)\b/.test(phrase);
  const amends = annuls || corrects;
  // A title's dates go back in time: its own, that of the item it amends, and that of the call.
  const days = spelledDays(title, publishedOn);
  const [signedOn = null, ...cited] = phrase.startsWith("correccion") ? [null, ...days] : days;
  const citesCall = !decree && (amends || base !== "call");
  return {
    kind: annuls ? "resolution" : baseKind,
    nature: annuls ? "annulment" : corrects ? "correction" : base,
    signedOn,
    citedOn: amends ? (cited[0] ?? null) : null,
    citedKind: amends ? baseKind : null,
    callSignedOn: citesCall ? (cited[amends && base !== "call" ? 1 : 0] ?? null) : null,
    ...(decree ? { procedure: "decree", concursoType: null } : procedureIn(phrase)),
    office: decree?.office ?? null,
    person: decree?.person ?? null,
  };
}

export function hasStatePosts(department: string): boolean {
  return !OTHER_EMPLOYERS.test(phraseOf(department));
}

/** Few titles say so. Most posts abroad show only in the annex. */
export function titleShowsPostAbroad(title: string): boolean {
  return ABROAD.test(phraseOf(title).replace(OFFICE_IN_SPAIN, ""));
}
