import { screen } from "@testing-library/react-native";
import {
  byId,
  countOfId,
  fill,
  forceQuitAndReopen,
  launch,
  press,
  row,
  settle,
  startEdge,
  storedRow,
  tap,
} from "../support/app";
import { phone, storedPhotos } from "../support/phone";
import { dump } from "../support/storage";

beforeEach(async () => {
  await launch();
  await startEdge("North");
  await tap("step-6");
});

test("checks 8 and 11: a photo shows after reopening, and goes with its assessment", async () => {
  await tap("take-photo");
  await fill({ lat: "47.2", lon: "8.5" });
  await forceQuitAndReopen();
  expect(byId("photo-thumb").findByType("Image").props.source).toEqual({ uri: storedPhotos()[0] });
  await press(row("North"));
  expect(screen.getByTestId("edit")).toBeOnTheScreen();
  expect(countOfId("photo-thumb")).toBe(1);

  await tap("delete", "cancel");
  expect(storedPhotos()).toHaveLength(1);
  await tap("delete", "confirm");
  expect(screen.getByText("No assessments yet")).toBeOnTheScreen();
  expect([dump(), phone.files.size]).toEqual([[[], [], [], []], 0]);
});

test("with the camera denied only the library is offered", async () => {
  phone.camera = { granted: false, canAskAgain: false };
  await tap("take-photo");
  expect(countOfId("take-photo")).toBe(0);
  await tap("step-5", "step-6", "pick-photo");
  expect([countOfId("take-photo"), countOfId("photo-thumb")]).toEqual([0, 1]);
});

test("five photos are the limit; one can be made primary, and one removed", async () => {
  for (let i = 0; i < 5; i++) await tap("pick-photo");
  expect(countOfId("pick-photo")).toBe(0);
  await press(screen.getAllByTestId("make-primary")[2]);
  await press(screen.getAllByTestId("remove-photo")[0]);
  await tap("confirm");
  expect(dump()[3].map(({ isPrimary }) => isPrimary)).toEqual([0, 1, 0, 0]);
  expect([storedPhotos().length, countOfId("pick-photo")]).toEqual([4, 1]);
});

test("a cancelled pick does nothing, and a full disk shows an error", async () => {
  const before = storedRow();
  const picture = phone.nextPicture;
  phone.nextPicture = null;
  await tap("pick-photo");
  expect(countOfId("dialog")).toBe(0);
  Object.assign(phone, { nextPicture: picture, capacity: 500 });
  await tap("pick-photo");
  expect(byId("dialog")).toHaveTextContent(/The photo was not addedThe storage is full/);
  expect([storedRow(), dump()[3], phone.files.size]).toEqual([before, [], 0]);
});

test("a photo taken while Android killed the app is recovered, once", async () => {
  phone.killedInPicker = true;
  await tap("take-photo");
  await forceQuitAndReopen();
  await settle();
  expect(byId("dialog")).toHaveTextContent(/Photo recovered.*“North”/);
  await tap("confirm");
  expect(countOfId("photo-thumb")).toBe(1);
  await forceQuitAndReopen();
  expect([countOfId("dialog"), storedPhotos().length]).toEqual([0, 1]);
});

test("a missing file shows a placeholder, and its assessment can still be deleted", async () => {
  await tap("pick-photo");
  phone.files.clear();
  await forceQuitAndReopen();
  expect([countOfId("photo-missing"), countOfId("photo-thumb")]).toEqual([1, 0]);
  await press(row("North"));
  await tap("delete", "confirm");
  expect(screen.getByText("No assessments yet")).toBeOnTheScreen();
});
