import { groupBy } from "@destinos/core";
import { sql } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { gazetteItems, postings } from "../../db/schema.ts";
import { hasPostAbroad } from "../../domain/abroad.ts";
import { codesOf, haveOneProcedure } from "../../domain/catalogue/threads.ts";
import type { ItemFacts, TitleFacts } from "../../domain/itemFacts.ts";
import { ministryOf } from "../../domain/ministries.ts";
import { loadDirectory, loadUnlistedTwins } from "./facts.ts";

export type ListingCandidate = TitleFacts & Pick<ItemFacts, "department" | "document">;

/** Whether an amendment can reach every post of the item that it cites, as an annulment or a new term does. */
function amendsTheWhole({ nature, document }: ListingCandidate): boolean {
  if (!document) return nature === "annulment";
  const movesTerm = document.closingDates.length > 0 || document.extension !== null || document.restartsTerm;
  return movesTerm || codesOf({ rows: document.rows, document }).length === 0;
}

/**
 * Decides whether another department's item concerns a post abroad. One that has none in its own annex still does
 * if it quotes a known posting's code, or amends the whole of a listed item and can mean no other.
 */
export async function listingTest(db: Db): Promise<(item: ListingCandidate) => boolean> {
  const directory = await loadDirectory(db);
  const known = await db.select({ code: sql<string | null>`${postings.data} ->> 'postCode'` }).from(postings);
  const codes = new Set(known.map(({ code }) => code));
  const { signedOn, department, kind, procedure, concursoType } = gazetteItems;
  const listed = await db
    .selectDistinct({ signedOn, department, kind, procedure, concursoType })
    .from(gazetteItems);
  const twins = await loadUnlistedTwins(db);
  const bySignature = groupBy([...listed, ...twins], (item) => item.signedOn);

  const citesOnlyListed = (item: ListingCandidate): boolean => {
    const cited = (item.citedOn ? (bySignature.get(item.citedOn) ?? []) : []).filter(
      (other) =>
        other.kind === item.citedKind &&
        haveOneProcedure(item, other) &&
        ministryOf(other.department) === ministryOf(item.department),
    );
    return cited.length > 0 && !cited.some((other) => "isUnlistedTwin" in other);
  };
  return (item) => {
    const { document } = item;
    if (document && hasPostAbroad(document, directory)) return true;
    if (document && codesOf({ rows: document.rows, document }).some((code) => codes.has(code))) return true;
    return amendsTheWhole(item) && citesOnlyListed(item);
  };
}
