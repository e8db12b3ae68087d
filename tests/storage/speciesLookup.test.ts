import { createSpeciesLookup } from "@/services/speciesLookup";
import { startLookupServer } from "../support/lookupServer";

let server;
beforeEach(async () => {
  server = await startLookupServer();
});
afterEach(() => server.stop());

test("without an address it sends nothing and finds nothing", async () => {
  expect(await createSpeciesLookup(undefined)("Corylus")).toEqual([]);
  expect(server.queries).toEqual([]);
});

test("it passes the query as text and returns the names", async () => {
  server.answer = (response) =>
    response.end(JSON.stringify([{ scientificName: "Corylus colurna", rank: 1 }]));
  expect(await createSpeciesLookup(server.address)("Cör & co?")).toEqual([
    { scientificName: "Corylus colurna", commonName: null },
  ]);
  expect(server.queries).toEqual(["Cör & co?"]);
});

test.each([
  ["refuses", (response) => response.writeHead(403).end()],
  ["drops the connection", (response) => response.destroy()],
  ["sends a web page", (response) => response.end("<html>Hotel login</html>")],
  ["sends the wrong shape", (response) => response.end('[{"scientificName":7},null]')],
  ["hangs", () => {}],
])("a server that %s gives an empty list", async (_name, answer) => {
  server.answer = answer;
  expect(await createSpeciesLookup(server.address)("Corylus")).toEqual([]);
  expect(server.queries).toEqual(["Corylus"]);
});

test("a server that is down gives an empty list", async () => {
  await server.stop();
  expect(await createSpeciesLookup(server.address)("Corylus")).toEqual([]);
});
