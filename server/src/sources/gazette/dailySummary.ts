import { collapseSpace } from "@destinos/core";
import { z } from "zod";

export interface SummaryItem {
  gazetteRef: string;
  department: string;
  title: string;
  pdfPath: string | null;
}

export interface DailySummary {
  /** Lowest first. A day with an extraordinary issue has two. */
  issueNumbers: number[];
  items: SummaryItem[];
}

/** Its code is surer than its name, but a later renaming will bring a new one. */
const FOREIGN_MINISTRY_CODES = ["9562", "7120"];
const FOREIGN_MINISTRY_NAME = "MINISTERIO DE ASUNTOS EXTERIORES, UNIÓN EUROPEA Y COOPERACIÓN";

const replySchema = z.object({
  data: z.object({
    sumario: z.looseObject({ diario: z.union([z.array(z.looseObject({})).min(1), z.looseObject({})]) }),
  }),
});
const itemSchema = z.object({
  identificador: z.string().regex(/^BOE-[A-Z]-\d{4}-\d+$/),
  titulo: z.string().transform((title) => title.slice(0, 5000)),
  url_pdf: z.union([z.string(), z.object({ texto: z.string() }).transform(({ texto }) => texto)]).optional(),
});

type Node = Record<string, unknown>;

/** PostgreSQL cannot store a NUL character. */
const cleanText = (text: string): string => collapseSpace(text.replaceAll("\0", ""));

/** A lone child is an object in place of a list, and a lone parent keeps its children under `texto`. */
function children(parents: Node[], name: string): Node[] {
  return parents.flatMap(
    (parent) => [parent[name] ?? (parent.texto as Node | undefined)?.[name] ?? []].flat() as Node[],
  );
}

function itemsOf(department: Node): SummaryItem[] {
  const name = FOREIGN_MINISTRY_CODES.includes(String(department.codigo))
    ? FOREIGN_MINISTRY_NAME
    : cleanText(String(department.nombre ?? ""));
  return children([department, ...children([department], "epigrafe")], "item").map((node) => {
    const item = itemSchema.safeParse(node);
    if (!item.success) throw new Error("an item of the summary has no identifier or title");
    const { identificador, titulo, url_pdf } = item.data;
    return {
      gazetteRef: identificador,
      department: name,
      title: cleanText(titulo),
      pdfPath: url_pdf ? (URL.parse(url_pdf, "https://www.boe.es")?.pathname ?? null) : null,
    };
  });
}

/** Section II of one day's reply, extraordinary issues included. */
export function parseDailySummary(json: string): DailySummary {
  const reply = replySchema.safeParse(JSON.parse(json));
  if (!reply.success) throw new Error("the reply is not a daily summary");
  const issues = children([reply.data.data.sumario], "diario");
  const sections = children(issues, "seccion");
  if (sections.length === 0) throw new Error("the summary has no sections");
  const personnel = sections.filter((section) => /^2[AB]?$/.test(String(section.codigo)));
  return {
    issueNumbers: issues
      .map(({ numero }) => String(numero))
      .filter((number) => /^\d{1,3}$/.test(number))
      .map(Number)
      .sort((a, b) => a - b),
    items: children(personnel, "departamento").flatMap(itemsOf),
  };
}
