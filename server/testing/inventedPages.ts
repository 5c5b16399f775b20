// Invented gazette pages and staffing lists in the published layouts, for tests, the sandbox and the benchmarks.
import { formatNumber } from "@destinos/core";

export interface InventedPost {
  code: string;
  name: string;
  level: number;
  groups: string;
  yearlyEur: number | null;
  unitCode: string;
  unitName: string;
  /** The mission as an annex writes it. */
  heading: string;
  city: string;
  country: string;
  /** The foreign ministry, unless given. */
  department?: InventedDepartment;
  vacant?: boolean;
  corps?: string;
  duties?: string;
  merits?: string;
}

export interface InventedDepartment {
  name: string;
  gazetteCode: string;
  staffingCode: number;
}

export const FOREIGN_AFFAIRS: InventedDepartment = {
  name: "MINISTERIO DE ASUNTOS EXTERIORES, UNIÓN EUROPEA Y COOPERACIÓN",
  gazetteCode: "9562",
  staffingCode: 50239,
};

export interface InventedItem {
  ref: string;
  day: string;
  title: string;
  page?: string;
  /** The foreign ministry, unless given. */
  department?: InventedDepartment;
}

const MONTHS =
  "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre".split(" ");

export function spelled(day: string): string {
  const [year, month, date] = day.split("-").map(Number);
  return `${date} de ${MONTHS[Number(month) - 1]} de ${year}`;
}

export function pageOf(body: string): string {
  return `<!DOCTYPE html><html lang="es"><body><!-- Invented test data. --><div id="textoxslt">${body}</div><!-- #textoxslt --></body></html>`;
}

const cells = (values: unknown[]): string =>
  `<tr>${values.map((value) => `<td>${value ?? ""}</td>`).join("")}</tr>`;
const headingRow = (text: string, width: number): string =>
  cells(["&nbsp;", text, ...Array<string>(width - 2).fill("&nbsp;")]);
const postCell = ({ name, code }: InventedPost): string => (code ? `${name} (${code}).` : `${name}.`);
const resolution = (day: string, rest: string): string =>
  `Resolución de ${spelled(day)}, de la Subsecretaría, por la que se ${rest}.`;

export function call(ref: string, day: string, posts: InventedPost[], titleEnding = ""): InventedItem {
  const hasDuties = posts.some((post) => post.duties ?? post.merits);
  const dutyHeaders = hasDuties ? '<th rowspan="2">Funciones</th><th rowspan="2">Méritos</th>' : "";
  const rows = posts.map(
    (post, index) =>
      headingRow(post.heading, hasDuties ? 9 : 7) +
      cells([
        index + 1,
        postCell(post),
        post.level,
        post.yearlyEur && `${formatNumber(post.yearlyEur, "es", 2)} €`,
        `${post.city}.`,
        "AE",
        post.groups,
        ...(hasDuties ? [post.duties, post.merits] : []),
      ]),
  );
  const page =
    pageOf(`<p class="parrafo">Las solicitudes se presentarán en el plazo de quince días hábiles desde el día siguiente a esta publicación.</p>
    <h5 class="anexo">ANEXO I</h5><table><thead><tr><th rowspan="2">N.º</th><th rowspan="2">Puesto de trabajo</th><th rowspan="2">Nivel</th><th rowspan="2">Comp. esp.</th>
    <th rowspan="2">Localidad</th><th colspan="2">Adscripción</th>${dutyHeaders}</tr><tr><th>AD</th><th>GR</th></tr></thead><tbody>${rows.join("")}</tbody></table>`);
  return {
    ref,
    day,
    page,
    department: posts[0]?.department,
    title: resolution(
      day,
      `convoca la provisión de puestos de trabajo por el sistema de libre designación${titleEnding}`,
    ),
  };
}

/** `calledOn` is the day of the call that its title cites. */
export function award(
  ref: string,
  day: string,
  awards: [InventedPost, string][],
  calledOn = "2012-01-02",
): InventedItem {
  const rows = awards.map(
    ([post, person], index) =>
      headingRow(post.heading, 9) +
      cells([
        index + 1,
        postCell(post),
        post.level,
        "UNIDAD INVENTADA. MADRID.",
        29,
        "77.777,77 €",
        `${person}.`,
        "9876543***",
        "A1",
      ]),
  );
  const page =
    pageOf(`<h5 class="anexo_num">ANEXO</h5><table><thead><tr><th colspan="3">Puesto adjudicado</th><th colspan="3">Puesto de procedencia</th><th colspan="3">Datos personales adjudicatario/a</th></tr>
    <tr><th>N.º</th><th>Puesto de trabajo</th><th>Nivel</th><th>Ministerio, centro directivo, provincia</th><th>Nivel</th><th>C. específico</th><th>Apellidos y nombre</th><th>NRP</th><th>Grupo</th></tr></thead>
    <tbody>${rows.join("")}</tbody></table>`);
  return {
    ref,
    day,
    page,
    department: awards[0]?.[0].department,
    title: resolution(
      day,
      `resuelve la convocatoria de libre designación, efectuada por Resolución de ${spelled(calledOn)}`,
    ),
  };
}

export function amendment(
  ref: string,
  day: string,
  verb: "corrigen errores en la" | "anula la Resolución",
  cited: InventedItem,
  text: string,
): InventedItem {
  const rest = `${verb} de ${spelled(cited.day)}, por la que se ${cited.title.split("por la que se ")[1]?.slice(0, -1)}`;
  return {
    ref,
    day,
    department: cited.department,
    title: resolution(day, rest),
    page: pageOf(`<p class="parrafo">${text}</p>`),
  };
}

export function decree(
  ref: string,
  day: string,
  act: "appoint" | "dismiss",
  office: string,
  person: string,
): InventedItem {
  const rest =
    act === "appoint"
      ? `designa ${office} a doña ${person}`
      : `dispone el cese de doña ${person} como ${office}`;
  return {
    ref,
    day,
    title: `Real Decreto 1/${day.slice(0, 4)}, de ${spelled(day).slice(0, -8)}, por el que se ${rest}.`,
  };
}
