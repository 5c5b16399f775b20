// Runs an understood question with the lists' own search.
import {
  compareText,
  distinct,
  groupBy,
  isOpenCall,
  newestFirst,
  type AnswerLink,
  type GazetteItem,
} from "@destinos/core";
import { implied, type Question, type Subject } from "../../domain/questions/question.ts";
import { offerHeadings, offersOf, searchOfOffers } from "../jobOffers.ts";
import { bestOf, distinctLabels, firstThose, idsOf, seeAll, type Finding, type Scene } from "./finding.ts";
import { findCities, findHolders, findPay, findPostings } from "./findPostings.ts";
import { listPath, type Filter } from "./listLink.ts";
import type { Evidence } from "./ports.ts";
import { Wording } from "./wording.ts";

/** The Gazette shows calls and resolutions apart, so an answer with both has a link to each. */
function linksTo(items: GazetteItem[], question: Question, scene: Scene): AnswerLink[] {
  const { gazetteSearch, today } = scene.snapshot;
  const listed = (filter: Filter): string[] => idsOf(gazetteSearch.search(filter, { today, go: true }).items);
  const others = question.conditions.filter(({ type }) => type !== "kind");
  const byKind = groupBy(items, ({ kind }) => kind);
  return [...byKind].flatMap(([kind, ofKind]) => {
    const path = listPath(
      "gazette",
      [implied({ type: "kind", anyOf: [kind] }), ...others],
      idsOf(ofKind),
      listed,
    );
    return seeAll(path, question, scene, byKind.size > 1 ? `${kind}s` : "list");
  });
}

function findItems(question: Question, scene: Scene, wording: Wording): Finding {
  const { conditions, order } = question;
  const { gazetteSearch, postingSearch, today } = scene.snapshot;
  const items = gazetteSearch.find(conditions, { today }).items.sort(newestFirst);
  if (order?.by === "closing") items.sort((a, b) => compareText(a.closesOn ?? "", b.closesOn ?? ""));
  else if (order && !order.highestFirst) items.reverse();
  // The list of calls holds their corrections too, but "la última convocatoria" is not a correction.
  const isOfCalls = items.every(({ kind }) => kind === "call");
  const best = bestOf(isOfCalls ? firstThose(items, ({ nature }) => nature === "call") : items, question);

  // A call lists many places, and the one that was asked about must not be among the "and 20 more".
  const places = conditions.filter(({ type }) => type === "place");
  const asked = new Set([
    ...places.flatMap((one) =>
      one.type === "place" && !one.negated ? one.anyOf.map(({ city }) => city) : [],
    ),
    ...(places.length > 0 ? postingSearch.everyMeeting(places, today).map(({ city }) => city) : []),
  ]);
  const cite = (item: GazetteItem): Evidence => ({
    type: "gazette",
    id: item.id,
    label: item.gazetteRef,
    text: wording.item(
      item,
      distinct(item.places.filter((place) => asked.has(place))),
      scene.snapshot.itemDetail(item.id).related.filter(({ callId }) => callId === item.id),
    ),
  });
  return {
    total: items.length,
    evidence: best.map(cite),
    notes: best.some((item) => isOpenCall(item, today)) ? [wording.t("assistant.call.holidays")] : [],
    links: linksTo(items, question, scene),
  };
}

async function findOffers(question: Question, scene: Scene, wording: Wording): Promise<Finding> {
  const { context, snapshot } = scene;
  const all = await offerHeadings(context, snapshot);
  const search = await searchOfOffers(context, snapshot);
  const openAmong = (ids: Set<string>): typeof all =>
    all.filter(({ id, status }) => status === "open" && ids.has(id));
  const found = openAmong(search.find(question.conditions));
  const best = await offersOf(context, bestOf(found, question));
  const labels = distinctLabels(
    best.map(({ role, city, missionName }) => [`${role} · ${city}`, missionName]),
  );
  const path = listPath("jobs", question.conditions, idsOf(found), ({ q = "" }) =>
    idsOf(openAmong(search.search(q, snapshot.today).ids)),
  );
  return {
    total: found.length,
    evidence: best.map((offer, at) => ({
      type: "job",
      id: offer.id,
      label: labels[at] ?? "",
      text: wording.offer(offer),
    })),
    notes: [],
    links: seeAll(path, question, scene),
  };
}

type Finder = (question: Question, scene: Scene, wording: Wording) => Finding | Promise<Finding>;

const FINDERS: Record<Subject, [Finder, counts: "postings" | "items" | "offers" | "cities"]> = {
  postings: [findPostings, "postings"],
  pay: [findPay, "postings"],
  holders: [findHolders, "postings"],
  cities: [findCities, "cities"],
  gazette: [findItems, "items"],
  jobs: [findOffers, "offers"],
};

/** `count` is the sentence that leads to the rows. The caller has checked that the plan may see them. */
export async function retrieve(question: Question, scene: Scene): Promise<Finding & { count: string }> {
  const wording = new Wording(scene.language, scene.snapshot.today);
  const [find, counts] = FINDERS[question.subject];
  const finding = await find(question, scene, wording);
  const found = wording.t(`assistant.found.${counts}`, { count: finding.total });
  const shown = finding.evidence.length;
  return {
    ...finding,
    count: shown < finding.total ? wording.t("assistant.shown", { found, count: shown }) : `${found}:`,
  };
}
