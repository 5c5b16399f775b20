// A seeded set of invented posts and gazette items at the real missions.
import { shiftDay } from "@destinos/core";
import { readFileSync } from "node:fs";
import type { Unit } from "../src/domain/missions.ts";
import { countryName } from "../src/domain/places.ts";
import { packageFile } from "../src/infrastructure/packageFiles.ts";
import { parseDirectoryFile } from "../src/sources/missions/directoryFile.ts";
import { award, call, decree, type InventedItem, type InventedPost } from "./inventedPages.ts";

export interface Random {
  below(limit: number): number;
  pick<T>(items: readonly T[]): T;
}

export function seeded(seed: number): Random {
  let state = seed;
  const below = (limit: number): number =>
    Math.floor(((state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32) * limit);
  return { below, pick: <T>(items: readonly T[]) => items[below(items.length)] as T };
}

const ROLES: [string, number, string, number][] = [
  ["CANCILLER", 24, "A1/A2", 10_000],
  ["JEFE / JEFA DE NEGOCIADO DE VISADOS", 18, "C1/C2", 5500],
  ["CONSEJERO / CONSEJERA", 28, "A1", 20_000],
  ["OPERADOR / OPERADORA DE COMUNICACIONES", 18, "C1/C2", 7000],
  ["VICECANCILLER", 20, "A2/C1", 7500],
  ["SEGUNDA JEFATURA", 29, "A1", 26_000],
  ["SECRETARIO / SECRETARIA", 15, "C1/C2", 5000],
];
const NUMBERS = "UNO DOS TRES CUATRO CINCO SEIS SIETE OCHO NUEVE DIEZ".split(" ");

function headingOf({ missionType, countryId, city, publishedName }: Unit): string {
  if (missionType === "permanent_representation") return publishedName;
  return (
    missionType === "embassy"
      ? `EMBAJADA EN ${countryName(countryId ?? "")}-${city}`
      : `CONSULADO GENERAL EN ${city}`
  ).toUpperCase();
}

export async function realMissions(): Promise<Unit[]> {
  const units = await parseDirectoryFile({
    name: "missions.csv",
    bytes: readFileSync(packageFile("data", "missions.csv")),
  });
  return units.filter((unit) => unit.missionType && unit.countryId);
}

export function postAt(
  unit: Unit,
  fields: Pick<InventedPost, "code" | "name" | "level" | "groups" | "yearlyEur">,
): InventedPost {
  return {
    ...fields,
    unitCode: unit.unitCode,
    unitName: unit.publishedName,
    heading: headingOf(unit),
    city: unit.city,
    country: unit.countryId ?? "",
  };
}

/** Items are spread over the `days` days before `lastDay`. */
export async function inventWorld(size: {
  posts: number;
  items: number;
  days: number;
  lastDay: string;
  seed?: number;
}): Promise<{ posts: InventedPost[]; items: InventedItem[] }> {
  const random = seeded(size.seed ?? 1);
  const missions = await realMissions();
  const embassies = missions.filter((unit) => unit.missionType === "embassy");
  const posts = Array.from({ length: size.posts }, (_, index) => {
    const [name, level, groups, euros] = ROLES[
      Math.floor(index / missions.length) % ROLES.length
    ] as (typeof ROLES)[number];
    return postAt(missions[index % missions.length] as Unit, {
      code: `${8_000_000 + index}`,
      name,
      level,
      groups,
      yearlyEur: euros + random.below(300_000) / 100,
    });
  });

  const somePosts = (): InventedPost[] => [
    ...new Set(
      Array.from({ length: 1 + random.below(random.below(10) === 0 ? 30 : 4) }, () => random.pick(posts)),
    ),
  ];
  const surnames = (): string => `EJEMPLO ${random.pick(NUMBERS)} ${random.pick(NUMBERS)}`;
  const items = Array.from({ length: size.items }, (_, index) => {
    const day = shiftDay(size.lastDay, -Math.floor((index * size.days) / size.items));
    const ref = `BOE-A-${day.slice(0, 4)}-${900_000 - index}`;
    if (index % 5 < 2) return call(ref, day, somePosts());
    if (index % 5 < 4)
      return award(
        ref,
        day,
        somePosts().map((post) => [post, `${surnames()}, PERSONA`]),
      );
    return decree(
      ref,
      day,
      "appoint",
      `Embajadora de España en ${countryName(random.pick(embassies).countryId ?? "")}`,
      `Persona Ejemplo ${random.pick(NUMBERS).toLowerCase()}`,
    );
  });
  return { posts, items };
}
