import { fireEvent, screen } from "@testing-library/react-native";
import { byId, countOfId, fill, launch, press, settle, tap, valueOf, wait } from "../support/app";
import { startLookupServer } from "../support/lookupServer";
import { dump } from "../support/storage";

const stored = () => dump()[1].map(({ scientificName, source }) => `${scientificName} (${source})`);

async function openPicker() {
  await launch();
  await tap("new-assessment", "step-3", "open-species");
}

test("check 9: offline, the search finds local species and free text works", async () => {
  await openPicker();
  await fill({ speciesSearch: "Corylus" });
  expect(byId("species-result")).toHaveTextContent("Corylus avellanaHazel");
  await tap("species-result");
  expect(valueOf("speciesSearch")).toBe("");
  await fill({ speciesSearch: "Rosa sp." });
  await tap("add-typed-species");
  expect(stored()).toEqual(["Corylus avellana (local)", "Rosa sp. (free)"]);

  await fill({ speciesSearch: " HAZEL" });
  await tap("add-typed-species");
  expect(byId("error-speciesSearch")).toHaveTextContent("Corylus avellana is already listed.");
  await tap("close-species");
  await press(screen.getByLabelText("Remove Corylus avellana"));
  expect(stored()).toEqual(["Rosa sp. (free)"]);
});

test("Enter takes an exact name or the only match, and never guesses among several", async () => {
  await openPicker();
  for (const speciesSearch of ["cor ave", "ash", "acer", "Unknown shrub"]) {
    await fill({ speciesSearch });
    fireEvent(byId("field-speciesSearch"), "submitEditing");
    await settle();
  }
  expect(stored()).toEqual([
    "Corylus avellana (local)",
    "Fraxinus excelsior (local)",
    "Unknown shrub (free)",
  ]);
});

describe("with a lookup address", () => {
  let server;
  beforeEach(async () => {
    server = await startLookupServer();
    process.env.EXPO_PUBLIC_SPECIES_LOOKUP_URL = server.address;
  });
  afterEach(async () => {
    delete process.env.EXPO_PUBLIC_SPECIES_LOOKUP_URL;
    await server.stop();
  });

  const names = [{ scientificName: "corylus avellana" }, { scientificName: "Corylus colurna" }];
  test.each([
    ["answers", (response) => response.end(JSON.stringify(names)), 2],
    ["hangs", () => {}, 1],
    ["refuses", (response) => response.writeHead(500).end(), 1],
    ["returns nonsense", (response) => response.end("{{"), 1],
  ])("when it %s, local results do not wait and no error shows", async (_name, answer, results) => {
    server.answer = answer;
    await openPicker();
    await fill({ speciesSearch: "Corylus" });
    expect([countOfId("species-result"), server.queries]).toEqual([1, []]);
    await wait(300);
    while (server.queries.length === 0 || countOfId("species-result") < results) await settle();
    await wait(6000);
    expect([
      countOfId("species-result"),
      countOfId("error-speciesSearch"),
      countOfId("dialog"),
    ]).toEqual([results, 0, 0]);
    await press(screen.getAllByTestId("species-result").at(-1));
    expect(stored()).toEqual([
      results === 2 ? "Corylus colurna (online)" : "Corylus avellana (local)",
    ]);
  });
});
