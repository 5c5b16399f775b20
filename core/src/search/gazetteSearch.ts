import type { GazetteFilter, GazetteItem } from "../api/gazette.ts";
import type { Posting } from "../api/postings.ts";
import { distinct, remembered } from "../collections.ts";
import { isOpenCall } from "../openCalls.ts";
import { compareText, fold } from "../text.ts";
import { criteriaOf } from "./filters.ts";
import { ListSearch, queryOf, type OfType, type Results, type SearchOptions } from "./listSearch.ts";
import { PlaceFacets } from "./placeFacets.ts";
import { countryNames, Gazetteer } from "./places.ts";
import type { PostingSearch } from "./postingSearch.ts";
import { postingTexts } from "./postingTexts.ts";
import type { Criterion, Query, Range, State } from "./query.ts";
import { Reader, type DateReader, type ReadOptions } from "./reader.ts";
import { Facet, isInRange, rowsWhere, unionOf, type Page, type Paging, type RowSet } from "./rowSets.ts";
import { tradeTerms } from "./vocabulary.ts";
import { noRows } from "./wordIndex.ts";
import { tellingWordsOf } from "./words.ts";

export function newestFirst(a: Pick<GazetteItem, "publishedOn" | "gazetteRef">, b: typeof a): number {
  return (
    compareText(b.publishedOn, a.publishedOn) ||
    b.gazetteRef.length - a.gazetteRef.length ||
    compareText(b.gazetteRef, a.gazetteRef)
  );
}

/** The start of an official title, whose dates and terms are its own words and not conditions. */
const OFFICIAL_TITLE =
  /^\s*(resolucion del? \d\d? de|real decreto \d|orden \w+\/|correccion de err\w+ de(l| la) )/;
/** The name in a decree's title: "… a don Luis Pérez." or "… de doña Ana Gil como …". */
const PERSON = /\b(?:don|doña) (.+?)(?: como |$)/i;

/** Whether only an item's postings can meet a criterion. */
function isAboutPostings(criterion: Criterion): boolean {
  if (criterion.type === "state")
    return criterion.anyOf.some((state) => state !== "open" && state !== "closed");
  return ["group", "level", "allowance", "postName"].includes(criterion.type);
}

/** Finished words are a question's, a term's or quoted, and so they name a post or an office. */
function isPostName(criterion: Criterion): boolean {
  return criterion.type === "words" && criterion.whole;
}

function statesOf(item: GazetteItem, today: string): State[] {
  if (isOpenCall(item, today)) return ["open"];
  return item.closingDates.length > 0 ? ["closed"] : [];
}

/** Searches gazette items. Those that match equally well come newest first. */
export class GazetteSearch extends ListSearch<GazetteItem> {
  private readonly byPlace = new PlaceFacets(
    this.rows,
    (item) => [...item.places, ...this.postingsOf(item).map(({ city }) => city)],
    (item) => distinct([...item.countryIds, ...this.postingsOf(item).map(({ countryId }) => countryId)]),
  );
  private readonly byMissionType = new Facet(this.rows, (item) =>
    this.postingsOf(item).map(({ missionType }) => missionType),
  );
  private readonly byMinistry = new Facet(this.rows, (item) => [item.ministry]);
  private readonly byKind = new Facet(this.rows, (item) => [item.kind]);
  private readonly byNature = new Facet(this.rows, (item) => [item.nature]);
  private readonly byProcedure = new Facet(this.rows, (item) => [item.procedure]);
  private readonly byReference = new Map<string, number>();
  private readonly byPosting = new Map<string, number[]>();
  private readonly unmatched: number[] = [];
  private readonly placeNames = new Set<string>();
  /** Each two words that stand together in a person's name. */
  private readonly namePairs = new Set<string>();
  private daily?: { today: string; byState: Facet<GazetteItem, State> };
  private reader?: Reader;
  private readerOfQuestions?: Reader;

  constructor(
    private readonly postings: PostingSearch,
    private readonly readDates?: DateReader,
  ) {
    super([]);
  }

  private postingsOf(item: GazetteItem): Posting[] {
    return item.matchedPostingIds.flatMap((id) => this.postings.posting(id) ?? []);
  }

  /** Items are added in the order of `newestFirst`. `annexWords` has every post of the annex, and no person. */
  add(item: GazetteItem, annexWords: string): void {
    const position = this.rows.push(item) - 1;
    this.byReference.set(item.gazetteRef, position);
    for (const id of item.matchedPostingIds) remembered(this.byPosting, id, () => []).push(position);
    if (item.matchedPostingIds.length === 0) this.unmatched.push(position);
    for (const place of item.places) this.placeNames.add(place);
    const name = tellingWordsOf(PERSON.exec(item.title)?.[1] ?? "");
    for (let at = 1; at < name.length; at++) this.namePairs.add(`${name[at - 1]} ${name[at]}`);

    const texts = this.postingsOf(item).map(postingTexts);
    this.words.add({
      name: texts.flatMap(({ name }) => name),
      shown: [
        item.gazetteRef,
        item.title,
        item.summary,
        annexWords,
        ...item.places,
        ...texts.flatMap(({ shown }) => shown),
      ],
      other: [...item.countryIds.flatMap(countryNames), ...texts.flatMap(({ other }) => other)],
    });
    // Filling the facets now, item by item, spares the first search a long wait.
    this.byPlace.update();
    this.byMissionType.upToDate();
    this.reader = this.readerOfQuestions = undefined;
  }

