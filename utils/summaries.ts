import type { Category } from "@/types/scoring";
import type { Summary } from "@/types/summary";
import { foldText } from "./text";

const descending = (a: string, b: string): number => (a === b ? 0 : a < b ? 1 : -1);

export const newestFirst = (a: Summary, b: Summary): number =>
  descending(a.date, b.date) || descending(a.createdAt, b.createdAt) || descending(a.id, b.id);

/** Every typed word must be in the name, in any order. */
export function filterSummaries(
  summaries: readonly Summary[],
  query: string,
  category: Category | null,
): Summary[] {
  const words = foldText(query).split(" ");
  return summaries.filter(
    (summary) =>
      (category === null || summary.category === category) &&
      words.every((word) => summary.searchName.includes(word)),
  );
}
