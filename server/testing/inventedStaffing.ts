import writeWorkbook from "write-excel-file/node";
import { FOREIGN_AFFAIRS, type InventedPost } from "./inventedPages.ts";

export function staffingRows(posts: InventedPost[]): (string | number | null)[][] {
  return [
    ["RELACION DE PUESTOS DE TRABAJO"],
    ["DATOS INVENTADOS PARA PRUEBAS"],
    [
      "Minis.",
      "Unidad",
      "Denominación Unidad",
      "País U.",
      "Puesto",
      "Denominación Larga",
      "Nivel",
      "C.Específ.",
      "Gr/Sb",
      "Provis.",
      "Agr.cuer/cuer",
      "Estado",
    ],
    ...posts.map((post) => [
      (post.department ?? FOREIGN_AFFAIRS).staffingCode,
      post.unitCode,
      post.unitName,
      post.country,
      Number(post.code),
      post.name,
      post.level,
      post.yearlyEur,
      post.groups.replace("/", ""),
      "L",
      post.corps ?? "EX11",
      post.vacant ? "V" : "NV",
    ]),
  ];
}

export function staffingWorkbook(posts: InventedPost[]): Promise<Buffer> {
  return writeWorkbook(staffingRows(posts)).toBuffer();
}
