import type { Posting, PostingFilter, PostingSort } from "../api/postings.ts";
import { remembered } from "../collections.ts";
import { daysFromTo } from "../days.ts";
import { openUntil } from "../openCalls.ts";
import { compareText, fold, phraseOf } from "../text.ts";
import { criteriaOf } from "./filters.ts";
import { ListSearch, queryOf, type OfType, type Results, type SearchOptions } from "./listSearch.ts";
import { PlaceFacets } from "./placeFacets.ts";
import { Gazetteer, type RowPlace } from "./places.ts";
import { postingTexts } from "./postingTexts.ts";
import type { Criterion, Query, State } from "./query.ts";
import { Reader, type ReadOptions } from "./reader.ts";
import { Facet, inOrder, isInRange, rowsWhere, type Page, type Paging, type RowSet } from "./rowSets.ts";
import { tradeTerms } from "./vocabulary.ts";
import { noRows, type WordIndex } from "./wordIndex.ts";
import { tellingWordsOf } from "./words.ts";

/** Lowest first. Unknown values come last. */
const SORT_KEYS: Record<PostingSort, (posting: Posting, today: string) => number> = {
  city: () => 0,
  allowance: (posting) => -(posting.specificAllowanceEur ?? -1),
  level: (posting) => -(posting.level ?? -1),
  closing: (posting, today) => daysFromTo(today, openUntil(posting, today) ?? "9999-12-31"),
};

/** Conditions about gazette items, which no posting can meet. */
const ITEM_TYPES = new Set<Criterion["type"]>(["kind", "nature", "reference", "published"]);
const ROWS_PER_STEP = 200;

function byCity(postings: readonly Posting[]): Posting[] {
  const folded = new Map<string, string>();
  const key = (text: string): string => remembered(folded, text, () => fold(text));
  const compareNames = (a: string, b: string): number => (a === b ? 0 : compareText(key(a), key(b)));
  return [...postings].sort(
    (a, b) =>
      compareNames(a.city, b.city) ||
      compareNames(a.missionName, b.missionName) ||
      (b.level ?? 0) - (a.level ?? 0) ||
      compareNames(a.postName, b.postName) ||
      compareText(a.id, b.id),
  );
}

function statesOf(posting: Posting, today: string): State[] {
  const states: State[] = [];
  if (openUntil(posting, today)) states.push("open");
  else if (posting.closingDays.length > 0) states.push("closed");
  if (posting.vacant) states.push("vacant");
  // Nobody applies for a head of mission's post, so it is of no use to those who leave out the diplomats' posts.
  if (posting.diplomatsOnly || posting.provision === "decree") states.push("diplomatsOnly");
  return states;
}

/** Searches postings, on the phone and on the server. Only the active ones are listed. */
export class PostingSearch extends ListSearch<Posting> {
  private readonly active = rowsWhere(this.rows, (posting) => posting.active);
  private readonly byPlace = new PlaceFacets(
    this.rows,
    (posting) => [posting.city],
    (posting) => [posting.countryId],
  );
  private readonly byMissionType = new Facet(this.rows, (posting) => [posting.missionType]);
  private readonly byMinistry = new Facet(this.rows, (posting) => [posting.ministry]);
  private readonly byGroup = new Facet(this.rows, (posting) => posting.groups);
  private readonly byLevel = new Facet(this.rows, (posting) => [posting.level]);
  private readonly byProvision = new Facet(this.rows, (posting) => [posting.provision]);
  private readonly byPostName = new Facet(this.rows, (posting) => [posting.postName]);
  /** What changes at midnight. */
  private daily?: { today: string; byState: Facet<Posting, State>; orders: Map<PostingSort, number[]> };
  private reader?: Reader;
  private positions?: Map<string, number>;

  constructor(postings: readonly Posting[]) {
    super(byCity(postings), (posting) => posting.postName);
  }

  /** Indexes the words in small steps. Without this, the first typed search indexes them all at once. */
  async prepare(pause: () => Promise<unknown>): Promise<void> {
    while (this.words.size < this.rows.length) {
      this.indexUpTo(this.words.size + ROWS_PER_STEP);
      await pause();
    }
    this.readerOfAll();
  }

  private indexUpTo(end: number): void {
    for (const posting of this.rows.slice(this.words.size, end)) this.words.add(postingTexts(posting));
  }

  private readerOfAll(): Reader {
    return (this.reader ??= new Reader({
      words: this.allWords(),
      places: new Gazetteer(this.places()),
      terms: tradeTerms(this.ministries()),
      accepts: ({ type }) => !ITEM_TYPES.has(type),
    }));
  }

