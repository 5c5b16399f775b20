import { cleanUp, TestServer } from "../../testing/harness.ts";
import { amendment, award, call, decree } from "../../testing/inventedPages.ts";
import { atOffice, TOURISM, TRADE } from "../../testing/inventedWorld.ts";
import { admin } from "../../testing/processes.ts";
import { LIMA, post, RABAT, RABAT_CONSULATE } from "../../testing/somePosts.ts";
import { importStaffing } from "../application/ingestion/staffing.ts";
import { addHolder, eraseHolder } from "../application/operator/holderCorrections.ts";

let server;
let guest;
beforeAll(async () => {
  server = await TestServer.start();
  guest = server.guest;
});
beforeEach(() => guest.setClock("2026-12-10T12:00:00Z"));
afterAll(cleanUp);

const offer = call("BOE-A-2026-1", "2026-11-28", [RABAT, LIMA]);

test("what is open turns over at midnight in Madrid, with no rebuild", async () => {
  await server.ingest(
    offer,
    decree("BOE-A-2026-2", "2026-11-28", "appoint", "Embajadora de España en Islandia", "Ana Ejemplo"),
  );
  const { id } = await server.posting(RABAT.code);
  const openAt = async (now) => {
    await guest.setClock(now);
    const { postings, lastClosedOn, etag } = await guest.get("/catalogue");
    const days = [postings[0], (await guest.get("/postings")).items[0], await guest.get(`/postings/${id}`)];
    return { days: days.map(({ openUntil }) => openUntil), lastClosedOn, etag };
  };
  const before = await openAt("2026-12-21T22:59:00Z");
  const after = await openAt("2026-12-21T23:00:00Z");
  expect(before).toMatchObject({ days: Array(3).fill("2026-12-21"), lastClosedOn: null });
  expect(after).toMatchObject({ days: [null, null, null], lastClosedOn: "2026-12-21" });
  expect(after.etag).not.toBe(before.etag);
  expect((await guest.get(`/gazette/${offer.ref}`)).closesOn).toBe("2026-12-21");
  expect((await guest.get("/catalogue")).gazetteCountries.map(({ countryNameEn }) => countryNameEn)).toEqual([
    "Iceland",
    "Morocco",
    "Peru",
  ]);
});

test("each item of a thread leads to the others, oldest first", async () => {
  const fix = amendment(
    "BOE-A-2026-3",
    "2026-12-01",
    "corrigen errores en la",
    offer,
    "Donde dice: «5.600,00 €», debe decir: «7.000,00 €».",
  );
  const result = award("BOE-A-2026-4", "2026-12-09", [[LIMA, "EJEMPLO UNO, BERTA"]], offer.day);
  await server.ingest(result, fix, offer);
  const related = async ({ ref }) =>
    (await guest.get(`/gazette/${ref}`)).related.map(({ gazetteRef }) => gazetteRef);
  expect([await related(offer), await related(result)]).toEqual([
    [fix.ref, result.ref],
    [offer.ref, fix.ref],
  ]);
  expect(await guest.get(`/postings/${(await server.posting(LIMA.code)).id}`)).toMatchObject({
    lastCall: { gazetteRef: offer.ref },
    calls: [{ nature: "correction" }, { resolved: true, postsAbroad: 2 }],
  });
});

test("the operator sets a closing date, and adds a holder that erasing also reaches", async () => {
  await server.ingest(offer);
  const run = (...args) => admin(server.env, ...args);
  expect((await run("call", "correct", offer.ref, "--closes-on", "2026-12-22")).code).toBe(0);
  expect((await server.posting(RABAT.code)).openUntil).toBe("2026-12-22");
  expect((await run("call", "correct", offer.ref, "--closes-on", "2026-01-22")).output).toContain(
    "before it was published",
  );
  expect(
    (await run("holder", "add", RABAT.code, "--name", "MUESTRA, ZOE", "--from", "2024-09-01")).output,
  ).toContain('"displayName": "Zoe Muestra"');

  await eraseHolder(server.context, "Zoe Muestra");
  expect(JSON.stringify(await server.dump())).not.toMatch(/zoe/i);
  await expect(
    addHolder(server.context, RABAT.code, { name: "Zoe Muestra", fromDate: "2025-01-01", toDate: null }),
  ).rejects.toThrow("was erased");
});

test("a second ministry's list adds its posts and leaves the first's alone", async () => {
  const trade = atOffice(post("Chicago", "consulate", "7000081"), TRADE);
  const tourism = atOffice(post("Londres", "embassy", "7000082", { vacant: true }), TOURISM);
  await server.staffing([RABAT, LIMA, { ...RABAT_CONSULATE, corps: "0001-01" }], { asOf: "2026-10-01" });
  expect(await server.staffing([trade, tourism])).toContain("2 posts in 2 countries");
  expect(await server.staffing([trade, tourism])).toBe("unchanged since 2026-12-10");
  await expect(server.staffing([{ ...tourism, code: "7000083" }])).rejects.toThrow(
    "would deactivate 1 of 1 posts",
  );
  expect([
    await server.posting(RABAT_CONSULATE.code),
    await server.posting(trade.code),
    await server.posting(tourism.code),
  ]).toMatchObject([
    {
      active: true,
      ministry: "exteriores",
      diplomatsOnly: true,
      provision: "libre_designacion",
      vacant: false,
    },
    { active: true, ministry: "economia", missionType: "consulate", diplomatsOnly: false },
    {
      active: true,
      ministry: "industria",
      missionName: "Consejería de Turismo en Londres",
      vacant: true,
      vacantAsOf: "2026-12-10",
    },
  ]);
});

test("a list is dated by its name, and a post's own place counts before its unit's", async () => {
  const text = `Denominación Ministerio;Unidad;Denominación Unidad;País U.;Puesto;Denominación Larga;Nivel;C.Específ.;Gr/Sb;País;Provincia;Denominación Localidad
    MINISTERIO DEL INTERIOR;1;S.G. DE COOPERACION;724;7100001;ENLACE;26;14000;A1;250;60;LYON
    MINISTERIO DEL INTERIOR;2;CONSEJERIA DE INTERIOR EN FRANCIA;250;7100002;ENLACE;26;14000;A1;724;28;MADRID
    MINISTERIO DEL INTERIOR;3;JEFATURA PROVINCIAL;;7100003;ENLACE;26;14000;A1;;19;GUADALAJARA
    MINISTERIO DEL INTERIOR;4;S.G. DE ASUNTOS DE MARRUECOS;;7100004;ENLACE;26;14000;A1;;;`;
  const report = await server.shown(
    importStaffing(server.context, { name: "260901-RPT-MIR.csv", bytes: Buffer.from(text) }),
  );
  expect(report).toContain("as of 2026-09-01");
  const { postings } = await guest.get("/catalogue");
  expect(postings.filter(({ ministry }) => ministry === "interior")).toMatchObject([
    { postCode: "7100001", city: "Lyon", countryId: "FR" },
  ]);
});
