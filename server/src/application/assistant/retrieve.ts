import { distinct, newestFirst, planAllows, type GazetteItem, type Plan, type Posting } from "@destinos/core";
import type { Place } from "../../domain/missions.ts";
import { holdersAt } from "../catalogue/details.ts";
import type { CatalogueSnapshot } from "../catalogue/snapshot.ts";
import { cityAt } from "../cities.ts";
import type { Context } from "../ports.ts";
import type { Evidence } from "./ports.ts";
import { readQuestion, type Question } from "./question.ts";
import type { Wording } from "./wording.ts";

const MAX_POSTINGS = 8;
const MAX_ITEMS = 5;

function narrows({ missionType, group, levelMin, levelMax, terms }: Question): boolean {
  return Boolean(missionType ?? group ?? levelMin ?? levelMax) || terms.length > 0;
}

function isWhereAsked({ places, excluded }: Question, isAt: (place: Place) => boolean): boolean {
  return (places.length === 0 || places.some(isAt)) && !excluded.some(isAt);
}

function findPostings(question: Question, snapshot: CatalogueSnapshot): Posting[] {
  const { missionType, group, levelMin, levelMax, terms, bestPaid } = question;
  const { items } = snapshot.postingSearch.search({
    q: terms.join(" "),
    missionType,
    group,
    levelMin,
    levelMax,
    sort: bestPaid ? "allowance" : "city",
  });
  return items.filter((posting) =>
    isWhereAsked(
      question,
      ({ countryId, city }) => countryId === posting.countryId && (!city || city === posting.city),
    ),
  );
}

/** By place and posting, never by free words: those could be a holder's name in a decree's title. */
function findItems(question: Question, postings: Posting[], snapshot: CatalogueSnapshot): GazetteItem[] {
  const { gazetteRef, gazette, year } = question;
  if (gazetteRef)
    return snapshot.gazetteSearch
      .search({ q: gazetteRef })
      .items.filter((item) => item.gazetteRef === gazetteRef);
  const candidates = narrows(question)
    ? distinct(postings.flatMap(({ id }) => snapshot.itemsAbout(id))).sort(newestFirst)
    : snapshot.gazetteSearch
        .search({})
        .items.filter((item) =>
          isWhereAsked(question, ({ countryId, city }) =>
            city ? item.places.includes(city) : item.countryIds.includes(countryId),
          ),
        );
  return candidates.filter(
    (item) =>
      (gazette === "any" || !gazette || item.kind === gazette) &&
      (!year || item.publishedOn.startsWith(`${year}`)),
  );
}

/** The rows that bear on a question and that the plan may see. None means that the platform has no data on it. */
export async function retrieve(
  context: Context,
  snapshot: CatalogueSnapshot,
  text: string,
  plan: Plan,
  wording: Wording,
): Promise<{ lead: string; evidence: Evidence[] }> {
  const question = readQuestion(text, snapshot);
  const specific = question.places.length > 0 || narrows(question) || question.bestPaid;
  if (question.unknownPlace || !(specific || question.gazette || question.asksPostings))
    return { lead: "", evidence: [] };

  const postings = findPostings(question, snapshot);
  if (question.gazette || (postings.length === 0 && !question.asksPostings && !question.asksCity)) {
    const items = findItems(question, postings, snapshot);
    const evidence = items.slice(0, MAX_ITEMS).map((item): Evidence => ({
      type: "gazette",
      id: item.id,
      label: item.gazetteRef,
      text: wording.item(item),
    }));
    return { lead: wording.lead("gazette", items.length, evidence.length), evidence };
  }

  const cite = (posting: Posting, sentence: string): Evidence => ({
    type: "posting",
    id: posting.id,
    label: `${posting.postName} · ${posting.city}`,
    text: sentence,
  });
  if (question.asksCity && planAllows(plan, "city")) {
    const onePerCity =
      question.places.length > 0
        ? [...new Map(postings.map((posting) => [posting.cityId, posting])).values()].slice(0, MAX_POSTINGS)
        : [];
    const cities = await Promise.all(
      onePerCity.map(async (posting) => ({ posting, city: await cityAt(context, posting) })),
    );
    const known = cities.some(({ city }) => city.figures.length > 0);
    return {
      lead: "",
      evidence: known ? cities.map(({ posting, city }) => cite(posting, wording.city(city))) : [],
    };
  }

  const withHolders = question.asksHolders && planAllows(plan, "holders");
  const evidence = await Promise.all(
    postings
      .slice(0, MAX_POSTINGS)
      .map(async (posting) =>
        cite(
          posting,
          withHolders
            ? `${wording.posting(posting)} ${wording.holders(await holdersAt(context, posting.id))}`
            : wording.posting(posting),
        ),
      ),
  );
  const gated = question.asksCity || (question.asksHolders && !withHolders);
  return {
    lead: `${gated ? `${wording.gated} ` : ""}${wording.lead("postings", postings.length, evidence.length)}`,
    evidence,
  };
}
