import { eq, sql } from "drizzle-orm";
import { cleanUp } from "../../testing/harness.ts";
import { award, call, decree } from "../../testing/inventedPages.ts";
import { LiveStandIn } from "../../testing/liveStandIn.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { eraseHolder } from "../application/operator/holderCorrections.ts";
import { callDocuments, gazetteItems, holderMentions, holders } from "../db/schema.ts";

const theCall = call("BOE-A-2012-2", "2012-01-10", [RABAT]);
const awardTo = (erased) =>
  award("BOE-A-2012-1", "2012-01-04", [
    [RABAT, erased],
    [LIMA, "EJEMPLO QUEDA, PERSONA"],
  ]);
const theAward = awardTo("EJEMPLO BORRADA, PERSONA");
const theDecree = decree(
  "BOE-A-2012-3",
  "2012-01-05",
  "appoint",
  "Embajadora de España en Perú",
  "Otra Borrada Ejemplo",
);
afterEach(cleanUp);

test("a new reader reads old items again, alerts nobody twice and brings back no erased name", async () => {
  const live = await LiveStandIn.start("2012-01-20", { posts: [RABAT, LIMA], items: [theAward, theDecree] });
  const { server } = live;
  const { db } = server.context;
  await live.ingest();
  const user = await server.subscriber();
  await user.ok("PUT", "/favourites", { add: [(await server.posting(RABAT.code)).id] });
  live.publish(theCall);
  await server.ingest(theCall);
  const { total: alerts } = await user.get("/local/outbox");
  expect(alerts).toBe(1);
  await eraseHolder(server.context, "Persona Ejemplo Borrada");
  await eraseHolder(server.context, "Otra Borrada Ejemplo");
  expect(await db.select({ gazetteRef: callDocuments.gazetteRef }).from(callDocuments)).toEqual([
    { gazetteRef: theCall.ref },
  ]);

  // As an older reader might have left them: no row in the call, and no procedure in any title.
  await db.update(gazetteItems).set({ readerVersion: 1, procedure: null });
  await db
    .update(gazetteItems)
    .set({ document: sql`jsonb_set(document, '{rows}', '[]')` })
    .where(eq(gazetteItems.gazetteRef, theCall.ref));

  // While the award's page is missing, its old reading stands.
  live.fault = ({ url }) => (url.endsWith(theAward.ref) ? [404, ""] : undefined);
  expect((await live.ingest()).unreadPages).toEqual([]);
  expect(live.pagesAsked).toEqual([theAward.ref]);
  expect(await user.get(`/gazette/${theCall.ref}`)).toMatchObject({
    places: ["Rabat"],
    procedure: "libre_designacion",
  });
  expect((await user.get(`/gazette/${theAward.ref}`)).matchedPostingIds).toHaveLength(2);

  // The new reader sees the erased name spelled another way.
  live.fault = ({ url }) =>
    url.endsWith(theAward.ref) ? [200, awardTo("DE EJEMPLO BORRADA, M. PERSONA").page] : undefined;
  await live.ingest();
  expect(live.pagesAsked).toEqual([theAward.ref]);
  expect(JSON.stringify(await server.dump())).not.toMatch(/borrada/i);
  expect((await db.select().from(holderMentions)).flatMap(({ name }) => name ?? [])).toEqual([
    "Persona Ejemplo Queda",
  ]);
  expect((await db.select().from(holders)).map(({ displayName }) => displayName)).toContain(
    "Persona Ejemplo Queda",
  );
  expect((await user.get("/local/outbox")).total).toBe(alerts);

  await live.ingest();
  expect(live.pagesAsked).toEqual([]);
});
