import { parse } from "csv-parse/sync";
import { existsSync, readFileSync } from "node:fs";
import { CALLS, derive, itemOn, listedAt, rowAt } from "../../../testing/inventedFacts.ts";
import { realMissions } from "../../../testing/inventedWorld.ts";
import { whereaboutsOf } from "../abroad.ts";
import { isDiplomatsOnly } from "../catalogue/postings.ts";
import { ministryOf } from "../ministries.ts";
import { ministryOffice } from "../ministryOffices.ts";
import { MissionDirectory } from "../missions.ts";

const directory = new MissionDirectory(await realMissions());
const office = (name, more = {}) =>
  ministryOffice({ ministry: "economia", name, locality: null, ...more }, directory);
const isAbroad = (unit, locality) =>
  whereaboutsOf({ headings: [unit], unit, locality }, directory) === "abroad";

test.each([
  [
    "OFICINA ECONOMICA Y COMERCIAL EN PERU - LIMA",
    {},
    "embassy PE Lima",
    "Oficina Económica y Comercial en Lima",
  ],
  ["OFECOME CHICAGO", {}, "consulate US Chicago", "Oficina Económica y Comercial en Chicago"],
  [
    "AGREGADURIA DE EC.Y COM. EN LA REP. DE CROACIA",
    {},
    "embassy HR Zagreb",
    "Agregaduría de Economía y Comercio en Zagreb",
  ],
  ["CONSEJERIA DE TURISMO EN ROMA", {}, "embassy IT Roma", "Consejería de Turismo en Roma"],
  [
    "CONSEJERIA DE TURISMO EN HAMBURG0",
    { countryId: "DE", locality: "HAMBURG" },
    "consulate DE Hamburgo",
    "Consejería de Turismo en Hamburgo",
  ],
  [
    "CONSEJERIA DE EDUCACION EN LOS ESTADOS UNIDOS DE MEXICO",
    {},
    "embassy MX Ciudad de México",
    "Consejería de Educación en Ciudad de México",
  ],
  [
    "CONSEJERIA DE EDUCACION EN EE.UU. - WASHINGTON",
    { locality: "MIAMI" },
    "consulate US Miami",
    "Consejería de Educación en Miami",
  ],
  [
    "CONSEJERIA DE TRABAJO EN CHILE - VARIAS CIUDADES",
    { locality: "CHILE" },
    "embassy CL Santiago de Chile",
    "Consejería de Trabajo en Santiago de Chile",
  ],
  ["OFICINA COMERCIAL EN UZBEKISTAN - TASKENT", {}, "embassy UZ Taskent", "Oficina Comercial en Taskent"],
  [
    "CONS. DE AGRIC. Y ALIMENT. EN MISION DIPLOMATICA EN JAPON",
    {},
    "embassy JP Tokio",
    "Consejería de Agricultura y Alimentación en Tokio",
  ],
  [
    "CONSEJERIA DE FINANZAS R.P. ANTE LA O.C.D.E.",
    {},
    "permanent_representation FR París",
    "Consejería de Finanzas, Representación Permanente ante la OCDE",
  ],
  [
    "REPRESENTACION PERMANENTE ANTE LAS N.UNIDAS-VIENA",
    {},
    "permanent_representation AT Viena",
    "Representación Permanente ante las Naciones Unidas",
  ],
])("%s %j", (name, more, place, tidy) => {
  const { type, countryId, city, name: found } = office(name, more);
  expect([`${type} ${countryId} ${city}`, found]).toEqual([place, tidy]);
});

test.each([
  ["MARRUECOS - RABAT", "MA Rabat"],
  ["EXTRANJERO - LIMA", "PE Lima"],
  ["KAZAJISTAN ALMATY", "KZ Almaty"],
  ["Vila do Porto (Isla de Santa María. Portugal)", "PT Vila do Porto"],
  ["Santiago de los Caballeros (República Dominicana)", "DO Santiago de los Caballeros"],
  ["Washington D.C. (EE. UU.)", "US Washington"],
  ["México D.F.", "MX Ciudad de México"],
  ["Sta. Fe de Bogotá", "CO Bogotá"],
  ["Guadalajara (México)", "MX Guadalajara"],
  ["San Juan (Argentina)", "AR San Juan"],
  ["Hong Kong (China)", "HK Hong Kong"],
  ["Puerto España", "TT Puerto España"],
  ["Dili (Timor Oriental)", "TL Dili"],
  ["Birmania - Yangón", "MM Yangón"],
])("the locality %s is %s", (locality, place) => {
  const { countryId, city } = office("Oficina Comercial", { locality });
  expect([isAbroad("Oficina Comercial", locality), `${countryId} ${city}`]).toEqual([true, place]);
});

test.each([
  ["Subdirección General de Iberoamérica, México y Cuba", null],
  ["Subdirección General de Oficinas Económicas y Comerciales en el Exterior", null],
  ["Unidad de Apoyo a Embajadas y Consulados", null],
  ["División de Consulados", null],
  ["Consejería de Turismo en París", "Madrid"],
  ["Consejería de Educación", "Córdoba"],
  ["Consejería de Agricultura en Guadalajara", null],
  ["Dirección Provincial", "Guadalajara"],
  ["Delegación de Defensa", "Santiago"],
  ["Dependencia de Aduanas", "Santiago de Compostela"],
  ["Subdelegación del Gobierno", "Granada"],
  ["Arsenal", "Cartagena"],
  ["Oficina de Correos", "Andorra (Teruel)"],
  ["Capitanía Marítima", "Santa Cruz de Tenerife"],
  ["Aeropuerto", "San Bartolomé"],
  ["Puesto fronterizo con Portugal", "Fuentes de Oñoro"],
  ["Oficina de Prestaciones", "Avenida de Portugal"],
  ["Centro Penitenciario", "Puerto de Santa María"],
])("%s, %s is in Spain", (unit, locality) => expect(isAbroad(unit, locality)).toBe(false));

