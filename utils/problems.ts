import { RANGES } from "@/constants/limits";
import type { ProblemSpecies } from "@/types/assessment";
import { decimalText } from "./decimal";
import { parseNumber } from "./numbers";
import { isBlank } from "./text";

/** A problem row as values. Blank and invalid ones are null. */
export interface ProblemEntry {
  name: string | null;
  invasive: boolean;
  extentM2: number | null;
  count: number | null;
}

/** A wholly empty row is ignored everywhere. */
export const hasContent = ({ name, invasive, extentM2, count }: ProblemSpecies): boolean =>
  invasive || !isBlank(name + extentM2 + count);

export const readProblem = (row: ProblemSpecies): ProblemEntry => ({
  name: isBlank(row.name) ? null : row.name,
  invasive: row.invasive,
  extentM2: parseNumber(row.extentM2, RANGES.extent).value,
  count: parseNumber(row.count, RANGES.count).value,
});

export const readProblemEntries = (rows: readonly ProblemSpecies[]): ProblemEntry[] =>
  rows.filter(hasContent).map(readProblem);

/** Such as "Solidago canadensis (invasive, 200 m², count 3)". */
export function describeProblem(entry: ProblemEntry, decimalSign: string): string {
  const details = [
    entry.invasive && "invasive",
    entry.extentM2 !== null && `${decimalText(entry.extentM2).replace(".", decimalSign)} m²`,
    entry.count !== null && `count ${entry.count}`,
  ].filter(Boolean);
  const name = entry.name ?? "unnamed";
  return details.length > 0 ? `${name} (${details.join(", ")})` : name;
}
