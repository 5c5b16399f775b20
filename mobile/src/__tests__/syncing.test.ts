import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { favouriteIds } from "@/application/favourites";
import { LIMA, ME, openApp, phoneWith, RABAT, serverAnswers, SUBSCRIBER } from "./phone";

const shown = ({ favourites, session }) => favouriteIds(favourites.state.getState(), session.me?.id);
const signIn = ({ session }) => session.signIn({ provider: "google", token: "id-token" });

/** An account whose favourites have this much room. */
function account(saved, room = 200, me = ME) {
  serverAnswers({
    "POST /auth/signin": { token: "new-session", me },
    "PUT /favourites": ({ add, remove }) => {
      for (const id of remove) saved.delete(id);
      for (const id of add) if (saved.size < room) saved.add(id);
      return { postingIds: [...saved], notSaved: add.filter((id) => !saved.has(id)) };
    },
  });
  return saved;
}

test("edits made offline outlive a restart, and join another phone's", async () => {
  await phoneWith(SUBSCRIBER);
  const { favourites } = await openApp();
  favourites.toggle(RABAT);
  favourites.toggle("offline");
  await Promise.all([favourites.sync(), jest.advanceTimersByTimeAsync(0)]);

  account(new Set([RABAT, "other-phone"]));
  const app = await openApp();
  await app.favourites.sync();
  expect(shown(app)).toEqual(["other-phone", LIMA, "offline"]);
  expect(app.favourites.hasUnsentEdits).toBe(false);
});

test("a guest stops at 200, and a merge keeps on the device what does not fit until there is room", async () => {
  await phoneWith({});
  const app = await openApp();
  const accepted = Array.from({ length: 201 }, (_, index) => app.favourites.toggle(`guest-${index}`));
  expect(accepted.indexOf(false)).toBe(200);

  const saved = account(new Set([RABAT]));
  await signIn(app);
  await app.favourites.sync();
  expect([shown(app).length, app.favourites.state.getState().notSaved]).toEqual([201, ["guest-199"]]);
  app.favourites.toggle(RABAT);
  await app.favourites.sync();
  expect([saved.has("guest-199"), app.favourites.state.getState().notSaved]).toEqual([true, []]);
});

test.each([
  [ME.id, [LIMA]],
  ["another-user", []],
])("after a session ends, its unsent edits go only to the same user (%#)", async (id, expected) => {
  await phoneWith(SUBSCRIBER);
  const app = await openApp();
  await app.lifecycle.sessionEnded();
  expect(shown(app)).toEqual([]);
  const saved = account(new Set(), 200, { ...ME, id });
  await signIn(app);
  await app.favourites.sync();
  expect([...saved]).toEqual(expected);
});

test.each([
  [ME, "active", 0],
  [{ code: "invalid_receipt", message: "" }, "refused", 0],
  [{ code: "unavailable", message: "" }, "unconfirmed", 1],
])("a restored receipt is kept until the server has judged it (%#)", async (reply, outcome, held) => {
  await phoneWith({ ...SUBSCRIBER, "receipts.1": "[]" });
  const { purchases, device } = await openApp();
  device.billing.restore = async () => [{ store: "google", receipt: "invented-token" }];
  serverAnswers({ "POST /entitlements/verify": reply });
  expect(await purchases.restore(async () => false)).toBe(outcome);
  expect((await openApp()).purchases.held.getState().receipts).toHaveLength(held);
});

test("only our own server is probed, and its answer ends being offline", async () => {
  await phoneWith({});
  const { start } = await openApp();
  const stop = start();
  const [report] = NetInfo.addEventListener.mock.lastCall;
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  report({ isConnected: null });
  expect(onlineManager.isOnline()).toBe(true);
  report({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
  serverAnswers({ "GET /health": { ok: true } });
  report({ isConnected: true });
  expect(onlineManager.isOnline()).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(onlineManager.isOnline()).toBe(true);
  stop();
});
