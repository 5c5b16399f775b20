import fc from "fast-check";
import { GazetteSearch, newestFirst, pageOf, PostingSearch, TextIndex } from "../index.ts";

const posting = (city, countryId, countryNameEs, countryNameEn, more = {}) => ({
  id: city,
  city,
  countryId,
  countryNameEs,
  countryNameEn,
  missionType: "embassy",
  missionName: `Embajada en ${countryNameEs}`,
  postName: "Canciller",
  postCode: null,
  groups: ["A1"],
  level: 24,
  specificAllowanceEur: 500,
  active: true,
  ...more,
});
const postings = new PostingSearch([
  posting("Tánger", "MA", "Marruecos", "Morocco", {
    missionType: "consulate",
    missionName: "Consulado en Tánger",
    postName: "Jefe/Jefa de Visados",
    groups: ["C1", "C2"],
    level: 18,
    postCode: "1685527",
  }),
  posting("Washington", "US", "Estados Unidos", "United States", { specificAllowanceEur: 900 }),
  posting("Pekín", "CN", "China", "China", { specificAllowanceEur: null, level: null }),
  posting("Ciudad de México", "MX", "México", "Mexico"),
  posting("Roma", "IT", "Italia", "Italy"),
  posting("Bucarest", "RO", "Rumanía", "Romania"),
  posting("Ámsterdam", "NL", "Países Bajos", "Netherlands"),
  posting("Oslo", "NO", "Noruega", "Norway", { active: false }),
]);
const cities = (filter) => postings.search(filter).items.map(({ city }) => city);

test.each([
  ["TANGER", "Tánger"],
  ["marruecos", "Tánger"],
  ["visad tan", "Tánger"],
  ["consulado general de tánger", "Tánger"],
  ["consulados", "Tánger"],
  ["01685527", "Tánger"],
  ["EEUU", "Washington"],
  ["EE. UU.", "Washington"],
  ["Beijing", "Pekín"],
  ["beij", "Pekín"],
  ["Méjico", "Ciudad de México"],
  ["roma", "Roma"],
  ["romania", "Bucarest"],
  ["embassy in rome", "Roma"],
])("%j finds only %s", (q, city) => expect(cities({ q })).toEqual([city]));

test("a country's name does not find another whose formal name contains it", () => {
  const both = new PostingSearch([
    posting("Miami", "US", "Estados Unidos", "United States"),
    posting("Monterrey", "MX", "México", "Mexico"),
  ]);
  expect(both.search({ q: "estados unidos" }).items.map(({ city }) => city)).toEqual(["Miami"]);
});

test("every word must match, and inactive postings are not listed", () => {
  expect([cities({ q: "roma tanger" }), cities({ q: "oslo" }), cities({ q: "北京" })]).toEqual([[], [], []]);
});

test("sorting ignores accents and puts unknown values last", () => {
  expect(cities({ limit: 2 })).toEqual(["Ámsterdam", "Bucarest"]);
  expect([cities({ sort: "allowance" })[0], cities({ sort: "allowance" }).at(-1)]).toEqual([
    "Washington",
    "Pekín",
  ]);
  expect(postings.search({ sort: "level", offset: 5, limit: 1 })).toMatchObject({
    total: 7,
    items: [{ city: "Tánger" }],
  });
});

test("the advanced filters", () => {
  for (const filter of [{ group: "C2" }, { levelMin: 14, levelMax: 18 }, { postName: "visados" }])
    expect(cities(filter)).toEqual(["Tánger"]);
  expect(cities({ postName: "roma" })).toEqual([]);
});

test("the index finds what a plain scan finds", () => {
  const text = fc.array(fc.stringMatching(/^[bcx]{1,4}$/), { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(text, { maxLength: 100, size: "max" }), text, (documents, query) => {
      const index = new TextIndex(
        documents.map((words) => ({ text: words.join(" "), spellings: "", facets: [] })),
      );
      const expected = documents.filter((words) =>
        query.every((prefix) => words.some((word) => word.startsWith(prefix))),
      );
      expect(pageOf(documents, index.find(query.join(" ")), {})).toEqual({
        items: expected,
        total: expected.length,
      });
    }),
  );
});

test("a date range includes both of its ends", () => {
  const day = fc.integer({ min: 10, max: 28 }).map((date) => `2024-03-${date}`);
  fc.assert(
    fc.property(fc.array(day, { maxLength: 150, size: "max" }), day, day, (days, from, to) => {
      const gazette = new GazetteSearch();
      const items = days.map((publishedOn, index) => ({
        publishedOn,
        gazetteRef: `${index}`,
        places: [],
        countryIds: [],
      }));
      for (const item of items.sort(newestFirst)) gazette.add(item, { text: "", spellings: "" });
      expect(gazette.search({ from, to }).items.map((item) => item.publishedOn)).toEqual(
        days
          .filter((value) => value >= from && value <= to)
          .sort()
          .reverse(),
      );
    }),
  );
});
