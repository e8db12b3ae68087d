import { BUNDLED_SPECIES } from "@/constants/woodySpecies";
import { identifySpecies, indexSpecies, refuseSpecies, searchSpecies } from "@/utils/species";
import { woody } from "../support/edges";

const index = indexSpecies(BUNDLED_SPECIES);
const found = (query: string) => searchSpecies(index, query).map((one) => one.scientificName);
const typed = (scientificName: string) =>
  identifySpecies(index, { scientificName, commonName: null, source: "free" });

test("the bundled list has at least 120 species, and no name means two of them", () => {
  const keys = index.flatMap((species) => species.keys);
  expect(index.length).toBeGreaterThanOrEqual(120);
  expect(new Set(keys).size).toBe(keys.length);
});

test.each([
  ["Corylus", "Corylus avellana"],
  ["HAZEL", "Corylus avellana"],
  ["cör ave", "Corylus avellana"],
  ["hippophae", "Hippophaë rhamnoides"],
  ["ash", "Fraxinus excelsior"],
  ["small leaved", "Tilia cordata"],
  ["traveller’s", "Clematis vitalba"],
])("searching %j finds %s first", (query, name) => {
  expect(found(query)[0]).toBe(name);
});

test("an empty search lists everything, and pattern characters are plain text", () => {
  expect(found(" ")).toHaveLength(index.length);
  expect([...found("%"), ...found(".*")]).toEqual([]);
});

test.each([" corylus   AVELLANA ", "hazel", "Corylusavellana"])(
  "typed %j is the bundled hazel",
  (text) => {
    expect(typed(text)).toEqual({
      scientificName: "Corylus avellana",
      commonName: "Hazel",
      source: "local",
    });
  },
);

test("other text is kept as a free species, once", () => {
  const added = typed("  Rosa   sp. ");
  expect(added).toEqual({ scientificName: "Rosa sp.", commonName: null, source: "free" });
  expect(refuseSpecies([added], typed("ROSA SP."))).toBe("Rosa sp. is already listed.");
  expect(typed("populus x canadensis").source).toBe("local");
});

test("the 201st species is refused", () => {
  const listed = woody(...Array.from({ length: 200 }, (_, i) => `Species ${i}`));
  expect(refuseSpecies(listed.slice(1), typed("Hazel"))).toBeNull();
  expect(refuseSpecies(listed, typed("Hazel"))).toBe(
    "An assessment holds at most 200 woody species.",
  );
});
