import { phraseOf, type KnownMinistry } from "@destinos/core";

/**
 * A ministry is known by the portfolio that its name starts with, which renamings seldom change.
 * `codes` are the "Minis." codes of the staffing lists of 2018 and 2025, for a list that gives no name.
 */
const MINISTRIES: Record<KnownMinistry, { name: RegExp; codes: number[] }> = {
  exteriores: { name: /^(asuntos|aa) (ext|ee)|^exteriores/, codes: [50239] },
  agricultura: { name: /^agricultura|^medio ambiente y medio rural/, codes: [50244] },
  ciencia: { name: /^ciencia/, codes: [52363] },
  cultura: { name: /^cultura/, codes: [50248, 52342] },
  defensa: { name: /^defensa/, codes: [33] },
  "derechos-sociales": { name: /^derechos sociales/, codes: [52357] },
  economia: { name: /^economia|^asuntos economicos|^comercio/, codes: [52348] },
  educacion: { name: /^educacion/, codes: [50241, 52303] },
  hacienda: { name: /^hacienda/, codes: [50240, 51885, 52500] },
  igualdad: { name: /^igualdad/, codes: [50716] },
  inclusion: { name: /^inclusion/, codes: [50725] },
  industria: { name: /^industria|^energia turismo|^turismo/, codes: [50243, 52315] },
  interior: { name: /^interior/, codes: [38] },
  justicia: { name: /^justicia/, codes: [39] },
  "politica-territorial": { name: /^politica territorial/, codes: [52327] },
  presidencia: { name: /^presidencia(?! del gobierno)/, codes: [50671, 52286] },
  sanidad: { name: /^sanidad/, codes: [50701] },
  trabajo: { name: /^trabajo(?! penitenciario)|^empleo/, codes: [50242, 50665] },
  "transformacion-digital": { name: /^transformacion digital/, codes: [52369, 52517] },
  "transicion-ecologica": { name: /^transicion ecologica|^medio ambiente/, codes: [50247, 50680] },
  transportes: { name: /^transportes|^fomento/, codes: [36, 52297] },
  // The staffing lists give these agencies the rank of a ministry.
  aecid: { name: /^agencia espanola de cooperacion|^aecid/, codes: [47681] },
  aeat: { name: /^agencia (estatal de administracion )?tributaria/, codes: [44] },
  csic: { name: /^consejo superior de investigaciones/, codes: [47811] },
};

const MINISTRY_OF = /^(ministerio|minist|min|mo?) (de la |del |de |para la |para el )?/;

/**
 * The stable id of a department, from its name or else from its staffing code.
 * One that is not listed gets its own words.
 */
export function ministryOf(department: string, code?: number): string {
  const name = phraseOf(department).replace(MINISTRY_OF, "");
  const ministries = Object.entries(MINISTRIES);
  const known =
    ministries.find(([, ministry]) => ministry.name.test(name)) ??
    ministries.find(([, ministry]) => code !== undefined && ministry.codes.includes(code));
  const words = /\p{L}/u.test(name) ? name : `ministerio ${code ?? name}`;
  return known?.[0] ?? words.replaceAll(" ", "-").slice(0, 100);
}
