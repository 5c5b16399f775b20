// A release's notifications, over stand-ins for the phone's native modules.
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import * as keychain from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import notifee, { AuthorizationStatus, EventType } from "react-native-notify-kit";
import "@/infrastructure/notifications/wakeUps";
import { ME, openApp, phoneWith, serverAnswers, storedRows, SUBSCRIBER } from "./phone";

const [[, runTask]] = defineTask.mock.calls;
const [[onBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

const alert = (kind, number, dueAt = "2027-01-10T08:00:00Z") => ({
  id: `${kind}:BOE-A-2027-${number}`,
  kind,
  gazetteItemId: `item-${number}`,
  title: kind,
  body: "Canciller, Embajada en Marruecos (Rabat)",
  dueAt,
});
const CALL = alert("call", 1);
const REMINDER = alert("reminder", 1, "2027-01-11T08:00:00Z");

let shown, scheduled, tokens;
const mailboxHolds = (pushes, reminders = []) =>
  serverAnswers({
    "PUT /me/push-token": ({ pushToken }) => ({ ok: tokens.push(pushToken) > 0 }),
    "GET /me/mailbox": { pushes, reminders },
  });
const userAnswers = (authorizationStatus) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
};

async function openAndCollect() {
  const app = await openApp();
  await app.pushRegistration.sync();
  return app;
}

beforeEach(async () => {
  await phoneWith(SUBSCRIBER);
  await keychain.deleteItemAsync("background.1");
  jest.clearAllMocks();
  [shown, scheduled, tokens] = [[], new Map(), []];
  notifee.displayNotification.mockImplementation(async ({ id }) => shown.push(id));
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) =>
    scheduled.set(id, timestamp),
  );
  notifee.cancelTriggerNotification.mockImplementation(async (id) => scheduled.delete(id));
  notifee.getInitialNotification.mockResolvedValue(null);
  userAnswers(AuthorizationStatus.AUTHORIZED);
});

test("a push is shown once, whether the app or the background task collects it", async () => {
  mailboxHolds([CALL]);
  const app = await openAndCollect();
  expect(registerTaskAsync).toHaveBeenCalledTimes(1);
  mailboxHolds([CALL, alert("result", 2)]);
  expect(await Promise.all([runTask(), app.pushRegistration.sync()])).toContain("success");
  await openAndCollect();

  expect(shown).toEqual([CALL.id, "result:BOE-A-2027-2"]);
  expect(tokens).toEqual([expect.stringMatching(/^[\w-]{36}$/), tokens[0]]);
});

test("a reminder that the phone has shown by itself is not shown again when it is pushed", async () => {
  mailboxHolds([], [REMINDER]);
  await openAndCollect();
  expect([...scheduled]).toEqual([[REMINDER.id, Date.parse(REMINDER.dueAt)]]);
  jest.setSystemTime(Date.parse("2027-01-11T09:00:00Z"));
  mailboxHolds([REMINDER]);
  await runTask();
  expect(shown).toEqual([]);
});

test("a reminder that is pushed first is shown then, and not by the phone as well", async () => {
  mailboxHolds([], [REMINDER]);
  await openAndCollect();
  mailboxHolds([REMINDER], [REMINDER]);
  await runTask();
  expect([shown, scheduled.size]).toEqual([[REMINDER.id], 0]);
});

test("reminders follow a changed date, stay without a network, and go with the switch or the session", async () => {
  mailboxHolds([], [REMINDER, alert("reminder", 2, "2027-01-12T08:00:00Z")]);
  const app = await openAndCollect();
  const moved = { ...REMINDER, dueAt: "2027-01-20T08:00:00Z" };
  mailboxHolds([], [moved]);
  await runTask();
  serverAnswers({});
  expect(await runTask()).toBe("failed");
  expect([...scheduled]).toEqual([[moved.id, Date.parse(moved.dueAt)]]);

  const endings = [() => app.session.accept({ ...ME, pushAlerts: false }), () => app.lifecycle.signOut()];
  for (const end of endings) {
    mailboxHolds([], [moved]);
    app.session.accept(ME);
    await jest.advanceTimersByTimeAsync(0);
    expect(scheduled.size).toBe(1);
    await end();
    await jest.advanceTimersByTimeAsync(0);
    expect([scheduled.size, await keychain.getItemAsync("background.1")]).toEqual([0, null]);
  }
});

test("the background task stops when the server has ended the session", async () => {
  mailboxHolds([], [REMINDER]);
  await openAndCollect();
  serverAnswers({ "GET /me/mailbox": { code: "unauthorized", message: "" } });
  await runTask();
  expect([scheduled.size, unregisterTaskAsync.mock.calls.length]).toEqual([0, 1]);
});

test("on a locked iPhone the task collects, and before the first unlock it fails and signs nobody out", async () => {
  mailboxHolds([]);
  await openAndCollect();
  const before = await storedRows();
  mailboxHolds([CALL]);

  keychain.lockPhone("since restart");
  expect(await runTask()).toBe("failed");
  expect(await storedRows()).toEqual(before);
  keychain.lockPhone("locked");
  await expect(keychain.getItemAsync("session.1")).rejects.toThrow();
  expect([await runTask(), shown]).toEqual(["success", [CALL.id]]);
  keychain.lockPhone(null);
  expect((await openApp()).session.me.id).toBe(ME.id);
});

test("permission is asked for once, and a refusal clears the token", async () => {
  userAnswers(AuthorizationStatus.DENIED);
  mailboxHolds([CALL]);
  await openAndCollect();
  const app = await openAndCollect();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect([app.pushRegistration.permission.getState(), tokens, shown]).toEqual(["denied", [null, null], []]);
});

test("a tap that starts the app opens its item once", async () => {
  mailboxHolds([CALL]);
  const app = await openAndCollect();
  const [[notification]] = notifee.displayNotification.mock.calls;
  await onBackgroundEvent({ type: EventType.PRESS, detail: { notification } });
  notifee.getInitialNotification.mockResolvedValue({ notification });

  const opened = [];
  app.device.push.onOpen((id) => opened.push(id));
  await jest.advanceTimersByTimeAsync(0);
  expect(opened).toEqual([CALL.gazetteItemId]);
});
