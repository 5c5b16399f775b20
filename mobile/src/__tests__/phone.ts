// formats/ holds a phone's storage, of invented data, for each released format. Add to it, and never replace a file.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { deleteItemAsync, setItemAsync } from "expo-secure-store";
import { openDevice } from "@/infrastructure/device";
import { createServices } from "@/infrastructure/services";
import format1 from "./formats/storage-1.json";

export const SUBSCRIBER = format1;
export const { me: ME } = JSON.parse(format1["account.1"]);
export const { data: CATALOGUE } = JSON.parse(format1['cache.1.["public","catalogue"].0']);
export const { data: INFO } = JSON.parse(format1['cache.1.["public","info"].0']);
export const [JOB] = JSON.parse(format1['cache.1.["public","jobs",false].0']).data.pages[0].items;
export const [RABAT, LIMA] = ["7000001", "7000003"].map(
  (code) => CATALOGUE.postings.find(({ postCode }) => postCode === code).id,
);

export async function openApp() {
  const app = await createServices(openDevice);
  await app.cache.restore();
  return app;
}

/** Gives the phone this storage and keychain, during the subscriber's trial and with no network. */
export async function phoneWith({ "session.1": token, ...storage }) {
  jest.useFakeTimers({ now: Date.parse("2027-01-10T12:00:00Z") });
  // The previous test's app may still be writing.
  await jest.advanceTimersByTimeAsync(0);
  await AsyncStorage.clear();
  for (const [key, value] of Object.entries(storage)) await AsyncStorage.setItem(key, value);
  await (token ? setItemAsync("session.1", token) : deleteItemAsync("session.1"));
  serverAnswers({});
  onlineManager.setOnline(true);
}

/** Replies by "METHOD /path": a body, or a function of the request's body. Other routes cannot be reached. */
export function serverAnswers(routes) {
  global.fetch = jest.fn(async (url, { method, body }) => {
    const route = routes[`${method} ${new URL(url).pathname.replace("/api", "")}`];
    if (!route) throw new TypeError("Network request failed");
    const reply = typeof route === "function" ? await route(JSON.parse(body ?? "null")) : route;
    return { ok: !reply.code, status: reply.code ? 400 : 200, json: async () => reply };
  });
}

export async function storedRows() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
