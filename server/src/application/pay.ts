import type { SalaryTable } from "@destinos/core";
import type { Db } from "../db/queries.ts";
import { modules, multipliers, payRaises, salaryTables } from "../db/schema.ts";
import { tableInForce, type AbroadPay } from "../domain/pay.ts";

/** The table that every estimate uses. */
export async function loadSalaryTable(db: Db): Promise<SalaryTable | null> {
  const { year, rate } = payRaises;
  return tableInForce(
    await db.select().from(salaryTables),
    await db.select({ year, rate }).from(payRaises).orderBy(year),
  );
}

export async function loadAbroadPay(db: Db): Promise<AbroadPay> {
  const amounts = await db.select().from(modules);
  const byCountry = await db.select().from(multipliers);
  return {
    amounts: new Map(amounts.map((row) => [row.target, row.monthlyCents])),
    multipliers: new Map(byCountry.map((row) => [row.countryId, row.multiplier])),
  };
}
