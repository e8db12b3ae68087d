import type { Category } from "@/types/scoring";

/** The categories that the total decides, lowest first. */
export const CATEGORY_LADDER: readonly { category: Category; from: number }[] = [
  { category: "poor", from: 0 },
  { category: "insufficient", from: 10 },
  { category: "satisfactory", from: 20 },
  { category: "valuable", from: 30 },
  { category: "very_valuable", from: 40 },
];

export const CATEGORY_LABELS: Record<Category, string> = {
  very_valuable: "Very valuable",
  valuable: "Valuable",
  satisfactory: "Satisfactory",
  insufficient: "Insufficient",
  poor: "Poor",
  not_present: "No forest edge present",
};
