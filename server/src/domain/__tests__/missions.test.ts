import { madridDay, nextMadridMidnight } from "@destinos/core";
import { realMissions } from "../../../testing/inventedWorld.ts";
import { officeOf } from "../catalogue/offices.ts";
import { MissionDirectory } from "../missions.ts";
import { postNameKey } from "../names.ts";

const units = await realMissions();
const directory = new MissionDirectory(units);
const describeMission = (mission) => mission && `${mission.type} ${mission.countryId} ${mission.city}`;

test.each([
  ["EMBAJADA EN REPÚBLICA ITALIANA-ROMA", null, "embassy IT Roma"],
  ["Embajada de España en Roma", null, "embassy IT Roma"],
  ["Embajada ante la Santa Sede", "Roma", "embassy VA Roma"],
  ["EMBAJADA EN GUINEA-BISSAU", null, "embassy GW Bisáu"],
  ["Embajada en Guinea - Conakry", null, "embassy GN Conakri"],
  ["Embajada en Trinidad y Tobago - Puerto España", null, "embassy TT Puerto España"],
  ["Embajada", "Nueva Delhi (India)", "embassy IN Nueva Delhi"],
  ["CONSULADO GENERAL EN MÉXICO - GUADALAJARA", null, "consulate MX Guadalajara"],
  ["Consulado General en México", null, "consulate MX Ciudad de México"],
  ["Consulado General en Hong Kong (China)", null, "consulate HK Hong Kong"],
  ["Consulado General en San Juan de Puerto Rico (EE. UU.)", null, "consulate US San Juan de Puerto Rico"],
  ["Consulado General en Bangalore (India)", null, "consulate IN Bangalore"],
  ["EMBAJADA EN REPÚBLICA DE MOLDAVIA-CHISINAU", null, "embassy MD Chisinau"],
  ["Mis. Perm. España ante Nac. Unid.-N.Y. (USA)", "Nueva York", "permanent_representation US Nueva York"],
  ["Consulado General en San Juan (Puerto Rico)", null, "consulate US San Juan de Puerto Rico"],
  ["Consulado General en Santiago de Cuba", null, undefined],
  ["Representación Permanente", "Bruselas", undefined],
  ["Consulado General en Dusseldorff (Alemania)", null, undefined],
  ["Consulado General en Marruecos", null, undefined],
  ["Consulado General en Tánger", "Lima", undefined],
  ["Oficina Técnica de Cooperación en Lima", "Lima", undefined],
])("%s, %s", (heading, locality, expected) =>
  expect(describeMission(directory.locate(heading, locality))).toBe(expected),
);

test("every unit's published name finds that unit", () => {
  expect(
    units
      .filter((unit) => directory.locate(unit.publishedName) !== directory.ofUnit(unit.unitCode))
      .map((unit) => unit.publishedName),
  ).toEqual([]);
});

test.each(
  [
    ["en la República Helénica", "GR"],
    ["en los Estados Unidos Mexicanos", "MX"],
    ["en la Confederación Suiza", "CH"],
    ["en la República de Guinea Ecuatorial", "GQ"],
    ["en la República Democrática del Congo", "CD"],
    ["en la República del Níger", "NE"],
    ["en la República de Corea", "KR"],
    ["ante la Santa Sede", "VA"],
    ["en la República de Iraq", "IQ"],
    ["en el Reino Unido de Gran Bretaña e Irlanda del Norte", "GB"],
    ["en la República Argelina Democrática y Popular", "DZ"],
    ["en el Reino Hachemita de Jordania", "JO"],
    ["en la República del Congo"],
    ["en la República de Sudán del Sur"],
    ["en Papúa Nueva Guinea"],
    ["en la Commonwealth de Dominica"],
    ["en la República de San Marino"],
    ["en la República Popular Democrática de Corea"],
    ["ante la Soberana y Militar Orden de Malta"],
  ].map(([state, id]) => [state, id]),
)("the ambassador %s is at the embassy in %s", (state, countryId) => {
  expect(officeOf(`Embajador de España ${state}`, directory).mission?.countryId).toBe(countryId);
});

test.each([
  ["Embajador Representante Permanente de España ante las Naciones Unidas", "Nueva York", true],
  ["Embajadora Representante Permanente Adjunta de España ante la Unión Europea", "Bruselas", false],
  [
    "Embajador Representante de España en el Comité Político y de Seguridad del Consejo de la Unión Europea",
    "Bruselas",
    false,
  ],
  [
    "Embajador Representante Permanente de España ante la Organización para la Seguridad y la Cooperación en Europa",
    "Viena",
    true,
  ],
  [
    "Embajador Representante Permanente de España en el Consejo de la Organización del Tratado del Atlántico Norte",
    "Bruselas",
    true,
  ],
])("%s", (office, city, isHead) =>
  expect(officeOf(office, directory)).toMatchObject({ mission: { city }, isHead }),
);

test("a post's name is the same in every gender and spelling", () => {
  expect(
    new Set(
      [
        "JEFE / JEFA DE NEGOCIADO DE VISADOS N18",
        "Jefe/a de Negociado de Visados",
        "Jefa Negociado Visados",
      ].map(postNameKey),
    ).size,
  ).toBe(1);
  expect(
    ["JEFE / JEFA DE MISION", "Embajador/a", "REPRESENTANTE PERMANENTE ADJUNTO / ADJUNTA"].map(postNameKey),
  ).toEqual(["head", "head", "deputy"]);
});

test.each([
  ["2027-03-27T23:00:00Z", "2027-03-28", "2027-03-28T22:00:00.000Z"],
  ["2027-10-30T22:00:00Z", "2027-10-31", "2027-10-31T23:00:00.000Z"],
  ["2027-10-31T22:59:59Z", "2027-10-31", "2027-10-31T23:00:00.000Z"],
])("at %s it is %s in Madrid until %s", (now, day, end) => {
  expect([madridDay(new Date(now)), nextMadridMidnight(new Date(now)).toISOString()]).toEqual([day, end]);
});
