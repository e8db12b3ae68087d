import type { Step } from "@/types/assessment";

export const STEPS: readonly Step[] = [1, 2, 3, 4, 5, 6];

export const STEP_NAMES: Record<Step, { full: string; short: string }> = {
  1: { full: "General", short: "General" },
  2: { full: "Structure", short: "Structure" },
  3: { full: "Vegetation", short: "Vegetation" },
  4: { full: "Features", short: "Features" },
  5: { full: "Problem species", short: "Problems" },
  6: { full: "Location and photo", short: "Location" },
};
