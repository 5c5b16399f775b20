import { phraseOf } from "@destinos/core";
import type { Mission, MissionDirectory } from "../missions.ts";
import { countryIn } from "../places.ts";

export interface Office {
  countryId: string | null;
  /** Absent where Spain has no resident mission. */
  mission: Mission | undefined;
  postName: string;
  isHead: boolean;
}

/** Reads the post in a decree, such as "Embajadora de España en la República de Cuba". */
export function officeOf(text: string, directory: MissionDirectory): Office {
  const phrase = phraseOf(text);
  const deputy = /\badjunt[oa]\b/.test(phrase);
  if (/\b(permanente|representante|delegad[oa]|delegacion)\b/.test(phrase)) {
    // With no seat named, the United Nations are in New York.
    const seat = /\bante (las )?(organizacion de las )?naciones unidas$/.test(phrase) ? "Nueva York" : null;
    const mission = directory.locate(text, seat, "permanent_representation");
    const other = /comite politico/.test(phrase)
      ? "Representante en el Comité Político y de Seguridad"
      : /conferencia de desarme/.test(phrase)
        ? "Delegado/a en la Conferencia de Desarme"
        : null;
    const postName =
      other ?? (deputy ? "Representante Permanente Adjunto/a" : "Embajador/a Representante Permanente");
    return { countryId: mission?.countryId ?? null, mission, postName, isHead: !other && !deputy };
  }
  // The Order of Malta is not the state of Malta.
  const countryId = /orden de malta/.test(phrase) ? null : countryIn(text);
  return {
    countryId,
    mission: countryId ? directory.embassyIn(countryId) : undefined,
    postName: deputy ? "Embajador/a Adjunto/a" : "Embajador/a",
    isHead: !deputy,
  };
}
