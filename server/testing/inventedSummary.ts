import type { InventedItem } from "./inventedPages.ts";

export function summaryOfDay(items: InventedItem[]): string {
  const item = items.map(({ ref, day, title }) => ({
    identificador: ref,
    titulo: title,
    url_pdf: { texto: `https://www.boe.es/boe/dias/${day.replaceAll("-", "/")}/pdfs/${ref}.pdf` },
  }));
  const departamento = [
    {
      codigo: "9562",
      nombre: "MINISTERIO DE ASUNTOS EXTERIORES, UNIÓN EUROPEA Y COOPERACIÓN",
      epigrafe: [{ nombre: "Datos inventados", item }],
    },
  ];
  return JSON.stringify({
    status: { code: "200" },
    data: { sumario: { diario: [{ seccion: [{ codigo: "2B", departamento }] }] } },
  });
}
