import fc from "fast-check";
import { matchedSpans, NameSearch, Speller } from "../index.ts";
import { gazetteOf, item, postings, today } from "./searchRows.ts";

const search = (filter, options = {}) => postings.search(filter, { today, go: true, ...options });
const ids = (filter, options) => search(filter, options).items.map(({ id }) => id);

describe("postings", () => {
  test.each([
    ["TANGER", "tanger"],
    ["Ta\u0301nger", "tanger"],
    ["marruecos", "tanger"],
    ["visad tan", "tanger"],
    ["consulado general de tánger", "tanger"],
    ["jefas de visado", "tanger"],
    ["01685527", "tanger"],
    ["16855", "tanger"],
    ["EE. UU.", "angeles washington"],
    ["estados unidos", "angeles washington"],
    ["washington dc", "washington"],
    ["Beijing", "pekin"],
    ["beij", "pekin"],
    ["Méjico", "mexico monterrey"],
    ["roma", "roma"],
    ["romania", "bucarest"],
    ["embassy in rome", "roma"],
    ["Roma, Italia", "roma"],
    ["puestos en La Haya", "haya"],
    ["buenosaires", "baires"],
    ["embajadora", "roma"],
    ["cancilleres", "lima"],
    ["ambassador", "roma"],
    ["reper", "ue otan consejo"],
    ["reper otan", "otan"],
    ["ante la UE", "ue"],
    ["consejo de europa", "consejo"],
    ["ofecomes", "sanjose"],
    ["oficinas comerciales", "sanjose"],
    ["oficina c", "sanjose"],
    ["consejería", "abuya"],
    ["ministerio de educación", "abuya"],
    ["asia", "pekin teheran"],
    ["oriente medio", "teheran"],
    ["africa", "abuya niamey tanger"],
    ["america del sur", "baires lima"],
    ["canciller ameri", "lima"],
    ["sudameri", "baires lima"],
    ["consulados en europa", "burdeos milan"],
    ["asia excepto china", "teheran"],
    ["africa, ni niger ni nigeria", "tanger"],
    ["lima o tánger", "lima tanger"],
    ["cancilleres y embajadores", "lima roma"],
    ["C1", "tanger"],
    ["A2 o subgrupo C1", "lima tanger"],
    ["nivel 18", "tanger"],
    ["hasta nivel 18", "burdeos tanger"],
    ["más de 1.000 €", "washington"],
    ["vacantes", "washington"],
    ["convocatorias abiertas", "lima tanger"],
    ["concurso", "tanger"],
    ["niger", "niamey abuya"],
    ["consul", "angeles milan burdeos monterrey tanger"],
    ["consul general", "milan angeles burdeos monterrey tanger"],
  ])("%j finds %s, in that order", (q, expected) => {
    expect(ids({ q }).join(" ")).toBe(expected);
    expect(search({ q }).query.corrections).toEqual([]);
  });

  test.each([
    ["wasington", "washington", "washington"],
    ["bruxelas", "bruselas", "otan ue"],
    ["canciler", "canciller", "lima"],
    ["copenague", "copenhague", "copenhague"],
    ["argentian", "argentina", "baires"],
    ["marreucso", "marruecos", "tanger"],
    ["suramerca", "suramerica", "baires lima"],
    ["vacnates", "vacantes", "washington"],
    ["wasingt", "washington", "washington"],
  ])("%j is corrected to %j", (q, read, expected) => {
    expect(search({ q }).query.corrections).toEqual([{ typed: q, read }]);
    expect(ids({ q }).join(" ")).toBe(expected);
  });

  test.each(["Irak", "Iraq", "Islandia", "lina", "1685528", "roma tanger", "oslo", "北京", "lima paella"])(
    "%j finds nothing, and is not corrected",
    (q) => expect(search({ q })).toMatchObject({ total: 0, query: { corrections: [] } }),
  );

  test("every start of a name finds its post while it is typed", () => {
    for (const [text, id] of [
      ["jefe de visados en tanger", "tanger"],
      ["consulado general en los angeles", "angeles"],
      ["embajada estados unidos", "washington"],
      ["representacion permanente ante la union europea", "ue"],
      ["oficina economica y comercial en san jose", "sanjose"],
      ["canciller latinoamerica", "lima"],
    ])
      for (let length = 1; length <= text.length; length++) {
        const q = text.slice(0, length);
        expect([q, ids({ q }).includes(id)]).toEqual([q, true]);
      }
  });

  test("without GO, a typed group or level is reported and not applied", () => {
    const { total, query } = search({ q: "C1 nivel 18 africa" }, { go: false });
    expect([total, query.locked.map(({ text }) => text)]).toEqual([3, ["C1", "nivel 18"]]);
  });

  test.each([
    [{ group: "C1" }, "tanger"],
    [{ levelMin: 16, levelMax: 18 }, "tanger"],
    [{ postName: "cónsul general" }, "milan"],
    [{ postName: "visados" }, "tanger"],
    [{ postName: "roma" }, ""],
    [{ vacant: true }, "washington"],
    [{ region: "middle_east" }, "teheran"],
    [{ ministry: "economia" }, "sanjose"],
    [{ diplomatsOnly: false, q: "china o italia" }, "pekin"],
    [{ sort: "closing", limit: 3 }, "lima tanger abuya"],
    [{ sort: "allowance", limit: 1 }, "washington"],
    [{ sort: "level", offset: 19 }, "burdeos pekin"],
    [{ sort: "city", q: "consul general", limit: 1 }, "burdeos"],
  ])("the filter %j gives %j", (filter, expected) => expect(ids(filter).join(" ")).toBe(expected));

  test("what is open turns over with the day", () => {
    const open = (day) => ids({ open: true }, { today: day });
    expect([today, "2027-01-11", "2027-01-26"].map(open)).toEqual([["lima", "tanger"], ["tanger"], []]);
  });

  test("a saved filter fits the postings that it lists", () => {
    const fits = postings.matcher({ q: "europa", levelMin: 24, missionType: "embassy" }, { today, go: true });
    expect(["roma", "milan", "lima", "oslo", "gone"].filter(fits)).toEqual(["roma"]);
  });

  test("pages follow one another, and no text makes the search fail", () => {
    const word = fc.constantFrom(
      ..."con consul general o y no nivel 18 C1 en e € más de asia , - niger".split(" "),
    );
    const text = fc.oneof(
      fc.array(word, { maxLength: 6 }).map((words) => words.join(" ")),
      fc.string({ unit: "binary" }),
    );
    fc.assert(
      fc.property(text, fc.nat(8), fc.nat(8), (q, offset, limit) => {
        expect(ids({ q, offset, limit })).toEqual(ids({ q }).slice(offset, offset + limit));
      }),
      { numRuns: 500 },
    );
  });
});

