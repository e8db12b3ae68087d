import { PARAMETER_KEYS, PARAMETERS } from "@/constants/parameters";
import type { Assessment, FieldId, ParameterKey, Step } from "@/types/assessment";
import { readPoint } from "./coordinates";
import type { Review } from "./review";
import { countOf, isBlank } from "./text";

/** What keeps "Complete" disabled, or null when nothing does. */
export function describeBlockers({ name }: Assessment, { errors }: Review): string | null {
  const blockers = [
    isBlank(name) && "add a name",
    errors.size > 0 && `${countOf(errors.size, "field")} to fix`,
  ].filter(Boolean);
  return blockers.length > 0 ? blockers.join(", ") : null;
}

export const meetsCompletion = (assessment: Assessment, review: Review): boolean =>
  review.score.category !== null && describeBlockers(assessment, review) === null;

export const blankParameters = ({ score }: Review): ParameterKey[] =>
  PARAMETER_KEYS.filter((key) => score.points[key] === null);

export function stepOfField(field: FieldId): Step {
  if (field in PARAMETERS) return PARAMETERS[field as ParameterKey].step;
  if (field === "name" || field === "observer" || field === "notes") return 1;
  if (field === "stretch") return PARAMETERS.shrubBeltLengthM.step;
  return field === "lat" || field === "lon" ? 6 : 5;
}

export type StepMark = "error" | "done" | null;

export function markStep(step: Step, assessment: Assessment, review: Review): StepMark {
  for (const field of review.errors.keys()) if (stepOfField(field) === step) return "error";
  switch (step) {
    case 1:
      return isBlank(assessment.name) ? null : "done";
    case 5:
      return review.input.problems.length > 0 ? "done" : null;
    case 6:
      return assessment.photos.length > 0 && readPoint(assessment) ? "done" : null;
    default:
      return blankParameters(review).some((key) => PARAMETERS[key].step === step) ? null : "done";
  }
}