test.each([
  ["Consulado General en Córdoba", "Córdoba"],
  ["Consejería de Trabajo en México", "Guadalajara"],
  ["Oficina Económica y Comercial", "Santiago de Chile"],
  ["Oficina Económica y Comercial", "Santiago (Chile)"],
  ["Oficina Económica y Comercial en Kazajistán", "Almaty"],
  ["Sección Laboral", "Valencia (Venezuela)"],
  ["Secretaría General", "Bruselas"],
  ["Sección Consular de la Embajada en Perú", null],
  ["Consulado General en Monterrey", "Monterrey (Nuevo León)"],
  ["Agregaduría de Defensa", "Embajada de España, Lima"],
  ["Agregaduría de Defensa", "Puerto España"],
  ["Oficina Española de Turismo en Dublín", null],
])("%s, %s is abroad", (unit, locality) => expect(isAbroad(unit, locality)).toBe(true));

test("an annex's office belongs to the ministry that calls, apart from the embassy and from other offices", () => {
  const department = "MINISTERIO DE INDUSTRIA, COMERCIO Y TURISMO";
  const headings = ["Secretaría de Estado", "Consejerías de Industria", "Embajada de España en Perú"];
  const { postings, items } = derive({
    items: [
      itemOn("2026-01-05", 1, CALLS, {
        rows: [rowAt("Embajada en Perú", null), rowAt("Oficina Técnica de Cooperación en Lima", "9")],
      }),
      itemOn("2026-01-05", 2, CALLS, {
        department,
        rows: [
          rowAt(headings[2], null, { headings }),
          rowAt("Consejería de Turismo en Lima", null),
          rowAt("S.G. de Comercio con Perú", "7", { locality: "Madrid" }),
        ],
      }),
    ],
  });
  expect(postings.map(({ data }) => `${data.ministry}: ${data.missionName}`).sort()).toEqual([
    "aecid: Oficina Técnica de Cooperación en Lima",
    "exteriores: Embajada en Perú",
    "industria: Consejería de Industria en Lima",
    "industria: Consejería de Turismo en Lima",
  ]);
  expect(items[1].shownRows.map(({ postCode }) => postCode)).toEqual([null, null]);
});

test("a list speaks only for its ministries, and a post that changes ministry keeps its id", () => {
  const trade = (ministry, code) =>
    listedAt("Lima", code, { ministry, missionType: null, unitName: "OFICINA COMERCIAL EN LIMA" });
  const lists = [
    {
      asOf: "2023-01-01",
      ministries: ["exteriores", "industria"],
      rows: [listedAt("Lima", "1"), trade("industria", "2"), trade("industria", "3")],
    },
    { asOf: "2024-01-01", ministries: ["economia"], rows: [trade("economia", "2")] },
    { asOf: "2025-01-01", ministries: ["industria"], rows: [trade("industria", "4")] },
  ];
  const after = (count) => derive({ lists: lists.slice(0, count) }).postings.map(({ data }) => data);
  const states = (count) => after(count).map(({ ministry, active }) => `${ministry} ${active}`);
  expect(states(2)).toEqual(["exteriores true", "economia true", "industria true"]);
  expect(states(3)).toEqual(["exteriores true", "economia true", "industria false", "industria true"]);
  expect(after(3)[1].id).toBe(after(1)[1].id);
});

test.each([
  ["MINISTERIO DE ASUNTOS ECONÓMICOS Y TRANSFORMACIÓN DIGITAL", undefined, "economia"],
  ["MINISTERIO DE ECONOMÍA, COMERCIO Y EMPRESA", 1, "economia"],
  ["MINISTERIO DE FOMENTO", undefined, "transportes"],
  ["MAUC", 50239, "exteriores"],
  ["", 33, "defensa"],
  ["", 77, "ministerio-77"],
  ["MINISTERIO DE JUVENTUD E INFANCIA", 77, "juventud-e-infancia"],
])("the ministry %j with the code %s is %s", (name, code, id) => expect(ministryOf(name, code)).toBe(id));

test("a post is reserved to diplomats only where theirs is the one corps named", () => {
  expect(
    ["0001-01", "0001", "Carrera Diplomática", "EX11", "0001-01 0601-01", "0011"].map(isDiplomatsOnly),
  ).toEqual([...[true, true, true], ...[false, false, false]]);
});

const REAL_UNITS = "../shared/figures/other-ministries-units.csv";
(existsSync(REAL_UNITS) ? test : test.skip)("the real units of 2018 are placed by their names alone", () => {
  const names = parse(readFileSync(REAL_UNITS), { columns: true }).map((row) => row.published_name);
  expect(names.filter((name) => !office(name) || !isAbroad(name, null))).toEqual([]);
  expect(names.filter((name) => /\./.test(office(name).name))).toEqual([]);
});
