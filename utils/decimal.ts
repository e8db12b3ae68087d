import createDecimal from "big.js";

// Binary floats say that 8.1 of 10.8 is 74.99… % and that 0.1 + 0.2 is 0.30000000000000004.
const Decimal = createDecimal();
Decimal.DP = 0;
Decimal.RM = Decimal.roundDown;

export const addExactly = (a: number, b: number): number => Decimal(a).plus(b).toNumber();

/** Whole percent, rounded down. Nothing is a share of 0. */
export const percentOf = (part: number, whole: number): number =>
  whole === 0 ? 0 : Decimal(part).times(100).div(whole).toNumber();

/** Digits with a point, never an exponent. */
export const decimalText = (value: number): string => Decimal(value).toFixed();
