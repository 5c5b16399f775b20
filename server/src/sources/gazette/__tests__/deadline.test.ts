import { pageOf } from "../../../../testing/inventedPages.ts";
import { lastDayOf } from "../../../domain/deadlines.ts";
import { readDocument } from "../document.ts";

async function read(paragraphs, publishedOn, nature = "call") {
  const page = pageOf(paragraphs.map((text) => (text.startsWith("<") ? text : `<p>${text}</p>`)).join(""));
  return (await readDocument(page, nature, async () => null, publishedOn)).facts;
}
const days = ({ closingDates }) => closingDates.map(({ day }) => day);

test.each([
  ["2020-11-16", { count: 15, unit: "workingDays" }, "2020-12-07"],
  ["2026-11-28", { count: 15, unit: "workingDays" }, "2026-12-21"],
  ["2027-01-02", { count: 15, unit: "workingDays" }, "2027-01-25"],
  ["2027-03-19", { count: 5, unit: "workingDays" }, "2027-03-29"],
  ["2027-01-04", { count: 20, unit: "calendarDays" }, "2027-01-25"],
  ["2015-03-03", { count: 15, unit: "workingDays" }, "2015-03-20"],
  ["2028-01-31", { count: 1, unit: "months" }, "2028-02-29"],
])("published on %s, %o ends on %s", (publishedOn, term, lastDay) => {
  expect(lastDayOf(term, publishedOn)).toBe(lastDay);
});

// Invented sentences. Each sets or mentions a term that is not the one for applying.
const OTHER_TERMS = [
  "Los requisitos se cumplirán el día de finalización del plazo de presentación de solicitudes.",
  "Podrán participar quienes lleven seis meses en su destino al terminar el plazo de presentación de solicitudes.",
  "Las organizaciones sindicales remitirán su solicitud en el plazo de diez días desde la publicación.",
  "El certificado de méritos se solicitará en los cinco días siguientes a la publicación de la convocatoria.",
  "La solicitud del certificado se presentará en el plazo de tres días desde la publicación.",
  "Finalizado el plazo de presentación de solicitudes, habrá cinco días hábiles para subsanar desde la publicación de la lista.",
  "Las solicitudes podrán retirarse en los diez días siguientes a la finalización del plazo de presentación.",
  "Se admitirán renuncias a las solicitudes presentadas hasta diez días después de la publicación de la lista.",
  "Las organizaciones sindicales tendrán un vocal. La solicitud se presentará en diez días hábiles desde la publicación.",
  "La solicitud de revisión se presentará en cinco días hábiles desde la publicación de las valoraciones.",
  "El concurso se resolverá en el plazo de dos meses desde el fin de la presentación de solicitudes.",
  "El plazo de toma de posesión será de tres días hábiles desde la publicación, si así se solicita.",
  "Contra esta resolución podrá presentarse recurso de reposición en el plazo de un mes desde su publicación.",
];

