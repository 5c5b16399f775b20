import fc from "fast-check";
import { amends, CALLS, derive, itemOn, listedAt, resolves, rowAt } from "../../../testing/inventedFacts.ts";

const LIMA = rowAt("Embajada en Perú - Lima", "1", { order: 1, duties: "Caja.", merits: "Inglés." });
const TANGIER = rowAt("Consulado General en Tánger", "2", { order: 2, locality: "Tánger" });
const OSLO = rowAt("Embajada en Noruega - Oslo", "3");
const MADRID = rowAt("Subdirección General de México", "4", { locality: "Madrid" });
const call = itemOn("2026-03-02", 1, CALLS, {
  rows: [LIMA, TANGIER],
  closes: ["2026-03-23"],
  deadlineText: "En el plazo de quince días hábiles.",
});
const award = itemOn("2026-05-04", 2, resolves(call), {
  rows: [LIMA, TANGIER],
  holders: ["Ana Uno", "Berta Dos"],
});
const correction = (extras, cited = call, day = "2026-03-09") => itemOn(day, 9, amends(cited), extras);
const annulment = (cited, extras) => itemOn("2026-05-20", 8, amends(cited, "anula la Resolución"), extras);

function catalogue(items, facts = {}) {
  const built = derive({ items, ...facts });
  const posting = (code) => built.postings.find(({ data }) => data.postCode === code);
  const codeOf = (id) => built.postings.find(({ data }) => data.id === id).data.postCode;
  return {
    problems: built.problems.map(({ gazetteRef }) => gazetteRef),
    posting: (code) => ({ ...posting(code).data, lastCall: posting(code).lastCall }),
    holders: built.holders
      .map(
        (holder) => `${codeOf(holder.postingId)} ${holder.displayName} ${holder.fromDate} ${holder.toDate}`,
      )
      .sort(),
    item({ gazetteRef }) {
      const { item, postingIds, ...derived } = built.items.find(
        (other) => other.item.gazetteRef === gazetteRef,
      );
      const closes = item.closingDates.map(({ day }) => day);
      return {
        ...derived,
        annulled: item.annulled,
        closes,
        codes: postingIds.map(codeOf),
        call: item.call?.gazetteRef,
      };
    },
  };
}

describe("a result is tied to its call", () => {
  const sameDay = itemOn("2026-03-02", 3, CALLS, { rows: [OSLO] });
  const concurso = itemOn(
    "2026-03-02",
    4,
    "convoca concurso general para la provisión de puestos de trabajo",
  );
  const unread = { ...award, document: null, mentions: [], reading: "unread" };

  test("by the date and procedure that it cites", () => {
    const { item } = catalogue([call, concurso, unread]);
    expect([item(award).call, item(call).resolved, item(concurso).resolved]).toEqual([
      call.gazetteRef,
      true,
      false,
    ]);
  });
  test("by post codes where two calls fit, and else to none", () => {
    expect(catalogue([call, sameDay, award]).item(award).call).toBe(call.gazetteRef);
    expect(catalogue([call, sameDay, unread]).item(award).callId).toBeNull();
  });
  test("never to another ministry's call of that day, or to an older call of its posts", () => {
    expect(
      catalogue([{ ...sameDay, department: "MINISTERIO DE DEFENSA" }, award]).item(award).callId,
    ).toBeNull();
    expect(
      catalogue([itemOn("2026-01-05", 5, CALLS, { rows: [LIMA] }), award]).item(award).callId,
    ).toBeNull();
  });
  test("and an annulment that may mean a call with no post abroad annuls nothing", () => {
    const twin = { ...sameDay, document: null, isUnlistedTwin: true };
    const { item, problems } = catalogue([call, twin, annulment(call)]);
    expect([item(call).annulled, problems]).toEqual([false, [annulment(call).gazetteRef]]);
  });
});

