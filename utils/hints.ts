import type { FieldId, MeasureField } from "@/types/assessment";
import { withUnit } from "./numbers";
import type { Review } from "./review";

export type Belt = "shrub" | "herb";

/** An odd pair of values. It blocks nothing and scores as the table says. */
export interface Hint {
  text: string;
  fields: FieldId[];
}

const BELTS: Record<Belt, { name: string; depth: MeasureField; length: MeasureField }> = {
  shrub: { name: "shrub belt", depth: "shrubBeltDepthM", length: "shrubBeltLengthM" },
  herb: { name: "herb fringe", depth: "herbFringeDepthM", length: "herbFringeLengthM" },
};

export function findHints(belt: Belt, { input, errors }: Review): Hint[] {
  const { name, depth, length } = BELTS[belt];
  const [depthM, lengthM] = [input[depth] ?? 0, input[length] ?? 0];
  const hints: Hint[] = [];
  if (depthM > 0 && lengthM === 0) {
    hints.push({
      text: `The ${name} has a depth but no length.`,
      fields: [depth, length, "stretch"],
    });
  }
  if (lengthM > 0 && depthM === 0) {
    hints.push({ text: `The ${name} has a length but no depth.`, fields: [depth, length] });
  }
  if (input.edgeDepthM !== null && depthM > input.edgeDepthM) {
    hints.push({
      text: `The ${name} is deeper than the whole edge (${withUnit(input.edgeDepthM, "m")}).`,
      fields: [depth, "edgeDepthM"],
    });
  }
  if (belt === "herb" && input.herbFringeType === "none" && depthM + lengthM > 0) {
    hints.push({
      text: "The type is “None”, but the herb fringe has a depth or length.",
      fields: [depth, length],
    });
  }
  // An invalid field already has its error.
  return hints.filter(({ fields }) => !fields.some((field) => errors.has(field)));
}
