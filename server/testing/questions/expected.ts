// How a question's right answer is written down: as tests over the sandbox's rows, which use none of the search code.
import { regionsOf, type GazetteItem, type JobOffer, type Posting, type Region } from "@destinos/core";

/** The day on which the questions are asked, a Wednesday. */
export const TODAY = "2027-01-13";

type Test<Row> = (row: Row) => boolean;
/** The first row cited must have the least of this. */
type Rank<Row> = (row: Row) => number;

export type Expected =
  | { subject: "postings" | "pay" | "holders" | "cities"; tests: Test<Posting>[]; rank?: Rank<Posting> }
  | { subject: "gazette"; tests: Test<GazetteItem>[]; rank?: Rank<GazetteItem> }
  | { subject: "jobs"; tests: Test<JobOffer>[] }
  | { subject: "refusal" };

/** The questions asked in turn, and the right answer to the last. */
export type Labelled = [questions: string | string[], expected: Expected];

export const posts = (...tests: Test<Posting>[]): Expected => ({ subject: "postings", tests });
export const pay = (...tests: Test<Posting>[]): Expected => ({ subject: "pay", tests });
export const holders = (...tests: Test<Posting>[]): Expected => ({ subject: "holders", tests });
/** The cities of the postings that pass. */
export const cities = (...tests: Test<Posting>[]): Expected => ({ subject: "cities", tests });
export const items = (...tests: Test<GazetteItem>[]): Expected => ({ subject: "gazette", tests });
export const jobs = (...tests: Test<JobOffer>[]): Expected => ({ subject: "jobs", tests });
export const REFUSAL: Expected = { subject: "refusal" };

const ranked =
  (rank: Rank<Posting>) =>
  (...tests: Test<Posting>[]): Expected => ({ subject: "postings", tests, rank });
export const bestPaid = ranked((post) => -(post.specificAllowanceEur ?? 0));
export const worstPaid = ranked((post) => post.specificAllowanceEur ?? Infinity);
export const highestLevel = ranked((post) => -(post.level ?? 0));
export const lowestLevel = ranked((post) => post.level ?? Infinity);
export const closingFirst = ranked((post) => Date.parse(post.openUntil ?? "2999"));

const rankedItems =
  (rank: Rank<GazetteItem>) =>
  (...tests: Test<GazetteItem>[]): Expected => ({ subject: "gazette", tests, rank });
export const newest = rankedItems((item) => -Date.parse(item.publishedOn));
export const oldest = rankedItems((item) => Date.parse(item.publishedOn));
export const soonest = rankedItems((item) => Date.parse(item.closesOn ?? "2999"));

export const not =
  <Row>(test: Test<Row>): Test<Row> =>
  (row) =>
    !test(row);
export const either =
  <Row>(...tests: Test<Row>[]): Test<Row> =>
  (row) =>
    tests.some((test) => test(row));

export const city =
  (...names: string[]): Test<{ city: string }> =>
  (row) =>
    names.includes(row.city);
export const country =
  (...ids: string[]): Test<Posting> =>
  (post) =>
    ids.includes(post.countryId);
export const region =
  (name: Region): Test<Posting> =>
  (post) =>
    regionsOf(post.countryId).includes(name);
export const group =
  (...names: string[]): Test<Posting> =>
  (post) =>
    post.groups.some((one) => names.includes(one));
export const level =
  (min: number, max = min): Test<Posting> =>
  (post) =>
    post.level !== null && post.level >= min && post.level <= max;
export const euros =
  (min: number, max = Infinity): Test<Posting> =>
  ({ specificAllowanceEur: amount }) =>
    amount !== null && amount >= min && amount <= max;
export const named =
  (pattern: RegExp): Test<Posting> =>
  (post) =>
    pattern.test(post.postName);
export const mission =
  (pattern: RegExp): Test<Posting> =>
  (post) =>
    pattern.test(post.missionName);
export const ministry =
  (id: string): Test<{ ministry: string }> =>
  (row) =>
    row.ministry === id;
export const embassy: Test<Posting> = (post) => post.missionType === "embassy";
export const consulate: Test<Posting> = (post) => post.missionType === "consulate";
export const reper: Test<Posting> = (post) => post.missionType === "permanent_representation";
export const open: Test<Posting> = (post) => post.openUntil !== null;
export const vacant: Test<Posting> = (post) => post.vacant === true;
export const diplomats: Test<Posting> = (post) => post.diplomatsOnly === true || post.provision === "decree";
export const discretionary: Test<Posting> = (post) => post.provision === "libre_designacion";

export const call: Test<GazetteItem> = (item) => item.kind === "call";
export const resolution: Test<GazetteItem> = (item) => item.kind === "resolution";
export const nature =
  (name: string): Test<GazetteItem> =>
  (item) =>
    item.nature === name;
export const procedure =
  (name: string): Test<GazetteItem> =>
  (item) =>
    item.procedure === name;
export const at =
  (...names: string[]): Test<GazetteItem> =>
  (item) =>
    item.places.some((place) => names.includes(place));
export const about =
  (...ids: string[]): Test<GazetteItem> =>
  (item) =>
    item.countryIds.some((id) => ids.includes(id));
export const within =
  (name: Region): Test<GazetteItem> =>
  (item) =>
    item.countryIds.some((id) => regionsOf(id).includes(name));
export const published =
  (from: string, to = TODAY): Test<GazetteItem> =>
  (item) =>
    item.publishedOn >= from && item.publishedOn <= to;
export const closes =
  (from: string, to: string): Test<GazetteItem> =>
  (item) =>
    item.closingDates.some(({ day }) => day >= from && day <= to);
export const running: Test<GazetteItem> = (item) =>
  item.nature === "call" && !item.annulled && (item.closesOn ?? "") >= TODAY;

export const current: Test<JobOffer> = (offer) => offer.status === "open";
export const role =
  (pattern: RegExp): Test<JobOffer> =>
  (offer) =>
    pattern.test(offer.role);