  /** The words of every posting. */
  allWords(): WordIndex {
    this.indexUpTo(this.rows.length);
    return this.words;
  }

  ministries(): string[] {
    return this.byMinistry.values();
  }

  /** One posting's place for each city. */
  places(): RowPlace[] {
    return [...new Map(this.rows.map((posting) => [posting.countryId + posting.city, posting])).values()];
  }

  /** Every posting by city, inactive ones too. */
  all(): Posting[] {
    return this.rows;
  }

  /** Past the end for an unknown id. */
  private positionOf(id: string): number {
    this.positions ??= new Map(this.rows.map((posting, position) => [posting.id, position]));
    return this.positions.get(id) ?? this.rows.length;
  }

  posting(id: string): Posting | undefined {
    return this.rows[this.positionOf(id)];
  }

  private on(today: string): NonNullable<PostingSearch["daily"]> {
    if (this.daily?.today !== today)
      this.daily = { today, byState: new Facet(this.rows, (row) => statesOf(row, today)), orders: new Map() };
    return this.daily;
  }

  protected rowsOf(criterion: Exclude<Criterion, OfType<"words">>, today: string): RowSet {
    switch (criterion.type) {
      case "place":
        return this.byPlace.within(criterion.anyOf);
      case "missionType":
        return this.byMissionType.withAny(criterion.anyOf);
      case "ministry":
        return this.byMinistry.withAny(criterion.anyOf);
      case "group":
        return this.byGroup.withAny(criterion.anyOf);
      case "level":
        return this.byLevel.where((level) => criterion.anyOf.some((range) => isInRange(level, range)));
      case "procedure":
        return this.byProvision.withAny(criterion.anyOf);
      case "state":
        return this.on(today).byState.withAny(criterion.anyOf);
      case "postName":
        return this.rowsNamed(criterion.anyOf[0] ?? "");
      case "allowance":
        return rowsWhere(this.rows, ({ specificAllowanceEur }) =>
          criterion.anyOf.some((range) => isInRange(specificAllowanceEur, range)),
        );
      case "closes":
        return rowsWhere(this.rows, ({ closingDays }) =>
          closingDays.some((day) => criterion.anyOf.some((range) => isInRange(day, range))),
        );
      default:
        return noRows(0);
    }
  }

  /** The posts of exactly this name. Where there are none, those whose name has its words. */
  private rowsNamed(wanted: string): RowSet {
    const phrase = phraseOf(wanted);
    const exact = this.byPostName.where((name) => phraseOf(name) === phrase);
    if (!exact.isEmpty()) return exact;
    this.indexUpTo(this.rows.length);
    return tellingWordsOf(wanted).reduce(
      (rows, word) => rows.intersection(this.words.inNames(word)),
      this.allRows(),
    );
  }

  protected override meeting(criteria: readonly Criterion[], today: string): RowSet {
    if (criteria.some(({ type }) => type === "words")) this.indexUpTo(this.rows.length);
    return super.meeting(criteria, today);
  }

  read(text: string, options: ReadOptions): Query {
    return this.readerOfAll().read(text, options);
  }

  /** The active postings that meet every criterion: the best match first, unless an order is given. */
  find(
    criteria: readonly Criterion[],
    options: { today: string; sort?: PostingSort } & Paging,
  ): Page<Posting> {
    const { today, sort } = options;
    const found = this.meeting(criteria, today).intersection(this.active);
    if (!sort) return this.bestPage(found, criteria, today, options);
    const order = remembered(this.on(today).orders, sort, () => {
      const keys = this.rows.map((posting) => SORT_KEYS[sort](posting, today));
      return [...keys.keys()].sort((a, b) => (keys[a] ?? 0) - (keys[b] ?? 0));
    });
    return { items: this.rowsAt(inOrder(found, order, options)), total: found.size() };
  }

  /** Every posting that meets the criteria, inactive ones too. */
  everyMeeting(criteria: readonly Criterion[], today: string): Posting[] {
    return this.rowsAt(this.meeting(criteria, today).array());
  }

  search(filter: PostingFilter & Paging, options: SearchOptions): Results<Posting> {
    const { sort, limit, offset } = filter;
    const query = queryOf(this, filter.q, options);
    const { items, total } = this.find(criteriaOf(filter, query), {
      today: options.today,
      sort,
      limit,
      offset,
    });
    return { items, total, query };
  }

  /** A test of whether `search` would list a posting for this filter. */
  matcher(filter: PostingFilter, options: SearchOptions): (postingId: string) => boolean {
    const criteria = criteriaOf(filter, queryOf(this, filter.q, options));
    const found = this.meeting(criteria, options.today).intersection(this.active);
    return (postingId) => found.has(this.positionOf(postingId));
  }
}
