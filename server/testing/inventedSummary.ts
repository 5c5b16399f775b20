import { groupBy } from "@destinos/core";
import { FOREIGN_AFFAIRS, type InventedItem } from "./inventedPages.ts";

/** Without `issueNumber` the issue has none, so that a folder of scattered days shows no missing issues. */
export function summaryOfDay(items: InventedItem[], issueNumber?: number): string {
  const departments = groupBy(items, (item) => item.department ?? FOREIGN_AFFAIRS);
  const departamento = [...departments].map(([{ gazetteCode, name }, own]) => {
    const item = own.map(({ ref, day, title }) => ({
      identificador: ref,
      titulo: title,
      url_pdf: { texto: `https://www.boe.es/boe/dias/${day.replaceAll("-", "/")}/pdfs/${ref}.pdf` },
    }));
    return { codigo: gazetteCode, nombre: name, epigrafe: [{ nombre: "Datos inventados", item }] };
  });
  const issue = { numero: issueNumber?.toString(), seccion: [{ codigo: "2B", departamento }] };
  return JSON.stringify({ status: { code: "200" }, data: { sumario: { diario: [issue] } } });
}
