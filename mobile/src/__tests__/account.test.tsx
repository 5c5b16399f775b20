// The account on an iPhone's release build, which has no StoreKit module under Jest and so sells nothing, as Android's does.
import { catalogueSchema } from "@destinos/core";
import * as AppleAuthentication from "expo-apple-authentication";
import { fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { AppState } from "react-native";
import { CATALOGUE, INFO, ME, openApp, phoneWith, serverAnswers, SUBSCRIBER } from "./phone";

jest.mock("expo-apple-authentication", () => {
  const { Button } = jest.requireActual("react-native");
  return {
    ...jest.requireActual("expo-apple-authentication"),
    signInAsync: jest.fn(),
    AppleAuthenticationButton: ({ onPress }) => <Button title="Apple's own" onPress={onPress} />,
  };
});

const DAY = 86_400_000;
const DELETED = { code: "account_deleted", message: "" };
const subscriberWith = (changes, more = {}) =>
  phoneWith({
    ...SUBSCRIBER,
    "account.1": JSON.stringify({ me: { ...ME, ...changes }, clockSkew: 0 }),
    "receipts.1": "[]",
    ...more,
  });

test("Apple's own button signs in with a nonce fetched before the tap, and passes on the code", async () => {
  await phoneWith({});
  let nonces = 0;
  const signIn = jest.fn(() => ({ code: "invalid_token", message: "" }));
  serverAnswers({
    "GET /catalogue": catalogueSchema.parse(CATALOGUE),
    "GET /info": { ...INFO, providers: ["apple"] },
    "POST /auth/start": () => ({ nonce: `nonce-${++nonces}` }),
    "POST /auth/signin": signIn,
  });
  renderRouter("app", { initialUrl: "/sign-in" });
  const tap = async () => fireEvent.press(await screen.findByText("Apple's own"));

  await screen.findByText("Apple's own");
  expect(nonces).toBe(1);
  AppleAuthentication.signInAsync.mockResolvedValue({ identityToken: "id", authorizationCode: "once" });
  await tap();
  expect(await screen.findByText("Sign-in did not work. Try again.")).toBeOnTheScreen();
  expect(signIn.mock.calls).toEqual([[{ provider: "apple", token: "id", code: "once", language: "en" }]]);

  AppleAuthentication.signInAsync.mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });
  await tap();
  await waitFor(() => expect(AppleAuthentication.signInAsync).toHaveBeenCalledTimes(2));
  await waitFor(() => expect(screen.queryByText(/did not work/)).toBeNull());
  expect(AppleAuthentication.signInAsync.mock.calls.map(([{ nonce }]) => nonce)).toEqual([
    "nonce-1",
    "nonce-2",
  ]);
});

test.each([
  [
    {
      planStatus: "renews",
      planId: "monthly",
      nextCharge: { planId: "yearly", amount: 44.99, currency: "USD" },
    },
    ["Monthly plan", /^Renews on 1\d Jan 2027: 44\.99\sUSD a year$/],
  ],
  [{ autoRenew: false }, ["Yearly plan", "Free trial, 5 days left", /^Ends on 1\d Jan 2027$/]],
])("Profile describes the plan %j", async (changes, lines) => {
  await subscriberWith(changes);
  renderRouter("app", { initialUrl: "/profile" });
  for (const line of lines) expect(await screen.findByText(line)).toBeOnTheScreen();
  expect(screen.queryByText(/First charge/)).toBeNull();
});

test("a phone that cannot sell honours a GO that the account has gained elsewhere", async () => {
  await subscriberWith({ plan: "free", planStatus: "free", planExpiresAt: null });
  const { purchases, device } = await openApp();
  expect(await device.billing.getPlans()).toEqual([]);
  expect(await purchases.restore()).toBe("unavailable");
  serverAnswers({ "GET /me": ME });
  expect(await purchases.restore()).toBe("active");
});

test.each([true, false])(
  "offline past the date, a plan set to renew (%s) is unconfirmed",
  async (autoRenew) => {
    await subscriberWith({ autoRenew, planExpiresAt: "2027-01-09T12:00:00.000Z" });
    expect((await openApp()).session.me).toMatchObject({ plan: "free", renewalUnconfirmed: autoRenew });
  },
);

test("a pending purchase outlives a restart, for the day in which it can be approved", async () => {
  await subscriberWith({ plan: "free", planStatus: "free", planExpiresAt: null });
  const { purchases, device } = await openApp();
  device.billing.purchase = async () => ({ outcome: "pending" });
  await purchases.buy("yearly");
  const reopened = (await openApp()).purchases;
  expect(reopened.waitingFor()).toBe("pending");
  jest.setSystemTime(Date.now() + DAY);
  expect(reopened.waitingFor()).toBeNull();
});

test("a deletion that never reached the server keeps the account", async () => {
  await subscriberWith({});
  const { lifecycle, session } = await openApp();
  serverAnswers({ "GET /me": ME });
  await expect(lifecycle.deleteAccount()).rejects.toThrow();
  expect([session.me.id, lifecycle.deleted.getState()]).toEqual([ME.id, null]);
});

test("signing out of an account that is already deleted leaves no token to send", async () => {
  await subscriberWith({});
  const { lifecycle } = await openApp();
  serverAnswers({ "POST /auth/signout": DELETED });
  await lifecycle.signOut();
  expect(await SecureStore.getItemAsync("signedOut.1")).toBeNull();
});

test("a read that is refused just after a sign-out does not lead to Sign-in", async () => {
  await phoneWith({});
  const { api, lifecycle } = await openApp();
  const sessionEnded = jest.spyOn(lifecycle, "sessionEnded");
  serverAnswers({ "GET /me": { code: "unauthorized", message: "" } });
  await expect(api("me", {})).rejects.toMatchObject({ code: "unauthorized" });
  expect(sessionEnded).not.toHaveBeenCalled();
});

test("started on a locked iPhone, the app waits for the keychain and does not sign out", async () => {
  await subscriberWith({});
  const { session } = await openApp();
  const read = jest.spyOn(session.secrets, "getItem").mockRejectedValueOnce(new Error("Locked"));
  AppState.addEventListener.mockClear();
  const opening = openApp();
  await jest.advanceTimersByTimeAsync(10);
  expect(read).toHaveBeenCalledTimes(1);
  AppState.addEventListener.mock.lastCall[1]("active");
  expect((await opening).session).toMatchObject({ token: "test-session", me: { id: ME.id } });
});
