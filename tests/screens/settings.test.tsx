import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { openSettings } from "@/services/settings";
import { byId, fill, forceQuitAndReopen, launch, tap, valueOf } from "../support/app";
import { jpegFacts, storedPhotos } from "../support/phone";

const DEFAULTS = {
  observerDefault: "",
  coordFormat: "decimal",
  photoQuality: 0.7,
  crashReports: false,
};

test("settings survive a restart and take effect", async () => {
  await launch();
  await tap("open-settings");
  expect(byId("toggle-crashReports")).not.toBeChecked();
  await fill({ observerDefault: "Survey team" });
  await tap("choice-coordFormat-dms", "choice-photoQuality-0.5", "toggle-crashReports");
  await forceQuitAndReopen();

  await tap("new-assessment");
  expect(valueOf("observer")).toBe("Survey team");
  await tap("step-6", "pick-photo");
  await fill({ lat: "47.2", lon: "-8.5" });
  expect(byId("coordinates")).toHaveTextContent("47°12′00.0″ N, 8°30′00.0″ W");
  expect(jpegFacts(storedPhotos()[0]).compress).toBe(0.5);
  await tap("back", "open-settings");
  expect(byId("toggle-crashReports")).toBeChecked();
});

test.each([
  ["{broken", {}],
  ["null", {}],
  [
    '{"coordFormat":"utm","photoQuality":7,"crashReports":"yes","observerDefault":"Kept"}',
    { observerDefault: "Kept" },
  ],
])("unreadable settings %s fall back to the defaults", async (text, kept) => {
  await AsyncStorage.setItem("settings", text);
  expect((await openSettings()).getState()).toEqual({ ...DEFAULTS, ...kept });
});

test("a setting that cannot be stored says so", async () => {
  await launch();
  await tap("open-settings");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  await tap("choice-coordFormat-dms");
  expect(screen.getByText("Not saved. The storage is full. Free some space.")).toBeOnTheScreen();
});
