// What only a phone shows.
import { impactAsync } from "expo-haptics";
import { fireEvent, render, renderRouter, screen } from "expo-router/testing-library";
import { Appearance } from "react-native";
import { isOlder } from "@/application/versions";
import { Button } from "@/components/base/Button";
import { Input } from "@/components/form/Field";
import { palettes } from "@/theme";
import { phoneWith, SUBSCRIBER } from "./phone";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn().mockRejectedValue(new Error("This phone has no haptics.")),
}));

test("a press asks for a haptic tap, and works without one", () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole("button"));
  expect([impactAsync.mock.calls.length, onPress.mock.calls.length]).toEqual([1, 1]);
});

test.each([{ inputMode: "decimal" }, { inputMode: "numeric" }, { keyboardType: "number-pad" }])(
  "a number pad has a Done key, and its field shows the focus (%o)",
  (keypad) => {
    render(<Input aria-label="Level" {...keypad} />);
    const field = screen.getByLabelText("Level");
    expect(field).toHaveProp("enterKeyHint", "done");
    fireEvent(field, "focus");
    expect(field).toHaveStyle({ borderColor: palettes.light.accent });
    fireEvent(field, "blur");
    expect(field).toHaveStyle({ borderColor: palettes.light.outline });
  },
);

test("the chosen theme is also the phone's appearance", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await phoneWith(SUBSCRIBER);
  renderRouter("app", { initialUrl: "/profile" });
  fireEvent.press(await screen.findByRole("radio", { name: "Light" }));
  expect(setColorScheme.mock.calls).toEqual([["dark"], ["light"]]);
});

test.each([
  ["1.9.0", "1.10.0", true],
  ["1.10.0", "1.9.0", false],
  ["2.0.0", "1.5.9", false],
  ["1.2.0", "1.2.0", false],
  ["1.2", "1.2.1", true],
])("%s is older than %s: %s", (version, than, expected) => {
  expect(isOlder(version, than)).toBe(expected);
});
