import groupBy from "lodash/groupBy";
import { LIMITS } from "@/constants/limits";
import type { SpeciesCandidate, SpeciesName, SpeciesRef } from "@/types/assessment";
import { foldText, tidySpaces } from "./text";

/** Equal for names that differ only in case, accents, spacing, hyphens or the hybrid sign. */
export const speciesKey = (name: string): string =>
  foldText(name)
    .replace(/×/g, "x")
    .replace(/[\s'’-]/g, "");

export interface IndexedSpecies extends SpeciesRef {
  keys: string[];
  /** Both names, each word after a space. */
  words: string;
}

export const indexSpecies = (list: readonly SpeciesRef[]): IndexedSpecies[] =>
  list.map((species) => ({
    ...species,
    keys: [species.scientificName, species.commonName].map(speciesKey),
    words: ` ${foldText(`${species.scientificName} ${species.commonName}`).replace(/-/g, " ")}`,
  }));

/** The species with every typed word in a name: exact names, word starts, then the rest. */
function matchesByRank(index: readonly IndexedSpecies[], query: string): IndexedSpecies[][] {
  const terms = foldText(query).split(" ");
  const termKeys = terms.map(speciesKey);
  const rank = ({ keys, words }: IndexedSpecies): number => {
    if (keys.includes(termKeys.join(""))) return 0;
    return terms.every((term) => words.includes(` ${term}`)) ? 1 : 2;
  };
  const matches = index.filter(({ keys }) =>
    termKeys.every((term) => keys.some((key) => key.includes(term))),
  );
  return Object.values(groupBy(matches, rank));
}

export const searchSpecies = (index: readonly IndexedSpecies[], query: string): IndexedSpecies[] =>
  matchesByRank(index, query).flat();

/** The one species that fits better than all others, as hazel does for "cor ave". */
export function clearMatch(index: readonly IndexedSpecies[], query: string): IndexedSpecies | null {
  const [best = []] = matchesByRank(index, query);
  return best.length === 1 ? (best[0] ?? null) : null;
}

/** A name that equals a bundled scientific or common name is that species. */
export function identifySpecies(
  index: readonly IndexedSpecies[],
  { scientificName, commonName, source }: SpeciesCandidate,
): SpeciesCandidate {
  const key = speciesKey(scientificName);
  const known = index.find(({ keys }) => keys.includes(key));
  return known
    ? { scientificName: known.scientificName, commonName: known.commonName, source: "local" }
    : { scientificName: tidySpaces(scientificName), commonName, source };
}

/** Why a species cannot join the list, or null when it can. */
export function refuseSpecies(listed: readonly SpeciesName[], added: SpeciesName): string | null {
  const key = speciesKey(added.scientificName);
  if (key === "") return "Type the name of a species first.";
  const twin = listed.find(({ scientificName, commonName }) =>
    [scientificName, commonName ?? ""].some((name) => speciesKey(name) === key),
  );
  if (twin) return `${twin.scientificName} is already listed.`;
  return listed.length >= LIMITS.woodySpecies
    ? `An assessment holds at most ${LIMITS.woodySpecies} woody species.`
    : null;
}
