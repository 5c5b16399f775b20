import { collapseSpace, phraseOf } from "@destinos/core";
import { z } from "zod";

export interface SummaryItem {
  gazetteRef: string;
  title: string;
  pdfPath: string | null;
}

const MINISTRY_CODES = ["9562", "7120"];
const replySchema = z.object({
  data: z.object({
    sumario: z.looseObject({ diario: z.union([z.array(z.looseObject({})).min(1), z.looseObject({})]) }),
  }),
});
const itemSchema = z.object({
  identificador: z.string().regex(/^BOE-[A-Z]-\d{4}-\d+$/),
  titulo: z.string().max(5000),
  url_pdf: z.union([z.string(), z.object({ texto: z.string() }).transform(({ texto }) => texto)]).optional(),
});

type Node = Record<string, unknown>;

/** A lone child is an object in place of a list, and a lone parent keeps its children under `texto`. */
function children(parents: Node[], name: string): Node[] {
  return parents.flatMap(
    (parent) => [parent[name] ?? (parent.texto as Node | undefined)?.[name] ?? []].flat() as Node[],
  );
}

/** The foreign ministry's section II items in one day's reply, extraordinary issues included. */
export function parseDailySummary(json: string): SummaryItem[] {
  const reply = replySchema.safeParse(JSON.parse(json));
  if (!reply.success) throw new Error("the reply is not a daily summary");
  const sections = children(children([reply.data.data.sumario], "diario"), "seccion");
  if (sections.length === 0) throw new Error("the summary has no sections");
  const ministry = children(
    sections.filter((section) => /^2[AB]?$/.test(String(section.codigo))),
    "departamento",
  ).filter(
    (department) =>
      MINISTRY_CODES.includes(String(department.codigo)) ||
      phraseOf(String(department.nombre)).includes("asuntos exteriores"),
  );

  return children([...ministry, ...children(ministry, "epigrafe")], "item").map((node) => {
    const item = itemSchema.safeParse(node);
    if (!item.success) throw new Error("an item of the summary has no identifier or title");
    const { identificador, titulo, url_pdf } = item.data;
    return {
      gazetteRef: identificador,
      title: collapseSpace(titulo.replaceAll("\0", "")),
      pdfPath: url_pdf ? (URL.parse(url_pdf, "https://www.boe.es")?.pathname ?? null) : null,
    };
  });
}
