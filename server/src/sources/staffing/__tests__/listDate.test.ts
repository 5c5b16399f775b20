import { listDateIn } from "../listDate.ts";

test.each([
  ["lists/250901-RPT-Tabla conjunta PF.xlsx", "Junio 2025", "2025-09-01"],
  ["RPT_20250901.xlsx", "", "2025-09-01"],
  ["rpt 2025-09-01.csv", "", "2025-09-01"],
  ["rpt-enero-2026.xlsx", "", "2026-01-01"],
  ["rpt.xlsx", "RELACION DE PUESTOS\nFecha: 02/03/2026", "2026-03-02"],
  ["rpt.xlsx", "Situación a 31 de marzo de 2026", "2026-03-31"],
  ["2025-09-01/rpt.xlsx", "", undefined],
  ["rpt-50239.xlsx", "PERSONAL FUNCIONARIO", undefined],
  ["991231-rpt.xlsx", "", undefined],
])("%s, titled %j, is of %s", (name, title, day) => expect(listDateIn(name, title, "2027-01-10")).toBe(day));
