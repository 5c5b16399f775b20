import type { JobOffer } from "../api/jobs.ts";
import type { MissionType } from "../api/postings.ts";
import { wordsOf } from "../text.ts";
import { criteriaOf } from "./filters.ts";
import { ListSearch, type OfType } from "./listSearch.ts";
import { PlaceFacets } from "./placeFacets.ts";
import { cityNames, countryNames, Gazetteer, type RowPlace } from "./places.ts";
import type { Criterion, Query } from "./query.ts";
import { Reader } from "./reader.ts";
import { Facet, type RowSet } from "./rowSets.ts";
import { termSpellings } from "./spellings.ts";
import { tradeTerms } from "./vocabulary.ts";
import { noRows } from "./wordIndex.ts";

/** What an offer is searched by. Its country and the type of its mission are worked out from its words. */
export interface JobRow extends Pick<JobOffer, "id" | "role" | "missionName" | "city"> {
  countryId: string | null;
  missionType: MissionType | null;
}

/** The conditions that an offer can meet. */
export function isAboutJobs({ type }: Criterion): boolean {
  return type === "place" || type === "missionType" || type === "words";
}

/** Searches job offers. It gives ids, since the offers' long texts stay in the database. */
export class JobSearch extends ListSearch<JobRow> {
  private readonly byPlace = new PlaceFacets(
    this.rows,
    ({ city }) => [city],
    ({ countryId }) => (countryId ? [countryId] : []),
  );
  private readonly byMissionType = new Facet(this.rows, ({ missionType }) => [missionType]);
  private readonly reader: Reader;
  /** Also reads the conditions that no offer can meet, so that the assistant can say so. */
  readonly questionReader: Reader;

  /** A city among `otherPlaces` is understood although it has no offer. */
  constructor(offers: readonly JobRow[], otherPlaces: readonly RowPlace[]) {
    super([...offers], ({ role }) => role);
    const translated = (name: string): string[] => wordsOf(name).map(termSpellings);
    for (const { role, missionName, city, countryId } of offers) {
      this.words.add({
        name: [role, ...translated(role)],
        shown: [missionName, ...cityNames(city)],
        other: [...translated(missionName), ...(countryId ? countryNames(countryId) : [])],
      });
    }
    const own = offers.map(({ city, countryId }) => ({ city, countryId: countryId ?? undefined }));
    const subject = {
      words: this.words,
      places: new Gazetteer([...own, ...otherPlaces]),
      terms: tradeTerms([]),
    };
    this.reader = new Reader({ ...subject, accepts: isAboutJobs });
    this.questionReader = new Reader({ ...subject, accepts: () => true });
  }

  protected rowsOf(criterion: Exclude<Criterion, OfType<"words">>): RowSet {
    if (criterion.type === "place") return this.byPlace.within(criterion.anyOf);
    return criterion.type === "missionType" ? this.byMissionType.withAny(criterion.anyOf) : noRows(0);
  }

  find(criteria: readonly Criterion[]): Set<string> {
    return new Set(this.rowsAt(this.meeting(criteria, "").array()).map(({ id }) => id));
  }

  search(q: string, today: string): { ids: Set<string>; query: Query } {
    const query = this.reader.read(q, { today });
    return { ids: this.find(criteriaOf({}, query)), query };
  }
}
