// The sandbox's recent weeks: a call in every state, dated from today so that each is in its state on any day.
import { shiftDay, yearOf } from "@destinos/core";
import { lastDayOf } from "../src/domain/deadlines.ts";
import { amendment, award, call, decree, type InventedItem, type InventedPost } from "./inventedPages.ts";
import { atOffice, DIPLOMATIC_CORPS, TOURISM, TRADE } from "./inventedWorld.ts";
import { post } from "./somePosts.ts";

const VISAS = { name: "JEFE / JEFA DE NEGOCIADO DE VISADOS", level: 18, groups: "C1/C2", yearlyEur: 6300 };
const DIPLOMAT = { level: 28, groups: "A1", yearlyEur: 24_500, corps: DIPLOMATIC_CORPS };
const DESCRIBED = {
  duties:
    "Gestión económica y administrativa de la oficina. Atención al público. Coordinación del personal local.",
  merits: "Experiencia en gestión de caja y de personal. Inglés o francés de nivel B2.",
};

const FEATURED = post("Rabat", "embassy", "7000001", {
  name: "AGREGADO / AGREGADA CULTURAL",
  level: 26,
  duties: "Programación cultural de la embajada. Relaciones con las universidades del país.",
  merits: "Experiencia en gestión cultural. Francés de nivel C1.",
});
const OPEN = [
  post("Lima", "consulate", "7000011", { ...VISAS, ...DESCRIBED, vacant: true }),
  post("Tokio", "embassy", "7000012", {
    name: "JEFE / JEFA DE SECCION",
    level: 22,
    groups: "A2/C1",
    yearlyEur: 8400,
    ...DESCRIBED,
  }),
  post("Nueva York", "consulate", "7000013", { name: "CONSUL ADJUNTO / ADJUNTA", ...DIPLOMAT }),
];
const CLOSING = post("Bogotá", "consulate", "7000021", { ...VISAS, ...DESCRIBED, vacant: true });
const CORRECTED = post("Dakar", "embassy", "7000031", { ...VISAS, yearlyEur: 7000 });
const CLOSED = post("Oslo", "embassy", "7000041", VISAS);
const RESOLVED = post("Lisboa", "consulate", "7000051", { ...VISAS, ...DESCRIBED });
const ANNULLED = post("Manila", "consulate", "7000061", VISAS);
const PARTLY_READ = [post("Hanói", "embassy", "7000071", VISAS), post("Seúl", "embassy", "7000072", VISAS)];
const COMMERCIAL = { name: "AGREGADO / AGREGADA COMERCIAL", level: 26, yearlyEur: 16_800, ...DESCRIBED };
const TRADE_POST = atOffice(post("Chicago", "consulate", "7000081", COMMERCIAL), TRADE);
const TOURISM_POST = atOffice(
  post("Londres", "embassy", "7000082", {
    name: "CONSEJERO / CONSEJERA DE TURISMO",
    level: 28,
    groups: "A1",
    yearlyEur: 21_000,
    vacant: true,
  }),
  TOURISM,
);

/** How many days ago a call came out that closes on the first working day after today. */
function daysAgoToCloseNext(today: string): number {
  let days = 30;
  while (lastDayOf({ count: 15, unit: "workingDays" }, shiftDay(today, -days)) <= today) days--;
  return days;
}

/** Its second row has lost its order number's sequence and its level, so the reading fails its checks. */
function damaged(item: InventedItem): InventedItem {
  return {
    ...item,
    page: item.page?.replace(/<td>2<\/td>(<td>[^<]*<\/td>)<td>\d+<\/td>/, "<td>3</td>$1<td></td>"),
  };
}

export function recentSeason(today: string): { posts: InventedPost[]; items: InventedItem[] } {
  const ago = (number: number, days: number): [ref: string, day: string] => {
    const day = shiftDay(today, -days);
    return [`BOE-A-${yearOf(day)}-${990_000 + number}`, day];
  };
  const corrected = call(...ago(7, 9), [{ ...CORRECTED, yearlyEur: 6300 }]);
  const resolved = call(...ago(10, 38), [RESOLVED]);
  const annulled = call(...ago(12, 8), [ANNULLED]);
  const items = [
    call(...ago(1, 5), [FEATURED], ", en Rabat"),
    award(...ago(2, 400), [[FEATURED, "EJEMPLO ACTUAL, PERSONA"]]),
    award(...ago(3, 1800), [[FEATURED, "EJEMPLO ANTERIOR, PERSONA"]]),
    decree(
      ...ago(4, 20),
      "appoint",
      "Embajadora de España en el Reino de Marruecos",
      "Persona Ejemplo Designada",
    ),
    call(...ago(5, 6), OPEN),
    call(...ago(6, daysAgoToCloseNext(today)), [CLOSING]),
    corrected,
    amendment(
      ...ago(8, 7),
      "corrigen errores en la",
      corrected,
      `En el puesto (${CORRECTED.code}), donde dice: «6.300,00 €», debe decir: «7.000,00 €».`,
    ),
    call(...ago(9, 34), [CLOSED]),
    resolved,
    award(...ago(11, 3), [[RESOLVED, "EJEMPLO RECIENTE, PERSONA"]], resolved.day),
    annulled,
    amendment(...ago(13, 2), "anula la Resolución", annulled, "Se deja sin efecto la convocatoria."),
    damaged(call(...ago(14, 10), PARTLY_READ)),
    call(...ago(15, 11), [TRADE_POST]),
    decree(
      ...ago(16, 25),
      "appoint",
      "Embajadora de España en la República de Islandia",
      "Persona Ejemplo Lejana",
    ),
  ];
  const posts = [
    FEATURED,
    ...OPEN,
    CLOSING,
    CORRECTED,
    CLOSED,
    RESOLVED,
    ANNULLED,
    ...PARTLY_READ,
    TRADE_POST,
    TOURISM_POST,
  ];
  return { posts, items };
}