test.each([
  [
    "El plazo de presentación de solicitudes será de quince días hábiles desde el siguiente a la publicación.",
    "2025-09-29",
  ],
  [
    "Las instancias, con el certificado de méritos, se dirigirán a la Sra. Subsecretaria dentro de los 15 días hábiles siguientes a la publicación.",
    "2025-09-29",
  ],
  ["Los interesados disponen de diez (10) días hábiles para presentar su solicitud.", "2025-09-22"],
  [
    "En el plazo de veinte días naturales desde la publicación, los aspirantes remitirán sus peticiones.",
    "2025-09-29",
  ],
  [
    "Las solicitudes se ajustarán al anexo II. Se presentarán en el plazo de un mes desde la publicación.",
    "2025-10-08",
  ],
  [
    "Las solicitudes, según la Ley 39/2015, de 1 de octubre, se presentarán en el plazo de quince días desde la publicación.",
    "2025-09-29",
  ],
  [
    "Las solicitudes, que serán vinculantes y no admitirán renuncia, se presentarán en el plazo de quince días hábiles desde la publicación.",
    "2025-09-29",
  ],
  ["El plazo de presentación de solicitudes finalizará el día 3 de octubre de 2025.", "2025-10-03"],
  [
    "Las solicitudes se presentarán desde el 10 de septiembre hasta las 14:00 horas del 24 de septiembre.",
    "2025-09-24",
  ],
  [
    "Las solicitudes se presentarán en el plazo de cinco días hábiles a partir del 15 de septiembre.",
    "2025-09-19",
  ],
  ["El plazo de presentación de instancias será de quince días hábiles.", "2025-09-29"],
  ["Las solicitudes se enviarán en diez días desde su publicación, por la sede electrónica.", "2025-09-22"],
  ["El plazo de inscripción será de dos semanas desde la publicación.", "2025-09-22"],
  [
    "Quienes tengan seis meses de antigüedad presentarán su solicitud en el plazo de diez días.",
    "2025-09-22",
  ],
  ["Las solicitudes se presentarán en los 15 días siguientes naturales a la publicación.", "2025-09-23"],
  ["Las solicitudes se presentarán en diez días hábiles desde el mismo día de la publicación.", "2025-09-19"],
  [
    "Las solicitudes se presentarán en diez días hábiles desde la publicación, hasta el 23-09-2025.",
    "2025-09-23",
  ],
  ["Las solicitudes se presentarán entre los días 10 y 24 de septiembre de 2025.", "2025-09-24"],
  [
    "El plazo para presentar solicitudes comenzará el día 10 de septiembre y finalizará el día 3 de octubre.",
    "2025-10-03",
  ],
  [
    "Las solicitudes se presentarán en cinco días hábiles desde el siguiente al 15 de septiembre.",
    "2025-09-22",
  ],
  [
    "Las solicitudes se presentarán en cinco días hábiles. Dicho plazo comenzará a contar el 15 de septiembre.",
    "2025-09-19",
  ],
])("among a concurso's other terms: %s", async (sentence, day) => {
  const facts = await read([...OTHER_TERMS, sentence, ...OTHER_TERMS], "2025-09-08");
  expect(days(facts)).toEqual([day]);
  expect(sentence).toContain(facts.deadlineText);
  expect(facts.problems.join()).not.toContain("applying");
});

test("a term takes its subject from the heading of its base", async () => {
  const bases = [
    "Tercera. Presentación de solicitudes.",
    "1. Se usará el anexo II.",
    "2. El plazo será de diez días.",
  ];
  expect(days(await read(bases, "2025-09-08"))).toEqual(["2025-09-22"]);
});

test.each([
  ["desde la publicación en el «Diario Oficial de la Unión Europea»", "does not start with this publication"],
  ["desde la fecha de esta resolución", "does not start with this publication"],
  ["a partir del quinto día siguiente a la publicación", "does not start with this publication"],
  ["para el anexo I y de veinte días hábiles para el anexo II", "several terms"],
  ["desde la publicación, para las vacantes que haya hasta el 31 de octubre", "several terms"],
  ["desde la publicación. El mes de agosto será inhábil", "August may not count"],
])(
  "a term that may end on another day is counted from publication and reported: %s",
  async (words, problem) => {
    const facts = await read([`Las solicitudes se presentarán en diez días hábiles ${words}.`], "2025-07-24");
    expect(days(facts)).toEqual(["2025-08-07"]);
    expect(facts.problems.join()).toContain(problem);
  },
);

test("with only other terms, the date is unknown and the operator is told", async () => {
  const facts = await read(OTHER_TERMS, "2025-09-08");
  expect(facts).toMatchObject({ closingDates: [], deadlineText: null });
  expect(facts.problems).toContain("no term for applying was found");
});

