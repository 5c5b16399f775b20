// The trade's words in Spanish and English, and what each asks of a row. Model-labelled.
// One form of each is enough: gender, number, case and accents are ignored.
import { FOREIGN_MINISTRY, ministryName } from "../ministries.ts";
import { LINKING_WORDS } from "../text.ts";
import { Lexicon } from "./lexicon.ts";
import type { Criterion } from "./query.ts";
import type { Region } from "./regions.ts";
import { stemOf } from "./words.ts";

function words(...alternatives: string[]): Criterion {
  return { type: "words", anyOf: alternatives.map((text) => text.split(" ")), whole: true };
}

/** A continent's adjective is a place only beside such a noun: "Unión Europea" is an office's name. */
function continent(region: Region, spanish: string, english: string): [string, Criterion] {
  const phrases = [
    ...["ciudad", "ciudades", "país", "países"].map((noun) => `${noun} ${spanish}`),
    ...["city", "cities", "country", "countries"].map((noun) => `${english} ${noun}`),
  ];
  return [phrases.join("|"), { type: "place", anyOf: [{ region }] }];
}

const PHRASES: [string, Criterion][] = [
  continent("europe", "europeo", "european"),
  continent("asia", "asiático", "asian"),
  continent("africa", "africano", "african"),
  ["embajada|misión diplomática|embassy|embassies", { type: "missionType", anyOf: ["embassy"] }],
  ["consulado|consulado general|consulate|consulate general", { type: "missionType", anyOf: ["consulate"] }],
  [
    "reper|representación|representación permanente|delegación permanente|misión permanente|" +
      "representation|permanent representation|permanent mission|organismo internacional|" +
      "organización internacional|international organisation|international organization",
    { type: "missionType", anyOf: ["permanent_representation"] },
  ],
  [
    "ofecome|ofcome|oficina comercial|oficina económica y comercial|trade office|commercial office",
    words("oficina comercial", "ofecomes"),
  ],
  ["oet|turespaña|oficina de turismo|tourist office|tourism office", words("turismo")],
  ["otc|oficina técnica de cooperación", words("oficina cooperacion", "otc")],
  // These names hold a word that means something else by itself.
  ["secretario de embajada", words("secretario embajada")],
  ["consejero de embajada", words("consejero embajada")],
  ["unión europea|european union", words("union europea")],
  ["consejo de europa|council of europe", words("consejo europa")],
  [
    "abierto|convocatoria abierta|plazo abierto|en plazo|vigente|puedo solicitar|puedo pedir|" +
      "puedo presentarme|me puedo presentar|puede solicitar|puede pedir|pueden pedir|pueden solicitar|" +
      "puedo optar|puedo echar|plazo de solicitud abierto|en curso|están ofertando|se ofertan|están convocados|" +
      "convocatoria activa|siguen activas|están activas|en vigor|en marcha|no han cerrado|puedo concursar|puedo apuntarme|puedo acceder|" +
      "active call|ongoing|can i still apply|open|open call|can i apply|i can apply|accepting applications",
    { type: "state", anyOf: ["open"] },
  ],
  ["cerrado|plazo cerrado|fuera de plazo|closed", { type: "state", anyOf: ["closed"] }],
  [
    "vacante|plaza libre|puesto libre|destino libre|está libre|están libres|sin cubrir|sin ocupar|sin titular|" +
      "algo libre|alguno libre|hay libre|queda libre|quedan libres|sigue libre|siguen libres|hueco libre|estén libres|" +
      "vacant|vacancy|vacancies|unoccupied",
    { type: "state", anyOf: ["vacant"] },
  ],
  [
    "diplomático|carrera diplomática|reservado a diplomáticos|reservado para diplomáticos|" +
      "reservado a la carrera diplomática|diplomats|reserved to diplomats|reserved for diplomats",
    { type: "state", anyOf: ["diplomatsOnly"] },
  ],
  // The general corps of the State's administration, each of which is one group.
  ["soy tac|cuerpo superior|administrador civil del estado", { type: "group", anyOf: ["A1"] }],
  ["soy gestor|soy técnico de hacienda|soy de gestión|cuerpo de gestión", { type: "group", anyOf: ["A2"] }],
  [
    "soy administrativo|para administrativos|como administrativo|cuerpo administrativo|cuerpo general administrativo|administrativo del estado",
    { type: "group", anyOf: ["C1"] },
  ],
  [
    "soy auxiliar|para auxiliares|soy auxiliar administrativo|cuerpo auxiliar|cuerpo general auxiliar",
    { type: "group", anyOf: ["C2"] },
  ],
  [
    "libre designación|hay libre designación|free appointment|discretionary appointment",
    { type: "procedure", anyOf: ["libre_designacion"] },
  ],
  [
    "concurso|concurso de méritos|concurso específico|concurso general|competition",
    { type: "procedure", anyOf: ["concurso"] },
  ],
  ["decreto|real decreto|decree|royal decree", { type: "procedure", anyOf: ["decree"] }],
  ["convocatoria|convocado|call|call for applications", { type: "kind", anyOf: ["call"] }],
  ["resolución|resolution", { type: "kind", anyOf: ["resolution"] }],
  ["adjudicación|adjudicado|adjudicó|adjudicaron|award|awarded", { type: "nature", anyOf: ["award"] }],
  [
    "resultado|resuelto|resolvió|resolvieron|result|resolved|outcome",
    { type: "nature", anyOf: ["award", "unfilled"] },
  ],
  [
    "desierto|declarado desierto|unfilled|left unfilled|sin adjudicar|no se cubrieron",
    { type: "nature", anyOf: ["unfilled"] },
  ],
  [
    "anulación|anulado|anuló|anularon|cancelado|annulment|annulled|cancelled",
    { type: "nature", anyOf: ["annulment"] },
  ],
  [
    "corrección|corrección de errores|corrección de erratas|corregido|correction",
    { type: "nature", anyOf: ["correction"] },
  ],
  [
    "nombramiento|nombrado|nombró|nombraron|appointment|appointed",
    { type: "nature", anyOf: ["appointment"] },
  ],
  ["cese|cesado|cesaron|dismissal|dismissed", { type: "nature", anyOf: ["dismissal"] }],
];

