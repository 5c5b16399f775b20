import { fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { favouriteIds } from "@/application/favourites";
import { htmlOf } from "@/application/printedPage";
import { palettes } from "@/theme";
import { LIMA, ME, openApp, phoneWith, RABAT, serverAnswers, SUBSCRIBER } from "./phone";

// Stand-ins for the phone's printer, files and share sheet.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "cache/random.pdf" })) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: jest.fn((...parts) => ({ uri: parts.join("/"), move: jest.fn() })),
}));

test("the group and triennia of format 1 become the user's situation", async () => {
  await phoneWith(SUBSCRIBER);
  await (await openApp()).preferences.setState({ language: "es" });
  expect((await openApp()).ownPay.getState().situation).toMatchObject({
    group: "A1",
    triennia: { A1: 3 },
    scheme: "general",
  });
});

test("an order made offline outlives a restart, and then reaches the account once", async () => {
  await phoneWith(SUBSCRIBER);
  (await openApp()).favourites.reorder([LIMA, RABAT]);
  await jest.advanceTimersByTimeAsync(0);
  const { favourites } = await openApp();
  const shown = () => favouriteIds(favourites.state.getState(), ME.id);
  expect(shown()).toEqual([LIMA, RABAT]);

  const orders = [];
  serverAnswers({
    "PUT /favourites": ({ order }) => (orders.push(order), { postingIds: [LIMA, RABAT], notSaved: [] }),
  });
  await favourites.sync();
  await favourites.sync();
  expect([orders, shown()]).toEqual([
    [[LIMA, RABAT], undefined],
    [LIMA, RABAT],
  ]);
});

test("a phone prints the list to a named PDF and shares it, or says that it could not", async () => {
  await phoneWith(SUBSCRIBER);
  renderRouter("app", { initialUrl: "/preference" });
  printToFileAsync.mockRejectedValueOnce(new Error("No room"));
  fireEvent.press(await screen.findByRole("button", { name: "Share as PDF" }));
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Share as PDF" }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/7000001.*7000003/s);
  expect(shareAsync.mock.lastCall).toMatchObject([
    "cache/Order of preference.pdf",
    { mimeType: "application/pdf" },
  ]);
});

test("whatever a page says stays text", () => {
  const text = `"><img src=x onerror='1'> & </title>\n<script>`;
  const table = { title: text, head: [text], rows: [[text, text]] };
  const page = { title: text, language: text, subtitle: text, tables: [table], notes: [text] };
  const html = htmlOf(page, palettes.light);
  expect(html).not.toMatch(/<img|<script| & /);
  expect(html.match(/<\/title>/g)).toHaveLength(1);
  expect(html.match(/&#60;img src=x/g)).toHaveLength(9);
});
