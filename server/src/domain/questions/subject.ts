// What a question is about, and in which order it wants its rows.
import { fold, stemOf, type CityMetric, type Condition } from "@destinos/core";
import type { Cue } from "./cues.ts";
import { asksState, isAboutItems, type Order, type Subject } from "./question.ts";
import { cuesNamed, hasCue, type Reading } from "./reading.ts";

export function metricOf(reading: Reading): CityMetric | undefined {
  if (hasCue(reading, "quality")) return "qualityOfLife";
  if (!hasCue(reading, "cost")) return undefined;
  if (hasCue(reading, "housing")) return "housingIndex";
  return hasCue(reading, "food") ? "groceriesIndex" : "colIndex";
}

/** "Más", "highest" and the like, each with the nearest thing that it could measure. */
function comparison(reading: Reading): { degree: Cue; measure?: Cue } | undefined {
  const degrees = cuesNamed(reading, "high", "low", "more", "less");
  // In "calidad de vida más alta y más barata" the first decides, and the answer says so.
  const degree = degrees.find(({ names }) => names.length === 1) ?? degrees[0];
  if (!degree) return undefined;
  const distance = ({ start, end }: Cue): number => Math.max(start - degree.end, degree.start - end);
  const measures = cuesNamed(reading, "pay", "allowance", "level", "cost", "quality");
  return { degree, measure: measures.sort((a, b) => distance(a) - distance(b))[0] };
}

/** Gives the cue itself where it names no order: "los mejores destinos" does not say best at what. */
export function orderOf(reading: Reading): Order | Cue | undefined {
  if (hasCue(reading, "soonest")) return { by: "closing", highestFirst: false };
  const { degree, measure } = comparison(reading) ?? {};
  if (!degree)
    return hasCue(reading, "newest", "oldest")
      ? { by: "published", highestFirst: !hasCue(reading, "oldest") }
      : undefined;
  if (!measure && !degree.names.some((name) => name === "high" || name === "low")) return degree;
  const highestFirst = degree.names.some((name) => name === "high" || name === "more");
  if (
    measure?.names.includes("cost") &&
    /mejor|peor|best|worst/.test(fold(reading.text.slice(degree.start, degree.end)))
  )
    return { by: "figure", highestFirst: !highestFirst };
  if (measure?.names.some((name) => name === "cost" || name === "quality"))
    return { by: "figure", highestFirst };
  return { by: measure?.names.includes("level") ? "level" : "allowance", highestFirst };
}

/** Offers for local staff. "Trabajo" and "job" also mean a civil servant's post, where the rest says so. */
export function asksForJobs(reading: Reading): boolean {
  if (hasCue(reading, "jobs")) return true;
  const isCivilService = ({ type }: Condition): boolean =>
    !["place", "missionType", "words", "state"].includes(type);
  const namesPosts = cuesNamed(reading, "postings").some(({ names }) => !names.includes("plain"));
  return (
    hasCue(reading, "work") &&
    !namesPosts &&
    !hasCue(reading, "pay", "allowance", "level", "holders") &&
    !/funcionari|civil servant/.test(fold(reading.text)) &&
    !reading.conditions.some(isCivilService)
  );
}

function asksForGazette(reading: Reading): boolean {
  const { conditions } = reading;
  if (conditions.some(isAboutItems) || hasCue(reading, "gazette", "newest", "oldest")) return true;
  // In "plazas con el plazo aún abierto", the term only says which posts.
  const isOpenTerm = (cue: Cue): boolean =>
    /^plazo\w* (\w+ ){0,2}abiert/.test(fold(reading.text.slice(cue.start)));
  if (cuesNamed(reading, "deadline").some((cue) => !isOpenTerm(cue) || !hasCue(reading, "postings")))
    return true;
  // "Convocatorias abiertas para puestos C1" asks for calls, and "puestos con convocatoria abierta" for posts.
  const spelled = (text: string): string =>
    reading.corrections.reduce((mended, { typed, read }) => mended.replace(typed, read), text);
  const namesCall = ({ type, text, negated }: Condition): boolean =>
    !negated &&
    ((type === "state" && /convocatoria|call/i.test(spelled(text))) ||
      (type === "procedure" && !/^libre|^free/i.test(text)));
  const posts = cuesNamed(reading, "postings").find(({ names }) => !names.includes("plain"));
  const firstPost = posts?.start ?? conditions.find((one) => asksState(one, "vacant"))?.start ?? Infinity;
  if (conditions.some((condition) => namesCall(condition) && condition.start < firstPost)) return true;
  return !posts && (hasCue(reading, "soonest") || conditions.some(({ type }) => type === "closes"));
}

/** Nobody applies for an ambassador's post, so "embajadora en Perú" asks who she is. */
function namesAmbassador({ type, anyOf }: Condition): boolean {
  return type === "words" && anyOf.flat().some((word) => ["embajador", "ambassador"].includes(stemOf(word)));
}

/** Words of posts' names that by themselves ask about something else: "visado para China", "turismo en Lisboa". */
const TOPICS = new Set(
  `visado visa turismo tourism educacion education cultura cultural comercio trade economia economy defensa defence
  agricultura comunicaciones communications informatica informacion seguridad sanidad transporte finanzas prensa`
    .split(/\s+/)
    .map(stemOf),
);

/** Whether a condition by itself shows that a question is about posts. A place does not. */
export function isTelling({ type, anyOf }: Condition, reading: Reading): boolean {
  // "¿Hay consulado en Miami?" is ours, and "necesito el número del consulado" is not.
  if (type === "missionType") return !hasCue(reading, "chat") || /\b(hay|there)\b/i.test(reading.text);
  return type === "words" ? anyOf.flat().some((word) => !TOPICS.has(stemOf(word))) : type !== "place";
}

/** Undefined where the question does not say, as a follow-up need not. */
export function subjectOf(reading: Reading): Subject | undefined {
  if (asksForJobs(reading)) return "jobs";
  if (metricOf(reading)) return "cities";
  // "¿Dónde pagan más?" asks for a ranking, and not for an estimate.
  const ranksBy = comparison(reading)?.measure;
  const comparesSum = reading.conditions.some(({ type }) => type === "allowance");
  if (!comparesSum && cuesNamed(reading, "pay").some((cue) => cue !== ranksBy)) return "pay";
  if (hasCue(reading, "holders") && !ranksBy) return "holders";
  if (
    hasCue(reading, "requirements") &&
    reading.conditions.length > 0 &&
    !reading.conditions.some(isAboutItems)
  )
    return "postings";
  if (asksForGazette(reading)) return "gazette";
  if (hasCue(reading, "postings", "work")) return "postings";
  const asksFigure = hasCue(reading, "allowance", "level", "ours");
  return reading.conditions.some(namesAmbassador) && !asksFigure ? "holders" : undefined;
}
