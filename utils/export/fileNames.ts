import { lightFormat } from "date-fns/lightFormat";
import type { Assessment } from "@/types/assessment";
import { withoutAccents } from "@/utils/text";

const LONGEST_STEM = 60;

export const exportName = (now: Date): string =>
  `edge_assessments_${lightFormat(now, "yyyyMMdd_HHmm")}`;

/** Each call names one more photo after its edge, in ASCII, unique whatever the letter case. */
export function createPhotoNamer(): (edge: Pick<Assessment, "name" | "date">) => string {
  const used = new Map<string, number>();
  return ({ name, date }) => {
    const words = withoutAccents(name).match(/[a-z0-9]+/gi) ?? ["edge"];
    const stem = `${words.join("_").slice(0, LONGEST_STEM)}_${date}`;
    const number = (used.get(stem.toLowerCase()) ?? 0) + 1;
    used.set(stem.toLowerCase(), number);
    return `${stem}_${number}.jpg`;
  };
}
