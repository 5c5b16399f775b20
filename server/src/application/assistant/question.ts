import { GROUPS, phraseOf, wordsOf, type GazetteKind, type Group, type MissionType } from "@destinos/core";
import type { Place } from "../../domain/missions.ts";
import type { CatalogueSnapshot } from "../catalogue/snapshot.ts";

/** What an ordinary Spanish or English question asks for. */
export interface Question {
  places: Place[];
  /** "… but not in Rabat". */
  excluded: Place[];
  missionType?: MissionType;
  group?: Group;
  levelMin?: number;
  levelMax?: number;
  year?: number;
  /** Words that name a post, an organisation or a post code. */
  terms: string[];
  gazetteRef?: string;
  gazette: GazetteKind | "any" | null;
  asksPostings: boolean;
  asksHolders: boolean;
  asksCity: boolean;
  bestPaid: boolean;
  /** It names a place that the platform does not know, so a wider answer would mislead. */
  unknownPlace: boolean;
}

const TOPICS = {
  call: /^(convocatorias?|convocad[oa]s?|calls?|concursos?|plazos?|deadlines?)$/,
  resolution:
    /^(resolucion(es)?|resolutions?|adjudica\w+|nombramientos?|appointments?|decretos?|decrees?|ceses?)$/,
  gazette: /^(boe|gazette|boletin)$/,
  holders: /^(quien(es)?|who|titular(es)?|ocupa\w*|holders?|holds?|held)$/,
  city: /^(coste|costo|cost|vida|living|vivir|live|car[oa]s?|barat[oa]s?|expensive|cheap|alquiler(es)?|rents?|vivienda|housing|groceries|calidad|quality)$/,
  postings: /^(puestos?|plazas?|destinos?|vacantes?|posts?|postings?|positions?)$/,
  pay: /^(cobra\w*|gana\w*|paga\w*|sueldos?|salarios?|complementos?|especifico|retribu\w+|pay|pays|paid|paying|salary|salaries|allowances?|earns?)$/,
  best: /^(mejor(es)?|mayor(es)?|mas|best|highest|most|top)$/,
  embassy: /^(embajadas?|embass(y|ies))$/,
  consulate: /^(consulados?|consulates?)$/,
  permanent_representation: /^(representacion(es)?|representations?)$/,
  filler:
    /^(que|cual(es)?|cuant[oa]s?|como|donde|cuando|hay|es|son|un|una|unos|unas|se|me|mi|tiene\w*|dime|total|general|este|esta|exterior|extranjero|espana|spain|abroad|what|which|how|where|when|is|are|there|an|all|this|and|with|to|do|does|any|nivel(es)?|levels?|superior|adelante|least|funcionari[oa]s?|estado|grupo|group|ultim[oa]s?|latest|recent\w*|recientes?|plataforma|platform|madrid)$/,
};
type Topic = keyof typeof TOPICS;

const ORGANISATION_OR_CODE =
  /^(onu|naciones|nations|unesco|fao|otan|nato|ocde|oecd|osce|oea|europea|european|consejo|\d{5,8})$/;
const LEVELS =
  /\b(?<floor>(?:desde|a partir del?|al menos|minimo|at least|from) (?:el )?)?(?:nivel(?:es)? |levels? |n ?)(?:entre |between |del? |from )?(?<first>\d\d)\b(?: (?:y |al? |and |to )?(?<last>\d\d)\b| (?:o|or|and|en) (?:(?<up>superior|mas|mayor|adelante|higher|above|more|up)|(?<down>inferior|menos|menor|lower|below|less)))?/;
const EXCEPT =
  /\b(?:pero no|que no (?:sea|est[eé])n?|excepto|salvo|fuera de|but not|except|outside|other than)(?= )(?! (?:espa[nñ]a|spain|madrid))/i;

function levelsIn(phrase: string): Pick<Question, "levelMin" | "levelMax"> {
  const { floor, first, last, up, down } = LEVELS.exec(phrase)?.groups ?? {};
  if (!first) return {};
  return { levelMin: down ? undefined : +first, levelMax: last ? +last : (floor ?? up) ? undefined : +first };
}

/** "México" is the country, and "Roma, Italia" is only the city. */
function placesMeant(text: string, { directory }: CatalogueSnapshot): Place[] {
  const named = directory
    .placesIn(text)
    .found.flatMap((places) =>
      places.some((place) => !place.city) ? places.filter((place) => !place.city) : places,
    );
  return named.filter(
    (place) => place.city || !named.some((other) => other.city && other.countryId === place.countryId),
  );
}

export function readQuestion(asked: string, snapshot: CatalogueSnapshot): Question {
  // Once case is dropped, "US" is a pronoun and "se usa" a country.
  const text = asked.replace(/\bUS\b/g, "USA").replace(/\bse usa\b/gi, "");
  const phrase = phraseOf(text);
  const [places = [], ...exceptions] = text.split(EXCEPT).map((part) => placesMeant(part, snapshot));
  const { rest } = snapshot.directory.placesIn(text);

  const topicOf = (word: string): Topic | undefined =>
    (Object.keys(TOPICS) as Topic[]).find((topic) => TOPICS[topic].test(word));
  const topics = new Set(wordsOf(text).map(topicOf));
  const others = rest.filter((word) => !topicOf(word) && word.length > 2 && !/^n?\d{1,4}$/.test(word));
  const terms = others.filter(
    (word) =>
      ORGANISATION_OR_CODE.test(word) ||
      (/^(.{5}|visa$|jef[ea]$)/.test(word) &&
        snapshot.postingSearch.search({ postName: word, limit: 0 }).total > 0),
  );
  const gazetteRef = /\bboe a (\d{4}) (\d+)\b/.exec(phrase)?.slice(1).join("-");

  return {
    places,
    excluded: exceptions.flat(),
    missionType: (["embassy", "consulate", "permanent_representation"] as const).find(
      (type) => topics.has(type) && !/secretari[oa] de embajada/.test(phrase),
    ),
    group: GROUPS.find((group) =>
      new RegExp(`\\b${group.length === 1 ? "(grupo|group) " : ""}${group.toLowerCase()}\\b`).test(phrase),
    ),
    ...levelsIn(phrase),
    year: gazetteRef ? undefined : Number(/\b20\d\d\b/.exec(phrase)?.[0]) || undefined,
    terms,
    gazetteRef: gazetteRef && `BOE-A-${gazetteRef}`,
    gazette:
      topics.has("call") !== topics.has("resolution")
        ? topics.has("call")
          ? "call"
          : "resolution"
        : topics.has("call") || topics.has("gazette")
          ? "any"
          : null,
    asksPostings: topics.has("postings"),
    asksHolders: topics.has("holders"),
    asksCity: topics.has("city"),
    bestPaid: topics.has("pay") && topics.has("best"),
    unknownPlace:
      places.length === 0 &&
      others.some(
        (word) =>
          !terms.includes(word) &&
          new RegExp(`\\b(en|in|at|de|para|for)( (la|el|the))? ${word}\\b`).test(phrase),
      ),
  };
}
