import { CATEGORY_LABELS, CATEGORY_LADDER } from "@/constants/categories";
import { isChoice, PARAMETERS } from "@/constants/parameters";
import type { ParameterKey } from "@/types/assessment";
import type { Category, Score } from "@/types/scoring";
import { withUnit } from "@/utils/numbers";
import type { Review } from "@/utils/review";
import { countOf } from "@/utils/text";
import { MAX_POINTS } from "./bands";

export const categoryLabel = (category: Category | null): string =>
  category ? CATEGORY_LABELS[category] : "Not rated yet";

export const shortPoints = (points: number): string => countOf(points, "pt");

/** Such as "3 / 4", with a dash while the parameter is blank. */
export const pointsOutOfMost = (key: ParameterKey, { points }: Score): string =>
  `${points[key] ?? "–"} / ${MAX_POINTS[key]}`;

export const penaltyText = (penalty: number): string => withUnit(0 - penalty, "");

export function describeNextCategory({ category, balance, total }: Score): string {
  if (category === null) return "Needs edge depth";
  if (category === "not_present") return "Edge depth is 0";
  const next = CATEGORY_LADDER.find(({ from }) => from > total);
  if (!next) return "Top category";
  // From the balance: below the floor, the penalty has to be made up first.
  return `${countOf(next.from - balance, "point")} to ${categoryLabel(next.category).toLowerCase()}`;
}

/** Why the result is not simply the sum and its category. */
export function explainResult({ category, balance }: Score): string[] {
  const reasons: string[] = [];
  if (category === "not_present") {
    reasons.push("Edge depth is 0, so no forest edge is present, whatever the other points.");
  }
  if (category === null) reasons.push("An edge is rated once its depth is entered.");
  if (balance < 0) {
    reasons.push(`Points and penalty come to ${withUnit(balance, "")}. The total stops at 0.`);
  }
  return reasons;
}

/** A parameter's value in words, or null while it is blank or invalid. */
export function describeValue(key: ParameterKey, { input, score }: Review): string | null {
  if (key === "woodySpecies") return input.woodyCount ? String(input.woodyCount) : null;
  if (isChoice(key)) {
    return PARAMETERS[key].options.find(({ value }) => value === input[key])?.label ?? null;
  }
  const value = input[key];
  if (value === null) return null;
  const text = withUnit(value, PARAMETERS[key].range.unit);
  const isShare = key === "shrubBeltLengthM" || key === "herbFringeLengthM";
  return isShare ? `${text} · ${score.shares[key]} %` : text;
}