  protected rowsOf(criterion: Exclude<Criterion, OfType<"words">>, today: string): RowSet {
    switch (criterion.type) {
      case "place":
        return this.byPlace.within(criterion.anyOf);
      case "missionType":
        return this.byMissionType.withAny(criterion.anyOf);
      case "ministry":
        return this.byMinistry.withAny(criterion.anyOf);
      case "kind":
        return this.byKind.withAny(criterion.anyOf);
      case "nature":
        return this.byNature.withAny(criterion.anyOf);
      case "procedure":
        return this.byProcedure.withAny(criterion.anyOf);
      case "reference":
        return unionOf(criterion.anyOf.map((reference) => this.rowsOfReference(reference)));
      case "published":
        return unionOf(criterion.anyOf.map((range) => this.publishedIn(range)));
      case "closes":
        return rowsWhere(
          this.rows,
          ({ closingDates, annulled }) =>
            !annulled &&
            closingDates.some(({ day }) => criterion.anyOf.some((range) => isInRange(day, range))),
        );
      case "state":
        if (this.daily?.today !== today)
          this.daily = { today, byState: new Facet(this.rows, (item) => statesOf(item, today)) };
        return this.daily.byState.withAny(criterion.anyOf);
      default:
        return noRows(0);
    }
  }

  private rowsOfReference(reference: string): RowSet {
    const found = noRows(this.rows.length);
    const position = this.byReference.get(reference);
    if (position !== undefined) found.add(position);
    return found;
  }

  /** How many of the newest items pass a test that older items fail. */
  private countWhile(test: (day: string) => boolean): number {
    let [low, high] = [0, this.rows.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (test((this.rows[middle] as GazetteItem).publishedOn)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private publishedIn({ min = "", max = "9999" }: Range<string>): RowSet {
    const found = noRows(this.rows.length);
    found.addRange(
      this.countWhile((day) => day > max),
      this.countWhile((day) => day >= min),
    );
    return found;
  }

  /** "C1 en Lima" asks for one posting that is both, not for a C1 in Rabat beside an A1 in Lima. */
  protected override meeting(criteria: readonly Criterion[], today: string): RowSet {
    const found = super.meeting(
      criteria.filter((criterion) => !isAboutPostings(criterion)),
      today,
    );
    const isWhere = ({ type }: Criterion): boolean => type === "place" || type === "missionType";
    const needsPosting = criteria.some(isAboutPostings);
    if (!needsPosting && !(criteria.some(isPostName) && criteria.some(isWhere))) return found;
    const ofOnePosting = criteria.filter((one) => isAboutPostings(one) || isPostName(one) || isWhere(one));
    const naming = noRows(this.rows.length);
    if (!needsPosting) for (const position of this.unmatched) naming.add(position);
    for (const { id } of this.postings.everyMeeting(ofOnePosting, today))
      for (const position of this.byPosting.get(id) ?? []) naming.add(position);
    return found.intersection(naming);
  }

  private gazetteer(): Gazetteer {
    return new Gazetteer([...this.postings.places(), ...[...this.placeNames].map((city) => ({ city }))]);
  }

  /** Reads the conditions of both lists. Its words are the postings' alone, so it knows no person's name. */
  questionReader(): Reader {
    return (this.readerOfQuestions ??= new Reader({
      words: this.postings.allWords(),
      places: this.gazetteer(),
      terms: tradeTerms(distinct([...this.postings.ministries(), ...this.byMinistry.values()])),
      accepts: () => true,
    }));
  }

  private readerOfAll(): Reader {
    return (this.reader ??= new Reader({
      words: this.words,
      places: this.gazetteer(),
      terms: tradeTerms(this.byMinistry.values()),
      accepts: () => true,
      isName: (first, second) => this.namePairs.has(`${first} ${second}`),
    }));
  }

  read(text: string, options: ReadOptions): Query {
    const reader = this.readerOfAll();
    if (OFFICIAL_TITLE.test(fold(text))) return reader.readPlainly(text, options);
    const query = reader.read(text, { readDates: this.readDates, ...options });
    // A reference that no item has may still be on its way to one.
    const isUnfinished = (criterion: Criterion): boolean =>
      criterion.type === "reference" && !criterion.anyOf.some((reference) => this.byReference.has(reference));
    return !options.whole && query.conditions.some(isUnfinished) ? reader.readPlainly(text) : query;
  }

  /** The items that meet every criterion, the best match first. */
  find(criteria: readonly Criterion[], options: { today: string } & Paging): Page<GazetteItem> {
    return this.bestPage(this.meeting(criteria, options.today), criteria, options.today, options);
  }

  search(filter: GazetteFilter & Paging, options: SearchOptions): Results<GazetteItem> {
    const { q, limit, offset } = filter;
    const query = queryOf(this, q, options);
    const { items, total } = this.find(criteriaOf(filter, query), { today: options.today, limit, offset });
    return { items, total, query };
  }
}