describe("the gazette", () => {
  const decree = (rest) => `Real Decreto 276/2024, de 19 de marzo, por el que se ${rest}.`;
  const named = decree("designa Embajadora de España en Italia a doña María de los Ángeles Milán San José");
  const gazette = gazetteOf([
    item("call", "2026-12-30", "call", "Resolución por la que se convoca", ["lima", "tanger"], {
      closingDates: [{ day: "2027-01-25" }],
    }),
    item("award", "2025-05-05", "award", "Resolución por la que se resuelve", ["milan"]),
    item("named", "2024-03-20", "appointment", named, ["roma"]),
    item(
      "dismissed",
      "2024-03-20",
      "dismissal",
      decree("dispone el cese de don Luis de la Calle Gil como Embajador"),
      [],
      {
        countryIds: ["IS"],
      },
    ),
  ]);
  const found = (filter) =>
    gazette
      .search(filter, { today, go: true })
      .items.map(({ id }) => id)
      .join(" ");

  test.each([
    ["adjudicacion", "award"],
    ["nombramientos", "named"],
    ["convocatorias y ceses", "call dismissed"],
    ["milan", "award"],
    ["los angeles", ""],
    ["san jose", ""],
    ["embajadora milan", ""],
    ["maria de los angeles milan", "named"],
    ["luis gil", "dismissed"],
    ["cese de luis de la calle", "dismissed"],
    [named, "named"],
    ["276/2024", "dismissed named"],
    ["iceland", "dismissed"],
    ["europa 2025", "award"],
    ["abiertas", "call"],
    ["C1 tanger", "call"],
    ["C1 lima", ""],
    ["boe-a-2026-4", "call"],
    ["BOE-A-202", "call award dismissed named"],
  ])("%j finds %j", (q, expected) => expect(found({ q })).toBe(expected));

  test("the filters", () => {
    const filters = [
      { open: true },
      { region: "northern_europe" },
      { country: "PE" },
      { ministry: "defensa" },
    ];
    expect(filters.map(found)).toEqual(["call", "dismissed", "call", ""]);
  });

  test("a date range includes both of its ends", () => {
    const day = fc.integer({ min: 10, max: 28 }).map((date) => `2024-03-${date}`);
    fc.assert(
      fc.property(fc.array(day, { maxLength: 150, size: "max" }), day, day, (days, from, to) => {
        const { items } = gazetteOf(days.map((on) => item("", on, "call", ""))).search(
          { from, to },
          { today },
        );
        const expected = days.filter((value) => value >= from && value <= to).sort();
        expect(items.map(({ publishedOn }) => publishedOn)).toEqual(expected.reverse());
      }),
    );
  });
});

test.each([
  ["visad tanjer", "Jefe/Jefa de Visados, Consulado en Tánger", ["Visados", "Tánger"]],
  ["embajadoras italy", "Embajador en Italia", ["Embajador", "Italia"]],
  ["los angeles", "Los cónsules de Los Ángeles", ["Los Ángeles"]],
  ["chancellor no lima", "Canciller en Lima", ["Canciller"]],
])("%j marks its words in %j", (q, text, marked) => {
  const spans = matchedSpans(text, search({ q }).query);
  expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual(marked);
});

test("the index finds what a plain scan finds", () => {
  const text = fc.array(fc.stringMatching(/^[bcx]{1,4}$/), { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(text, { maxLength: 100, size: "max" }), text, (rows, query) => {
      const found = new NameSearch(rows, (words) => ({ name: words.join(" ") })).search(query.join(" "));
      const expected = rows.filter((words) =>
        query.every((start) => words.some((word) => word.startsWith(start))),
      );
      expect(found.toSorted()).toEqual(expected.toSorted());
    }),
  );
});

test("one edit is forgiven from five letters, and two from nine", () => {
  const speller = new Speller(["lima", "rabat", "estocolmo"]);
  const typed = ["lina", "limma", "rbaat", "rbata", "setocolom", "estoclom", "setcoolom"];
  const read = [undefined, "lima", "rabat", undefined, "estocolmo", undefined, undefined];
  expect(typed.map((word) => speller.correct(word))).toEqual(read);
});
