// The estimate on the pay tables that ship with the project. The postings are invented.
import {
  estimateAt,
  estimatePosting,
  estimateSalary,
  GROUPS,
  groupMayApply,
  labelledEstimate,
  placeOfHighest,
} from "@destinos/core";
import fc from "fast-check";
import { readFileSync } from "node:fs";
import { packageFile } from "../../infrastructure/packageFiles.ts";
import { parsePayFile } from "../../sources/pay/payFile.ts";

const shipped = (name) => parsePayFile({ name, bytes: readFileSync(packageFile("data", name)) });
const table = await shipped("pay-2026.csv");
const next = await shipped("pay-2027.csv");

const clerk = { group: "C1", level: 18, triennia: { C1: 2, C2: 4 }, allowance: 40_000, module: null };
const senior = { group: "A1", level: 30, triennia: { A1: 8 }, allowance: 220_000, module: null };

test.each([
  [{ ...clerk, multiplier: 1 }, [0, 195_017, 29_738, 13_350, 151_929]],
  [{ ...clerk, multiplier: 2.5, children: 2 }, [310_981, 505_998, 22_887, 26_277, 456_834]],
  [{ ...senior, multiplier: 2, scheme: "pasivos" }, [551_031, 1_073_644, 146_913, 16_972, 909_759]],
])("the 2026 table, to the cent: %j", (input, expected) => {
  const { module, gross, irpf, social, net } = estimateSalary(table, input);
  expect([module, gross, irpf, social, net]).toEqual(expected);
});

test("an extra payment has no indemnity, and pays only the fixed quotas", () => {
  const { extraPayment } = estimateSalary(table, { ...senior, multiplier: 2, scheme: "pasivos" }).yearly;
  expect(extraPayment).toMatchObject({ gross: 85_605 + 8 * 3296 + 121_177 + 220_000, social: 16_972 });
});

test.each([
  [2, 0.08],
  [3, 0.1],
  [5, 0.12],
])("the grant for %i people is at most %d of a year's pay without triennia", (movers, share) => {
  const postPay = 12 * 138_724 + 2 * 85_605 + 14 * (121_177 + 220_000);
  expect(estimateSalary(table, { ...senior, multiplier: 2, movers }).yearly.grant).toBe(
    Math.round(share * 2 * postPay),
  );
});

test("the provisional 2027 table is 2026's with 4.5% more", () => {
  const cents = ({ groups, levelComplement }) =>
    [...groups.flatMap((row) => Object.values(row).slice(1)), ...levelComplement.map(({ eur }) => eur)].map(
      (euros) => Math.round(euros * 100),
    );
  expect(cents(next)).toEqual(cents(table).map((amount) => Math.round((amount * 1045) / 1000)));
  expect(next).toMatchObject({ provisional: true, quotas: table.quotas, irpfScale: table.irpfScale });
});

const anyInput = fc.record({
  group: fc.constantFrom(...GROUPS),
  level: fc.integer({ min: 14, max: 30 }),
  triennia: fc.record({ A1: fc.nat(10), C2: fc.nat(10) }),
  allowance: fc.option(fc.nat(500_000)),
  module: fc.constant(null),
  scheme: fc.constantFrom("general", "pasivos"),
  children: fc.nat(8),
  irpfRate: fc.option(fc.constantFrom(0, 0.15, 0.5), { freq: 2 }),
  socialRate: fc.option(fc.constantFrom(0, 0.065, 0.3), { freq: 2 }),
});
const anyTable = fc.constantFrom(table, next);
const anyMultiplier = fc.integer({ min: 100, max: 10_000 }).map((thousandths) => thousandths / 1000);

test("the net never falls as the multiplier rises", () => {
  fc.assert(
    fc.property(anyTable, anyInput, anyMultiplier, fc.nat(500), (pay, input, multiplier, step) => {
      const [low, high] = [multiplier, multiplier + step / 1000].map((at) => estimateAt(pay, input, at));
      expect(high.net).toBeGreaterThanOrEqual(low.net);
      expect(high.yearly.total.net).toBeGreaterThanOrEqual(low.yearly.total.net);
    }),
  );
});

