// Each folder in cases/ holds invented gazette sources that once were misread, and what they must give.
import { readdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { phraseOf } from "@destinos/core";
import { cleanUp, TestServer } from "../../testing/harness.ts";
import { ingestGazette } from "../application/ingestion/gazette.ts";
import { savedSources } from "../infrastructure/sources/savedSources.ts";

const folder = fileURLToPath(new URL("cases/", import.meta.url));
let server;
let subscriber;
beforeAll(async () => {
  server = await TestServer.start();
  subscriber = await server.subscriber();
});
afterAll(cleanUp);

test.each(readdirSync(folder))("%s", async (name) => {
  const expected = JSON.parse(readFileSync(`${folder}${name}/expected.json`, "utf8"));
  await server.shown(ingestGazette(server.context, savedSources(folder + name).gazette));

  for (const { postNameHas, postNameLacks, ...figures } of expected.postings) {
    const posting = await server.posting(figures.postCode);
    expect(posting).toMatchObject(figures);
    expect(phraseOf(posting.postName)).toContain(postNameHas);
    if (postNameLacks)
      expect(`${posting.postName} ${phraseOf(posting.postName)}`).not.toContain(postNameLacks);
  }
  for (const [postCode, surname] of Object.entries(expected.holders ?? {})) {
    const holders = await subscriber.get(`/postings/${(await server.posting(postCode)).id}/holders`);
    expect(holders.items ?? holders).toMatchObject([
      { displayName: expect.stringContaining(surname), toDate: null },
    ]);
  }
  for (const [gazetteRef, closesOn] of Object.entries(expected.closesOn ?? {}))
    expect(await server.guest.get(`/gazette/${gazetteRef}`)).toMatchObject({ closesOn });
  for (const page of readdirSync(`${folder}${name}/boe/documents`).filter((file) => file.endsWith(".html")))
    expect(await server.guest.get(`/gazette/${page.replace(".html", "")}`)).toMatchObject({
      reading: "whole",
    });
});
