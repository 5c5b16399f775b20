// A seeded set of invented posts and gazette items at the real missions.
import { distinct, groupBy, remembered, shiftDay } from "@destinos/core";
import { readFileSync } from "node:fs";
import type { Unit } from "../src/domain/missions.ts";
import { countryName } from "../src/domain/places.ts";
import { packageFile } from "../src/infrastructure/packageFiles.ts";
import { parseDirectoryFile } from "../src/sources/missions/directoryFile.ts";
import {
  award,
  call,
  decree,
  type InventedDepartment,
  type InventedItem,
  type InventedPost,
} from "./inventedPages.ts";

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
export const DIPLOMATIC_CORPS = "0001-01";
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

export const TRADE = {
  name: "MINISTERIO DE ECONOMÍA, COMERCIO Y EMPRESA",
  gazetteCode: "9591",
  staffingCode: 52348,
};
export const TOURISM = {
  name: "MINISTERIO DE INDUSTRIA Y TURISMO",
  gazetteCode: "9589",
  staffingCode: 52315,
};
export const EDUCATION = {
  name: "MINISTERIO DE EDUCACIÓN, FORMACIÓN PROFESIONAL Y DEPORTES",
  gazetteCode: "9590",
  staffingCode: 52303,
};
const OFFICES = new Map([
  [TRADE, "OFICINA ECONOMICA Y COMERCIAL"],
  [TOURISM, "CONSEJERIA DE TURISMO"],
  [EDUCATION, "CONSEJERIA DE EDUCACION"],
]);

/** The same post, moved to another ministry's office in its city. */
export function atOffice(post: InventedPost, department: InventedDepartment): InventedPost {
  const unitName = `${OFFICES.get(department)} EN ${countryName(post.country)} - ${post.city}`.toUpperCase();
  const unitCode = `${department.gazetteCode}${post.unitCode}`;
  return { ...post, department, unitCode, unitName, heading: unitName, corps: undefined };
}

/** One post in eight is at another ministry's office, and one in six is vacant. */
function inventPosts(count: number, missions: Unit[], random: Random): InventedPost[] {
  return Array.from({ length: count }, (_, index) => {
    const role = Math.floor(index / missions.length) % ROLES.length;
    const [name, level, groups, euros] = ROLES[role] as (typeof ROLES)[number];
    const unit = missions[index % missions.length] as Unit;
    const yearlyEur = euros + random.below(300_000) / 100;
    const post = {
      ...postAt(unit, { code: `${8_000_000 + index}`, name, level, groups, yearlyEur }),
      vacant: random.below(6) === 0,
      corps: groups === "A1" ? DIPLOMATIC_CORPS : undefined,
      duties: `Funciones inventadas del puesto en ${unit.city}.`,
      merits: "Experiencia en puestos similares. Conocimiento de inglés.",
    };
    const isAtOffice = role > 0 && unit.missionType !== "permanent_representation" && index % 8 === 0;
    if (!isAtOffice) return post;
    const officeName =
      level >= 26
        ? "CONSEJERO / CONSEJERA"
        : level >= 20
          ? "AGREGADO / AGREGADA"
          : "JEFE / JEFA DE NEGOCIADO";
    return atOffice({ ...post, name: officeName }, random.pick([...OFFICES.keys()]));
  });
}

/** Of every five items, two are calls, two are their awards and one is a decree. They spread over the `days` days before `lastDay`. */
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
  const posts = inventPosts(size.posts, missions, random);
  const byDepartment = groupBy(posts, (post) => post.department);

  const offered = new Map<number, InventedPost[]>();
  const postsOfCall = (index: number): InventedPost[] =>
    remembered(offered, index, () => {
      const choice = byDepartment.get(random.pick(posts).department) ?? [];
      const length = 1 + random.below(random.below(10) === 0 ? 30 : 4);
      return distinct(Array.from({ length }, () => random.pick(choice)));
    });
  const dayOf = (index: number): string =>
    shiftDay(size.lastDay, -Math.floor((index * size.days) / size.items));
  const person = (): string => `EJEMPLO ${random.pick(NUMBERS)} ${random.pick(NUMBERS)}, PERSONA`;

  // The items run back in time, so an award's call comes later in the list.
  const items = Array.from({ length: size.items }, (_, index) => {
    const day = dayOf(index);
    const ref = `BOE-A-${day.slice(0, 4)}-${900_000 - index}`;
    if (index % 5 < 2) return call(ref, day, postsOfCall(index));
    if (index % 5 < 4) {
      const called = index + 8;
      return award(
        ref,
        day,
        postsOfCall(called).map((post) => [post, person()]),
        dayOf(called),
      );
    }
    const office = `Embajadora de España en ${countryName(random.pick(embassies).countryId ?? "")}`;
    return decree(ref, day, "appoint", office, `Persona Ejemplo ${random.pick(NUMBERS).toLowerCase()}`);
  });
  return { posts, items };
}
