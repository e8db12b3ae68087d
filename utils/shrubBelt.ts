import { RANGES } from "@/constants/limits";
import type { TypedMeasures } from "@/types/assessment";
import { addExactly, decimalText } from "./decimal";
import { parseNumber, withUnit } from "./numbers";

export type ShrubBelt = Pick<TypedMeasures, "shrubBeltDepthM" | "shrubBeltLengthM">;

/** An added stretch, or "No shrub belt" when stretchM is null. */
export interface BeltChange {
  stretchM: number | null;
  before: ShrubBelt;
  after: Partial<ShrubBelt>;
}

const snapshot = ({ shrubBeltDepthM, shrubBeltLengthM }: ShrubBelt): ShrubBelt => ({
  shrubBeltDepthM,
  shrubBeltLengthM,
});

export function addStretch(belt: ShrubBelt, typed: string): BeltChange | { refusal: string } {
  const stretch = parseNumber(typed, RANGES.length);
  if (stretch.error) return { refusal: stretch.error };
  if (!stretch.value) return { refusal: "Enter the length of the stretch, more than 0 m." };
  const length = parseNumber(belt.shrubBeltLengthM, RANGES.length);
  if (length.error) return { refusal: "Fix the length above first: it is not a valid total." };

  const totalM = addExactly(length.value ?? 0, stretch.value);
  if (totalM > RANGES.length.max) {
    const [total, limit] = [withUnit(totalM, "m"), withUnit(RANGES.length.max, "m")];
    return { refusal: `That would make ${total}. The length can be at most ${limit}.` };
  }
  const after = { shrubBeltLengthM: decimalText(totalM) };
  return { stretchM: stretch.value, before: snapshot(belt), after };
}

export const clearBelt = (belt: ShrubBelt): BeltChange => ({
  stretchM: null,
  before: snapshot(belt),
  after: { shrubBeltDepthM: "0", shrubBeltLengthM: "0" },
});

export const isCleared = (belt: ShrubBelt): boolean =>
  belt.shrubBeltDepthM === "0" && belt.shrubBeltLengthM === "0";

/** The edit that takes a change back, or null where that would overwrite later typing. */
export function undoBeltChange(belt: ShrubBelt, change: BeltChange): Partial<ShrubBelt> | null {
  if (change.stretchM === null) return isCleared(belt) ? change.before : null;
  if (belt.shrubBeltLengthM === change.after.shrubBeltLengthM) {
    return { shrubBeltLengthM: change.before.shrubBeltLengthM };
  }
  const lengthM = parseNumber(belt.shrubBeltLengthM, RANGES.length).value;
  if (lengthM === null || lengthM < change.stretchM) return null;
  return { shrubBeltLengthM: decimalText(addExactly(lengthM, -change.stretchM)) };
}

/** Such as "10.1 + 20.2 = 30.3 m": the latest stretches that lead to the length as it is now. */
export function describeStretches(belt: ShrubBelt, changes: readonly BeltChange[]): string | null {
  const terms: number[] = [];
  let length = belt.shrubBeltLengthM;
  for (const { stretchM, before, after } of [...changes].reverse()) {
    if (stretchM === null || after.shrubBeltLengthM !== length) break;
    terms.unshift(stretchM);
    length = before.shrubBeltLengthM;
  }
  if (terms.length === 0) return null;
  const startM = parseNumber(length, RANGES.length).value;
  if (startM) terms.unshift(startM);
  const total = `${belt.shrubBeltLengthM} m`;
  return terms.length > 1 ? `${terms.map(decimalText).join(" + ")} = ${total}` : `${total} so far`;
}