const FOREIGN_MINISTRY_NAMES =
  "maec|maeuec|asuntos exteriores|ministerio de asuntos exteriores|foreign ministry";

/** A ministry's bare name is an ordinary word, because posts are named so too: "Consejero de Interior". */
function ministryPhrases(id: string): string[] {
  const spanish = [ministryName(id, "es"), ...ministryName(id, "es").split(" y ")];
  const english = [ministryName(id, "en"), ...ministryName(id, "en").split(" and ")];
  return [
    ...spanish.flatMap((name) => [`ministerio de ${name}`, `ministerio del ${name}`]),
    ...english.flatMap((name) => [`ministry of ${name}`, `${name} ministry`]),
    ...(id === FOREIGN_MINISTRY ? FOREIGN_MINISTRY_NAMES.split("|") : []),
  ];
}

/** Phrases that ask nothing of a row, although a word of theirs would. */
const IDLE_PHRASES =
  "puesto de trabajo|funcionario de carrera|fuera de españa|outside spain|outside of spain|no sé|no hay|" +
  "se usa|por favor|civil servant|career civil servant|administración general del estado|boletín oficial del estado|" +
  // Here "fuera" is "abroad" or "if I went", and "menos" is not "except".
  "si fuera|si me fuera|fuera a|fuera al|fuera en|fuera para|fuera con|fuera como|fuera por|fuera que|más o menos";

/** They negate what follows, as the single words of NEGATIONS do. */
const NEGATING_PHRASES =
  "other than|apart from|anywhere but|everywhere but|anything but|all but|instead of|rather than|" +
  "aparte de|sin contar|sin incluir|rather avoid|avoid|avoiding|evitar|evitando|not counting|not including|distinto de|distinto a|en vez de|en lugar de|a excepción de";

export type Term = Criterion | "idle" | "not";

/** The trade's terms, with the names of the given ministries. */
export function tradeTerms(ministries: readonly string[]): Lexicon<Term> {
  const lexicon = new Lexicon<Term>(stemOf);
  const add = (phrases: string[], term: Term): void => phrases.forEach((phrase) => lexicon.add(phrase, term));
  for (const [phrases, criterion] of PHRASES) add(phrases.split("|"), criterion);
  for (const id of ministries) add(ministryPhrases(id), { type: "ministry", anyOf: [id] });
  add(IDLE_PHRASES.split("|"), "idle");
  add(NEGATING_PHRASES.split("|"), "not");
  return lexicon;
}

function wordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

export const NEGATIONS = wordSet(`
  no ni sin excepto salvo menos fuera excluyendo exceptuando quita quitando descarta descartando
  exclude not nor non except excluding without outside dont`);

/** Words that narrow nothing, in a search or in a question. */
export const SMALL_WORDS = wordSet(`
  ${[...LINKING_WORDS].join(" ")} u un una unos unas lo le les se me mi mis su sus yo pero como sobre entre
  que cual cuales donde hay haya es son sea sean este esten esta estan estos estas soy tengo tiene tienen
  existe existen algun alguna alguno algunos algunas todo todos toda todas solo quiero quisiera busco buscar
  ver ir dime dame muestra muestrame lista listado puedo ahora actualmente mismo hola gracias
  puesto puestos plaza plazas destino destinos funcionario funcionaria funcionarios funcionarias
  grupo grupos subgrupo nivel niveles espana exterior extranjero boe
  an and or to on with from by as but than other is are was were be there do does i im am my we us it any all
  some only which what where that have has show list find want looking go now currently please
  post posts posting postings position positions group groups subgroup level levels spain spanish abroad`);