describe("closing days", () => {
  test("come from every call that stands, and the newest gives the duties", () => {
    const later = itemOn("2026-05-18", 5, CALLS, {
      rows: [{ ...LIMA, duties: "Visados." }],
      closes: ["2026-06-08", "2026-06-15"],
    });
    expect(catalogue([later, call]).posting("1")).toMatchObject({
      closingDays: ["2026-03-23", "2026-06-08", "2026-06-15"],
      provision: "libre_designacion",
      lastCall: { gazetteRef: later.gazetteRef, duties: "Visados.", merits: "Inglés." },
    });
    expect(catalogue([later, call, annulment(later)]).posting("1")).toMatchObject({
      closingDays: ["2026-03-23"],
      lastCall: { duties: "Caja." },
    });
  });
  test.each([
    [{ closes: ["2026-03-30"] }, "2026-03-30"],
    [{ extension: { count: 10, unit: "workingDays" } }, "2026-04-07"],
    [{ restartsTerm: true }, "2026-03-30"],
    [{ rows: [OSLO] }, "2026-03-23"],
  ])("follow a correction: %j", (extras, day) => {
    const { item, posting } = catalogue([call, correction(extras)]);
    expect([item(call).closes, posting("2").closingDays, item(correction(extras)).closes]).toEqual([
      [day],
      [day],
      [],
    ]);
  });
  test.each([
    [{ closes: ["2026-03-30"] }, "2026-03-30"],
    [{ extension: { count: 10, unit: "workingDays" } }, "2026-04-07"],
    [{ restartsTerm: true }, "2026-03-30"],
  ])("move for one post alone where a correction says so: %j", (extras, day) => {
    const deadlineText = "El nuevo plazo es solo para el puesto número 2.";
    const change = correction({ ...extras, deadlineText, mentionedCodes: ["2"] });
    const { item, posting } = catalogue([call, change]);
    expect([item(call).closes, item(change).closes]).toEqual([["2026-03-23"], [day]]);
    expect([posting("1").closingDays, posting("2").closingDays]).toEqual([
      ["2026-03-23"],
      ["2026-03-23", day],
    ]);
  });
  test("are the operator's where given", () => {
    const closingCorrections = new Map([[call.gazetteRef, "2026-03-24"]]);
    const { posting } = catalogue([call, correction({ closes: ["2026-03-30"] })], { closingCorrections });
    expect(posting("1").closingDays).toEqual(["2026-03-24"]);
  });
  test("reach a post that a correction adds, and leave one that it withdraws", () => {
    const change = correction({ rows: [OSLO], withdrawn: [{ postCode: null, order: 2 }] });
    const { item, posting } = catalogue([call, change]);
    expect([item(call).codes, item(call).postsAbroad, item(change).codes]).toEqual([
      ["1", "3"],
      2,
      ["3", "2"],
    ]);
    expect([posting("2").closingDays, posting("3").closingDays]).toEqual([[], ["2026-03-23"]]);
  });
  test("stay for the posts that a partial annulment spares", () => {
    const { item, posting } = catalogue([call, annulment(call, { mentionedCodes: ["1"], partial: true })]);
    expect([item(call).annulled, posting("1").closingDays, posting("2").closingDays]).toEqual([
      false,
      [],
      ["2026-03-23"],
    ]);
  });
});

describe("a correction", () => {
  const changing = (field, was, now, reference = {}) =>
    correction({ changes: [{ field, was, now, postCode: null, order: null, ...reference }] });

  test.each([
    [changing("level", 24, 26, { postCode: "2" }), { level: 26 }],
    [changing("groups", ["A2"], ["A1", "A2"], { order: 2 }), { groups: ["A1", "A2"] }],
    [changing("yearlyAllowanceCents", 1_400_000, 700_000, { postCode: "2" }), { specificAllowanceEur: 500 }],
    [changing("unit", "CONSULADO GENERAL EN TANGER", "Consulado General en Tetuán"), { city: "Tetuán" }],
    [changing("locality", "Tánger", "Tetuán", { order: 2 }), { city: "Tetuán" }],
    [changing("unit", "Tánger", "Tetuán"), { city: "Tetuán", missionType: "consulate" }],
  ])("changes the row that it identifies (%#)", (change, expected) => {
    const { posting, problems, item } = catalogue([change, call]);
    expect(posting("2")).toMatchObject(expected);
    expect(posting("1")).toEqual(catalogue([call]).posting("1"));
    expect([problems, item(change).codes]).toEqual([[], ["2"]]);
  });
  test("that fits two rows changes neither, and is listed", () => {
    const change = changing("level", 24, 26);
    const { posting, problems, item } = catalogue([call, change]);
    expect([posting("1").level, posting("2").level, problems]).toEqual([24, 24, [change.gazetteRef]]);
    expect(item(change).postsAbroad).toBeNull();
  });
  test("of the previous post's level in an award leaves the post alone", () => {
    const changes = [{ field: "level", was: 18, now: 20, postCode: "1", order: null }];
    expect(catalogue([award, correction({ changes }, award, "2026-05-11")]).posting("1").level).toBe(24);
  });
  test("gives an award to another person on appeal, from the day that it is published", () => {
    const rows = [rowAt("", null, { unit: null, headings: [], order: 1, level: null })];
    const appeal = correction(
      { rows, holders: ["Carla Tres"], withdrawn: [{ postCode: null, order: 1 }] },
      award,
      "2026-05-25",
    );
    const { holders, item, problems } = catalogue([appeal, award, call]);
    expect(holders).toEqual(["1 Carla Tres 2026-05-25 null", "2 Berta Dos 2026-05-04 null"]);
    expect([item(appeal).call, item(appeal).codes, problems]).toEqual([call.gazetteRef, ["1"], []]);
  });
});

