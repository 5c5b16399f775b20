import { estimateSalary, formatDay, formatEuros, GROUPS, parseDecimal, salaryFormSchema } from "../index.ts";
import fc from "fast-check";

const flat = {
  year: 2026,
  irpfRate: 0.15,
  irpfScale: null,
  socialRate: 0.065,
  socialCeilingEur: null,
  quotas: [],
  groups: [{ group: "A1", baseMonthlyEur: 1300, trienniumMonthlyEur: 50 }],
  levelComplement: [{ level: 26, eur: 800 }],
};
const input = { group: "A1", level: 26, triennia: { A1: 3 }, allowance: 100_000, module: 200_000 };
const fields = {
  group: "A1",
  level: "26",
  triennia: Object.fromEntries(GROUPS.map((group) => [group, ""])),
  allowance: "",
  module: "",
  multiplier: "",
  scheme: "general",
  children: "",
  movers: "",
  irpfRate: "",
  socialRate: "",
};
const problems = (changes) =>
  salaryFormSchema.safeParse({ ...fields, ...changes }).error?.issues.map(({ message }) => message);

test("a flat table taxes the whole gross", () => {
  expect(estimateSalary(flat, input)).toMatchObject({
    gross: 525_000,
    irpf: 78_750,
    social: 34_125,
    net: 412_125,
  });
});

test("the user's own rates replace the table's, even at 0", () => {
  expect(estimateSalary(flat, { ...input, irpfRate: 0, socialRate: 0.02 })).toMatchObject({
    irpf: 0,
    social: 10_500,
    net: 514_500,
  });
});

test("an unknown amount is left out and stays unknown", () => {
  expect(estimateSalary(flat, { ...input, module: null })).toMatchObject({ gross: 325_000, module: null });
});

test.each([{ group: "C1" }, { level: 27 }, { triennia: { C2: 1 } }])(
  "a figure that the table lacks gives no result: %j",
  (change) => {
    expect(estimateSalary(flat, { ...input, ...change })).toBeNull();
  },
);

test.each([
  [{ level: "13" }, "level"],
  [{ level: "31" }, "level"],
  [{ level: "2e1" }, "level"],
  [{ module: "-5" }, "amount"],
  [{ module: "3.0000" }, "amount"],
  [{ allowance: "3,0000" }, "amount"],
  [{ module: "1.234,567" }, "amount"],
  [{ module: "0.123" }, "amount"],
  [{ multiplier: "2500" }, "multiplier"],
  [{ children: "1.5" }, "children"],
  [{ movers: "0" }, "movers"],
  [{ irpfRate: "51" }, "rate"],
  [{ triennia: { ...fields.triennia, A1: "25" } }, "triennia"],
  [{ triennia: { ...fields.triennia, A1: "1,5" } }, "triennia"],
  [{ triennia: { ...fields.triennia, A1: "15", C1: "6" } }, "trienniaTotal"],
])("the form refuses %j", (changes, message) => expect(problems(changes)).toEqual([message]));

test("the form reads amounts and rates in either spelling", () => {
  expect(
    salaryFormSchema.parse({
      ...fields,
      allowance: "1.234,5",
      module: "2,000.50",
      irpfRate: "12,5",
      socialRate: "4.389",
    }),
  ).toMatchObject({
    allowance: 123_450,
    module: 200_050,
    irpfRate: 0.125,
    socialRate: expect.closeTo(0.04389, 6),
  });
});

test.each([
  ["21.299,18 €", 21299.18],
  ["4 524,80", 4524.8],
  ["1.300", 1300],
  ["0.065", 0.065],
  ["1.2.3", null],
  ["12,34,56", null],
  ["-1.300", null],
  ["", null],
])("parseDecimal(%j) is %j", (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test("any amount reads back from either language", () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), fc.constantFrom("es", "en"), (cents, language) => {
      expect(parseDecimal(formatEuros(cents / 100, language))).toBe(cents / 100);
    }),
  );
});

test("any text gives a finite amount or none", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d., €e+-]{0,60}$/), (text) => {
      const value = parseDecimal(text);
      expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(true);
    }),
  );
});

test("amounts and dates follow the language", () => {
  expect([formatEuros(4121.25, "es"), formatEuros(4121.25, "en"), formatDay("2027-01-15", "es")]).toEqual([
    "4.121,25\u00a0€",
    "€4,121.25",
    "15 ene 2027",
  ]);
});
