import type { Posting } from "../api/postings.ts";
import { remembered } from "../collections.ts";
import { ministryName } from "../ministries.ts";
import { wordsOf } from "../text.ts";
import { citySpellings, countrySpellings, termSpellings } from "./spellings.ts";
import type { RowTexts } from "./wordIndex.ts";

/** Works a text out once for each name, since thousands of postings share a few hundred. */
function onceForEach(spellingsOf: (name: string) => string[]): (name: string) => string {
  const known = new Map<string, string>();
  return (name) => remembered(known, name, () => spellingsOf(name).join(" "));
}

const translated = onceForEach((name) => wordsOf(name).map(termSpellings));
const ofCity = onceForEach(citySpellings);
const ofCountry = onceForEach(countrySpellings);
const ofMinistry = onceForEach((id) => [ministryName(id, "es"), ministryName(id, "en")]);

/** The words that find a posting, and with it the gazette items that name it. */
export function postingTexts(posting: Posting): RowTexts {
  const { postName, missionName, city, countryId, countryNameEs, countryNameEn, postCode, ministry } =
    posting;
  return {
    name: [postName, translated(postName)],
    shown: [missionName, city, countryNameEs, postCode ?? ""],
    other: [countryNameEn, translated(missionName), ofCity(city), ofCountry(countryId), ofMinistry(ministry)],
  };
}
