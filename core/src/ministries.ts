// Ministries are renamed with most governments. An id names the portfolio, so it outlives those renamings.
import type { Language } from "./format.ts";

export const FOREIGN_MINISTRY = "exteriores";

const SHORT_NAMES = {
  exteriores: { es: "Exteriores", en: "Foreign Affairs" },
  agricultura: { es: "Agricultura", en: "Agriculture" },
  ciencia: { es: "Ciencia", en: "Science" },
  cultura: { es: "Cultura", en: "Culture" },
  defensa: { es: "Defensa", en: "Defence" },
  "derechos-sociales": { es: "Derechos Sociales y Consumo", en: "Social Rights and Consumers" },
  economia: { es: "Economía y Comercio", en: "Economy and Trade" },
  educacion: { es: "Educación", en: "Education" },
  hacienda: { es: "Hacienda", en: "Finance" },
  igualdad: { es: "Igualdad", en: "Equality" },
  inclusion: { es: "Inclusión y Seguridad Social", en: "Inclusion and Social Security" },
  industria: { es: "Industria y Turismo", en: "Industry and Tourism" },
  interior: { es: "Interior", en: "Interior" },
  justicia: { es: "Justicia", en: "Justice" },
  "politica-territorial": { es: "Política Territorial", en: "Territorial Policy" },
  presidencia: { es: "Presidencia", en: "Presidency" },
  sanidad: { es: "Sanidad", en: "Health" },
  trabajo: { es: "Trabajo", en: "Labour" },
  "transformacion-digital": { es: "Transformación Digital", en: "Digital Transformation" },
  "transicion-ecologica": { es: "Transición Ecológica", en: "Ecological Transition" },
  transportes: { es: "Transportes", en: "Transport" },
  aecid: { es: "Cooperación (AECID)", en: "Cooperation (AECID)" },
  aeat: { es: "Agencia Tributaria", en: "Tax Agency" },
  csic: { es: "CSIC", en: "CSIC" },
} as const;

export type KnownMinistry = keyof typeof SHORT_NAMES;

/** A short name for a chip or a card. A department that is not listed above is named by its id's words. */
export function ministryName(id: string, language: Language): string {
  if (Object.hasOwn(SHORT_NAMES, id)) return SHORT_NAMES[id as KnownMinistry][language];
  return id.charAt(0).toUpperCase() + id.slice(1).replaceAll("-", " ");
}
