// The release build's screens, on React Native's own components. The browser tests cover the local build.
import { catalogueSchema } from "@destinos/core";
import { fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { CATALOGUE, INFO, phoneWith, RABAT, serverAnswers, SUBSCRIBER } from "./phone";

const open = (initialUrl) => renderRouter("app", { initialUrl });

test("offline, a stored posting leads to an estimate with the user's own triennia", async () => {
  await phoneWith(SUBSCRIBER);
  open(`/postings/${RABAT}`);
  expect(await screen.findByText("Offline, data from 7 Jan 2027")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Estimate salary" }));
  expect(await screen.findByText("€5,276.55")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Triennia in A1"), "25");
  expect(await screen.findByText("Triennia must be 0–20.")).toBeOnTheScreen();
  expect(screen.queryByText("Gross monthly")).toBeNull();
});

test("a star stays with its posting as the results change", async () => {
  await phoneWith({});
  serverAnswers({ "GET /catalogue": catalogueSchema.parse(CATALOGUE), "GET /info": INFO });
  open("/");
  fireEvent.press(await screen.findByLabelText(/^Add to favourites.*Lima/));
  fireEvent.changeText(screen.getByLabelText(/^Search/), "consulado marruecos");
  expect(await screen.findByText("1 posting")).toBeOnTheScreen();
  expect(screen.getByLabelText(/favourites/)).toHaveAccessibleName("Add to favourites: Canciller, Rabat");
});

test("the phone's date picker gives the gazette the day that was picked", async () => {
  await phoneWith(SUBSCRIBER);
  open("/gazette");
  fireEvent.press(await screen.findByRole("button", { name: "Dates" }));
  fireEvent.press(screen.getByLabelText("From: Any date"));
  fireEvent(
    screen.UNSAFE_getByProps({ display: "inline" }),
    "valueChange",
    {},
    new Date(2024, 1, 29, 23, 30),
  );
  expect(await screen.findByLabelText("From: 29 Feb 2024")).toBeOnTheScreen();
  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(expect.stringContaining("from=2024-02-29"), expect.anything()),
  );
});

test.each([
  ["/paywall", "Purchases are not available in this build."],
  ["/sign-in", "This server has no sign-in provider set up."],
])("%s has no stand-in, even against a server in local mode", async (path, notice) => {
  await phoneWith({});
  serverAnswers({ "GET /catalogue": catalogueSchema.parse(CATALOGUE), "GET /info": INFO });
  open(path);
  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Buy|Continue/, disabled: false })).toBeNull();
});
