import type { Step } from "@/types/assessment";

export const STEPS: readonly Step[] = [1, 2, 3, 4, 5, 6];

export const STEP_NAMES: Record<Step, string> = {
  1: "General",
  2: "Structure",
  3: "Vegetation",
  4: "Features",
  5: "Problems",
  6: "Location",
};
