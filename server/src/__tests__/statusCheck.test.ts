import { cleanUp } from "../../testing/harness.ts";
import { call } from "../../testing/inventedPages.ts";
import { dayAskedIn, LiveStandIn } from "../../testing/liveStandIn.ts";
import { admin, until } from "../../testing/processes.ts";
import { LIMA, RABAT } from "../../testing/somePosts.ts";
import { faultsOf, notifyOperator } from "../application/operator/faults.ts";

const OPERATOR_EMAIL = "operator@example.org";
afterEach(cleanUp);

const mailsOf = async (server) =>
  (await server.guest.get("/local/outbox")).items.filter(({ to }) => to === OPERATOR_EMAIL);

/** Its second row is lost, so its order numbers have a gap. */
function partlyRead(ref, day) {
  const item = call(ref, day, [RABAT, LIMA]);
  return { ...item, page: item.page.replace("<td>2</td>", "<td>3</td>") };
}

test("status --check fails, and the operator gets one mail a day, only while something is wrong", async () => {
  const items = [call("BOE-A-2012-2", "2012-02-18", [RABAT]), partlyRead("BOE-A-2012-1", "2012-01-03")];
  const live = await LiveStandIn.start("2012-02-20", { posts: [RABAT, LIMA], items }, { OPERATOR_EMAIL });
  const { server } = live;
  const check = () => admin(server.env, "status", "--check");
  const mails = () => mailsOf(server);

  // A partly read call that closed long ago is listed, but is no fault.
  await live.ingest();
  expect(await check()).toEqual({
    code: 0,
    output: expect.stringMatching(/Partly read \(1\)\n {2}BOE-A-2012-1: \S/),
  });
  expect(await mails()).toEqual([]);

  await live.setDay("2012-02-23");
  live.publish(partlyRead("BOE-A-2012-3", "2012-02-22"));
  live.fault = ({ url }) => (dayAskedIn(url) === "2012-02-21" ? [404, ""] : undefined);
  await live.ingest();
  await live.ingest();
  const both = /BOE-A-2012-3, an open or recent call, is partly read[^]*issue 44 is missing/;
  expect(await check()).toEqual({ code: 1, output: expect.stringMatching(both) });
  expect(await mails()).toMatchObject([{ text: expect.stringMatching(both) }]);

  await live.setDay("2012-02-24");
  await live.ingest();
  expect(await mails()).toHaveLength(2);

  await live.setDay("2012-12-01");
  expect(await faultsOf(server.context)).toEqual([
    "gazette: no successful run since 2012-02-24",
    "staffing: no successful run since 2012-02-24",
    "gazette: no item since 2012-02-22",
    "staffing: no new list since 2012-02-20",
    expect.stringContaining("issue 44 is missing"),
  ]);
});

describe("while another process is reading a source", () => {
  /** Starts a first run, and holds it at the gazette's first day. No item is stored yet, so the gazette looks silent. */
  async function heldRun() {
    const world = { posts: [RABAT], items: [call("BOE-A-2012-1", "2012-01-18", [RABAT])] };
    const settings = { OPERATOR_EMAIL, SOURCE_TIMEOUT_MS: "100000" };
    const live = await LiveStandIn.start("2012-01-20", world, settings);
    let release;
    const released = new Promise<void>((resolve) => (release = resolve));
    live.fault = ({ url }) => (dayAskedIn(url) ? released : undefined);
    const run = live.ingest();
    await until(() => live.daysAsked.length > 0);
    return { live, finish: () => Promise.all([release(), run]) };
  }

  test("the operator is not mailed what the run is about to mend", async () => {
    const { live, finish } = await heldRun();
    await notifyOperator(live.server.context);
    await finish();
    expect(await mailsOf(live.server)).toEqual([]);
  });

  test("a run that never ends keeps the mail back for a day at most", async () => {
    const { live, finish } = await heldRun();
    await live.setDay("2012-01-22");
    await notifyOperator(live.server.context);
    await finish();
    expect(await mailsOf(live.server)).toMatchObject([{ text: expect.stringContaining("no item yet") }]);
  });
});

test("a sender that fails is a fault", async () => {
  const live = await LiveStandIn.start("2012-01-20", { posts: [RABAT], items: [] });
  const { server } = live;
  await live.ingest();
  await (
    await server.subscriber()
  ).ok("PUT", "/favourites", { add: [(await server.posting(RABAT.code)).id] });
  server.context.senders.email.send = () => Promise.reject(new Error("the mail server is down"));
  live.publish(call("BOE-A-2012-1", "2012-01-20", [RABAT]));
  expect((await live.ingest()).faults).toEqual([expect.stringContaining("mail")]);
});
