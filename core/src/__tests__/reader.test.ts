import { querySchema } from "../index.ts";
import { postings, today } from "./searchRows.ts";

const read = (text, options) => querySchema.parse(postings.read(text, { today, whole: true, ...options }));
const said = (text, options) =>
  read(text, options).conditions.map(({ type, anyOf, negated }) => [
    negated ? `not ${type}` : type,
    ...anyOf,
  ]);

test.each([
  ["nivel superior a 24", { min: 25 }],
  ["con más de nivel 24", { min: 25 }],
  ["a partir del nivel 24", { min: 24 }],
  ["nivel 24 o superior", { min: 24 }],
  ["level 24+", { min: 24 }],
  ["hasta el nivel 22", { max: 22 }],
  ["below level 22", { max: 21 }],
  ["nivel 22 como máximo", { max: 22 }],
  ["niveles 18-22", { min: 18, max: 22 }],
  ["del nivel 18 al 22", { min: 18, max: 22 }],
  ["entre el nivel 18 y el 22", { min: 18, max: 22 }],
  ["levels between 18 and 22", { min: 18, max: 22 }],
  ["N18", { min: 18, max: 18 }],
])("%j is the levels %j", (text, range) => {
  expect([said(text), read(text).unknown]).toEqual([[["level", range]], []]);
});

test.each([
  ["más de 1.000 €", { min: 1000.01 }],
  ["at least €1,500 a month", { min: 1500 }],
  ["complemento específico de menos de 800,50", { max: 800.49 }],
  ["entre 500 y 900 euros", { min: 500, max: 900 }],
  ["desde 14.000 euros al año", { min: 1000 }],
  ["2k€ o más", { min: 2000 }],
])("%j is the allowances %j", (text, range) => expect(said(text)).toEqual([["allowance", range]]));

test.each([
  [
    "Soy funcionario de carrera A2, ¿qué hay en Lima?",
    [
      ["group", "A2"],
      ["place", { city: "Lima", countryId: "PE" }],
    ],
  ],
  ["grupo A", [["group", "A1", "A2"]]],
  ["C1/C2 o grupo E", [["group", "C1", "C2", "E"]]],
  ["niveles 18 y 22", [["level", { min: 18, max: 18 }, { min: 22, max: 22 }]]],
  ["embajadas y consulados", [["missionType", "embassy", "consulate"]]],
  [
    "vacantes y abiertas",
    [
      ["state", "vacant"],
      ["state", "open"],
    ],
  ],
  ["vacantes o abiertas", [["state", "vacant", "open"]]],
  [
    "de libre designación, no reservados a diplomáticos",
    [
      ["procedure", "libre_designacion"],
      ["not state", "diplomatsOnly"],
    ],
  ],
  ["que no estén en Asia ni en África", [["not place", { region: "asia" }, { region: "africa" }]]],
  ["¿No hay puestos fuera de España que haya en el Perú?", [["place", { countryId: "PE" }]]],
  ["show us posts in the US", [["place", { countryId: "US" }]]],
])("%j is read whole", (text, conditions) => {
  expect([said(text), read(text).unknown]).toEqual([conditions, []]);
});

test.each([
  ["restaurantes en Lima", ["restaurantes"]],
  ["cancil en Lima", ["cancil"]],
  ["embajadas o cónsules", ["embajadas o cónsules"]],
  ["en Lima no", ["no"]],
])("in %j, %j is not understood", (text, unknown) => expect(read(text).unknown).toEqual(unknown));

test("the caller's own words are not corrected", () => {
  expect(read("clima").corrections).toEqual([{ typed: "clima", read: "lima" }]);
  expect(read("clima", { ownWords: (word) => word === "clima" }).unknown).toEqual(["clima"]);
});

test("a quoted word is finished, in a search box too", () => {
  expect(read('"cónsul" lima', { whole: false }).conditions[0]).toMatchObject({ type: "words", whole: true });
  expect(read("cónsul lima", { whole: false }).conditions[0]).toMatchObject({ type: "words", whole: false });
});

test("a negation reaches neither into another clause nor past a turn", () => {
  expect(read("no, en Lima").unknown).toEqual(["no, en Lima"]);
  expect(said("no quiero Asia, quiero Europa").map(([type]) => type)).toEqual(["not place", "place"]);
});
