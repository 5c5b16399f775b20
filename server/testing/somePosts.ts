// A few invented posts at real missions.
import type { InventedPost } from "./inventedPages.ts";
import { postAt, realMissions } from "./inventedWorld.ts";

const missions = await realMissions();

export function post(
  city: string,
  missionType: string,
  code: string,
  fields: Partial<InventedPost> = {},
): InventedPost {
  const unit = missions.find(
    (mission) => mission.city === city && mission.missionType === missionType && mission.countryId !== "VA",
  );
  if (!unit) throw new Error(`There is no ${missionType} in ${city}.`);
  return {
    ...postAt(unit, { code, name: "CANCILLER", level: 24, groups: "A1/A2", yearlyEur: 14_000 }),
    ...fields,
  };
}

export const RABAT = post("Rabat", "embassy", "7000001");
export const RABAT_CONSULATE = post("Rabat", "consulate", "7000002", {
  level: 22,
  groups: "A2/C1",
  yearlyEur: 7000,
});
export const LIMA = post("Lima", "embassy", "7000003", {
  name: "JEFE / JEFA DE NEGOCIADO DE VISADOS",
  level: 18,
  groups: "C1/C2",
  yearlyEur: 5600,
});