test("the lines add up, in whole cents", () => {
  fc.assert(
    fc.property(anyTable, anyInput, anyMultiplier, (pay, input, multiplier) => {
      const month = estimateAt(pay, input, multiplier);
      const { extraPayment, total } = month.yearly;
      expect(month.base + month.triennia + month.levelComplement + month.allowance + month.module).toBe(
        month.gross,
      );
      for (const { gross, irpf, social, net } of [month, extraPayment, total]) {
        expect([gross, irpf, social].every((cents) => Number.isInteger(cents) && cents >= 0)).toBe(true);
        expect(net + irpf + social).toBe(gross);
      }
      expect(total.net).toBe(12 * month.net + 2 * extraPayment.net);
      expect(month.gross * (1 - month.irpfRate - month.socialRate)).toBeCloseTo(month.net, 5);
    }),
  );
});

test("an amount and its multiplier give the same month", () => {
  fc.assert(
    fc.property(anyInput, fc.nat(1_000_000), (input, module) => {
      const byAmount = estimateSalary(table, { ...input, module });
      expect(estimateAt(table, input, byAmount.multiplier).net).toBe(byAmount.net);
    }),
  );
});

describe("a posting's estimate", () => {
  const posting = {
    id: "p1",
    groups: ["C1", "C2"],
    level: 18,
    specificAllowanceEur: 400,
    figuresDate: "2026-03-01",
    abroadModuleEur: null,
    abroadMultiplier: null,
  };
  const situation = { group: "C1", triennia: clerk.triennia, scheme: "general", children: 2, movers: 4 };

  test("says when the indemnity is left out, and guesses none", () => {
    const { beforeIndemnity, estimate, madrid } = estimatePosting(table, posting, situation);
    expect([beforeIndemnity, estimate.module, estimate.net]).toEqual([true, null, madrid.net]);
  });

  test("takes what the user typed before the operator's figure", () => {
    const known = { ...posting, abroadModuleEur: 1000 };
    const module = (typed) => estimatePosting(table, known, situation, typed).estimate.module;
    expect(module(undefined)).toBe(100_000);
    expect(module({ multiplier: 2.5, amount: null })).toBe(310_981);
    expect(module({ multiplier: 2.5, amount: { postingId: "p1", cents: 123 } })).toBe(123);
    expect(module({ multiplier: 2.5, amount: { postingId: "another", cents: 123 } })).toBe(310_981);
  });

  test("raises an old allowance to the table's year", () => {
    const old = { ...posting, specificAllowanceEur: 1521.37, figuresDate: "2020-11-16" };
    const { estimate, allowanceRaisedFrom } = estimatePosting(table, old);
    expect([Math.round((estimate.allowance * 14) / 1000) * 10, allowanceRaisedFrom]).toEqual([24_550, 2020]);
    expect(estimatePosting(next, posting).estimate.allowance).toBe(41_800);
  });

  test("is for the post's own group where the user's may not apply", () => {
    expect(["C2", "A1", null].map((group) => groupMayApply(posting, group))).toEqual([true, false, null]);
    expect(estimatePosting(table, posting, { ...situation, group: "A1" }).input.group).toBe("C1");
    expect(estimatePosting(table, { ...posting, level: null }, situation)).toBeNull();
  });
});

test("posts are ranked only when all of each one's pay is known", () => {
  const at = (changes) => labelledEstimate(table, { ...clerk, multiplier: 2, ...changes });
  expect(placeOfHighest([at(), at({ multiplier: 3 }), at({ level: 20 })])).toBe(1);
  for (const rival of [at({ multiplier: null }), at({ allowance: null }), at(), null])
    expect(placeOfHighest([at(), rival])).toBeNull();
});
