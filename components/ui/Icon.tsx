import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement, ReactNode } from "react";
import { colors } from "@/constants/theme";
import type { Tone } from "./AppText";

export type IconName = keyof typeof Ionicons.glyphMap;

export const glyphOf = (name: IconName): string =>
  String.fromCodePoint(Number(Ionicons.glyphMap[name]));

interface Props {
  /** A name, or live text that `glyphOf` makes of one. */
  name: IconName | ReactElement;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, tone = "primary" }: Props): ReactNode {
  const content = typeof name === "string" ? { name } : { children: name };
  return <Ionicons {...content} size={size} color={colors[tone]} aria-hidden />;
}
