// The answers that start from postings: the posts themselves, their pay, their holders and their cities.
import {
  estimatePosting,
  groupPaidAt,
  onlyOne,
  UNKNOWN_SITUATION,
  type Group,
  type Posting,
  type PostingSort,
  type Situation,
} from "@destinos/core";
import type { Order, Question } from "../../domain/questions/question.ts";
import { holdersAt, postingsWithHolders } from "../catalogue/details.ts";
import { citiesAt } from "../cities.ts";
import { bestOf, distinctLabels, firstThose, idsOf, seeAll, type Finding, type Scene } from "./finding.ts";
import { appPath, listPath } from "./listLink.ts";
import type { Evidence } from "./ports.ts";
import type { Wording } from "./wording.ts";

const ESTIMATES = 3;

function sortOf(order: Order | undefined): PostingSort | undefined {
  return order?.by === "figure" || order?.by === "published" ? undefined : order?.by;
}

/** In the order asked for, with unknown figures last. With no order, the open ones lead. */
function postingsFor({ conditions, order }: Question, { snapshot }: Scene): Posting[] {
  const sort = sortOf(order);
  const { items } = snapshot.postingSearch.find(conditions, { today: snapshot.today, sort });
  if (!sort) return firstThose(items, ({ openUntil }) => openUntil !== null);
  if (sort === "closing" || order?.highestFirst) return items;
  const figure = sort === "level" ? "level" : "specificAllowanceEur";
  return firstThose(items.toReversed(), (posting) => posting[figure] !== null);
}

function linkTo(postings: Posting[], question: Question, scene: Scene): Finding["links"] {
  const { postingSearch, today } = scene.snapshot;
  const { conditions, order } = question;
  // The list has no order from lowest to highest.
  const sort = order?.highestFirst || order?.by === "closing" ? sortOf(order) : undefined;
  const path = listPath(
    "postings",
    conditions,
    idsOf(postings),
    (filter) => idsOf(postingSearch.search(filter, { today, go: true }).items),
    sort,
  );
  return seeAll(path, question, scene);
}

function cite(postings: Posting[], texts: string[]): Evidence[] {
  const labels = distinctLabels(
    postings.map(({ postName, city, missionName, level, postCode }) => [
      `${postName} · ${city}`,
      missionName,
      level ? `N${level}` : "",
      postCode ?? "",
    ]),
  );
  return postings.map(({ id }, at) => ({
    type: "posting",
    id,
    label: labels[at] ?? "",
    text: texts[at] ?? "",
  }));
}

export function findPostings(question: Question, scene: Scene, wording: Wording): Finding {
  const { t } = wording;
  const postings = postingsFor(question, scene);
  const best = bestOf(postings, question);
  const open = postings.filter(({ openUntil }) => openUntil !== null).length;
  const notes: string[] = [];
  if (open < postings.length)
    notes.push(open > 0 ? t("assistant.post.someOpen", { count: open }) : t("assistant.post.noneOpen"));
  if (question.order?.by === "allowance") notes.push(t("assistant.post.allowanceIsNotPay"));
  if (question.requirements) notes.push(t("assistant.post.meritsAreInCall"));
  const evidence = cite(
    best,
    best.map((posting) =>
      question.requirements
        ? wording.requirements(posting, scene.snapshot.postingDetail(posting.id).lastCall)
        : wording.posting(posting),
    ),
  );
  return { total: postings.length, evidence, notes, links: linkTo(postings, question, scene) };
}

/** The asker's triennia are taken to be of the group that the post would pay them in. */
function situationAt(posting: Posting, { conditions, person }: Question): Situation {
  const named = conditions.flatMap((one): Group[] => (one.type === "group" && !one.negated ? one.anyOf : []));
  const group = groupPaidAt(posting, named.find((one) => posting.groups.includes(one)) ?? null) ?? null;
  const triennia = group && person.triennia ? { [group]: person.triennia } : {};
  return { ...UNKNOWN_SITUATION, ...person, group, triennia };
}

export function findPay(question: Question, scene: Scene, wording: Wording): Finding {
  const { t } = wording;
  const table = scene.snapshot.salaryTable;
  const postings = postingsFor(question, scene);
  const best = bestOf(postings, question, ESTIMATES);
  const texts = best.map((posting) =>
    wording.pay(posting, table, table && estimatePosting(table, posting, situationAt(posting, question))),
  );
  const { triennia = 0, children = 0, scheme = UNKNOWN_SITUATION.scheme } = question.person;
  const notes = table
    ? [
        t(table.provisional ? "assistant.pay.provisionalTable" : "assistant.pay.table", { year: table.year }),
        t("assistant.pay.assumed", { triennia, children, scheme: t(`assistant.pay.schemes.${scheme}`) }),
      ]
    : [];
  const links = postings.length > 1 ? linkTo(postings, question, scene) : [];
  const [first] = best;
  if (first) {
    // An address that describes nobody lets the calculator use the situation that is saved on the phone.
    const isDescribed =
      Object.keys(question.person).length > 0 || question.conditions.some(({ type }) => type === "group");
    const person = isDescribed && {
      group: situationAt(first, question).group ?? undefined,
      ...question.person,
    };
    links.unshift({
      type: "calculator",
      path: appPath("/calculator", { postingId: first.id, ...person }),
      needs: null,
    });
  }
  return { total: postings.length, evidence: cite(best, texts), notes, links };
}

export async function findHolders(question: Question, scene: Scene, wording: Wording): Promise<Finding> {
  const postings = postingsFor(question, scene);
  const held = await postingsWithHolders(scene.context);
  const best = bestOf(question.order ? postings : firstThose(postings, ({ id }) => held.has(id)), question);
  const texts = await Promise.all(
    best.map(async (posting) => wording.holders(posting, await holdersAt(scene.context, posting.id))),
  );
  const links = onlyOne(postings) ? [] : linkTo(postings, question, scene);
  return { total: postings.length, evidence: cite(best, texts), notes: [], links };
}

/** A city is cited by one of its postings, whose screen shows its figures. */
export async function findCities(question: Question, scene: Scene, wording: Wording): Promise<Finding> {
  const { metric = "colIndex", order } = question;
  const postings = postingsFor(question, scene);
  const all = await citiesAt(scene.context, postings);
  const direction = (order?.highestFirst ?? metric === "qualityOfLife") ? -1 : 1;
  const cities = all
    .filter((city) => city[metric] !== null)
    .sort((a, b) => direction * ((a[metric] ?? 0) - (b[metric] ?? 0)));
  const best = bestOf(cities, question);
  const labels = distinctLabels(best.map(({ name, countryId }) => [name, countryId]));
  const evidence = best.map((city, at): Evidence => ({
    type: "posting",
    id: postings.find(({ cityId }) => cityId === city.id)?.id ?? "",
    label: labels[at] ?? "",
    text: wording.city(city, metric, cities.length > 2),
  }));
  const notes = [wording.t("assistant.city.base")];
  if (cities.length < all.length)
    notes.push(wording.t("assistant.city.missing", { count: all.length - cities.length }));
  return { total: cities.length, evidence, notes, links: [] };
}
