import type { ChoiceField, MeasureField, ParameterKey } from "@/types/assessment";
import type { Band, ParameterTable } from "@/types/scoring";
import { RANGES } from "./limits";

/** Exported with every record. Raise it when a band, a point or a category bound changes. */
export const RULES_VERSION = 1;

const DEPTH = { step: 2, range: RANGES.length, increment: 0.5, bandUnit: "m" } as const;

const SHARE_OF_EDGE = {
  step: 2,
  range: RANGES.length,
  increment: 1,
  bandUnit: "%",
  bands: [
    { from: 0, points: 0 },
    { from: 25, points: 1 },
    { from: 75, points: 2 },
  ],
} as const;

const TALLY = { step: 4, range: RANGES.count, increment: 1, bandUnit: "" } as const;

const pointEachUpTo = (cap: number): Band[] =>
  Array.from({ length: cap + 1 }, (_, count) => ({ from: count, points: count }));

/** The one table behind scoring, validation, the form, the breakdown and export. */
export const PARAMETERS: ParameterTable = {
  edgeDepthM: {
    label: "Edge depth",
    ...DEPTH,
    bands: [
      { from: 0, points: 0 },
      { from: 0, exclusive: true, points: 2 },
      { from: 5, points: 4 },
      { from: 10, points: 6 },
      { from: 20, points: 8 },
    ],
  },
  shrubBeltDepthM: {
    label: "Shrub belt depth",
    ...DEPTH,
    bands: [
      { from: 0, points: 0 },
      { from: 2, points: 2 },
      { from: 5, points: 4 },
    ],
  },
  shrubBeltLengthM: { label: "Shrub belt length", ...SHARE_OF_EDGE },
  herbFringeDepthM: {
    label: "Herb fringe depth",
    ...DEPTH,
    bands: [
      { from: 0, points: 0 },
      { from: 1, points: 2 },
      { from: 3, points: 4 },
    ],
  },
  herbFringeLengthM: { label: "Herb fringe length", ...SHARE_OF_EDGE },
  herbFringeType: {
    label: "Herb fringe type",
    step: 2,
    options: [
      { value: "none", label: "None", points: 0 },
      { value: "nutrient_rich", label: "Nutrient-rich", points: 1 },
      { value: "mesic", label: "Mesic", points: 2 },
      { value: "dry_lean", label: "Dry, lean", points: 3 },
    ],
  },
  foliageDensity: {
    label: "Foliage density",
    step: 3,
    options: [
      { value: "dense", label: "Dense", points: 0 },
      { value: "medium", label: "Medium", points: 2 },
      { value: "open", label: "Open", points: 4 },
    ],
  },
  woodySpecies: {
    label: "Woody species",
    step: 3,
    bandUnit: "",
    bands: [
      { from: 0, points: 0 },
      { from: 5, points: 2 },
      { from: 10, points: 4 },
      { from: 15, points: 6 },
    ],
  },
  floorDiversity: {
    label: "Floor diversity",
    step: 3,
    options: [
      { value: "low", label: "Low", points: 0 },
      { value: "medium", label: "Medium", points: 2 },
      { value: "high", label: "High", points: 4 },
    ],
  },
  interlocking: {
    label: "Interlocking",
    step: 4,
    options: [
      { value: "straight", label: "Straight", points: 0 },
      { value: "slightly", label: "Slightly", points: 2 },
      { value: "strongly", label: "Strongly", points: 4 },
    ],
  },
  smallStructuresCount: { label: "Small structures", ...TALLY, bands: pointEachUpTo(4) },
  deadTreesCount: { label: "Dead trees", ...TALLY, bands: pointEachUpTo(3) },
  forwardShrubLengthM: {
    label: "Forward shrub belts",
    step: 4,
    range: RANGES.length,
    increment: 1,
    bandUnit: "m",
    bands: [
      { from: 0, points: 0 },
      { from: 10, points: 1 },
      { from: 50, points: 2 },
    ],
  },
};

export const PENALTY = { perEntry: 1, largeInvasive: 2, largeOverM2: 100, cap: 6 } as const;

export const PARAMETER_KEYS = Object.keys(PARAMETERS) as ParameterKey[];

const isMeasure = (key: ParameterKey): key is MeasureField => "range" in PARAMETERS[key];
export const isChoice = (key: ParameterKey): key is ChoiceField => "options" in PARAMETERS[key];

export const MEASURE_FIELDS = PARAMETER_KEYS.filter(isMeasure);
export const CHOICE_FIELDS = PARAMETER_KEYS.filter(isChoice);
