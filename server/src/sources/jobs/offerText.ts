import { collapseSpace, phraseOf, type JobOffer } from "@destinos/core";
import { dayOf, spelledDays } from "../../domain/calendar.ts";
import { cityIn, type MissionDirectory } from "../../domain/missions.ts";
import { titleCase } from "../../domain/names.ts";

export type OfferFacts = Omit<JobOffer, "id" | "status">;
export const MAX_OFFER_LENGTH = 50_000;

const TITLE =
  /personal laboral(?: \p{L}+){0,2}? (?:en|de|del) (?:la |el )?(.{5,200}?),? (?:con|en) la categor[ií]a (?:de |profesional de )?(.{3,120}?)(?:[.\n]|$| bases\b| 1\b)/iu;

/** Lists of candidates, marks and results carry the offer's title too, and they name people. */
function isAboutCandidates(heading: string): boolean {
  return /\b(admitid[oa]s|excluid[oa]s|aprobad[oa]s|(lista(do)?|relacion) (provisional|definitiv[oa]|de (aspirantes|candidat))|calificaciones|puntuaciones|resultados?|acta|adjudicacion)\b/.test(
    phraseOf(heading),
  );
}

export function looksLikeOffer(text: string): boolean {
  return /personal laboral|convocatoria|bases/.test(phraseOf(text)) && !isAboutCandidates(text);
}

/** Only a stated date. A term such as "20 días hábiles" depends on local holidays, and stays unknown. */
function deadlineIn(text: string): string | null {
  const stated = collapseSpace(text).matchAll(
    /(?:fecha l[ií]mite|deadline|(?:plazo|solicitudes|instancias)[^.]{0,200}?(?:hasta|antes del|finaliza|termina|concluye|vence|\bal(?= \d)))([^.;]{0,60})/gi,
  );
  for (const [, tail = ""] of stated) {
    const [, date, month, year] = /\b(\d\d?)[/-](\d\d?)[/-](\d{4})\b/.exec(tail) ?? [];
    const day = year ? dayOf(Number(year), Number(month), Number(date)) : spelledDays(tail)[0];
    if (day) return day;
  }
  return null;
}

/** Reads an offer whose opening lines have the ministry's standard title. */
export function parseOffer(
  lines: string[],
  sourceUrl: string,
  directory: MissionDirectory,
): OfferFacts | null {
  const opening = lines.slice(0, 12);
  const start = opening.findIndex((_, at) => TITLE.test(opening.slice(0, at + 1).join(" ")));
  if (start < 0) return null;
  const [, unit = "", role = ""] = TITLE.exec(opening.slice(0, start + 1).join(" ")) ?? [];
  const heading = opening.slice(0, start + 3).filter((line, at) => at <= start || line.length < 90);
  if (isAboutCandidates(heading.join(" "))) return null;
  const mission = directory.locate(unit);
  const city = mission?.city ?? cityIn(unit);
  if (!city) return null;
  const body = lines.join("\n").slice(0, MAX_OFFER_LENGTH);
  return {
    missionName: mission?.name ?? titleCase(unit),
    city,
    role: titleCase(role.trim()),
    deadline: deadlineIn(body),
    sourceUrl,
    body,
  };
}
