// Runs on the saved public data in ../shared, where that folder exists.
import { existsSync } from "node:fs";
import { cleanUp, TestServer } from "../../testing/harness.ts";
import { admin } from "../../testing/processes.ts";
import { packageFile } from "../infrastructure/packageFiles.ts";

const shared = (path) => packageFile("../../shared", path);
afterAll(cleanUp);

(existsSync(shared("real")) ? test : test.skip)(
  "the real gazette of 2020 and 2023-24, then the synthetic staffing list",
  async () => {
    const { env, guest } = await TestServer.start();
    await guest.setClock("2027-01-06T12:00:00Z");
    expect((await admin(env, "ingest", "gazette", "--from", shared("real"))).code).toBe(0);
    const pages = [0, 200, 400].map((offset) => guest.get(`/gazette?limit=200&offset=${offset}`));
    const items = (await Promise.all(pages)).flatMap((page) => page.items);
    const foreign = (wanted) =>
      items.filter(({ kind, ministry }) => kind === wanted && ministry === "exteriores");
    expect([foreign("call").length, foreign("resolution").length]).toEqual([119, 391]);
    expect((await guest.get("/gazette/BOE-A-2020-14254")).matchedPostings).toMatchObject([
      { city: "Roma", level: 26, specificAllowanceEur: null },
      { city: "Sofía", level: 15, specificAllowanceEur: null },
    ]);
    expect(
      (await guest.get("/gazette/BOE-A-2020-14284")).matchedPostings
        .map(({ city, ministry }) => [city, ministry])
        .sort(),
    ).toEqual([
      ["Nairobi", "transicion-ecologica"],
      ["Nueva York", "transicion-ecologica"],
    ]);
    expect(await guest.get("/gazette/BOE-A-2020-14272")).toMatchObject({
      matchedPostingIds: [],
      textRead: true,
    });
    expect(
      (await guest.get("/gazette?q=Rabat")).items.map(({ matchedPostingIds }) => matchedPostingIds.length),
    ).toContain(1);
    expect([
      (await guest.get("/postings?country=SM")).total,
      (await guest.get("/postings?country=PW")).total,
    ]).toEqual([0, 0]);
    expect((await admin(env, "status")).output).toContain("Unmatched rows (0)");

    await admin(env, "import", "staffing", shared("synthetic/staffing.xlsx"));
    const coded = (await guest.get("/catalogue")).postings.filter(
      ({ postCode, ministry }) => postCode && ministry === "exteriores",
    );
    expect([coded.length, new Set(coded.map(({ countryId }) => countryId)).size]).toEqual([559, 116]);
  },
);
