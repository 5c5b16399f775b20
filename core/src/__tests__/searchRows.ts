// Invented postings and gazette items for the search tests.
import { GazetteSearch, newestFirst, PostingSearch } from "../index.ts";

export const today = "2027-01-10";

const COUNTRIES = {
  AR: ["Argentina", "Argentina"],
  BE: ["Bélgica", "Belgium"],
  CN: ["China", "China"],
  CR: ["Costa Rica", "Costa Rica"],
  DK: ["Dinamarca", "Denmark"],
  FR: ["Francia", "France"],
  IR: ["Irán", "Iran"],
  IT: ["Italia", "Italy"],
  MA: ["Marruecos", "Morocco"],
  MX: ["México", "Mexico"],
  NE: ["Níger", "Niger"],
  NG: ["Nigeria", "Nigeria"],
  NL: ["Países Bajos", "Netherlands"],
  NO: ["Noruega", "Norway"],
  PE: ["Perú", "Peru"],
  RO: ["Rumanía", "Romania"],
  US: ["Estados Unidos", "United States"],
};

export const posting = (id, city, countryId, more = {}) => ({
  id,
  city,
  countryId,
  countryNameEs: COUNTRIES[countryId][0],
  countryNameEn: COUNTRIES[countryId][1],
  missionType: "embassy",
  missionName: `Embajada en ${COUNTRIES[countryId][0]}`,
  postName: "Operador de Comunicaciones",
  postCode: null,
  groups: ["A1"],
  level: 24,
  specificAllowanceEur: 500,
  ministry: "exteriores",
  provision: "libre_designacion",
  vacant: false,
  diplomatsOnly: false,
  closingDays: [],
  active: true,
  ...more,
});
const consulate = (id, city, countryId, more) =>
  posting(id, city, countryId, { missionType: "consulate", missionName: `Consulado en ${city}`, ...more });
const representation = (id, city, countryId, to) =>
  posting(id, city, countryId, {
    missionType: "permanent_representation",
    missionName: `Representación Permanente ante ${to}`,
  });

export const postings = new PostingSearch([
  consulate("tanger", "Tánger", "MA", {
    postName: "Jefe/Jefa de Visados",
    groups: ["C1", "C2"],
    level: 18,
    postCode: "1685527",
    provision: "concurso",
    closingDays: ["2027-01-25"],
  }),
  consulate("angeles", "Los Ángeles", "US", { postName: "Cónsul General Adjunto", diplomatsOnly: true }),
  consulate("milan", "Milán", "IT", { postName: "Cónsul General", level: 28, diplomatsOnly: true }),
  consulate("burdeos", "Burdeos", "FR", { postName: "Auxiliar Consular", groups: ["C2"], level: 15 }),
  consulate("monterrey", "Monterrey", "MX"),
  posting("washington", "Washington", "US", { specificAllowanceEur: 1900, vacant: true }),
  posting("pekin", "Pekín", "CN", { specificAllowanceEur: null, level: null, diplomatsOnly: null }),
  posting("mexico", "Ciudad de México", "MX"),
  posting("roma", "Roma", "IT", { postName: "Embajador", level: 30, provision: "decree" }),
  posting("bucarest", "Bucarest", "RO", { closingDays: ["2026-03-02"] }),
  posting("haya", "La Haya", "NL"),
  posting("copenhague", "Copenhague", "DK"),
  posting("baires", "Buenos Aires", "AR"),
  posting("lima", "Lima", "PE", { postName: "Canciller", groups: ["A2"], level: 22, closingDays: [today] }),
  posting("sanjose", "San José", "CR", {
    postName: "Analista de Mercado",
    missionName: "Oficina Económica y Comercial en San José",
    ministry: "economia",
  }),
  posting("niamey", "Niamey", "NE"),
  posting("abuya", "Abuya", "NG", {
    missionName: "Consejería de Educación en Nigeria",
    ministry: "educacion",
  }),
  posting("teheran", "Teherán", "IR"),
  representation("otan", "Bruselas", "BE", "la OTAN"),
  representation("ue", "Bruselas", "BE", "la Unión Europea"),
  representation("consejo", "Estrasburgo", "FR", "el Consejo de Europa"),
  posting("oslo", "Oslo", "NO", { active: false }),
]);

export const item = (id, publishedOn, nature, title, matchedPostingIds = [], more = {}) => ({
  id,
  gazetteRef: `BOE-A-${publishedOn.slice(0, 4)}-${id.length}`,
  publishedOn,
  nature,
  kind: nature === "call" ? "call" : "resolution",
  title,
  summary: "",
  ministry: "exteriores",
  procedure: title.startsWith("Real") ? "decree" : "libre_designacion",
  matchedPostingIds,
  places: [],
  countryIds: [],
  closingDates: [],
  annulled: false,
  ...more,
});

export function gazetteOf(items) {
  const search = new GazetteSearch(postings);
  for (const each of items.toSorted(newestFirst)) search.add(each, "");
  return search;
}