test("of two terms for applying, the earlier is taken and the doubt is reported", async () => {
  const term = (count) => `Las solicitudes se presentarán en el plazo de ${count} días desde la publicación.`;
  const facts = await read([term("quince"), term("diez")], "2025-09-08");
  expect(days(facts)).toEqual(["2025-09-22"]);
  expect(facts.problems).toContain("the text gives several terms for applying");
});

const LEAD = "Las solicitudes deberán presentarse en los siguientes plazos:";
test.each([
  [
    [
      LEAD,
      "a) Ministros Plenipotenciarios: hasta el 5 de marzo.",
      "b) Consejeros de Embajada: hasta el 10 de marzo.",
    ],
  ],
  [
    [
      LEAD,
      "– El 5 de marzo, para los Ministros Plenipotenciarios.",
      "– El 10 de marzo, para los Consejeros de Embajada.",
    ],
  ],
  [
    [
      LEAD,
      "<table><tr><td>Ministros Plenipotenciarios</td><td>5 de marzo de 2027</td></tr><tr><td>Consejeros de Embajada</td><td>10 de marzo de 2027</td></tr></table>",
    ],
  ],
  [
    [
      "El plazo de presentación de solicitudes finalizará el 5 de marzo para los Ministros Plenipotenciarios, y el 10 de marzo para los Consejeros de Embajada.",
    ],
  ],
  [
    [
      "Los Ministros Plenipotenciarios podrán presentar sus solicitudes hasta el 5 de marzo.",
      "Los Consejeros de Embajada podrán presentar sus solicitudes hasta el 10 de marzo.",
    ],
  ],
])("the diplomats' round gives a date for each rank: %j", async (paragraphs) => {
  expect((await read(paragraphs, "2027-02-15")).closingDates).toEqual([
    { day: "2027-03-05", label: "Ministros Plenipotenciarios" },
    { day: "2027-03-10", label: "Consejeros de Embajada" },
  ]);
});

test.each([
  [
    "Se abre un nuevo plazo de diez días hábiles desde el siguiente a esta publicación.",
    { closingDates: [{ day: "2025-09-22" }] },
  ],
  [
    "Se amplía el plazo de presentación de solicitudes hasta el 10 de octubre de 2025.",
    { closingDates: [{ day: "2025-10-10" }] },
  ],
  [
    "El plazo de presentación de solicitudes se amplía en cinco días hábiles.",
    { closingDates: [], extension: { count: 5, unit: "workingDays" } },
  ],
  [
    "El plazo de solicitudes empezará a contar de nuevo desde la publicación de esta corrección.",
    { closingDates: [], restartsTerm: true },
  ],
  [
    "Esta corrección no abre un nuevo plazo de quince días para presentar solicitudes.",
    { closingDates: [], restartsTerm: false },
  ],
  [
    "La convocatoria dio un plazo de quince días para presentar solicitudes desde su publicación.",
    { closingDates: [], extension: null },
  ],
  [
    "En el plazo de solicitudes, donde dice: «diez días hábiles», debe decir: «quince días hábiles».",
    { closingDates: [], extension: { count: 5, unit: "workingDays" } },
  ],
])("a correction: %s", async (sentence, expected) => {
  expect(await read([sentence], "2025-09-08", "correction")).toMatchObject({ ...expected, problems: [] });
});

test.each([
  [
    "En la base segunda, donde dice: «hasta el 14 de octubre», debe decir: «hasta el 28 de octubre».",
    "changes the term",
  ],
  [
    "En la base segunda, donde dice: «quince días hábiles», debe decir: «diez días hábiles».",
    "changes the term",
  ],
  [
    "Se abre un nuevo plazo, solo para el puesto n.º 3, de diez días desde esta publicación.",
    "only some of the posts",
  ],
])("a correction whose term needs the operator: %s", async (sentence, problem) => {
  expect((await read([sentence], "2025-09-08", "correction")).problems.join()).toContain(problem);
});