test("an annulled award gives no holder and leaves its call unresolved", () => {
  const { holders, item } = catalogue([call, award, annulment(award)]);
  expect([holders, item(award).annulled, item(call).resolved, item(call).annulled]).toEqual([
    [],
    true,
    false,
    false,
  ]);
});

test("only a whole reading says that there is no post abroad", () => {
  const count = (item) => catalogue([item]).item(item).postsAbroad;
  expect([
    count(itemOn("2026-03-02", 1, CALLS, { rows: [MADRID] })),
    count(itemOn("2026-03-02", 1, CALLS, { rows: [MADRID], problems: ["row 2 is missing"] })),
    count({ ...call, document: null, reading: "unread" }),
    count(itemOn("2026-03-02", 1, CALLS, { rows: [MADRID, LIMA, rowAt("Consulado en Marruecos", null)] })),
  ]).toEqual([0, null, null, 2]);
});

test("a vacancy lasts until an award that is newer than the list", () => {
  const vacancy = (asOf, ...items) => {
    const lists = [{ asOf, ministries: ["exteriores"], rows: [listedAt("Lima", "1", { vacant: true })] }];
    const { vacant, vacantAsOf } = catalogue(items, { lists }).posting("1");
    return [vacant, vacantAsOf];
  };
  expect(vacancy("2026-04-01", call)).toEqual([true, "2026-04-01"]);
  expect(vacancy("2026-04-01", award)).toEqual([false, null]);
  expect(vacancy("2026-05-10", award)).toEqual([true, "2026-05-10"]);
  expect(vacancy("2026-04-01", award, annulment(award))).toEqual([true, "2026-04-01"]);
});

test("a holder that the operator adds ends the term before, and never the term after", () => {
  const postingId = catalogue([award]).posting("1").id;
  const holders = (fromDate, toDate) =>
    catalogue([award], {
      addedHolders: [{ id: "added", postingId, name: "Zoe Cero", fromDate, toDate }],
    }).holders.slice(0, 2);
  expect(holders("2026-05-30", null)).toEqual([
    "1 Ana Uno 2026-05-04 2026-05-30",
    "1 Zoe Cero 2026-05-30 null",
  ]);
  expect(holders("2020-01-01", "2026-12-01")).toEqual([
    "1 Ana Uno 2026-05-04 null",
    "1 Zoe Cero 2020-01-01 2026-05-04",
  ]);
});

test("the facts give one catalogue in whatever order they arrive, with a derivation after each", () => {
  const list = (asOf, ministry, ...rows) => ({
    asOf,
    ministries: [ministry],
    rows: rows.map((row) => ({ ...row, ministry })),
  });
  const office = { missionType: null, unitName: "CONSEJERIA DE TURISMO EN PARIS" };
  const facts = [
    call,
    award,
    itemOn("2026-03-02", 3, CALLS, { rows: [OSLO, MADRID], closes: ["2026-03-23"] }),
    correction({
      changes: [{ field: "level", was: 24, now: 26, postCode: "2", order: null }],
      closes: ["2026-03-30"],
    }),
    annulment(award, { withdrawn: [{ postCode: "2", order: null }], partial: true }),
    itemOn("2025-02-03", 6, CALLS, {
      rows: [{ ...OSLO, postCode: null, level: 22 }],
      closes: ["2025-02-24"],
    }),
    list("2025-01-01", "exteriores", listedAt("Lima", "1", { vacant: true }), listedAt("Tokio", "5")),
    list("2026-04-01", "exteriores", listedAt("Lima", "1", { vacant: true, level: 22 })),
    list("2026-02-01", "industria", listedAt("París", "6", office)),
  ];
  const arriving = (order) => {
    let built = derive({});
    for (let count = 1; count <= order.length; count++) {
      const stored = order.slice(0, count);
      const lists = stored.filter((fact) => fact.asOf).sort((a, b) => a.asOf.localeCompare(b.asOf));
      const known = built.postings.map(({ key, data }) => ({ key, postCode: data.postCode }));
      built = derive({ lists, known, items: stored.filter((fact) => !fact.asOf) });
    }
    // A post first seen with no code keeps the id that it got then, so ids are compared by their codes.
    const { postings, holders, problems, items } = built;
    const text = JSON.stringify([
      postings.map(({ data, lastCall }) => [data, lastCall]),
      holders,
      problems,
      items,
    ]);
    return postings.reduce((json, { data }) => json.replaceAll(data.id, data.postCode), text);
  };
  const expected = arriving(facts);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(facts, { minLength: facts.length }),
      (order) => arriving(order) === expected,
    ),
    { seed: 8, numRuns: 12 },
  );
});
